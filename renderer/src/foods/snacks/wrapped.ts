import { cooked } from '../../materials/cooked';
import { plain, ROAST, vegetable } from '../../materials/families';
import { seared } from '../../materials/seared';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import {
  abs,
  atan2,
  clamp,
  cos,
  floor,
  gauss,
  hypot,
  PI,
  sin,
  smoothstep,
  sqrt,
  TAU,
} from '../../math/scalar';
import type { Material, Surface } from '../../render/scene';
import { chunk, halved, strand } from '../../shapes/bits';
import { baton, type Shape } from '../../shapes/cuts';
import { sheet, tube, vertex } from '../../shapes/mesh';
import { move, warp } from '../../shapes/transform';
import type { Table } from '../../tables';
import { CRISP, type Food, modelled } from '../food';
import { herb, mintLeaf } from '../herbs/leaves';
import { friedBacon, link, streaky } from '../meat/sausages';
import { SHRIMP } from '../seafood/shrimp';
import { asparagusSpear } from '../vegetables/stalks';

/** A strip wound along x round something `ry` by `rz` in half-section. Like a `ribbon`, v runs across it. */
const wound =
  (length: number, ry: number, rz: number, width: number, turns: number): Shape =>
  (random, material) => {
    const [seed, start] = [random(0, 99), random(3.4, 4.6)];
    return tube(
      44,
      turns * (30 + ry * 5),
      (section, t) => {
        const across = clamp(1.1 * cos(section), -1, 1);
        const angle = start + t * turns * TAU;
        const x =
          (t - 0.5) * length +
          across * (width / 2) * (1 + 0.25 * noise(t * turns * 4, across, seed));
        // One edge rides over the turn before it.
        const out =
          0.8 * sin(section) + 0.9 * (1 - across) + 1.3 * fbm(x / 7 + seed, t * turns * 9, 1, 2);
        return vertex(
          x,
          (ry + out) * cos(angle),
          (rz + out) * sin(angle),
          sin(angle),
          across,
          (t * turns) / 3 - 0.8 * floor(turns / 3) * t,
        );
      },
      material,
    );
  };

const blisteredChile = seared(plain([0x305c18, 0x507c24], 0.3, 0.9, 0.3, 0.04), 0.25, 9);

const popper: Food['make'] = (random) => {
  const taper = (x: number): number => 1 - 0.42 * smoothstep(-12, 44, x);
  const cheese = chunk(random, 33, 11, 6.5, 1, 1, (surface) => {
    plain([0xf2dca8, 0xecc070], 0.4, 0.6, 0.7, 0.1)(surface);
    ramp(
      surface,
      ROAST,
      0.35 + 0.5 * grain(surface, 5, 2),
      smoothstep(0, 0.4, grain(surface, 6, 2) + 0.2 * surface.u),
    );
  });
  const pod = [halved(random, 39, 16, 12, 0, () => 0, blisteredChile), ...move(cheese, -1, 0, 0.5)];
  const stalk = move(
    strand(random, 17, 2, 0.6, plain([0x546428, 0x747c38], 0.6, 0.2, 0.1)),
    -44,
    0,
    -2,
  );
  const bacon = move(wound(26, 15, 9.5, 16, 2.05)(random, friedBacon), -1, 0, -3);
  return warp([...pod, ...stalk, ...bacon], (x, y, z) => [
    x,
    y * taper(x) + x * x * 0.003,
    z * taper(x),
  ]);
};

const oysterFlesh: Material = (surface) => {
  ramp(surface, [0xe4d4b4, 0xc4b090, 0x988468], 0.3 + 0.5 * grain(surface, 7, 2));
  paint(surface, 0x4c3c2c, 0.8 * gauss((surface.z + 2 * grain(surface, 4)) / 1.6)); // the frilled mantle
  surface.bump = 0.3 * grain(surface, 3, 2);
  finish(surface, 0.3, 1, 0.6);
};

const angel: Food['make'] = (random) => {
  const pick = strand(random, 58, 1.1, 0, plain([0xd8b884, 0xc09c64], 0.7, 0, 0.1));
  return [
    chunk(random, 24, 12.5, 10.5, 1, 2.2, oysterFlesh),
    ...[wound(9, 13.5, 11.5, 24, 2.1)(random, friedBacon)].flat(),
    ...move(pick, 0, 0, 16, random(0, TAU), PI / 2 + random(0.1, 0.3)),
  ];
};

const wrappedSpear: Food['make'] = (random) => {
  const spear = asparagusSpear(random);
  const { positions } = spear[0];
  const ham = wound(
    72,
    4.6,
    4.6,
    19,
    4.6,
  )(random, streaky([0xc06c50, 0xa04830, 0x743018], [0xecc8a0, 0xd8a470, 0xb4743c]));
  // The stalk is bowed, so the strip follows its middle, found from two opposite points of each ring.
  const RING = 26 * 3;
  const middleAt = (x: number): number => {
    let i = 0;
    while (positions[i] < x) i += RING;
    return (positions[i + 1] + positions[i + RING / 2 + 1]) / 2;
  };
  return [...spear, ...warp(move(ham, -12), (x, y, z) => [x, y + middleAt(x), z])];
};

