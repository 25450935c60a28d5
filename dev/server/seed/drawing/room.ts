import { integers } from '@saleta/core/collections';
import type { Room } from '../listings';
import { nth } from '../nth';
import { type Camera, Canvas, HEIGHT, WIDTH, shade } from './canvas';
import { type Palette, WHITE } from './furniture';
import { LAYOUTS } from './layouts';

const PALETTES: Palette[] = [
  {
    wall: '#f3ece1',
    feature: '#a9bba2',
    floor: '#cfa678',
    wood: '#b98552',
    fabric: '#46695f',
    accent: '#d9793f',
  },
  {
    wall: '#f1f3f4',
    feature: '#b7d2dc',
    floor: '#d9c7ab',
    wood: '#d0a774',
    fabric: '#3e7c93',
    accent: '#e9ae49',
  },
  {
    wall: '#f6eee6',
    feature: '#d9a184',
    floor: '#b9895e',
    wood: '#94643f',
    fabric: '#5c6f8c',
    accent: '#e3b45b',
  },
  {
    wall: '#efeeea',
    feature: '#4b6577',
    floor: '#c9a47b',
    wood: '#c4925c',
    fabric: '#c8763f',
    accent: '#6fa59a',
  },
  {
    wall: '#f5f0e8',
    feature: '#e6cf9f',
    floor: '#a97c55',
    wood: '#d2ab7b',
    fabric: '#7c5a78',
    accent: '#cf6a57',
  },
  {
    wall: '#eef1ec',
    feature: '#5d8271',
    floor: '#dcc29b',
    wood: '#a8744a',
    fabric: '#d6a54c',
    accent: '#c65f45',
  },
  {
    wall: '#f4efee',
    feature: '#d8bfc0',
    floor: '#c2b5a5',
    wood: '#b58a60',
    fabric: '#38506b',
    accent: '#d98368',
  },
  {
    wall: '#f2efe9',
    feature: '#c5714f',
    floor: '#d3b48c',
    wood: '#8b5e3c',
    fabric: '#e0d2b8',
    accent: '#4f7f6b',
  },
];

const DEFINITIONS = `<defs>
  <filter id="soft" x="-40%" y="-80%" width="180%" height="260%"><feGaussianBlur stdDeviation="7"/></filter>
  <radialGradient id="glow"><stop stop-color="#fff0c4" stop-opacity="0.7"/><stop offset="1" stop-color="#fff0c4" stop-opacity="0"/></radialGradient>
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8ec9ee"/><stop offset="1" stop-color="#eaf6fb"/></linearGradient>
  <linearGradient id="corner"><stop stop-opacity="0.16"/><stop offset="1" stop-opacity="0"/></linearGradient>
  <linearGradient id="daylight" y2="0.5"><stop stop-color="#fff6dd" stop-opacity="0.2"/><stop offset="0.55" stop-color="#fff6dd" stop-opacity="0"/><stop offset="1" stop-color="#241608" stop-opacity="0.12"/></linearGradient>
</defs>`;

function drawShell(canvas: Canvas, { wall, feature, floor }: Palette): void {
  for (const plank of integers(0, 35)) {
    for (const piece of integers(0, 4))
      canvas.sheet(
        [plank * 0.2, 0, piece * 1.2 - (plank % 3) * 0.4],
        [0.2, 0, 1.2],
        shade(floor, 0.95 + ((plank * 7 + piece * 3) % 5) * 0.022),
      );
  }
  canvas.sheet([0, 0, 0], [8, 5, 0], feature);
  canvas.sheet([0, 0, 0], [1.2, 5, 0], 'url(#corner)', '');
  canvas.sheet([0, 0, 0], [0, 5, 6], wall);
  canvas.sheet([0, 0, 0], [8, 0.1, 0], shade(WHITE, 0.95));
  canvas.sheet([0, 0, 0], [0, 0.1, 6], '#ffffff');
}

function drawWindow(canvas: Canvas, variety: number): void {
  const panes = 2 + (variety % 2);
  const [z, width, sill, head] = [0.8, 2.1, 0.8, 2.45];
  const pane = width / panes;
  canvas.sheet([0, sill, z], [0, head - sill, width], 'url(#sky)');
  for (const tower of integers(0, 9))
    canvas.sheet(
      [0, sill, z + tower * 0.21],
      [0, 0.25 + ((tower * 5 + variety) % 7) * 0.11, 0.19],
      nth(['#b4cbdc', '#9db9cf', '#c8d9e5'], tower),
    );
  for (const bar of integers(0, panes))
    canvas.rod([0, sill, z + bar * pane], [0, head, z + bar * pane], 0.055, '#ffffff');
  for (const y of [sill, head]) canvas.rod([0, y, z], [0, y, z + width], 0.08, '#ffffff');
  for (const index of integers(0, panes - 1)) {
    const [near, far] = [z + index * pane + 0.3, z + (index + 1) * pane + 0.2];
    canvas.polygon(
      [
        [0.7, 0, near],
        [2.5, 0, near + 0.6],
        [2.5, 0, far + 0.6],
        [0.7, 0, far],
      ],
      '#fff8e0',
      'opacity="0.3"',
    );
  }
}

/** A furnished room as SVG. `variety` picks its colours, window and side; `view` picks the camera. */
export function drawRoom(room: Room, variety: number, view: number): string {
  const cameras: Camera[] = [
    { at: [4.7, 1.65, 5.5], turn: 0.5 + (variety % 3) * 0.02, zoom: 1230, horizon: 0.36 },
    { at: [3.1, 1.45, 5.1], turn: 0.14, zoom: 1200, horizon: 0.42 },
  ];
  const canvas = new Canvas(nth(cameras, view));
  const palette = nth(PALETTES, variety);
  drawShell(canvas, palette);
  drawWindow(canvas, variety);
  LAYOUTS[room](canvas, palette);

  const cover = (fill: string): string =>
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="${fill}"/>`;
  const side = variety % 3 === 1 ? `translate(${WIDTH}) scale(-1 1)` : 'scale(1)';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${DEFINITIONS}
    <g transform="${side}">${cover(palette.floor)}${canvas.shapes.join('')}${cover('url(#daylight)')}</g></svg>`;
}
