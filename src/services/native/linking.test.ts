import { Linking, Share } from 'react-native';

import { linkingService } from './linking';

it('opens a URL for which canOpenURL returns false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await linkingService.openUrl('tel:+13105550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+13105550100');
});

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(linkingService.openUrl('tel:+13105550100')).rejects.toThrow('No Activity found');
});

it('passes text to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await linkingService.shareText('Slice House');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Slice House' });
});
