import { createStateWriter, MAX_STORED_VALUE_BYTES } from './stateWriter';

it('does not start a write before the previous one ends', async () => {
  const setItem = jest.fn(() => new Promise(() => {}));
  const writer = createStateWriter({ setItem });

  writer.writeState('key', { revision: 1 });
  await new Promise(setImmediate);
  writer.writeState('key', { revision: 2 });
  await new Promise(setImmediate);

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('does not retry a state that a newer one has replaced', async () => {
  const setItem = jest.fn().mockRejectedValueOnce(new Error('disk full'));
  const writer = createStateWriter({ setItem });
  await writer.writeState('key', { revision: 1 });
  await writer.writeState('key', { revision: 2 });

  await writer.flushWrites();

  expect(setItem).toHaveBeenLastCalledWith('key', expect.stringContaining('"revision":2'));
});

it('fails the write of a value that Android could not read back', async () => {
  const setItem = jest.fn();
  const onWriteEnd = jest.fn();
  const writer = createStateWriter({ setItem }, onWriteEnd);

  await writer.writeState('key', { text: 'a'.repeat(MAX_STORED_VALUE_BYTES) });

  expect(setItem).not.toHaveBeenCalled();
  expect(onWriteEnd).toHaveBeenCalledWith(true);
});
