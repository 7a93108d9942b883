import { textDecode } from '@borewit/text-codec';

import type { FilePickResult } from './Services';

const REPLACEMENT_CHARACTER = '\uFFFD';

function decodeText(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) {
    return textDecode(bytes, 'utf-16le');
  }
  const utf8Text = textDecode(bytes, 'utf-8');
  // Excel saves CSV as Windows-1252, whose non-ASCII bytes are almost never valid UTF-8.
  const hasValidNonAsciiText = /[\u0080-\uFFFC]/.test(utf8Text);
  return utf8Text.includes(REPLACEMENT_CHARACTER) && !hasValidNonAsciiText
    ? textDecode(bytes, 'windows-1252')
    : utf8Text;
}

export function decodeTextFile(
  name: string,
  bytes: Uint8Array,
  maxByteCount: number,
): FilePickResult {
  if (bytes.length > maxByteCount) {
    return { status: 'tooLarge', name };
  }
  const text = decodeText(bytes).replace(/^\uFEFF/, '');
  return text.includes('\0') ? { status: 'binary', name } : { status: 'success', name, text };
}
