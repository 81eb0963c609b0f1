import { finish, grain, paint, ramp } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, gauss, hypot, sin, smoothstep } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { halved } from '../../shapes/bits';
import { solid } from '../../shapes/mesh';

const RED_TOMATO = [0xc8260e, 0xdc401e, 0xec7c54, 0xa8380c];
export const YELLOW_TOMATO = [0xe98a0c, 0xf5a81c, 0xf9c85a, 0xb8740a];

/** `colours` are skin, wall, core and jelly. */
export function cherryTomato(random: Random, cut: boolean, colours = RED_TOMATO): Mesh {
  const r = random(11.5, 14);
  const skin: Material = (surface) => {
    ramp(surface, colours, 0.16 + 0.3 * grain(surface, 14, 2));
    surface.bump = 0.12 * grain(surface, 5) + 0.012 * grain(surface, 0.8);
    finish(surface, 0.3, 1, 0.55);
  };
  if (!cut) return solid(r * 1.02, r * 0.88, r * 0.88, 1, 1, null, skin);
  const jellyAt = (x: number, y: number): number =>
    smoothstep(0.8, 0.72, hypot(x / 1.12, y) / r + 0.05 * noise(x / 3, y / 3)) *
    smoothstep(1, 2.2, abs(y + 0.7 * sin(x / 4)) - 1.9 * gauss(x / 3.6));

  const inside: Material = (surface) => {
    const jelly = jellyAt(surface.x, surface.y);
    paint(surface, colours[1]);
    paint(surface, colours[2], smoothstep(0.95, 0.1, surface.v) * 0.8 + 0.2 * grain(surface, 1, 2));
    paint(surface, colours[0], smoothstep(0.9, 1, surface.v));
    paint(surface, colours[3], jelly * 0.85);
    const pip =
      smoothstep(0.42, 0.25, findCell(surface.x / 2.2 + surface.seed, surface.y / 3.2).distance) *
      jelly *
      smoothstep(0.3, 0.45, surface.v);
    paint(surface, 0xe8a840, pip * 0.6);
    surface.bump = 0.2 * pip + 0.08 * grain(surface, 1) * (1 - jelly) + 0.3 * grain(surface, 3.5);
    finish(surface, 0.3, 1, 0.8);
  };
  return halved(
    random,
    r * 1.12,
    r,
    r,
    0,
    (x, y) => -0.6 * jellyAt(x, y),
    (surface) => (surface.u < 0.5 ? skin(surface) : inside(surface)),
  );
}
