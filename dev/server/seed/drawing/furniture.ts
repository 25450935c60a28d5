import { integers } from '@saleta/core/collections';
import { nth } from '../nth';
import { type Canvas, type Vector, shade } from './canvas';

export interface Palette {
  wall: string;
  feature: string;
  floor: string;
  wood: string;
  fabric: string;
  accent: string;
}

export const INK = '#2f3542';
export const WHITE = '#f7f5f0';
const GREENS = ['#3f7d52', '#569a63', '#2f6644', '#6aab6d'];

function legs(canvas: Canvas, [x, height, z]: Vector, w: number, d: number, colour: string): void {
  canvas.shadow(x, z, w, d);
  for (const legZ of [z + 0.05, z + d - 0.05])
    for (const legX of [x + 0.05, x + w - 0.05])
      canvas.rod([legX, 0, legZ], [legX, height, legZ], 0.035, colour);
}

export function table(
  canvas: Canvas,
  x: number,
  z: number,
  [w, height, d]: Vector,
  colour: string,
): void {
  legs(canvas, [x, height - 0.04, z], w, d, INK);
  canvas.box([x, height - 0.05, z], [w, 0.05, d], colour);
}

/** Faces the camera, or the back wall if `turned`. */
export function chair(canvas: Canvas, x: number, z: number, colour: string, turned = false): void {
  const back = (): void =>
    canvas.box([x + 0.02, 0.52, turned ? z + 0.42 : z], [0.4, 0.36, 0.03], colour, 0.07);
  legs(canvas, [x, 0.44, z], 0.44, 0.44, INK);
  if (!turned) back();
  canvas.box([x, 0.43, z], [0.44, 0.03, 0.44], colour, 0.06);
  if (turned) back();
}

export function sofa(
  canvas: Canvas,
  x: number,
  z: number,
  seats: number,
  colour: string,
  cushion: string,
): void {
  const w = seats * 0.62;
  const arm = (at: number): void => canvas.box([at, 0.17, z], [0.11, 0.42, 0.78], colour, 0.07);
  legs(canvas, [x - 0.14, 0.16, z], w + 0.28, 0.78, '#6b4a2f');
  canvas.box([x, 0.17, z], [w, 0.68, 0.16], colour, 0.09);
  arm(x - 0.14);
  for (const seat of integers(0, seats - 1))
    canvas.box(
      [x + seat * 0.62 + 0.03, 0.18, z + 0.18],
      [0.55, 0.24, 0.6],
      shade(colour, 1.06),
      0.06,
    );
  canvas.box([x + 0.12, 0.5, z + 0.24], [0.28, 0.24, 0.04], cushion, 0.1);
  arm(x + w + 0.03);
}

export function plant(canvas: Canvas, [x, y, z]: Vector, size: number, pot: string): void {
  if (y === 0) canvas.shadow(x - 0.15, z - 0.15, 0.3, 0.3);
  canvas.drum([x, y, z], size * 0.26, [size * 0.09, size * 0.125], pot);
  for (const leaf of integers(0, 12)) {
    const lean = Math.sin(leaf * 2.4) * (0.12 + leaf * 0.012);
    const tip: Vector = [x + lean * size, y + size * (1 - leaf * 0.043), z - lean * size * 0.5];
    canvas.rod([x, y + size * 0.26, z], tip, size * 0.008, '#2f6644');
    canvas.blob(tip, [size * 0.055, size * 0.125], nth(GREENS, leaf), lean * 230);
  }
}

export function floorLamp(canvas: Canvas, x: number, z: number): void {
  canvas.blob([x, 1.5, z], [0.8, 0.8], 'url(#glow)');
  canvas.drum([x, 0, z], 0.02, [0.15, 0.15], INK);
  canvas.rod([x, 0, z], [x, 1.4, z], 0.025, INK);
  canvas.drum([x, 1.35, z], 0.3, [0.22, 0.14], '#fff1cf');
}

export function pendant(canvas: Canvas, x: number, z: number, colour: string): void {
  canvas.blob([x, 2.05, z], [0.5, 0.5], 'url(#glow)');
  canvas.rod([x, 2.3, z], [x, 4, z], 0.01, INK);
  canvas.blob([x, 2.13, z], [0.06, 0.06], '#fff6d8');
  canvas.drum([x, 2.15, z], 0.17, [0.19, 0.04], colour);
}

export function shelves(
  canvas: Canvas,
  x: number,
  { wood, fabric, accent, feature }: Palette,
): void {
  canvas.shadow(x, 0, 0.9, 0.32);
  canvas.box([x, 0, 0], [0.9, 1.85, 0.3], wood);
  for (const row of integers(0, 3)) {
    const y = 0.08 + row * 0.44;
    canvas.sheet([x + 0.04, y, 0.3], [0.82, 0.39, 0], shade(wood, 0.58));
    for (const book of integers(0, 5 + (row % 3))) {
      canvas.sheet(
        [x + 0.06 + (row % 2) * 0.25 + book * 0.07, y, 0.3],
        [0.055, 0.22 + ((book * 7 + row) % 4) * 0.03, 0],
        nth([fabric, WHITE, accent, feature, WHITE], book + row),
      );
    }
  }
  plant(canvas, [x + 0.6, 1.85, 0.2], 0.42, WHITE);
}

