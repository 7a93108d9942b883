import { z } from 'zod';

/** The page's query string selects the device's state, such as `?permission=blocked`. */
const optionsSchema = z.object({
  apiUrl: z.string().default('http://localhost:3000'),
  permission: z
    .enum(['precise', 'approximate', 'denied', 'blocked', 'servicesOff'])
    .default('precise'),
  position: z.literal('timeout').optional(),
  map: z.literal('none').optional(),
  fontScale: z.coerce.number().optional(),
});
export type PreviewOptions = z.infer<typeof optionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
