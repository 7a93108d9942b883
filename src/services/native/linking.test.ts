import { Linking, Platform, Share } from 'react-native';

import { linkingService } from './linking';

it('opens a URL for which canOpenURL returns false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await linkingService.openUrl('tel:+13105550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+13105550100');
});

describe('when openURL rejects', () => {
  function openUrl({ url, platform, canOpen }) {
    jest.replaceProperty(Platform, 'OS', platform);
    Linking.canOpenURL.mockResolvedValue(canOpen);
    Linking.openURL.mockRejectedValueOnce(new Error(`Unable to open URL: ${url}`));
    return linkingService.openUrl(url);
  }

  it('resolves for a call on an iPhone, where the user chose Cancel', async () => {
    const result = openUrl({ url: 'tel:+13105550100', platform: 'ios', canOpen: true });

    await expect(result).resolves.toBeUndefined();
  });

  it.each([
    { url: 'tel:+13105550100', platform: 'ios', canOpen: false },
    { url: 'tel:+13105550100', platform: 'android', canOpen: true },
    { url: 'https://example.com/', platform: 'ios', canOpen: true },
  ])('rejects for $url on $platform where canOpenURL returns $canOpen', async options => {
    await expect(openUrl(options)).rejects.toThrow('Unable to open URL');
  });
});

it('passes text to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await linkingService.shareText('Slice House');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Slice House' });
});
