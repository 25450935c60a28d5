import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';

export interface Push {
  token: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  url: string;
}

export interface PushOutcome {
  deadTokens: string[];
  /** Tokens by the id of a receipt to ask about later. */
  receipts: Record<string, string>;
}

export interface Pusher {
  send(pushes: Push[]): Promise<PushOutcome>;
  /** The tokens that their receipts show to be dead. */
  checkReceipts(receipts: Record<string, string>): Promise<string[]>;
}

const isDead = (result: ExpoPushTicket | ExpoPushReceipt | undefined): boolean =>
  result?.status === 'error' && result.details?.error === 'DeviceNotRegistered';

export function expoPusher(accessToken: string | undefined): Pusher {
  const expo = new Expo({ accessToken });
  return {
    async send(pushes) {
      const messages = pushes.map(({ token, title, body, url }) => ({
        to: token,
        title,
        body,
        data: { url },
        sound: 'default',
        channelId: 'default',
      }));
      const tickets: ExpoPushTicket[] = [];
      for (const chunk of expo.chunkPushNotifications(messages))
        tickets.push(...(await expo.sendPushNotificationsAsync(chunk)));

      const outcome: PushOutcome = { deadTokens: [], receipts: {} };
      pushes.forEach(({ token }, index) => {
        const ticket = tickets[index];
        if (ticket?.status === 'ok') outcome.receipts[ticket.id] = token;
        else if (isDead(ticket)) outcome.deadTokens.push(token);
      });
      return outcome;
    },

    async checkReceipts(receipts) {
      const results: Record<string, ExpoPushReceipt> = {};
      for (const ids of expo.chunkPushNotificationReceiptIds(Object.keys(receipts)))
        Object.assign(results, await expo.getPushNotificationReceiptsAsync(ids));
      return Object.entries(receipts).flatMap(([id, token]) => (isDead(results[id]) ? token : []));
    },
  };
}