const pigInBlanket: Food['make'] = (random) => {
  const sausage = warp(
    link(58, 17)(
      random,
      cooked({ colours: [0xc87050, 0xb05434, 0x903c24, 0x642414], level: 0.55 }),
    ),
    (x, y, z) => [x, y - x * x * 0.004, z],
  );
  const pastry = chunk(random, 16, 15.5, 14, 0.85, 0.8, (surface) => {
    const seam = gauss((surface.x + surface.y * 0.45 - 4) / 1.1);
    eggWashed(surface, 0.2 + 0.3 * smoothstep(-0.2, 0.9, surface.u) - 0.25 * seam);
    surface.bump -= 1.2 * seam;
  });
  return [sausage, pastry].flat();
};

function eggWashed(surface: Surface, browning: number): void {
  ramp(surface, ROAST, browning + 0.14 * grain(surface, 11, 3));
  surface.bump = 0.05 * grain(surface, 1.2, 2) + 0.22 * grain(surface, 4);
  finish(surface, 0.42, 0.35, 0.3);
}

/** Folded along x, with the tines of a fork printed round its curved edge. */
const empanada: Food['make'] = (random) => {
  const seed = random(0, 99);
  const pressed = (x: number, y: number): number =>
    smoothstep(41, 45, hypot(x, y)) * (0.5 + 0.5 * sin(atan2(y, x) * 46));
  const crust: Material = (surface) =>
    eggWashed(
      surface,
      0.26 +
        0.22 * smoothstep(4, 22, surface.z) +
        0.3 * smoothstep(42, 54, hypot(surface.x, surface.y)) -
        0.2 * pressed(surface.x, surface.y),
    );
  return sheet(
    220,
    100,
    (across, out) => {
      const r = out * (54 + 1.5 * noise(across * 7, seed));
      const [x, y] = [r * cos(across * PI), -r * sin(across * PI)];
      const fold = sqrt(1 - (1 - clamp(-y / 13)) ** 2);
      const filling =
        19 * sqrt(smoothstep(44, 14, r)) ** 1.3 * (1 + 0.14 * noise(x / 14, y / 14, seed));
      const pricks =
        2 * gauss(hypot(((x + 66) % 6) - 3, y + 18) / 1.1) * smoothstep(10, 8, abs(x - 3));
      return vertex(
        x,
        y,
        fold * (filling - pricks + (5.5 - 1.8 * pressed(x, y)) * sqrt(clamp((1 - out) * 25))),
      );
    },
    crust,
  );
};

/** Lettuce round the lower half of a bundle, tied with a chive; shrimp and matchsticks fan from its open end. */
const lettuceRoll: Food['make'] = (random) => {
  const seed = random(0, 99);
  const leaf = tube(
    110,
    80,
    (angle, t) => {
      const x = -48 + t * (76 + 7 * noise(cos(angle) * 2 + seed, sin(angle) * 2) - 9 * sin(angle));
      const r =
        (15.5 -
          2.5 * gauss((x + 10) / 8) +
          t ** 4 * (4 + 2.2 * sin(angle * 9 + seed)) +
          1.5 * noise(x / 22, cos(angle) * 2.5, sin(angle) * 2.5 + seed)) *
        sqrt(smoothstep(0, 0.12, t));
      return vertex(x, r * cos(angle), r * sin(angle) * 0.9, t, angle);
    },
    (surface) => {
      const vein = gauss(
        sin(surface.v * 4 + abs(surface.v - PI / 2) * surface.u * -5 + grain(surface, 12)) / 0.16,
      );
      ramp(
        surface,
        [0xd4e0a0, 0xa8c860, 0x78a838, 0x5c9028],
        surface.u * 0.85 + 0.2 * grain(surface, 9, 2) - 0.22 * vein,
      );
      surface.bump = 0.5 * grain(surface, 4.5) + 0.3 * vein;
      finish(surface, 0.42, 0.45, 0.85);
    },
  );
  const chive = move(wound(3, 12.6, 11.4, 3, 2)(random, herb), -10);
  const sticks = Array.from({ length: 9 }, (_, i) =>
    move(
      baton(
        50,
        4,
        4,
        0.02,
      )(
        random,
        i % 2
          ? plain([0xece8d8, 0xe0e0c8], 0.35, 0.7, 0.8)
          : vegetable([0xd8e0b0, 0xb8d080], [0x1e4a14, 0x386c1e], 0.8),
      ),
      random(16, 24),
      (i - 4) * 2.6,
      -3 - (i % 3) * 3.5,
      (i - 4) * 0.05,
    ),
  ).flat();
  const shrimp = warp([SHRIMP['poached-shrimp'].make(random)].flat(), (x, y, z) => [
    x * 0.72,
    y * 0.66,
    z * 0.75,
  ]);
  return [
    leaf,
    ...chive,
    ...sticks,
    ...move(shrimp, 31, 0, 6, -PI / 2),
    ...move(mintLeaf(random), 36, -10, 3, -0.5),
  ];
};

export const WRAPPED_SNACKS: Table<Food> = {
  'jalapeno-popper': modelled('chile-jalapeno cream-cheese bacon*', popper, 9, CRISP),
  'angel-on-horseback': modelled('oyster bacon*', angel, 9, CRISP),
  'wrapped-asparagus': modelled('asparagus prosciutto', wrappedSpear, 10, CRISP),
  'pig-in-blanket': modelled('sausage* almond-flour', pigInBlanket, 10, CRISP),
  empanada: modelled('almond-flour mozzarella*', empanada, 5, CRISP),
  'lettuce-roll': modelled(
    'lettuce* shrimp* cucumber daikon chives mint-fresh',
    lettuceRoll,
    5,
    CRISP,
  ),
};
