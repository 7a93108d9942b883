import 'react-native-get-random-values';

/** The global that react-native-get-random-values installs. */
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export function getRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}
