import { cooked, LACQUER } from '../../materials/cooked';
import { plain } from '../../materials/families';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, clamp, cos, gauss, hypot, min, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { halved, strand } from '../../shapes/bits';
import { solid, tube, vertex } from '../../shapes/mesh';
import { move } from '../../shapes/transform';
import { broccoliFloret } from '../vegetables/stalks';
import { cutHead, leafAt } from './brassicas';
import { DARK_GREENS, wilted } from './leaves';

const EGGPLANT_SKIN = plain([0x24101c, 0x3c1c30], 0.3, 0.9, 0.1, 0.15);

/** Half an eggplant, scored in diamonds that have opened under a blistered glaze. */
export function glazedEggplant(random: Random): Mesh {
  const [rx, ry, seed] = [random(78, 86), random(26, 29), random(0, 99)];
  const score = (x: number, y: number): number => {
    const wander = 1.6 * noise(x / 14 + seed, y / 14);
    const toCut = min(
      abs(sin((x + y * 1.25 + wander) / 6.4)),
      abs(sin((x - y * 1.25 + wander) / 6.4)),
    );
    return (
      gauss(toCut / 0.2) * smoothstep(0.95, 0.78, hypot(x / rx, y / ry / (1 - (0.22 * x) / rx)))
    );
  };
  const glaze = cooked({ colours: LACQUER, level: 0.26, char: 0.9, wet: 1.1 });
  return halved(
    random,
    rx,
    ry,
    20,
    0.22,
    (x, y) => 1.6 * noise(x / 20, y / 20, seed),
    (surface) => {
      if (surface.u < 0.5 || surface.v + 0.03 * grain(surface, 4) > 0.95)
        return EGGPLANT_SKIN(surface);
      const cut = score(surface.x, surface.y);
      surface.v = surface.v ** 4;
      glaze(surface);
      paint(surface, 0x4c220a, cut * 0.8);
      surface.bump -= 1.5 * cut;
    },
  );
}

/** A slab through the core, its leaves parting and crisp at the rim. */
export function cabbageSteak(random: Random): Mesh {
  const [r, seed] = [random(49, 53), random(0, 99)];
  const face = cutHead(r, 9, 0.36);
  return tube(
    220,
    130,
    (angle, t) => {
      const reach = min(1, t / 0.85);
      const ragged =
        1 + reach ** 4 * 0.1 * fbm(cos(angle) * 2.5 + seed, sin(angle) * 2.5, t * 9, 3);
      const [x, y] = [r * reach * ragged * cos(angle) * 1.08, r * reach * ragged * sin(angle)];
      const parting = 2.6 * leafAt(x / r, y / r, reach, 9, r) * smoothstep(0.1, 0.7, reach);
      return vertex(
        x,
        y,
        parting + 2 * noise(x / 22, y / 22, seed) - 15 * smoothstep(0.84, 1, t),
        1,
        reach,
      );
    },
    face,
  );
}

/** A small pepper that has slumped in the pan, on its stalk. */
export function padronPepper(random: Random): Mesh[] {
  const [length, r, bend, seed] = [random(48, 64), random(10.5, 13), random(-7, 7), random(0, 99)];
  const skin: Material = (surface) => {
    const blister =
      smoothstep(-0.4, 0.62, grain(surface, 14, 3) + 0.4 * surface.v) *
      smoothstep(0.2, 0.8, surface.up);
    ramp(
      surface,
      [0x405e18, 0x5c8024, 0x849834],
      0.5 + 0.4 * grain(surface, 16, 2) + 0.25 * sin(surface.seed),
    );
    ramp(
      surface,
      [0x98984c, 0x80642c, 0x48300e, 0x20160a],
      blister ** 2 * (0.9 + 0.5 * grain(surface, 2.5, 2)),
      smoothstep(0.15, 0.7, blister) * 0.9,
    );
    surface.bump = 0.3 * blister + 0.3 * grain(surface, 4.5, 2);
    finish(surface, 0.32, 1 - 0.4 * blister, 0.35);
  };
  const body = tube(
    44,
    60,
    (angle, t) => {
      const crease = noise(cos(angle) * 1.7 + seed, sin(angle) * 1.7, t * 2);
      const girth =
        r *
        sqrt(clamp(t / 0.08)) *
        (1 - 0.42 * t * t) *
        sqrt(clamp((1 - t) / 0.12)) *
        (1 + 0.42 * crease);
      return vertex(
        (t - 0.5) * length,
        girth * cos(angle) + bend * t * t,
        girth * 0.72 * sin(angle),
        0,
        crease,
      );
    },
    skin,
  );
  const green = plain([0x5c6c24, 0x84903c], 0.45, 0.5, 0.3);
  const cap = move(solid(2, 6, 5, 1, 1, null, green), -length / 2);
  return [
    body,
    ...cap,
    ...move(strand(random, 26, 1.5, random(-1.2, 1.2), green), -length / 2 - 11),
  ];
}

/** A thin stalk with leaves along it and a loose head of buds. */
export function broccoliRabe(random: Random): Mesh[] {
  const stalk = strand(
    random,
    104,
    2.6,
    random(-0.4, 0.4),
    plain([0x6c9030, 0x98b04c], 0.32, 0.9, 0.6),
  );
  const head = move(broccoliFloret(random, random(6.5, 9)), 52, 0, 1, 0, 1.3);
  const leaves = [4, 22, 36].flatMap((along, i) =>
    move(
      wilted(random, 46, DARK_GREENS, 0x74903c),
      along,
      i % 2 ? 8 : -8,
      -1,
      i % 2 ? 0.35 : -0.35,
    ),
  );
  return [stalk, ...head, ...leaves];
}
