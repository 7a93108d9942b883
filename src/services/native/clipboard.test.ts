import Clipboard from '@react-native-clipboard/clipboard';

import { clipboardService } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));

it('returns the copied text', async () => {
  Clipboard.getString.mockResolvedValue('Pho 88');

  expect(await clipboardService.readText()).toBe('Pho 88');
});

it('returns no text for the "null" that Android reports for an image', async () => {
  Clipboard.getString.mockResolvedValue('null');

  expect(await clipboardService.readText()).toBe('');
});

it('returns no text when the system refuses access', async () => {
  Clipboard.getString.mockRejectedValue(new Error('SecurityException'));

  expect(await clipboardService.readText()).toBe('');
});
