class FakeWebSocket {
  sentMessages: string[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;

  constructor(readonly url: string) {}

  send(message: string) {
    this.sentMessages.push(message);
  }

  close() {
    this.onclose?.();
  }

  /** The server's side: accept the token, or announce a change. */
  accept() {
    this.onopen?.();
    this.announce([]);
  }

  announce(resources: string[]) {
    this.onmessage?.({ data: JSON.stringify({ resources }) });
  }
}

/** Returns the sockets that the app opens, in order. They stay connecting until a test accepts them. */
export function installFakeWebSocket(): FakeWebSocket[] {
  const sockets: FakeWebSocket[] = [];
  class RecordedWebSocket extends FakeWebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  }
  Object.assign(globalThis, { WebSocket: RecordedWebSocket });
  return sockets;
}
