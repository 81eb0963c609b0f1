import { abs, cos, floor, sin } from '../../math/scalar';
import { add, heightAt } from '../../plating/pile';
import { place, sizeOf } from '../../plating/placing';
import { disc, nearestSpot, pointIn, reachIn, scaled, type Zone } from '../../plating/zone';
import { measure, move } from '../../shapes/transform';
import type { Layout } from '../layout';

/** Millimetres between neighbours. */
const GAP = 3;

/** The spots of a slanting grid that are nearest the middle of the zone and clear of `taken`. */
function gridSpots(
  zone: Zone,
  [length, width]: number[],
  yaw: number,
  count: number,
  taken?: Zone,
): number[][] {
  // Round pieces nest in staggered rows; they pack closer that way.
  const [stagger, pitch] = abs(length - width) < width * 0.08 ? [0.5, 0.92] : [0.04, 1];
  const reach = ([x, y]: number[]): number => reachIn(zone, x, y);
  const shifted = ([shiftX, shiftY]: number[]): number[][] =>
    Array.from({ length: 225 }, (_, i) => {
      const row = floor(i / 15) - 7;
      const along = ((i % 15) - 7 + shiftX + row * stagger) * (length + GAP);
      const across = (row + shiftY) * (width + GAP) * pitch;
      return [along * cos(yaw) - across * sin(yaw), along * sin(yaw) + across * cos(yaw)];
    })
      .filter(([x, y]) => !taken || reachIn(taken, x, y) > 1)
      .sort((a, b) => reach(a) - reach(b))
      .slice(0, count);
  // Of several shifts of the grid, take the one whose outermost spot is furthest in.
  return Array.from({ length: 36 }, (_, i) => shifted([(i % 6) / 6, floor(i / 6) / 6])).sort(
    (a, b) => reach(a[count - 1]) - reach(b[count - 1]),
  )[0];
}

/**
 * Sets pieces out on a grid, with `storeys` of them on one spot at the front and the side behind.
 * A base takes every spot but that one.
 */
const setOut =
  (storeys: number, tilt: number, margin: number): Layout<'main'>['arrange'] =>
  (stage, { vessel: { zone }, base, main, side }) => {
    const { random } = stage;
    const size = sizeOf(random, base ?? main);
    const yaw = zone.yaw + (size[0] > size[1] * 1.5 ? random(0.75, 0.95) : random(0.3, 0.5));
    const [sideX, sideY] = pointIn(zone, 1.1, 0.62);
    if (side) place(stage, side, sideX, sideY);
    const taken = side && disc(sizeOf(random, side)[0] / 2 + (size[0] + size[1]) / 4, sideX, sideY);
    const spots = gridSpots(zone, size, yaw, (base?.count ?? 0) + main.count - storeys + 1, taken);
    const front = nearestSpot(spots, 0, -size[1]);
    const floors = spots.map(([x, y]) => heightAt(stage, x, y));
    const spread = spots.map(([x, y], i) => {
      const [food, pieces] = i === front ? [main, storeys] : [base ?? main, 1];
      let top = floors[i];
      for (let storey = 0; storey < pieces; storey++) {
        const [slip, askew] = storey
          ? [(-1) ** storey * 3.5, (-1) ** storey * 0.16]
          : [0, random(-0.08, 0.08)];
        const piece = move(
          food.make(random),
          x + slip + random(-1, 1),
          y + random(-1, 1),
          0,
          yaw + askew,
        );
        const { low, high } = measure(piece);
        add(stage, move(piece, 0, 0, top - low[2] - 0.5));
        top += (high[2] - low[2]) * 0.94;
      }
      return { ...disc(size[1] * 0.36, x, y), rx: size[0] * 0.38, yaw };
    });
    return { crown: scaled(zone, 0.7), spread, drizzled: spread, spaced: true, tilt, margin };
  };

export const inRows = setOut(1, 46, 0.9);

export const tower = setOut(3, 55, 0.96);
