import { integers } from '@saleta/core/collections';
import { isProblem } from '@saleta/core/problem';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { CircleAlert, RefreshCw, WifiOff } from './icons';

export interface Loading<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  isPlaceholderData?: boolean;
  refetch: () => unknown;
}

interface SkeletonShape {
  rows?: number;
  height?: number;
}

/** Not what the server says is gone, and not a stand-in for an answer that can't come while offline. */
export function dataToShow<Data>({
  data,
  error,
  isPaused,
  isPlaceholderData,
}: Loading<Data>): Data | undefined {
  return isProblem(error, 'not_found') || (isPaused && isPlaceholderData) ? undefined : data;
}

export function Skeleton({ rows = 3, height = 96 }: SkeletonShape): ReactNode {
  const { t } = useWords();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {integers(1, rows).map((row) => (
        <View
          key={row}
          className="rounded-card bg-line"
          style={{ height, opacity: 1 / (0.6 + row / 2) }}
        />
      ))}
    </View>
  );
}

/** What stands in for data that isn't here: a skeleton, the offline state, or an error with a retry. */
export function Unloaded({
  query,
  ...shape
}: { query: Loading<unknown> } & SkeletonShape): ReactNode {
  const { t, f } = useWords();
  if (query.isPaused)
    return <EmptyState icon={WifiOff} title={t('common.offline')} body={t('common.offlineBody')} />;
  if (!query.error) return <Skeleton {...shape} />;
  return (
    <EmptyState
      icon={isProblem(query.error, 'offline') ? WifiOff : CircleAlert}
      title={f.problem(query.error)}
    >
      {!isProblem(query.error, 'not_found') && (
        <Button
          kind="secondary"
          icon={RefreshCw}
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      )}
    </EmptyState>
  );
}

/** Shows its children once the data is here. */
export function Loaded<Data>({
  query,
  children,
  ...shape
}: { query: Loading<Data>; children: (data: Data) => ReactNode } & SkeletonShape): ReactNode {
  const data = dataToShow(query);
  return data === undefined ? <Unloaded query={query} {...shape} /> : children(data);
}
