/** `message` is logged for the operator, so it must not contain request values or secrets. */
export class SourceUnavailableError extends Error {
  override readonly name = 'SourceUnavailableError';
}

export class SourceRateLimitError extends Error {
  override readonly name = 'SourceRateLimitError';
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super(`source rate limit exceeded, retry after ${retryAfterSeconds} s`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
