import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from '../support/client';
import { connect } from '../support/socket';

const MAX_ROUNDS = 1000;
const anyOf = (items) => items[randomInt(items.length)];

/** What the servers said was done, and the statuses of what they refused. */
export const acknowledged = { bookings: [], paid: [], cancelled: [], messages: [], refusals: {} };

/** Repeats `round` until the signal, noting each refusal. */
async function repeat(signal, round) {
  for (let count = 0; count < MAX_ROUNDS && !signal.aborted; count++) {
    await round().catch((error) => {
      const status = error.reply?.status ?? 'no reply';
      acknowledged.refusals[status] = (acknowledged.refusals[status] ?? 0) + 1;
    });
    await sleep(60);
  }
}

/** One guest books, pays, abandons and cancels, each call on either server. */
export function keepBooking({ guest, host, spaces, origins }, signal) {
  const via = (user) => new Client(anyOf(origins), { token: user.token });
  return repeat(signal, async () => {
    const [space, days, hour] = [anyOf(spaces), randomInt(0, 90), randomInt(10, 20)];
    const starts = [0, 7, 14].map(
      (more) =>
        `${new Date(Date.now() + (days + more) * 86_400_000).toISOString().slice(0, 10)}T${hour}:00`,
    );
    const held =
      Math.random() < 0.2
        ? (await via(guest).bookSeries(space, starts)).bookings
        : [await via(guest).book(space, starts[0])];
    const [booking] = held;
    acknowledged.bookings.push(...held.map(({ id }) => id));
    try {
      if (!space.instantBook) await via(host).act(booking, 'accept');
      const intent = await via(guest).charge(booking);
      if (Math.random() < 0.9 && (await via(guest).confirm(intent)) === 'succeeded')
        acknowledged.paid.push(booking.id);
    } finally {
      if (Math.random() < (acknowledged.paid.includes(booking.id) ? 0.5 : 0.85))
        acknowledged.cancelled.push(
          (await via(anyOf([guest, host])).act(booking, 'cancel', { reason: 'Plans changed' })).id,
        );
    }
  });
}

/** One guest chats, sending again whatever was not acknowledged. */
export async function keepChatting({ guest, spaces, origins }, signal) {
  const thread = await guest.post('/threads', { spaceId: spaces[0].id });
  let clientId = randomUUID();
  let end;
  await repeat(signal, async () => {
    if (end?.socket.readyState !== 1) end = await connect(guest, anyOf(origins));
    end.say(thread.id, clientId, clientId);
    await sleep(100);
    if (!end.bodies().includes(clientId)) return;
    acknowledged.messages.push(clientId);
    clientId = randomUUID();
  });
  end?.socket.close();
}
