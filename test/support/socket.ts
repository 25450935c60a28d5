import { once } from 'node:events';
import WebSocket from 'ws';

/** A user's open socket, with every frame that it has received. */
export async function connect(user, origin = user.origin) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/ws?token=${user.token}`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    closed,
    ofType: (type) => frames.filter((frame) => frame.type === type),
    bodies: () => frames.flatMap((frame) => (frame.type === 'message' ? frame.message.body : [])),
    say: (threadId, body, clientId) =>
      socket.send(JSON.stringify({ type: 'send', threadId, body, clientId })),
  };
}
