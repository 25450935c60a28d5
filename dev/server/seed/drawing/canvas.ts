/** Metres: x along the back wall from the left corner, y up, z out of the back wall. */
export type Vector = readonly [x: number, y: number, z: number];

export const WIDTH = 1200;
export const HEIGHT = 900;

export interface Camera {
  at: Vector;
  /** Radians to the left of facing the back wall. */
  turn: number;
  zoom: number;
  /** How far down the picture the horizon lies, from 0 to 1. */
  horizon: number;
}

/** A `#rrggbb` colour, darker below 1 and lighter above. */
export function shade(colour: string, light: number): string {
  const channels = [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
  const lit = channels.map((value) =>
    Math.round(light <= 1 ? value * light : value + (255 - value) * (light - 1)),
  );
  return `#${lit.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Draws solids in perspective as SVG. What is drawn later covers what came before. */
export class Canvas {
  readonly shapes: string[] = [];

  constructor(readonly camera: Camera) {}

  private project([x, y, z]: Vector): { x: number; y: number; scale: number } {
    const { at, turn, zoom, horizon } = this.camera;
    const [right, ahead] = [x - at[0], at[2] - z];
    const scale = zoom / Math.max(0.2, ahead * Math.cos(turn) - right * Math.sin(turn));
    return {
      x: WIDTH / 2 + (right * Math.cos(turn) + ahead * Math.sin(turn)) * scale,
      y: HEIGHT * horizon - (y - at[1]) * scale,
      scale,
    };
  }

  private path(corners: readonly Vector[]): string {
    return corners
      .map((corner) => this.project(corner))
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ');
  }

  polygon(
    corners: readonly Vector[],
    fill: string,
    attributes = `stroke="${fill}" stroke-linejoin="round"`,
  ): void {
    this.shapes.push(`<polygon points="${this.path(corners)}" fill="${fill}" ${attributes}/>`);
  }

  rod(from: Vector, to: Vector, thickness: number, colour: string): void {
    this.shapes.push(
      `<polyline points="${this.path([from, to])}" stroke="${colour}" stroke-linecap="round" stroke-width="${thickness * this.project(from).scale}"/>`,
    );
  }

  /** An ellipse that faces the camera. */
  blob(centre: Vector, [across, up]: readonly [number, number], fill: string, degrees = 0): void {
    const { x, y, scale } = this.project(centre);
    this.shapes.push(
      `<ellipse rx="${across * scale}" ry="${up * scale}" fill="${fill}" transform="translate(${x} ${y}) rotate(${degrees})"/>`,
    );
  }

  /** A rectangle from one corner. One of its three sizes is zero. */
  sheet([x, y, z]: Vector, [w, h, d]: Vector, fill: string, attributes?: string): void {
    const [first, second]: [Vector, Vector] =
      h === 0
        ? [
            [x + w, y, z],
            [x, y, z + d],
          ]
        : [
            [x + w, y, z + d],
            [x, y + h, z],
          ];
    this.polygon([[x, y, z], first, [x + w, y + h, z + d], second], fill, attributes);
  }

  /** `soft` rounds the edges by that many metres, for upholstery. */
  box([x, y, z]: Vector, [w, h, d]: Vector, colour: string, soft = 0.004): void {
    const face = (corner: Vector, size: Vector, light: number): void => {
      const fill = shade(colour, light);
      this.sheet(
        corner,
        size,
        fill,
        `stroke="${fill}" stroke-linejoin="round" stroke-width="${soft * this.project(corner).scale}"`,
      );
    };
    const [eyeX, eyeY] = this.camera.at;
    if (eyeX > x + w) face([x + w, y, z], [0, h, d], 0.76);
    if (eyeX < x) face([x, y, z], [0, h, d], 1.05);
    face([x, y, z + d], [w, h, 0], 0.9);
    if (eyeY > y + h) face([x, y + h, z], [w, 0, d], 1.1);
  }

  private ring([x, y, z]: Vector, radius: number): Vector[] {
    return Array.from({ length: 36 }, (_, step): Vector => [
      x + radius * Math.cos((step * Math.PI) / 18),
      y,
      z + radius * Math.sin((step * Math.PI) / 18),
    ]);
  }

  disc(centre: Vector, radius: number, fill: string, attributes?: string): void {
    this.polygon(this.ring(centre, radius), fill, attributes);
  }

  /** A cylinder or a cut cone, standing on `base`. */
  drum(
    base: Vector,
    height: number,
    [lower, upper]: readonly [number, number],
    colour: string,
  ): void {
    const bottom = this.ring(base, lower);
    const top = this.ring([base[0], base[1] + height, base[2]], upper);
    const pair = (ring: Vector[], step: number): Vector[] =>
      [...ring, ...ring].slice(step, step + 2);
    bottom.forEach((_, step) =>
      this.polygon([...pair(bottom, step), ...pair(top, step).reverse()], shade(colour, 0.9)),
    );
    if (this.camera.at[1] > base[1] + height) this.polygon(top, shade(colour, 1.12));
  }

  shadow(x: number, z: number, w: number, d: number): void {
    this.sheet(
      [x - 0.03, 0, z - 0.03],
      [w + 0.2, 0, d + 0.1],
      '#2a1c10',
      'opacity="0.26" filter="url(#soft)"',
    );
  }
}
