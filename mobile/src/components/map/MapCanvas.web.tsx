import 'leaflet/dist/leaflet.css';
import './map.css';
import { type Point, distanceKm } from '@saleta/core/geo';
import { type Map as LeafletMap, control, latLng, map as createMap, tileLayer } from 'leaflet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePlacesNear } from '../../hooks/places';
import { useWords } from '../../i18n/use-words';
import { config } from '../../lib/config';
import { textMarker, useLayers } from './leaflet-layers';
import type { Area, MapProps } from './map-props';

const pointOf = ({ lat, lng }: Point): Point => ({ lat, lng });

function areaOf(map: LeafletMap): Area {
  const centre = pointOf(map.getCenter().wrap());
  return {
    ...centre,
    radiusKm: distanceKm(centre, { ...centre, lat: map.getBounds().getNorth() }),
  };
}

/** Leaflet. With no tile server set, it shows a grid with a scale and the names of nearby places. */
export function MapCanvas({
  area,
  label,
  pin,
  onPinMove,
  prices = [],
  onPricePress,
  onAreaChange,
  still,
}: MapProps): ReactNode {
  const { t } = useWords();
  const element = useRef<HTMLDivElement>(null);
  const steering = useRef(false);
  const [map, setMap] = useState<LeafletMap>();
  const [view, setView] = useState(area);
  const places = usePlacesNear(config.tileUrl ? null : view).data ?? [];

  const onTap = useEffectEvent((at: Point) => onPinMove?.(at));
  const onMove = useEffectEvent((moved: Area) => {
    setView(moved);
    onAreaChange?.(moved, !steering.current);
  });

  useEffect(() => {
    if (!element.current) return undefined;
    const created = createMap(element.current, {
      attributionControl: false,
      zoomControl: false,
      trackResize: false,
      keyboard: !still,
      zoomSnap: 0.5,
      zoomAnimation: false,
      minZoom: 3,
      maxZoom: 19,
    });
    control.scale({ imperial: false, position: 'topleft' }).addTo(created);
    if (!still)
      control
        .zoom({
          position: 'topright',
          zoomInTitle: t('explore.zoomIn'),
          zoomOutTitle: t('explore.zoomOut'),
        })
        .addTo(created);
    if (config.tileUrl) {
      control.attribution({ prefix: false }).addTo(created);
      tileLayer(config.tileUrl, {
        attribution: config.tileCredit,
        maxZoom: 19,
        referrerPolicy: 'origin',
      }).addTo(created);
    }
    created
      .on('click', ({ latlng }) => onTap(pointOf(latlng.wrap())))
      .on('moveend', () => onMove(areaOf(created)));
    const resizing = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.height) return;
      steering.current = true;
      created.invalidateSize();
      steering.current = false;
      setMap(created);
    });
    resizing.observe(element.current);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, [still, t]);

  const { lat, lng, radiusKm } = area;
  useEffect(() => {
    steering.current = true;
    map?.fitBounds(latLng(lat, lng).toBounds(radiusKm * 2000), { animate: false });
    steering.current = false;
  }, [map, lat, lng, radiusKm]);

  const clearOfPins = places.filter((place) =>
    [...prices, ...(pin ? [pin] : [])].every(
      (at) => distanceKm(place, at) > view.radiusKm / (onAreaChange ? 5 : 2),
    ),
  );
  const spaced = clearOfPins.reduce<typeof places>(
    (kept, place) =>
      kept.every((other) => distanceKm(place, other) > view.radiusKm / (onAreaChange ? 2.5 : 1.2))
        ? [...kept, place]
        : kept,
    [],
  );
  useLayers(map, spaced, () =>
    spaced.map((place) =>
      textMarker(place, 'place', place.name, {
        interactive: false,
        keyboard: false,
        zIndexOffset: -2000,
      }),
    ),
  );

  useLayers(map, prices, () =>
    prices.map((item) => {
      const press = (): void => onPricePress?.(item.id);
      return textMarker(item, item.selected ? 'price selected' : 'price', item.price, {
        title: item.title,
        zIndexOffset: item.selected ? 2000 : 0,
      }).on({ click: press, keypress: press });
    }),
  );

  useLayers(map, pin, () => {
    if (!pin) return [];
    const dropped = textMarker(pin, 'pin', '', {
      title: label,
      draggable: Boolean(onPinMove),
      interactive: !still,
      keyboard: false,
    });
    return [dropped.on('dragend', () => onPinMove?.(pointOf(dropped.getLatLng().wrap())))];
  });

  return (
    <div
      ref={element}
      role="group"
      aria-label={label}
      className="saleta-map"
      style={still ? { pointerEvents: 'none' } : undefined}
    />
  );
}
