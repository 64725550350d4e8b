import type { ErrorResponse } from '../../src/api/ApiError';
import type { Resource } from '../../src/api/queryKeys';
import type { paths } from '../../src/api/schema';
import { FakeWebSocket } from './FakeWebSocket';

export const API_URL = 'https://api.test';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type SuccessBody<Responses> = Responses[keyof Responses &
  (200 | 201 | 202 | 204)] extends { content: infer Content }
  ? Content[keyof Content]
  : undefined;

type ResponseBody<
  M extends Method,
  Path extends keyof paths,
> = paths[Path][Lowercase<M>] extends { responses: infer Responses }
  ? SuccessBody<Responses>
  : never;

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  /** Parsed if the request is JSON, otherwise text. */
  body: unknown;
}

type Handler<Body> = (
  request: RecordedRequest,
) => Body | Response | Promise<Body | Response>;

interface Route {
  method: string;
  pathTemplate: string;
  handler: Handler<unknown>;
}

function matchesPath(pathTemplate: string, path: string): boolean {
  return new RegExp(`^${pathTemplate.replace(/\{\w+\}/g, '[^/]+')}$`).test(
    path,
  );
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const url = new URL(request.url);
  const text = await request.text();
  const isJson = request.headers.get('Content-Type') === 'application/json';
  const query: Record<string, string> = {};
  url.searchParams.forEach((value, name) => {
    query[name] = value;
  });
  return {
    method: request.method,
    path: url.pathname,
    query,
    headers: request.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

function createJsonResponse(body: unknown, status = 200): Response {
  return body === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(body), { status });
}

export function createErrorResponse(
  status: number,
  code: ErrorResponse['code'],
): Response {
  return createJsonResponse({ code, message: code }, status);
}

/** Replaces the global fetch and WebSocket. Replies are typed by the API schema. */
export class FakeServer {
  readonly requests: RecordedRequest[] = [];
  /** While false, every request fails as it does without a network. */
  isReachable = true;
  private readonly requestRejectors: ((error: Error) => void)[] = [];
  private readonly routes: Route[] = [];
  private readonly defaultRoutes: Route[] = [];

  constructor() {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { fetch: this.fetch, WebSocket: FakeWebSocket });
  }

  /** Sets the reply of an operation, in place of any earlier one. */
  reply<M extends Method, Path extends keyof paths>(
    method: M,
    pathTemplate: Path,
    reply: ResponseBody<M, Path> | Handler<ResponseBody<M, Path>>,
  ): this {
    const handler = reply instanceof Function ? reply : () => reply;
    this.routes.unshift({ method, pathTemplate, handler });
    return this;
  }

  replyWithError(
    method: Method,
    pathTemplate: keyof paths,
    status: number,
    code: ErrorResponse['code'],
  ): this {
    const handler = () => createErrorResponse(status, code);
    this.routes.unshift({ method, pathTemplate, handler });
    return this;
  }

  /** Sets a reply that applies only while `reply` and `replyWithError` have set none. */
  replyByDefault<M extends Method, Path extends keyof paths>(
    method: M,
    pathTemplate: Path,
    handler: Handler<ResponseBody<M, Path>>,
  ): void {
    this.defaultRoutes.unshift({ method, pathTemplate, handler });
  }

  getRequests(method: Method, pathTemplate: keyof paths): RecordedRequest[] {
    return this.requests.filter(
      request =>
        request.method === method && matchesPath(pathTemplate, request.path),
    );
  }

  sendEvent(resources: Resource[]): void {
    FakeWebSocket.getLatest().receiveMessage({ resources });
  }

  /** Fails the requests that are still waiting for a reply. */
  dropConnections(): void {
    for (const reject of this.requestRejectors.splice(0)) {
      reject(new TypeError('Network request failed'));
    }
  }

  private findRoute(method: string, path: string): Route | undefined {
    const routes = [...this.routes, ...this.defaultRoutes].filter(
      route => route.method === method,
    );
    return (
      routes.find(route => route.pathTemplate === path) ??
      routes.find(route => matchesPath(route.pathTemplate, path))
    );
  }

  private async handleRequest(request: Request): Promise<Response> {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const recordedRequest = await recordRequest(request);
    this.requests.push(recordedRequest);
    const route = this.findRoute(recordedRequest.method, recordedRequest.path);
    if (route === undefined) {
      return new Response(null, { status: 404 });
    }
    const reply = await route.handler(recordedRequest);
    return reply instanceof Response ? reply : createJsonResponse(reply);
  }

  private fetch = (request: Request, { signal }: RequestInit = {}) =>
    new Promise<Response>((resolve, reject) => {
      this.requestRejectors.push(reject);
      signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      this.handleRequest(request).then(resolve, reject);
    });
}
