import { Linking, Share } from 'react-native';

import type { LinkingService } from '../Services';

export const linkingService: LinkingService = {
  // No `canOpenURL` first: it returns false for any scheme that the native manifests do not list.
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
