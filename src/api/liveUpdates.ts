import { getSessionToken } from './client';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface LiveUpdateHandlers {
  onChange(resources: string[]): void;
  /** The socket is listening again after a drop, so changes may have been missed. */
  onGap(): void;
}

/** Keeps a socket open, reconnecting with backoff. Returns the function that closes it and stops reconnecting. */
export function listenForChanges(socketUrl: string, { onChange, onGap }: LiveUpdateHandlers): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(socketUrl);
    // The token is the first message, because a URL ends up in logs.
    socket.onopen = () => socket.send(getSessionToken() ?? '');
    socket.onmessage = (event: MessageEvent<string>) => {
      if (failureCount > 0) onGap();
      failureCount = 0;
      onChange((JSON.parse(event.data) as { resources: string[] }).resources);
    };
    socket.onclose = () => {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      // Jitter keeps a whole compound from reconnecting at one moment.
      retryTimer = setTimeout(openSocket, delayMs * (1 + Math.random()));
    };
  }

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}
