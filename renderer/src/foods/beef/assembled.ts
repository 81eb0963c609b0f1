import { BEEF, browned, layer, plain } from '../../materials/families';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { fbm, findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import {
  abs,
  cos,
  gauss,
  GOLDEN_ANGLE,
  hypot,
  max,
  min,
  PI,
  sin,
  smoothstep,
  TAU,
} from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { ring } from '../../shapes/cuts';
import { ribbon, slab } from '../../shapes/flesh';
import { sheet, solid, tube, vertex } from '../../shapes/mesh';
import { leaf } from '../../shapes/plants';
import { roundSlice, turned } from '../../shapes/produce';
import { measure, move } from '../../shapes/transform';
import { friedBacon } from '../meat/sausages';
import { VEGETABLES_FOODS } from '../vegetables/table';
import { flashFried } from './crusts';
import { coilAt } from './joints';

const LETTUCE = {
  colours: [0xc4d488, 0x94b850, 0x6c9c38],
  vein: 0xdce4b0,
  ruffle: 4,
  cup: 0.15,
  pucker: 1.2,
  wet: 0.4,
  rib: 1.2,
  step: 0.8,
};

/** Leaves laid round like petals, to stand in for a bun. */
const lettuceNest = (random: Random, count: number, z: number): Mesh[] =>
  Array.from({ length: count }, (_, i) =>
    move(
      move(leaf(random, 84, 34, LETTUCE), 36, 0, 0, 0, -0.12),
      0,
      0,
      z + random(0, 4),
      i * GOLDEN_ANGLE,
    ),
  ).flat();

/** A square of cheese that has slumped over the edge of a patty of radius `r`. */
const slumpedSlice = (r: number): Mesh =>
  solid(
    r * 0.88,
    r * 0.88,
    1.3,
    0.9,
    0.8,
    (x, y, z) => {
      const reach = hypot(x, y);
      const over = max(0, reach - r * 0.86 + 3 * noise(x / 14, y / 14));
      const kept = reach > 0 ? (reach - over + 9 * Math.tanh(over / 9)) / reach : 1;
      return vertex(
        x * kept,
        y * kept,
        z - ((over * over) / (over + 6)) * 1.05 + 0.8 * noise(x / 9, y / 9),
      );
    },
    plain([0xe89c28, 0xf0b440], 0.3, 0.9, 0.7, 0.02),
  );

export function bunlessBurger(random: Random): Mesh[] {
  const meat = slab([54, 54, 54, 54, 54, 54], 27, 1)(random, browned(BEEF, 0.8));
  const tomato = roundSlice(98, 8)(random, plain([0xb03014, 0xcc4c24], 0.3, 0.9, 0.6));
  const rashers = [-15, 13].flatMap((y, i) =>
    move(ribbon(112, 26, 2.6)(random, friedBacon), 0, y, 56 + 3 * i, 0.35 - 0.6 * i),
  );
  const pickles = [-1, 0, 1].flatMap((i) =>
    move(
      VEGETABLES_FOODS.pickle.make(random),
      i * 17,
      -2 + 5 * abs(i),
      66 + i,
      random(0, TAU),
      -0.16,
    ),
  );
  return [
    ...lettuceNest(random, 6, 0),
    ...lettuceNest(random, 5, 6),
    ...move(tomato, 0, 0, 17),
    ...move(meat, 0, 0, 33),
    ...move(slumpedSlice(54), 0, 0, 51.5, 0.5),
    ...rashers,
    ...pickles,
  ];
}

/** Baked cheese: lacy with holes, and amber at the rim (w). */
const cheeseLace: Material = (surface) => {
  const hole = findCell(surface.x / 3.4 + 0.3 * grain(surface, 3), surface.v / 3.4);
  const open = smoothstep(0.42 * hole.id, 0.25 * hole.id, hole.distance);
  ramp(
    surface,
    [0xf0c458, 0xe4a038, 0xc87424, 0x8c4414],
    0.22 + 0.4 * surface.w ** 5 + 0.2 * grain(surface, 14, 2) + 0.4 * open,
  );
  surface.bump = 0.25 * grain(surface, 2.6, 2) - 0.6 * open;
  finish(surface, 0.4, 0.6, 0.6);
};

/** A disc of cheese, folded about x. The `cups` layout fills it. */
export function tacoShell(random: Random): Mesh {
  const [RADIUS, BEND, OPEN] = [64, 19, 1.2];
  const seed = random(0, 99);
  return tube(
    200,
    60,
    (angle, t) => {
      const r = t * RADIUS * (1 + 0.05 * fbm(cos(angle) * 5 + seed, sin(angle) * 5, 0, 2));
      const [x, across] = [r * cos(angle), r * sin(angle)];
      const turn = min(abs(across) / BEND, OPEN);
      const straight = abs(across) - turn * BEND;
      const y =
        Math.sign(across) *
        (BEND * sin(turn) + straight * cos(OPEN) + 1.2 * noise(x / 12, across / 12, seed));
      return vertex(x, y, BEND * (1 - cos(turn)) + straight * sin(OPEN), 0, across, t);
    },
    cheeseLace,
  );
}

/** A round of rolled beef standing on end, with the scallions showing in its middle. */
export function negimaki(random: Random): Mesh[] {
  // prettier-ignore
  const profile = [[0, 25], [9, 25], [15, 25.5], [18, 24], [19, 18], [19, 8], [18, 1], [12, 0]];
  const roll = turned(random, profile, (surface) => {
    const onSide = smoothstep(0.3, 0.4, surface.v);
    const seam = coilAt(surface, surface.x, surface.y, 4);
    ramp(surface, [0xb07c64, 0x946044, 0x54301c], 0.3 + 0.6 * seam + 0.3 * grain(surface, 4, 2));
    surface.bump = 0.15 * grain(surface, 1.5) - 0.6 * seam;
    finish(surface, 0.4, 0.8, 0.3);
    [surface.u, surface.v] = [1, grain(surface, 4, 2)];
    layer(surface, flashFried(0.55), onSide);
  });
  const top = measure(roll).high[2];
  const scallions = Array.from({ length: 7 }, (_, i) => {
    const colours = i % 3 ? [0x4c7824, 0x7ca038] : [0xb8c880, 0xdce0b0];
    return move(
      move(
        ring(7, 2.2, 6)(random, plain(colours, 0.35, 0.8, 0.6)),
        i && 6.3,
        0,
        top - 1 + random(0, 1.5),
      ),
      0,
      0,
      0,
      (i * TAU) / 6,
    );
  });
  return [roll, ...scallions.flat()];
}

/** Rare beef with the brown edge of the roast along each side of the slice. */
const deliBeef: Material = (surface) => {
  ramp(
    surface,
    [0xb06c60, 0xa87060, 0x946c54, 0x50301c],
    surface.v ** 5 * 0.75 + 0.22 + 0.4 * grain(surface, 16, 3),
  );
  paint(surface, 0xdcb8a0, 0.45 * gauss(grain(surface, 19, 3) / 0.035));
  surface.bump =
    0.12 * noise(surface.x / 0.9, surface.y / 5, surface.z / 5) + 0.3 * grain(surface, 5);
  finish(surface, 0.45, 0.45, 0.35);
};

/** A slice rolled along x round avocado and pickle, with watercress poking out of both ends. */
export function beefRollUp(random: Random): Mesh[] {
  const seed = random(0, 99);
  const slice = sheet(
    110,
    200,
    (u, v) => {
      const angle = v * TAU * 1.75 + 2.4;
      const x = (u * 2 - 1) * (46 + 4 * noise(v * 9, seed));
      const r = 11.5 + 6 * v + 1.3 * noise(x / 13, v * 14, seed);
      return vertex(
        x + 6 * v ** 9 * noise(u * 5, seed),
        r * cos(angle) * 1.1,
        r * sin(angle) * 0.9,
        0,
        max(abs(u * 2 - 1), v ** 4),
      );
    },
    deliBeef,
  );
  const avocado = solid(53, 6, 5, 0.4, 1.2, null, plain([0xc4c468, 0x94ac48], 0.45, 0.4, 0.5));
  const cress = Array.from({ length: 16 }, (_, i) => {
    const end = i % 2 ? PI : 0;
    const blade = leaf(random, 20, 8, {
      ...LETTUCE,
      colours: [0x6c9434, 0x487424, 0x345c1c],
      ruffle: 0.8,
      rib: 0.4,
    });
    return move(
      move(
        blade,
        random(47, 60),
        random(-9, 9),
        random(1, 10),
        random(-0.8, 0.8),
        random(-0.6, 0.1),
      ),
      0,
      0,
      0,
      end,
    );
  });
  return [slice, ...move(avocado, 0, 0, -3), ...cress.flat()];
}
