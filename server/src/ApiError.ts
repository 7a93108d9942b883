import type { ErrorCode } from '@noshwheel/contract';

/** An expected failure. `message` is sent to the client and is not logged. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
