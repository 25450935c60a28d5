import { type Thread, chatApi } from '@saleta/core/contracts/chat';
import { type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { type Action, type Pages, markStale, useAction, usePages, useRead } from './calls';
import { useInFront } from './online';
import { useServices } from './services';

export const unreadIn = (thread: Thread): number => Object.values(thread.unread)[0] ?? 0;

export const useThreads = (): Pages<Thread> => usePages('threads', chatApi.list, { query: {} });
export const useThread = (id: string): UseQueryResult<Thread> =>
  useRead('threads', chatApi.get, { params: { id } }, { staleTime: 0 });
export const useUnreadCount = (): number => useRead('threads', chatApi.unread, {}).data?.count ?? 0;
export const useOpenThread = (): Action<typeof chatApi.open> =>
  useAction(chatApi.open, ['threads']);

/** Marks a thread read for as long as it is on screen. If that fails, it stays unread. */
export function useMarkRead(thread: Thread): void {
  const { api } = useServices();
  const client = useQueryClient();
  const inFront = useInFront();
  const visible = useIsFocused() && inFront;
  useEffect(() => {
    if (!visible || unreadIn(thread) === 0) return;
    api.call(chatApi.markRead, { params: { id: thread.id } }).then(
      () => markStale(client, ['threads']),
      () => undefined,
    );
  }, [api, client, thread, visible]);
}
