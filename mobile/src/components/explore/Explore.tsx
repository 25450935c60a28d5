import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useExplore } from '../../hooks/explore';
import { useWords } from '../../i18n/use-words';
import type { PickerStart } from '../../lib/booking-links';
import { Screen } from '../chrome/Screen';
import { SpaceTile } from '../spaces/SpaceTile';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { List, MapIcon, WifiOff } from '../ui/icons';
import { Notice } from '../ui/Notice';
import { PagedList } from '../ui/PagedList';
import { NoResults } from './NoResults';
import { ResultsMap } from './ResultsMap';
import { SearchBar } from './SearchBar';
import { SearchFilters } from './SearchFilters';

export function Explore(): ReactNode {
  const { t } = useWords();
  const exploring = useExplore();
  const [onMap, setOnMap] = useState(false);
  const { centre, radius, unit, when } = exploring.search;
  const start: PickerStart = { unit, date: when?.date, time: when?.from, quantity: when?.hours };
  const filters = <SearchFilters {...exploring} />;

  return (
    <Screen
      title={t('tabs.index')}
      fixed
      actions={
        <Chip
          icon={onMap ? List : MapIcon}
          label={t(onMap ? 'explore.list' : 'explore.map')}
          onPress={() => setOnMap(!onMap)}
        />
      }
    >
      <View className="gap-2 px-5 pb-2">
        <SearchBar {...exploring} />
        {exploring.retry && (
          <Notice
            tone="warn"
            icon={WifiOff}
            title={t('common.offline')}
            text={t('explore.lastResults')}
          >
            <Button kind="secondary" label={t('common.retry')} onPress={exploring.retry} />
          </Notice>
        )}
      </View>
      {onMap ? (
        <>
          <View className="px-5 pt-1">{filters}</View>
          <ResultsMap {...exploring} start={start} />
        </>
      ) : (
        // The search bar can be used while scrolled down, and a new place starts from the top.
        <PagedList
          key={[centre?.lat, centre?.lng, radius].join()}
          query={exploring.results}
          header={filters}
          rowHeight={280}
          empty={<NoResults {...exploring} />}
        >
          {(space) => <SpaceTile space={space} start={start} />}
        </PagedList>
      )}
    </Screen>
  );
}
