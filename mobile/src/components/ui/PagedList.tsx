import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Pages } from '../../hooks/calls';
import { useWords } from '../../i18n/use-words';
import { APPEAR } from '../../theme/motion';
import { PAGE_PADDING } from '../../theme/tokens';
import { useBottomClearance } from '../chrome/Screen';
import { Button } from './Button';
import { Skeleton, Unloaded } from './Loaded';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Props<Item> {
  query: Pages<Item>;
  /** What to show, if not all that the query holds. */
  items?: Item[];
  children: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  rowHeight?: number;
}

const Gap = (): ReactNode => <View className="h-3" />;

/** A screen's main list, which loads more as its end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  items = query.data,
  children,
  empty,
  header,
  rowHeight,
}: Props<Item>): ReactNode {
  return (
    <Animated.View entering={APPEAR} style={{ flex: 1 }}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => children(item)}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header}
        ListEmptyComponent={items ? empty : <Unloaded query={query} height={rowHeight} />}
        ListFooterComponent={
          <View className="pt-3">
            {query.isFetchingNextPage ? (
              <Skeleton rows={1} height={rowHeight} />
            ) : (
              <ShowMore query={query} />
            )}
          </View>
        }
        onEndReached={() =>
          void (query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage())
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: PAGE_PADDING,
          paddingTop: 4,
          paddingBottom: useBottomClearance(),
        }}
        {...usePullToRefresh(query.refetch)}
      />
    </Animated.View>
  );
}

export function ShowMore({ query }: { query: Pages<unknown> }): ReactNode {
  const { t } = useWords();
  return (
    query.hasNextPage && (
      <Button
        kind="link"
        needsNetwork
        label={t('common.showMore')}
        onPress={() => query.fetchNextPage({ throwOnError: true })}
      />
    )
  );
}
