import type { Point } from '@saleta/core/geo';
import {
  type Layer,
  type Map as LeafletMap,
  type Marker,
  type MarkerOptions,
  divIcon,
  layerGroup,
  marker,
} from 'leaflet';
import { useEffect, useEffectEvent } from 'react';

/** A marker that shows text as text, never as markup. */
export function textMarker(
  at: Point,
  className: string,
  text: string,
  options: MarkerOptions,
): Marker {
  const html = Object.assign(document.createElement('span'), { textContent: text });
  return marker(at, {
    ...options,
    icon: divIcon({
      html,
      className,
      iconSize: [44, 44],
      iconAnchor: className === 'pin' ? [22, 43] : undefined,
    }),
  });
}

/** Keeps some layers on the map, and draws them again when `content` changes. */
export function useLayers(
  map: LeafletMap | undefined,
  content: unknown,
  draw: () => Layer[],
): void {
  const layers = useEffectEvent(draw);
  const key = JSON.stringify(content);
  useEffect(() => {
    const group = map && layerGroup(layers()).addTo(map);
    return () => void group?.remove();
  }, [map, key]);
}
