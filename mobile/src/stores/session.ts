import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onChangeElsewhere, vault } from '../lib/vault';

export interface Session {
  userId: string;
  token: string;
  refreshToken: string;
}

interface SessionState {
  session: Session | null;
  /** Refresh tokens of sign-ins that ended here, which the server has yet to hear about. */
  toRevoke: string[];
}

const KEY = 'saleta.session';

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null, toRevoke: [] }), {
    name: KEY,
    version: 1,
    storage: createJSONStorage(() => vault),
    skipHydration: true,
  }),
);

onChangeElsewhere(KEY, () => void useSession.persist.rehydrate());

export const currentUserId = (): string | undefined => useSession.getState().session?.userId;

export const useUserId = (): string | undefined => useSession((state) => state.session?.userId);
