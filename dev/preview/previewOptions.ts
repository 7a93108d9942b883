import { coordinatesSchema } from '@noshwheel/contract';
import { z } from 'zod';

import type { FakePosition } from '../fakeServices/FakeDevice';

const positionSchema = z.string().transform((text): FakePosition => {
  if (text === 'timeout') {
    return { status: 'timeout' };
  }
  const [latitude, longitude] = text.split(',').map(Number);
  return { status: 'success', coordinates: coordinatesSchema.parse({ latitude, longitude }) };
});

/** The page's query string selects the device's state, such as `?permission=blocked`. */
const optionsSchema = z.object({
  apiUrl: z.string().default('http://localhost:3000'),
  permission: z
    .enum(['precise', 'approximate', 'denied', 'blocked', 'servicesOff'])
    .default('precise'),
  position: positionSchema.optional(),
  map: z.literal('none').optional(),
  fontScale: z.coerce.number().optional(),
});
export type PreviewOptions = z.infer<typeof optionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
