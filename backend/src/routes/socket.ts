import { type ServerFrame, sendFrame } from '@saleta/core/contracts/chat';
import { Problem, invalidField } from '@saleta/core/problem';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Context } from '../context';
import { explain } from '../middleware/errors';
import { parseInput } from '../middleware/schemas';
import { type Caller, callerOfToken } from '../services/accounts/sessions';
import { sendMessage } from '../services/chat/messages';
import { LiveHub } from '../services/live/hub';

const FRAMES_PER_MINUTE = 600;
const FRAMES_WAITING = 1000;
const POLICY_VIOLATION = 1008;

function readJson(data: Buffer): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    throw invalidField('body', 'invalid');
  }
}

/** Handles a socket's frames one at a time, so that messages are stored in the order they were sent. */
function receiveFrames(
  context: Context,
  socket: WebSocket,
  caller: Caller,
  admitted: Promise<void>,
): void {
  const answer = (frame: ServerFrame): void => socket.send(JSON.stringify(frame));
  let queue = admitted;
  let waiting = 0;
  let minute = { since: 0, frames: 0 };

  async function handle(data: Buffer): Promise<void> {
    let clientId: string | undefined;
    try {
      const json = readJson(data);
      clientId = sendFrame.pick({ clientId: true }).safeParse(json).data?.clientId;
      if (Date.now() - minute.since > 60_000) minute = { since: Date.now(), frames: 0 };
      if (++minute.frames > FRAMES_PER_MINUTE) throw new Problem('rate_limited');
      const repeat = await sendMessage(context, caller, parseInput(sendFrame, json));
      if (repeat) answer({ type: 'message', message: repeat });
    } catch (error) {
      answer({ type: 'error', clientId, ...explain(error, caller.language, context.log).body });
    } finally {
      waiting--;
    }
  }

  socket.on('message', (data: Buffer) => {
    if (++waiting > FRAMES_WAITING) socket.close(POLICY_VIOLATION);
    else queue = queue.then(() => handle(data));
  });
}

export async function serveSocket(app: FastifyInstance, context: Context): Promise<void> {
  const hub = new LiveHub(context);
  await hub.start();
  app.addHook('onClose', () => hub.stop());

  app.get<{ Querystring: { token: string } }>(
    '/ws',
    {
      websocket: true,
      schema: { hide: true, querystring: z.object({ token: z.string().catch('') }) },
      async preHandler(request) {
        request.caller = await callerOfToken(context, request.query.token);
        if (!hub.listening) throw new Problem('unavailable');
      },
    },
    (socket, { caller }) => {
      if (caller) receiveFrames(context, socket, caller, hub.admit(socket, caller));
    },
  );
}
