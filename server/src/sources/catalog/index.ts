export { createCatalogSource, type CatalogSourceOptions } from './createCatalogSource';
