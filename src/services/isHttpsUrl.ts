import { httpsUrlSchema } from '@noshwheel/contract';

export function isHttpsUrl(url: string): boolean {
  return httpsUrlSchema.safeParse(url).success;
}
