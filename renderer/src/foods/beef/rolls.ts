import { layer, plain } from '../../materials/families';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, cos, gauss, max, PI, sin, smoothstep, TAU } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { ring } from '../../shapes/cuts';
import { sheet, solid, vertex } from '../../shapes/mesh';
import { leaf } from '../../shapes/plants';
import { turned } from '../../shapes/produce';
import { measure, move } from '../../shapes/transform';
import { BURGER_LETTUCE } from './assembled';
import { flashFried } from './crusts';
import { coilAt } from './joints';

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
    layer(surface, flashFried(0.38), onSide);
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
      ...BURGER_LETTUCE,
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
