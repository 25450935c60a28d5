import { chatApi } from '@saleta/core/contracts/chat';
import type { Context } from '../context';
import { listMessages } from '../services/chat/messages';
import {
  getThread,
  listThreads,
  markRead,
  openThread,
  unreadCount,
} from '../services/chat/threads';
import type { Serve } from './serve';

export function chatRoutes(serve: Serve, context: Context): void {
  serve(chatApi.open, ({ caller, body, language }) =>
    openThread(context, { id: caller.id, language }, body.spaceId),
  );
  serve(chatApi.list, ({ caller, query, language }) =>
    listThreads(context, { id: caller.id, language }, query),
  );
  serve(chatApi.get, ({ caller, params, language }) =>
    getThread(context, { id: caller.id, language }, params.id),
  );
  serve(chatApi.messages, ({ caller, params, query, language }) =>
    listMessages(context, { id: caller.id, language }, params.id, query),
  );
  serve(chatApi.markRead, ({ caller, params }) => markRead(context, caller.id, params.id));
  serve(chatApi.unread, ({ caller }) => unreadCount(context, caller.id));
}
