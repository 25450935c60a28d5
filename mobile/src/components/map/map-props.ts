import type { Point } from '@saleta/core/geo';

export interface PricePin extends Point {
  id: string;
  price: string;
  /** What a screen reader says. */
  title: string;
  selected: boolean;
}

export interface Area extends Point {
  radiusKm: number;
}

export interface MapProps {
  /** The map moves to it whenever it changes. */
  area: Area;
  label: string;
  /** One place, as a plain pin. */
  pin?: Point | null;
  /** Lets the pin be dragged, or placed with a tap. */
  onPinMove?: (point: Point) => void;
  prices?: PricePin[];
  onPricePress?: (id: string) => void;
  onAreaChange?: (area: Area, byUser: boolean) => void;
  /** A picture, which lets the page scroll over it. */
  still?: boolean;
}
