import type { ProxyOptions } from 'vite';

/** Serves the API under the preview's own origin at /api, so that the server needs no CORS. */
export function createApiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    '/api/': {
      target: apiUrl,
      ws: true,
      rewrite: path => path.replace(/^\/api/, ''),
    },
  };
}
