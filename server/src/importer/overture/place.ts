import { latitudeSchema, longitudeSchema } from '@noshwheel/contract';
import { z } from 'zod';

const textSchema = z.string().nullish();
const namesSchema = z.object({ primary: textSchema }).nullish();

/** The columns of Overture's `place` type that the importer reads. */
export const overturePlaceSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  geometry: z
    .object({ type: z.literal('Point'), coordinates: z.tuple([longitudeSchema, latitudeSchema]) })
    .nullable()
    .catch(null),
  names: namesSchema,
  brand: z.object({ wikidata: textSchema, names: namesSchema }).nullish(),
  taxonomy: z.object({ hierarchy: z.array(z.string()) }),
  addresses: z
    .array(
      z.object({
        freeform: textSchema,
        locality: textSchema,
        region: textSchema,
        postcode: textSchema,
      }),
    )
    .nullish(),
  phones: z.array(textSchema).nullish(),
  websites: z.array(textSchema).nullish(),
  operating_status: textSchema,
  confidence: z.number().nullish(),
  sources: z.array(z.object({ dataset: textSchema })).nullish(),
});
export type OverturePlace = z.infer<typeof overturePlaceSchema>;
