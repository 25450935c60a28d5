import type { SendFrame, ServerFrame } from '@saleta/core/contracts/chat';

export interface SocketEvents {
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  /** Also called when it never opened. */
  onClose: () => void;
}

export interface ChatSocket {
  send(frame: SendFrame): void;
  close(): void;
}

export type OpenSocket = (token: string, events: SocketEvents) => ChatSocket;

export function webSocketOpener(baseUrl: string): OpenSocket {
  return (token, { onOpen, onFrame, onClose }) => {
    const socket = new WebSocket(
      `${baseUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`,
    );
    socket.onopen = onOpen;
    socket.onclose = onClose;
    socket.onmessage = ({ data }) => onFrame(JSON.parse(String(data)) as ServerFrame);
    return { send: (frame) => socket.send(JSON.stringify(frame)), close: () => socket.close() };
  };
}
