import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomKey } from '../lib/random-key';
import { useServices } from './services';

export interface Unsent {
  clientId: string;
  body: string;
  failed: boolean;
}

interface Outbox {
  unsent: Unsent[];
  /** A retry passes its `clientId` again, so the server stores it once. */
  send: (body: string, clientId?: string) => void;
}

/** A thread's messages that the server hasn't confirmed. They stay until the user retries them. */
export function useOutbox(threadId: string): Outbox {
  const { live } = useServices();
  const client = useQueryClient();
  const queryKey = ['outbox', threadId];
  const unsent = useQuery<Unsent[]>({ queryKey, queryFn: skipToken, gcTime: Infinity }).data ?? [];

  function send(body: string, clientId: string = randomKey()): void {
    const others = (all: Unsent[] = []): Unsent[] =>
      all.filter((message) => message.clientId !== clientId);
    client.setQueryData<Unsent[]>(queryKey, (all) => [
      ...others(all),
      { clientId, body, failed: false },
    ]);
    void live.send({ type: 'send', threadId, body, clientId }).then((stored) => {
      client.setQueryData<Unsent[]>(queryKey, (all) =>
        stored
          ? others(all)
          : all?.map((message) =>
              message.clientId === clientId ? { ...message, failed: true } : message,
            ),
      );
    });
  }
  return { unsent, send };
}
