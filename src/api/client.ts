import createClient, { type Client } from 'openapi-fetch';

import { ApiError, isConnectionError, type ErrorResponse } from './ApiError';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;
/** For the requests that carry a file of up to 100,000 transactions. */
export const FILE_TIMEOUT_MS = 300_000;
const FILE_URL_PATTERN = /^[^?]*\/(statements\/\w+|transactions\/export)(\?|$)/;
const GATEWAY_STATUSES = [502, 503, 504];

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  getToken(): string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized(): void;
  onConnectionError(): void;
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(
    abortRequest,
    FILE_URL_PATTERN.test(request.url) ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  request.signal.addEventListener('abort', abortRequest);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch (error) {
    if (request.signal.aborted) {
      throw error;
    }
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

async function readApiError(response: Response): Promise<ApiError> {
  const body: ErrorResponse | null = await response.json().catch(() => null);
  if (typeof body?.code === 'string') {
    return new ApiError(body.code, response.status);
  }
  // A gateway status without the server's error body comes from a proxy.
  const isUnreachable = GATEWAY_STATUSES.includes(response.status);
  return new ApiError(isUnreachable ? 'network' : 'unknown', response.status);
}

/**
 * Creates a client whose calls reject with ApiError unless the status is 2xx.
 * A call uses the session's token unless it sets its own Authorization header.
 */
export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = request.headers.has('Authorization')
      ? null
      : options.getToken();
    if (token !== null) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    try {
      const response = await fetchWithTimeout(request);
      // A reply that outlives its session must not reach the next user.
      if (token !== null && token !== options.getToken()) {
        throw new ApiError('unauthenticated', 401);
      }
      if (response.ok) {
        return response;
      }
      if (response.status === 401 && token !== null) {
        options.onUnauthorized();
      }
      throw await readApiError(response);
    } catch (error) {
      if (isConnectionError(error)) {
        options.onConnectionError();
      }
      throw error;
    }
  }

  return createClient<paths>({ baseUrl: options.apiUrl, fetch: sendRequest });
}

/** Returns the body of a call, without the error variant that the client throws. */
export async function unwrap<Data>(
  call: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  return (await call).data as Data;
}
