import type { ReactNode } from 'react';
import { type Loading, Unloaded, dataToShow } from '../ui/Loaded';
import { Screen } from './Screen';

/** For a screen whose header and footer depend on its data. Its children render the `Screen`. */
export function LoadedScreen<Data>({
  title,
  query,
  children,
}: {
  title: string;
  query: Loading<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const data = dataToShow(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <Unloaded query={query} height={160} />
    </Screen>
  );
}
