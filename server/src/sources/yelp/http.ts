import { z } from 'zod';

import { SourceUnavailableError } from '../errors';

export interface YelpResponse {
  status: number;
  /** Undefined when the body is not JSON, as in some 5xx responses. */
  body: unknown;
}

/** Sends one billed call. `path` includes the query string. */
export type SendRequest = (path: string) => Promise<YelpResponse>;

const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function sendYelpRequest(
  url: URL,
  apiKey: string,
  signal: AbortSignal,
): Promise<YelpResponse> {
  try {
    const response = await fetch(url, {
      headers: { accept: 'application/json', authorization: `Bearer ${apiKey}` },
      // A redirect would be a call that no quota counts, to a URL that has not been validated.
      redirect: 'manual',
      signal,
    });
    return { status: response.status, body: parseJson(await response.text()) };
  } catch (error) {
    const code = networkErrorSchema.safeParse(error).data?.cause.code ?? 'network error';
    throw new SourceUnavailableError(`Yelp request failed: ${signal.aborted ? 'timeout' : code}`);
  }
}
