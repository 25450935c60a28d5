import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Its default probe would call a third party. Being connected is enough to try.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells the query cache when the device is connected, and when the app is in front. */
export function useDeviceSignals(): void {
  useEffect(() => {
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
    const focus = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      stopWatchingNetwork();
      focus.remove();
    };
  }, []);
}

const watchOnline = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
const watchFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

export const useOnline = (): boolean =>
  useSyncExternalStore(watchOnline, () => onlineManager.isOnline());

export const useInFront = (): boolean =>
  useSyncExternalStore(watchFocus, () => focusManager.isFocused());
