import { useOnline } from '../../hooks/online';
import { useTask } from './use-task';

/** Offline, a refresh would spin until the network came back, so it isn't started. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const online = useOnline();
  const [refreshing, run] = useTask();
  return { refreshing, onRefresh: () => run(() => online && refresh?.()) };
}
