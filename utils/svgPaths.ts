import { createRandom } from './random';

interface Point {
  x: number;
  y: number;
}

export interface Bounds extends Point {
  width: number;
  height: number;
}

/** Returns `count` points inside `bounds`, the same ones for the same `seed`. */
export function createRandomPoints(count: number, bounds: Bounds, seed: number): Point[] {
  const getRandom = createRandom(seed);
  return Array.from({ length: Math.round(count) }, () => ({
    x: Math.round(bounds.x + getRandom() * bounds.width),
    y: Math.round(bounds.y + getRandom() * bounds.height),
  }));
}

// Each of these returns many shapes as one path, which costs one native view.

export function createDotsPath(points: Point[], radius: number): string {
  const circle = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return points.map(({ x, y }) => `M${x - radius} ${y}${circle}`).join('');
}

export function createRainPath(points: Point[]): string {
  return points.map(({ x, y }) => `M${x} ${y}l-3 12`).join('');
}

export function createWavePath({ x, y }: Point, width: number, wavelength: number): string {
  const halfWave = wavelength / 2;
  return `M${x} ${y}q${halfWave / 2} ${-halfWave / 4} ${halfWave} 0${`t${halfWave} 0`.repeat(width / halfWave)}`;
}
