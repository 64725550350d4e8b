import { getBackoffDelay } from './backoff';
import type { Resource } from './queryKeys';

interface EventStreamOptions {
  apiUrl: string;
  token: string;
  /** Also called with every resource after each connection, so no change is missed. */
  onResourcesChanged(resources: Resource[]): void;
  onDisconnected(): void;
}

/** Keeps a WebSocket to /events open. Returns a function that closes it. */
export function openEventStream(options: EventStreamOptions): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/events`;
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token: options.token }));
    socket.onmessage = event => {
      failureCount = 0;
      options.onResourcesChanged(JSON.parse(event.data).resources);
    };
    socket.onclose = () => {
      timer = setTimeout(connectSocket, getBackoffDelay(failureCount));
      failureCount += 1;
      options.onDisconnected();
    };
  }

  connectSocket();
  return () => {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
