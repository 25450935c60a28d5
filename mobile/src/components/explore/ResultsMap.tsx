import { type Point, distanceKm } from '@saleta/core/geo';
import { LIMITS } from '@saleta/core/limits';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { Exploring } from '../../hooks/explore';
import { useWords } from '../../i18n/use-words';
import type { PickerStart } from '../../lib/booking-links';
import { useBottomClearance } from '../chrome/Screen';
import type { Area } from '../map/map-props';
import { SpaceMap } from '../map/SpaceMap';
import { useHeadlinePrice } from '../spaces/headline-price';
import { SpaceRows } from '../spaces/SpaceRows';
import { Button } from '../ui/Button';
import { RefreshCw } from '../ui/icons';
import { Notice } from '../ui/Notice';

/** Pins closer than this share of the map's reach would cover each other, and become one. */
const PIN_SHARE = 1 / 5;

function inClusters<Pin extends Point>(pins: Pin[], withinKm: number): [Pin, ...Pin[]][] {
  const clusters: [Pin, ...Pin[]][] = [];
  for (const pin of pins) {
    const near = clusters.find(([first]) => distanceKm(first, pin) < withinKm);
    if (near) near.push(pin);
    else clusters.push([pin]);
  }
  return clusters;
}

export function ResultsMap({
  search: { centre, radius, unit },
  results,
  change,
  start,
}: Exploring & { start: PickerStart }): ReactNode {
  const { t, f } = useWords();
  const priceOf = useHeadlinePrice(unit);
  const bottom = useBottomClearance() - 24;
  const [selectedId, setSelectedId] = useState<string>();
  const [moved, setMoved] = useState<Area>();
  const [framed, setFramed] = useState<Area>();
  const [viewKm, setViewKm] = useState<number>();
  if (!centre) return null;

  const spaces =
    results.data?.flatMap(({ lat, lng, ...space }) =>
      lat === null || lng === null ? [] : { ...space, lat, lng },
    ) ?? [];

  const reach = spaces[Math.min(spaces.length, 10) - 1]?.distanceKm;
  // After "Search this area" the map stays where the user left it.
  const area =
    centre.onMap && framed
      ? framed
      : {
          lat: centre.lat,
          lng: centre.lng,
          radiusKm: reach === undefined ? radius : Math.max(0.5, reach * 1.1),
        };

  const clusters = inClusters(spaces, (viewKm ?? area.radiusKm) * PIN_SHARE);
  const selected = clusters.find((cluster) => cluster.some(({ id }) => id === selectedId));

  function follow(view: Area, byUser: boolean): void {
    setViewKm(view.radiusKm);
    setMoved(byUser ? view : undefined);
  }

  function searchArea({ lat, lng, radiusKm }: Area): void {
    setFramed(area);
    setMoved(undefined);
    change({
      centre: { lat, lng, onMap: true },
      radius: Math.min(Math.ceil(radiusKm), LIMITS.maxRadiusKm),
    });
  }

  return (
    <View className="flex-1">
      <SpaceMap
        className="flex-1 border-t"
        label={t('explore.map')}
        area={area}
        onAreaChange={follow}
        onPricePress={setSelectedId}
        prices={clusters.map((cluster) => {
          const [{ id, lat, lng, title }, ...others] = cluster;
          const more = others.length > 0 ? ` +${others.length}` : '';
          return {
            id,
            lat,
            lng,
            title: title + more,
            price: priceOf(cluster[0]).amount + more,
            selected: cluster === selected,
          };
        })}
      />
      <View className="absolute inset-x-5 gap-2" style={{ bottom }}>
        {moved ? (
          <Button
            className="self-center"
            icon={RefreshCw}
            label={t('explore.searchArea')}
            needsNetwork
            onPress={() => searchArea(moved)}
          />
        ) : (
          results.hasNextPage && (
            <Button
              className="self-center"
              kind="secondary"
              label={t('explore.morePins')}
              needsNetwork
              onPress={() => results.fetchNextPage({ throwOnError: true })}
            />
          )
        )}
        {results.data?.length === 0 && <Notice text={t('explore.none')} />}
        {results.error && !results.data && (
          <Notice tone="danger" text={f.problem(results.error)}>
            <Button kind="secondary" label={t('common.retry')} onPress={() => results.refetch()} />
          </Notice>
        )}
        {selected && (
          <ScrollView className="max-h-52 rounded-card">
            <SpaceRows spaces={selected} start={start} />
          </ScrollView>
        )}
      </View>
    </View>
  );
}
