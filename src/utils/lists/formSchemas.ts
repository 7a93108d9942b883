import { zipCodeSchema } from '@noshwheel/contract';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { MAX_LIST_NAME_LENGTH } from './entryList';
import { MAX_NAME_LENGTH } from '../restaurant/restaurantSnapshot';
import { normalizeLine } from '../text/text';

/** In graphemes. */
export const MAX_FIELD_LENGTHS = { name: MAX_NAME_LENGTH, category: 40, address: 200, notes: 200 };

function limitLength(schema: z.ZodString, maxGraphemeCount: number): z.ZodString {
  return schema.refine(
    text => countGraphemes(text) <= maxGraphemeCount,
    `Use ${maxGraphemeCount} characters or fewer`,
  );
}

const lineSchema = z.string().overwrite(normalizeLine);
const nameSchema = lineSchema.min(1, 'Enter a name');

export const entryFormSchema = z.object({
  name: limitLength(nameSchema, MAX_FIELD_LENGTHS.name),
  category: limitLength(lineSchema, MAX_FIELD_LENGTHS.category),
  address: limitLength(lineSchema, MAX_FIELD_LENGTHS.address),
  notes: limitLength(z.string().trim(), MAX_FIELD_LENGTHS.notes),
});

export const listNameFormSchema = z.object({ name: limitLength(nameSchema, MAX_LIST_NAME_LENGTH) });

export const zipCodeFormSchema = z.object({ zipCode: zipCodeSchema });
