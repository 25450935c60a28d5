import { type Message, chatApi } from '@saleta/core/contracts/chat';
import type { Page } from '@saleta/core/contracts/fields';
import {
  type QueryClient,
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Api } from '../services/api';
import { markStale } from './calls';
import { useServices } from './services';

/** A thread's latest messages, in order and with no gaps. Its cursor leads to earlier ones. */
type History = Page<Message>;

const historyKey = (threadId: string): string[] => ['messages', threadId];

function merged(history: History, messages: readonly Message[]): History {
  const bySeq = new Map([...history.items, ...messages].map((message) => [message.seq, message]));
  return { ...history, items: [...bySeq.values()].sort((a, b) => a.seq - b.seq) };
}

/** The latest page the first time, and after that whatever came after the last message known. */
async function catchUp(api: Api, client: QueryClient, id: string): Promise<History> {
  const known = (): History | undefined => client.getQueryData<History>(historyKey(id));
  const after = known()?.items.at(-1)?.id;
  let page = await api.call(chatApi.messages, { params: { id }, query: { after } });
  if (!after) return merged(page, known()?.items ?? []);

  const missed = [...page.items];
  while (page.nextCursor) {
    page = await api.call(chatApi.messages, {
      params: { id },
      query: { after, cursor: page.nextCursor },
    });
    missed.push(...page.items);
  }
  return merged(known() ?? page, missed);
}

/** Adds a message from the socket. If its number shows a gap, the thread catches up instead. */
export function receiveMessage(client: QueryClient, message: Message): void {
  const key = historyKey(message.threadId);
  const history = client.getQueryData<History>(key);
  if (history && message.seq <= (history.items.at(-1)?.seq ?? 0) + 1)
    client.setQueryData(key, merged(history, [message]));
  else if (client.getQueryState(key)) markStale(client, ['messages']);
}

export function useMessages(id: string): {
  history: UseQueryResult<History>;
  loadEarlier: (cursor: string) => Promise<void>;
} {
  const { api } = useServices();
  const client = useQueryClient();
  const history = useQuery({
    queryKey: historyKey(id),
    queryFn: () => catchUp(api, client, id),
    staleTime: 0,
  });

  async function loadEarlier(cursor: string): Promise<void> {
    const earlier = await api.call(chatApi.messages, { params: { id }, query: { cursor } });
    client.setQueryData<History>(historyKey(id), (known) => merged(earlier, known?.items ?? []));
  }
  return { history, loadEarlier };
}
