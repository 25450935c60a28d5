import { chatApi } from '@saleta/core/contracts/chat';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession, useUserId } from '../stores/session';
import { AFTER_BOOKING } from './bookings';
import { markStale } from './calls';
import { receiveMessage } from './messages';
import { useOnline } from './online';
import { useServices } from './services';

/** Holds the socket open while someone is signed in and online, and keeps the cache in step with it. */
export function useLiveUpdates(): void {
  const { api, live } = useServices();
  const client = useQueryClient();
  const userId = useUserId();
  const online = useOnline();

  useEffect(() => {
    if (!userId || !online) return undefined;
    live.start({
      // A refused upgrade doesn't say why. An ordinary call renews the token, or ends the sign-in.
      freshToken: () =>
        api.call(chatApi.unread, {}).then(() => useSession.getState().session?.token ?? ''),
      onConnect: () => markStale(client, ['messages', 'threads', 'bookings', 'hosting']),
      onFrame(frame) {
        if (frame.type === 'unread') markStale(client, ['threads']);
        if (frame.type !== 'message') return;
        receiveMessage(client, frame.message);
        if (frame.message.bookingId) markStale(client, AFTER_BOOKING);
      },
    });
    return () => live.stop();
  }, [api, live, client, userId, online]);
}
