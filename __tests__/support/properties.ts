import fc from 'fast-check';

/** Runs a property with a fixed seed, so a failure is reproducible. */
export function checkProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: 1, numRuns: 200 });
}

/** Any UTF-16 text, with emoji, combining marks, control characters and lone surrogates. */
export const arbitraryText = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 80 }),
  fc.string({ unit: fc.nat(0xffff).map(code => String.fromCharCode(code)), maxLength: 80 }),
  fc.string({ unit: 'grapheme-ascii', size: 'medium' }),
);