export function picture(canvas: Canvas, x: number, ground: string, figure: string): void {
  canvas.box([x, 1.3, 0], [0.62, 0.82, 0.03], INK);
  canvas.sheet([x + 0.02, 1.32, 0.03], [0.58, 0.78, 0], WHITE);
  canvas.blob([x + 0.38, 1.85, 0.03], [0.1, 0.11], figure);
  canvas.polygon(
    [
      [x + 0.08, 1.4, 0.03],
      [x + 0.24, 1.76, 0.03],
      [x + 0.36, 1.55, 0.03],
      [x + 0.44, 1.65, 0.03],
      [x + 0.54, 1.4, 0.03],
    ],
    ground,
  );
}

/** A screen that shows a bar chart. */
export function screen(canvas: Canvas, [x, y, z]: Vector, w: number, colour: string): void {
  const h = w * 0.56;
  canvas.box([x, y, z], [w, h, 0.03], INK, 0.02);
  canvas.sheet([x + 0.02, y + 0.02, z + 0.03], [w - 0.04, h - 0.04, 0], '#eef4fa');
  [0.25, 0.4, 0.33, 0.55, 0.7].forEach((bar, index) =>
    canvas.sheet(
      [x + w * (0.14 + index * 0.15), y + h * 0.14, z + 0.03],
      [w * 0.1, h * bar, 0],
      shade(colour, 1.4 - index * 0.1),
    ),
  );
}

export function desk(canvas: Canvas, x: number, z: number, { wood, accent }: Palette): void {
  table(canvas, x, z, [1.3, 0.75, 0.68], wood);
  canvas.rod([x + 0.6, 0.76, z + 0.15], [x + 0.6, 0.95, z + 0.15], 0.04, INK);
  screen(canvas, [x + 0.3, 0.87, z + 0.16], 0.6, accent);
  canvas.box([x + 0.4, 0.75, z + 0.42], [0.4, 0.012, 0.13], WHITE);
  canvas.drum([x + 1.1, 0.75, z + 0.4], 0.09, [0.035, 0.04], accent);
}

export function stool(
  canvas: Canvas,
  x: number,
  z: number,
  height: number,
  colour: string,
  radius = 0.18,
): void {
  legs(canvas, [x - radius, height, z - radius], radius * 2, radius * 2, INK);
  canvas.drum([x, height, z], 0.05, [radius + 0.03, radius + 0.03], colour);
}

export function counter(canvas: Canvas, x: number, doors: number, colour: string): void {
  const w = doors * 0.5;
  canvas.shadow(x, 0, w, 0.55);
  for (const [y, h, d] of [
    [0.05, 0.8, 0.52],
    [1.55, 0.6, 0.3],
  ] as const) {
    for (const door of integers(0, doors - 1)) {
      canvas.box([x + door * 0.5, y, 0], [0.485, h, d], y < 1 ? colour : WHITE);
      canvas.rod(
        [x + door * 0.5 + 0.16, y < 1 ? 0.74 : 1.62, d],
        [x + door * 0.5 + 0.33, y < 1 ? 0.74 : 1.62, d],
        0.014,
        INK,
      );
    }
  }
  canvas.box([x - 0.02, 0.85, 0], [w + 0.03, 0.04, 0.55], WHITE);
  canvas.disc([x + 0.45, 0.89, 0.3], 0.18, '#b9c4cc');
  canvas.rod([x + 0.45, 0.89, 0.08], [x + 0.45, 1.14, 0.08], 0.025, '#7b8794');
  canvas.rod([x + 0.45, 1.14, 0.08], [x + 0.45, 1.12, 0.26], 0.025, '#7b8794');
  plant(canvas, [x + w - 0.25, 0.89, 0.25], 0.4, colour);
}

export function examTable(canvas: Canvas, x: number, z: number, colour: string): void {
  legs(canvas, [x, 0.62, z], 1.9, 0.68, '#aab4be');
  canvas.box([x, 0.62, z], [1.9, 0.09, 0.68], colour, 0.07);
  canvas.sheet([x, 0.74, z + 0.14], [1.9, 0, 0.42], '#ffffff');
  canvas.box([x + 0.1, 0.77, z + 0.18], [0.26, 0.03, 0.34], WHITE, 0.08);
}

export function softbox(canvas: Canvas, x: number, z: number, degrees: number): void {
  canvas.shadow(x - 0.2, z - 0.2, 0.3, 0.3);
  for (const [footX, footZ] of [
    [-0.3, 0.15],
    [0.3, 0.15],
    [0, -0.3],
  ] as const)
    canvas.rod([x + footX, 0, z + footZ], [x, 0.45, z], 0.022, INK);
  canvas.rod([x, 0.45, z], [x, 1.6, z], 0.028, INK);
  canvas.blob([x, 1.7, z], [0.9, 0.9], 'url(#glow)');
  canvas.blob([x, 1.7, z], [0.27, 0.42], INK, degrees);
  canvas.blob([x + degrees / 300, 1.69, z], [0.2, 0.38], '#fffdf5', degrees);
}
