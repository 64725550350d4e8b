import type { components } from './schema';

export type ErrorResponse = components['schemas']['ErrorResponse'];

/** The server's stable codes, plus those for failures that have no reply from it. */
export type ApiErrorCode =
  ErrorResponse['code'] | 'network' | 'timeout' | 'unknown';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, or null if no response arrived. */
    readonly status: number | null = null,
  ) {
    super(`API request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network' || code === 'timeout';
}

/** Returns whether the same request could succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status >= 500 || error.status === 429)
  );
}
