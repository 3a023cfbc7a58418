/** A WebSocket whose server side the test plays. */
export class FakeSocket {
  sentMessages = [];
  isClosed = false;
  onopen = null;
  onmessage = null;
  onclose = null;
  onerror = null;

  constructor(readonly protocols) {}

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    this.onopen?.();
  }

  emitMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose() {
    this.onclose?.();
  }
}

export function createFakeSocketsService() {
  const openedSockets = [];
  return {
    openedSockets,
    openSocket(_url, protocols) {
      openedSockets.push(new FakeSocket(protocols));
      return openedSockets.at(-1);
    },
  };
}
