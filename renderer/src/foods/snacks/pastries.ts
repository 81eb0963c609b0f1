import { cooked } from '../../materials/cooked';
import { ROAST } from '../../materials/families';
import { finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import { abs, atan2, clamp, cos, gauss, hypot, PI, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Material, Surface } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { sheet, vertex } from '../../shapes/mesh';
import { warp } from '../../shapes/transform';
import type { Table } from '../../tables';
import { CRISP, type Food, modelled } from '../food';
import { link } from '../meat/sausages';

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

export const SAVOURY_PASTRIES: Table<Food> = {
  'pig-in-blanket': modelled('sausage* almond-flour', pigInBlanket, 10, CRISP),
  empanada: modelled('almond-flour mozzarella*', empanada, 5, CRISP),
};
