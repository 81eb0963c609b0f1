import type { Food } from '../../foods/food';
import { brighten } from '../../materials/surface';
import { atan2, clamp, cos, lerp, max, min, PI, sin } from '../../math/scalar';
import { add, blurMap, heightAt, readMap } from '../../plating/pile';
import { asGroup, heap, place, sizeOf, spaceOut } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { pointIn, type Zone } from '../../plating/zone';
import type { Mesh } from '../../render/scene';
import { tube, vertex } from '../../shapes/mesh';
import { measure, meshesOf, move, warp } from '../../shapes/transform';
import type { Ingredients } from '../layout';

export type Salad = Ingredients<'base'>;

/** A low dome under the salad, so that a few layers fill the vessel. It is seen only as dark gaps. */
function addCore(stage: Stage, { vessel, base }: Salad, rise: number): void {
  const [{ material }] = meshesOf(base.make(stage.random));
  const height = vessel.fill ? vessel.fill.level + 2 : heightAt(stage, 0, 0) + 5;
  const core = tube(
    60,
    14,
    (angle, t) => {
      const [x, y] = pointIn(vessel.zone, angle, t * 0.82);
      return vertex(
        x,
        y,
        lerp(height + rise * (1 - t * t), heightAt(stage, x, y), t ** 4),
        0.5,
        0.5,
        0.6,
      );
    },
    (surface) => {
      material(surface);
      brighten(surface, 0.7);
    },
  );
  add(stage, core);
}

/** Heaps the base with `through` mixed in, and lifts whatever would pierce the vessel. `rise` mounds it. */
export function makeBed(stage: Stage, salad: Salad, through: Food[], rise = 0): Mesh[] {
  const { zone } = salad.vessel;
  const bare = stage.pile.slice();
  addCore(stage, salad, rise);
  // Long pieces are dropped further in, or they would trail over the rim.
  const inset = min(16, sizeOf(stage.random, salad.base)[0] * 0.2);
  const bed = heap(
    stage,
    [salad.base, ...through],
    { ...zone, rx: zone.rx - inset, ry: zone.ry - inset },
    5,
    12 + 2.2 * rise,
  );
  return warp(bed, (x, y, z) => [x, y, max(z, readMap(bare, x, y) + 0.4 + z * 0.02)]);
}

/** Whatever `lay` adds presses the bed down under it, instead of perching on the tips of its leaves. */
export function pressInto(stage: Stage, bed: Mesh[], lay: () => void): void {
  const level = blurMap(stage.pile, 5).map((height) => height - 2);
  stage.pile.set(level);
  lay();
  const covered = blurMap(
    stage.pile.map((height, i) => (height > level[i] + 0.5 ? 1 : 0)),
    2,
  );
  warp(bed, (x, y, z) => [
    x,
    y,
    lerp(z, min(z, readMap(level, x, y) - 1 + z * 0.02), clamp(2 * readMap(covered, x, y))),
  ]);
  // Added again, so that the garnish finds the leaves where they now are.
  stage.meshes.splice(stage.meshes.indexOf(bed[0]), bed.length);
  add(stage, bed);
}

/** Lays slices at the given [x, y, yaw], each leaning on the one before by `lean`. */
export function overlap(stage: Stage, slices: { food: Food; at: number[] }[], lean: number): void {
  const under = stage.pile.slice();
  for (const {
    food,
    at: [x, y, yaw],
  } of slices) {
    const slice = move(food.make(stage.random), x, y, 0, yaw + stage.random(-0.07, 0.07), 0, lean);
    add(stage, move(slice, 0, 0, readMap(under, x, y) - measure(slice).low[2] - 1));
  }
}

/** Keeps a portion to its own patch: slices are fanned along it, spears laid in it, and the rest heaped. */
export function setInPatch(stage: Stage, food: Food, patch: Zone): void {
  const { count } = food;
  const [length, width, height] = sizeOf(stage.random, food);
  const isSlice = height < width * 0.45 && width > 18 && count > 2 && count <= 12;
  if (isSlice) {
    const gap = min(width * 0.5, (patch.rx * 2 - width * 0.6) / (count - 1));
    const slices = Array.from({ length: count }, (_, i) => {
      const along = (i - (count - 1) / 2) * gap;
      const bow = along / 260;
      const [x, y] = [
        patch.x + along * cos(patch.yaw - bow / 2),
        patch.y + along * sin(patch.yaw - bow / 2),
      ];
      // The faces are turned towards the camera, whichever way the patch runs.
      return { food, at: [x, y, patch.yaw - bow + (sin(patch.yaw) > -0.3 ? -PI : PI) / 2] };
    });
    overlap(stage, slices, atan2(height * 0.8, gap * 1.15));
  } else if (length >= 70) asGroup(stage, food).put(patch.x, patch.y, patch.yaw);
  else if (count > 12) heap(stage, [food], patch, 6, 8);
  else if (count === 1) place(stage, food, patch.x, patch.y, patch.yaw);
  else spaceOut(stage, [food], patch);
}
