import { ROAST } from '../../materials/families';
import { chocolate } from '../../materials/ingredients';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { fbm, findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { cos, GOLDEN_ANGLE, sin, smoothstep, sqrt, TAU } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { patty } from '../../shapes/cuts';
import { move } from '../../shapes/transform';

/** A cookie with chunks half sunk in it, and cracks where the dough spread. */
export function chipCookie(random: Random): Mesh[] {
  const seed = random(0, 99);
  const crackAt = (x: number, y: number): number => {
    const cell = findCell(
      (x + 4 * fbm(x / 11 + seed, y / 11, 1, 2)) / 15 + seed,
      (y + 4 * fbm(x / 11, y / 11 + seed, 5, 2)) / 15,
    );
    return smoothstep(0.16, 0, cell.border) * smoothstep(-0.35, 0.25, noise(x / 18, y / 18, seed));
  };
  const relief = (x: number, y: number): number =>
    2.3 * noise(x / 13 + seed, y / 13) - 1.7 * crackAt(x, y);

  const dough: Material = (surface) => {
    const fine = grain(surface, 1.1, 3);
    const crack = crackAt(surface.x, surface.y);
    ramp(
      surface,
      ROAST,
      0.25 +
        0.26 * smoothstep(0.6, 1.02, surface.w) +
        0.13 * grain(surface, 14, 2) +
        0.07 * surface.v +
        0.05 * fine -
        0.1 * crack,
    );
    paint(surface, 0xb48c60, 0.42);
    surface.bump = 0.11 * fine + 0.2 * grain(surface, 2.8);
    finish(surface, 0.7, 0.05, 0.2);
  };
  const parts = [patty(68, 9, 5, 1.1, relief)(random, dough)].flat();
  for (let i = 0; i < 12; i++) {
    const r = 27 * sqrt((i + random(0.1, 0.9)) / 12);
    const angle = i * GOLDEN_ANGLE + random(-0.5, 0.5);
    const [x, y, size] = [r * cos(angle), r * sin(angle), random(3.2, 6.4)];
    const chip = chunk(
      random,
      size,
      size * random(0.7, 1),
      2.4,
      random(0.8, 1),
      0.65,
      chocolate,
      0.5,
    );
    parts.push(
      ...move(
        chip,
        x,
        y,
        4.5 + 5 * (1 - (r / 34) ** 2) + relief(x, y) - random(0.9, 2),
        random(0, TAU),
        random(-0.22, 0.22),
        random(-0.22, 0.22),
      ),
    );
  }
  return parts;
}
