export * from './categories';
export * from './coordinates';
export * from './errors';
export * from './limits';
export * from './restaurant';
export * from './searchQuery';
export * from './searchResponse';
export * from './source';
