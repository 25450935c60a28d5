import type { SendFrame, ServerFrame } from '@saleta/core/contracts/chat';
import type { ChatSocket, OpenSocket } from './socket';

export interface LiveHandlers {
  /** A token that is good right now. */
  freshToken: () => Promise<string>;
  /** Anything may have been missed before this. */
  onConnect: () => void;
  onFrame: (frame: ServerFrame) => void;
}

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const ACK_TIMEOUT_MS = 15_000;

/** Keeps a socket open, reconnecting with backoff. It holds nothing back to send later. */
export class LiveConnection {
  private handlers: LiveHandlers | undefined;
  private socket: ChatSocket | undefined;
  private isOpen = false;
  private failures = 0;
  /** Tells the current attempt from earlier ones, whose events are ignored. */
  private attempt = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private readonly awaitingAck = new Map<string, (stored: boolean) => void>();

  constructor(private readonly openSocket: OpenSocket) {}

  start(handlers: LiveHandlers): void {
    this.handlers = handlers;
    this.failures = 0;
    this.connect();
  }

  stop(): void {
    this.handlers = undefined;
    this.disconnect();
  }

  /** Whether the server stored the message. A send that may have failed is safe to repeat. */
  send(frame: SendFrame & { clientId: string }): Promise<boolean> {
    if (!this.isOpen) {
      this.connect();
      return Promise.resolve(false);
    }
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.connect(), ACK_TIMEOUT_MS);
      this.awaitingAck.set(frame.clientId, (stored) => {
        clearTimeout(timer);
        this.awaitingAck.delete(frame.clientId);
        resolve(stored);
      });
      this.socket?.send(frame);
    });
  }

  private disconnect(): void {
    this.attempt++;
    this.isOpen = false;
    clearTimeout(this.retry);
    this.socket?.close();
    this.socket = undefined;
    for (const settle of this.awaitingAck.values()) settle(false);
  }

  private connect(): void {
    this.disconnect();
    const { handlers, attempt } = this;
    if (!handlers) return;
    const ifCurrent =
      <T = void>(action: (value: T) => void) =>
      (value: T): void => {
        if (attempt === this.attempt) action(value);
      };
    const onClose = ifCurrent(() => this.retryLater());
    const onOpen = ifCurrent(() => {
      this.isOpen = true;
      this.failures = 0;
      handlers.onConnect();
    });
    const onFrame = ifCurrent((frame: ServerFrame) => {
      handlers.onFrame(frame);
      if (frame.type === 'message') this.awaitingAck.get(frame.message.clientId ?? '')?.(true);
      if (frame.type === 'error') this.awaitingAck.get(frame.clientId ?? '')?.(false);
    });
    handlers
      .freshToken()
      .then(
        ifCurrent(
          (token: string) => (this.socket = this.openSocket(token, { onOpen, onFrame, onClose })),
        ),
      )
      .catch(onClose);
  }

  private retryLater(): void {
    this.disconnect();
    const wait = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    this.retry = setTimeout(() => this.connect(), wait * (0.5 + Math.random() / 2));
  }
}
