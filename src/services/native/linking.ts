import { Linking, Platform, Share } from 'react-native';

import type { LinkingService } from '../Services';

/** iOS asks before it dials, and reports Cancel with the same error as a device that cannot call. */
async function isCanceledCall(url: string): Promise<boolean> {
  return Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url);
}

export const linkingService: LinkingService = {
  // No `canOpenURL` first: it returns false for any scheme that the native manifests do not list.
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      if (!(await isCanceledCall(url))) {
        throw error;
      }
    }
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
