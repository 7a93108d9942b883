/** `message` is logged for the operator, so it must not contain request values or secrets. */
export class SourceUnavailableError extends Error {
  override readonly name = 'SourceUnavailableError';
}

/** `message` is logged and sent to the client, so the same restriction applies. */
export class SourceRateLimitError extends Error {
  override readonly name = 'SourceRateLimitError';
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterSeconds: number) {
    super(message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
