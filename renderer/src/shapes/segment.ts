import { noise } from '../math/noise';
import { clamp, cos, hypot, min, PI, sin, smoothstep, TAU } from '../math/scalar';
import type { Shape } from './cuts';
import { tube, vertex } from './mesh';

/**
 * A wedge cut from pole to pole of something round, lying with one cut face tipped towards the sky.
 * Sets u = 1 on the cut faces, v = 0 at the heart to 1 at the skin, and w = -1..1 along it.
 */
export const segment =
  (length: number, radius: number, spread: number): Shape =>
  (random, material) => {
    const [size, seed, tip] = [random(0.92, 1.06), random(0, 99), random(0.2, 0.45)];
    return tube(
      radius * 5,
      length * 1.3,
      (angle, t) => {
        // The way round is out along one face, over the skin, and back along the other.
        const leg = (angle / TAU) * 3;
        const reach = min(leg, 1, 3 - leg);
        const along = -cos(t * PI);
        const girth = sin(t * PI) ** 0.85 * (1 + 0.05 * noise(along * 1.5, seed));
        const out = hypot(along, reach * sin(t * PI));
        const turn = tip - spread * clamp(leg - 1);
        const r = reach * girth * radius * size;
        const lift =
          0.5 *
          noise(along * 4 + seed, reach * 3) *
          smoothstep(1, 0.9, reach) *
          girth *
          (leg < 1.5 ? 1 : -1);
        return vertex(
          (along * length * size) / 2,
          r * cos(turn) - lift * sin(turn) - radius * 0.45,
          r * sin(turn) + lift * cos(turn),
          reach < 1 ? 1 : 0,
          out,
          along,
        );
      },
      material,
    );
  };
