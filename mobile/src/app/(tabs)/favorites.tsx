import type { ReactNode } from 'react';
import { Screen } from '../../components/chrome/Screen';
import { ExploreButton } from '../../components/explore/ExploreButton';
import { SpaceTile } from '../../components/spaces/SpaceTile';
import { EmptyState } from '../../components/ui/EmptyState';
import { Heart } from '../../components/ui/icons';
import { PagedList } from '../../components/ui/PagedList';
import { useFavorites } from '../../hooks/favorites';
import { useWords } from '../../i18n/use-words';

export default function Favorites(): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t('tabs.favorites')} fixed>
      <PagedList
        query={useFavorites()}
        rowHeight={280}
        empty={
          <EmptyState icon={Heart} title={t('space.noFavorites')} body={t('space.noFavoritesBody')}>
            <ExploreButton />
          </EmptyState>
        }
      >
        {(space) => <SpaceTile space={space} />}
      </PagedList>
    </Screen>
  );
}
