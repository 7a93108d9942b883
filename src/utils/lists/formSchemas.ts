import { zipCodeSchema } from '@noshwheel/contract';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { MAX_LIST_NAME_LENGTH } from './entryList';
import { MAX_NAME_LENGTH } from '../restaurant/restaurantSnapshot';
import { normalizeLine } from '../text/text';

export const MAX_NOTES_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 200;
const MAX_CATEGORY_LENGTH = 40;

function limitLength(schema: z.ZodString, maxGraphemeCount: number): z.ZodString {
  return schema.refine(
    text => countGraphemes(text) <= maxGraphemeCount,
    `Use ${maxGraphemeCount} characters or fewer`,
  );
}

const lineSchema = z.string().overwrite(normalizeLine);
const nameSchema = lineSchema.min(1, 'Enter a name');

export const entryFormSchema = z.object({
  name: limitLength(nameSchema, MAX_NAME_LENGTH),
  category: limitLength(lineSchema, MAX_CATEGORY_LENGTH),
  address: limitLength(lineSchema, MAX_ADDRESS_LENGTH),
  notes: limitLength(z.string().trim(), MAX_NOTES_LENGTH),
});

export const listNameFormSchema = z.object({ name: limitLength(nameSchema, MAX_LIST_NAME_LENGTH) });

export const zipCodeFormSchema = z.object({ zipCode: zipCodeSchema });
