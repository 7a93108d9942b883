import { type Locality, localitySchema } from '@noshwheel/contract';
import { z } from 'zod';

import { roundCoordinates } from './coordinates';
import type { CenteredArea } from './searchRequest';

/** A choice whose coordinates the device knows. Only the server can locate a zip code. */
export const centerChoiceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('near') }),
  z.object({ kind: z.literal('locality'), locality: localitySchema }),
]);
export type CenterChoice = z.infer<typeof centerChoiceSchema>;

/** Where the user chose to look. `near` is resolved to a position for each request. */
export const areaChoiceSchema = z.discriminatedUnion('kind', [
  ...centerChoiceSchema.options,
  z.object({ kind: z.literal('zip'), zip: z.string() }),
]);
export type AreaChoice = z.infer<typeof areaChoiceSchema>;

export const NEAR_ME: CenterChoice = { kind: 'near' };

export function formatLocality({ name, state }: Locality): string {
  return `${name}, ${state}`;
}

export function formatAreaChoice(choice: AreaChoice): string {
  switch (choice.kind) {
    case 'near':
      return 'Near me';
    case 'zip':
      return choice.zip;
    case 'locality':
      return formatLocality(choice.locality);
  }
}

export function createLocalityArea(locality: Locality): CenteredArea {
  return { mode: 'map', ...roundCoordinates(locality), localityName: locality.name };
}
