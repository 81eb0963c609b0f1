import { LACQUER } from '../../materials/cooked';
import { vegetable } from '../../materials/families';
import { finish, grain, ramp, stain } from '../../materials/surface';
import type { Random } from '../../math/random';
import { abs, cos, GOLDEN_ANGLE, PI, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { pip } from '../../shapes/cuts';
import { fleshy } from '../../shapes/flesh';
import { tube, vertex } from '../../shapes/mesh';
import { move, warp } from '../../shapes/transform';
import { ham } from '../meat/sausages';
import { meltedMozzarella, spreadWith } from '../poultry/topped';
import { fatRimmed } from './cuts';

export const friedHam: Material = (surface) => {
  ham(surface);
  const caught = grain(surface, 15, 4) + 0.5 * surface.v + 0.5 * surface.w ** 5;
  stain(surface, 0xe0c0a0, 0.6);
  ramp(surface, LACQUER, 0.25 + 0.4 * caught, 0.25 + 0.65 * smoothstep(-0.3, 0.25, caught));
};

/** Pink between the marks of the griddle, with a rim of golden fat. */
export const hamSteak: Material = fatRimmed((surface) => {
  ham(surface);
  stain(surface, 0xdcb498, 0.6);
  const bar = smoothstep(0.1, 0.95, sin((surface.x + surface.y * 0.7) / 3.6));
  const caught = 0.55 * grain(surface, 12, 4) + 0.25 * surface.v + 0.5 * surface.w ** 6 + 0.5 * bar;
  ramp(surface, LACQUER, 0.3 + 0.5 * caught, 0.2 + 0.75 * smoothstep(-0.1, 0.5, caught));
  surface.bump += 0.15 * grain(surface, 2.4, 2) - 0.3 * bar;
  finish(surface, 0.34, 1, 0.3);
});

const gratinated = spreadWith(friedHam, meltedMozzarella, 0.72);
const braisedEndive = vegetable([0xe8dcac, 0xe4d490, 0xd8c868], [0xb89840, 0xd0bc60], 0.97, 0.2);

/** A slice of ham round a head of endive, whose leaf tips show at one end, under grilled cheese. */
export function hamRoll(random: Random): Mesh[] {
  const roughen = fleshy(random, 0.5);
  const sleeve = tube(
    110,
    130,
    (angle, t) => {
      const x = (t - 0.5) * (104 + 5 * sin(angle * 2));
      const [px, py, pz, up, ridge] = roughen(
        x,
        23 * cos(angle),
        19 * sin(angle),
        0,
        cos(angle),
        sin(angle),
      );
      return vertex(px, py, pz, up, ridge, abs(x) / 54);
    },
    gratinated,
  );
  const leaves = Array.from({ length: 14 }, (_, i) => {
    const [turn, out] = [i * GOLDEN_ANGLE, sqrt(i / 14)];
    const leaf = pip(random(56, 66), 5)(random, braisedEndive);
    return move(
      warp(leaf, (x, y, z) => [x, y * 0.7, z - (y * y) / 70]),
      -46 + 7 * out,
      11 * out * cos(turn),
      11 * out * sin(turn),
      PI,
      0,
      turn,
    );
  });
  return [sleeve, ...leaves.flat()];
}
