import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardService } from '../Services';

export const clipboardService: ClipboardService = {
  async readText() {
    const text = await Clipboard.getString().catch(() => '');
    // The Android module converts the missing text of an image or a file to the string "null".
    return text === 'null' ? '' : text;
  },
};
