import { integers } from '@saleta/core/collections';
import type { Room } from '../listings';
import { nth } from '../nth';
import { type Canvas, shade } from './canvas';
import {
  INK,
  type Palette,
  WHITE,
  chair,
  counter,
  desk,
  examTable,
  floorLamp,
  pendant,
  picture,
  plant,
  screen,
  shelves,
  sofa,
  softbox,
  stool,
  table,
} from './furniture';

/** How each kind of room is furnished, from the far corner towards the camera. */
export const LAYOUTS: Record<Room, (canvas: Canvas, palette: Palette) => void> = {
  therapy(canvas, palette) {
    const { fabric, accent, wood } = palette;
    canvas.disc([2.4, 0, 1.7], 1.3, shade(palette.wall, 0.97));
    picture(canvas, 1.3, fabric, accent);
    picture(canvas, 2.1, accent, wood);
    floorLamp(canvas, 0.5, 0.45);
    sofa(canvas, 1.1, 0.12, 3, fabric, accent);
    shelves(canvas, 3.5, palette);
    plant(canvas, [0.5, 0, 2.5], 1.4, WHITE);
    stool(canvas, 2.1, 1.7, 0.36, wood, 0.36);
    plant(canvas, [2.1, 0.41, 1.7], 0.34, WHITE);
    sofa(canvas, 3.45, 1.25, 1, accent, WHITE);
  },
  medical(canvas, palette) {
    counter(canvas, 0.3, 4, palette.wood);
    picture(canvas, 2.65, palette.fabric, palette.accent);
    desk(canvas, 3.2, 0.1, palette);
    chair(canvas, 3.65, 0.75, palette.accent, true);
    examTable(canvas, 0.8, 1.7, palette.fabric);
    stool(canvas, 3.1, 2.2, 0.48, palette.fabric);
    plant(canvas, [4.9, 0, 0.5], 1.5, WHITE);
  },
  meeting(canvas, { fabric, accent, wood }) {
    const places = [1.35, 2.05, 2.75, 3.45];
    screen(canvas, [1.6, 1.1, 0], 1.75, accent);
    plant(canvas, [0.5, 0, 0.5], 1.6, WHITE);
    plant(canvas, [4.6, 0, 0.45], 1.2, accent);
    for (const x of places) chair(canvas, x, 0.9, fabric);
    table(canvas, 1.1, 1.25, [3, 0.75, 1.05], wood);
    for (const x of places) canvas.box([x + 0.05, 0.75, 1.9], [0.3, 0.008, 0.22], WHITE);
    for (const x of places) chair(canvas, x, 2.2, fabric, true);
    for (const x of [1.7, 3.9]) pendant(canvas, x, 1.8, INK);
  },
  office(canvas, palette) {
    canvas.sheet([1.3, 0, 0.7], [2.7, 0, 2.1], shade(palette.fabric, 1.6));
    shelves(canvas, 0.4, palette);
    picture(canvas, 1.9, palette.accent, palette.fabric);
    desk(canvas, 1.6, 1.1, palette);
    sofa(canvas, 3.5, 0.15, 1, palette.fabric, palette.accent);
    floorLamp(canvas, 4.65, 0.4);
    chair(canvas, 2.05, 1.85, palette.accent, true);
    plant(canvas, [0.5, 0, 2.6], 1.3, palette.accent);
  },
  desks(canvas, palette) {
    for (const x of [1.2, 2.5]) picture(canvas, x, palette.fabric, palette.accent);
    for (const [z, places] of [
      [0.1, [0.5, 1.85, 3.2]],
      [1.9, [0.5, 1.85]],
    ] as const) {
      for (const x of places) desk(canvas, x, z, palette);
      for (const x of places) chair(canvas, x + 0.4, z + 0.6, palette.fabric, true);
    }
    plant(canvas, [4.9, 0, 0.5], 1.6, WHITE);
    pendant(canvas, 3.9, 1.2, palette.accent);
  },
  photo(canvas, { accent, wood }) {
    canvas.sheet([1.2, 0.2, 0.2], [2.6, 2.2, 0], accent);
    canvas.polygon(
      [
        [1.2, 0.2, 0.2],
        [3.8, 0.2, 0.2],
        [3.8, 0, 0.5],
        [1.2, 0, 0.5],
      ],
      shade(accent, 1.06),
    );
    canvas.sheet([1.2, 0, 0.5], [2.6, 0, 1.7], shade(accent, 1.13));
    canvas.rod([1.1, 2.42, 0.2], [3.9, 2.42, 0.2], 0.09, shade(accent, 0.8));
    for (const x of [1.08, 3.92]) canvas.rod([x, 0, 0.2], [x, 2.5, 0.2], 0.035, INK);
    stool(canvas, 2.5, 1.1, 0.7, wood);
    canvas.box([3, 0, 0.9], [0.4, 0.4, 0.4], WHITE);
    plant(canvas, [3.2, 0.4, 1.1], 0.7, wood);
    softbox(canvas, 1, 2.3, 16);
    softbox(canvas, 4.3, 1.6, -16);
  },
  podcast(canvas, { fabric, accent, wood }) {
    for (const tile of integers(0, 17))
      canvas.box(
        [0.9 + (tile % 6) * 0.52, 0.95 + Math.floor(tile / 6) * 0.52, 0],
        [0.46, 0.46, 0.05],
        nth([INK, fabric, INK, accent, shade(INK, 1.15)], tile),
      );
    canvas.disc([2.5, 0, 1.7], 1.4, shade(fabric, 0.8));
    plant(canvas, [0.45, 0, 0.5], 1.5, WHITE);
    floorLamp(canvas, 4.5, 0.45);
    for (const x of [1.8, 2.7]) chair(canvas, x, 0.9, accent);
    table(canvas, 1.5, 1.3, [1.9, 0.75, 0.9], wood);
    canvas.box([2.25, 0.75, 1.8], [0.42, 0.05, 0.28], INK);
    for (const x of [1.75, 2.85]) {
      canvas.rod([x, 0.76, 1.8], [x + 0.05, 1.2, 1.75], 0.02, INK);
      canvas.rod([x + 0.05, 1.2, 1.75], [x + 0.28, 1.12, 1.55], 0.02, INK);
      canvas.blob([x + 0.3, 1.08, 1.55], [0.045, 0.09], '#c9d1d9', 25);
    }
  },
  movement(canvas, { fabric, accent, wood }) {
    canvas.box([0.7, 0.25, 0], [3.3, 1.95, 0.02], '#dcebf0');
    for (const x of [1.1, 2.6])
      canvas.polygon(
        [
          [x, 0.25, 0.02],
          [x + 0.35, 0.25, 0.02],
          [x + 1.2, 2.2, 0.02],
          [x + 0.85, 2.2, 0.02],
        ],
        '#ffffff',
        'opacity="0.4"',
      );
    canvas.rod([0.6, 1, 0.14], [4.1, 1, 0.14], 0.05, wood);
    plant(canvas, [0.4, 0, 0.5], 1.5, WHITE);
    for (const [index, x] of [1, 2, 3].entries()) {
      canvas.box([x, 0, 1], [0.65, 0.015, 1.75], nth([fabric, accent], index), 0.02);
      canvas.box([x + 0.2, 0.02, 1.1], [0.24, 0.09, 0.15], wood);
    }
    canvas.shadow(4.15, 0.6, 0.4, 0.4);
    canvas.blob([4.35, 0.32, 0.8], [0.33, 0.32], accent);
    canvas.blob([4.25, 0.44, 0.85], [0.12, 0.08], shade(accent, 1.3), -35);
  },
  talks(canvas, { fabric, accent, wood }) {
    screen(canvas, [1.5, 1.05, 0], 2.3, accent);
    canvas.shadow(0.6, 0.5, 0.5, 0.4);
    canvas.box([0.6, 0, 0.5], [0.5, 1.1, 0.4], wood);
    plant(canvas, [4.5, 0, 0.45], 1.6, WHITE);
    for (const z of [1.3, 2.15, 3])
      for (const x of [0.7, 1.3, 1.9, 3, 3.6]) chair(canvas, x, z, fabric, true);
  },
  workshop(canvas, palette) {
    const { fabric, accent, wood } = palette;
    counter(canvas, 0.4, 4, fabric);
    for (const x of [2.8, 3.8]) shelves(canvas, x, palette);
    table(canvas, 1.1, 1.4, [2.7, 0.88, 0.95], wood);
    for (const pot of integers(0, 4))
      canvas.drum(
        [1.45 + pot * 0.5, 0.88, 1.7 + (pot % 2) * 0.3],
        0.1 + (pot % 3) * 0.07,
        [0.07, 0.12 - (pot % 3) * 0.035],
        nth([accent, WHITE, fabric], pot),
      );
    for (const x of [1.6, 2.4, 3.2]) stool(canvas, x, 2.65, 0.58, accent);
    pendant(canvas, 3.1, 1.9, accent);
  },
};
