/** Hermes has this global, but React Native's types omit it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
