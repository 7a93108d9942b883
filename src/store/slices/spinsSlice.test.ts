import { recordSpin, spinsSlice } from './spinsSlice';

it('keeps the last 50 spin records, newest first', () => {
  const ids = Array.from({ length: 51 }, (_, id) => id);

  const { spinRecords } = ids
    .map(id => recordSpin({ id }))
    .reduce(spinsSlice.reducer, spinsSlice.getInitialState());

  expect(spinRecords.map(record => record.id)).toEqual(ids.slice(1).reverse());
});
