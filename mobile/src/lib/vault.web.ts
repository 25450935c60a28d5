import type { StateStorage } from 'zustand/middleware';

/** Browsers have no keychain. */
export const vault: StateStorage = localStorage;

/** Keeps tabs in step when one of them refreshes its tokens or signs out. */
export function onChangeElsewhere(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key) listener();
  });
}
