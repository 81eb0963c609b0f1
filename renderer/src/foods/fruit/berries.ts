import { plain } from '../../materials/families';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import {
  atan2,
  cos,
  floor,
  gauss,
  GOLDEN_ANGLE,
  hypot,
  max,
  PI,
  sin,
  smoothstep,
  sqrt,
  TAU,
} from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { halved } from '../../shapes/bits';
import { solid, tube, vertex } from '../../shapes/mesh';
import { move, warp } from '../../shapes/transform';
import { basilLeaf } from '../herbs/leaves';

export function raspberry(random: Random): Mesh[] {
  const DRUPELETS = 84;
  const r = random(8.6, 10.2);
  const ripeness = random(-0.2, 0.2);
  const skin: Material = (surface) => {
    ramp(
      surface,
      [0x7e0c20, 0xb41a32, 0xd63c50],
      0.5 + ripeness + 0.25 * sin(surface.seed) + 0.15 * grain(surface, 2),
    );
    paint(surface, 0xe8909c, 0.26 * smoothstep(0.95, 0.2, surface.up)); // velvety bloom
    surface.bump = 0.03 * grain(surface, 0.5);
    finish(surface, 0.5, 0.32, 0.7);
  };
  const parts = [
    solid(
      r * 0.7,
      r * 0.7,
      r * 0.62,
      1,
      2,
      (x, y, z) => vertex(x, y, z + r * 0.25),
      plain([0x70081a, 0x8c1024], 0.6, 0, 0.5),
    ),
  ];
  for (let i = 0; i < DRUPELETS; i++) {
    const z = 1 - (1.8 * (i + 0.5)) / DRUPELETS;
    const reach = r * 0.88 * sqrt(1 - z * z) * (0.97 - 0.15 * z);
    const angle = i * GOLDEN_ANGLE + random(-0.08, 0.08);
    const size = r * random(0.19, 0.235);
    const drupelet = solid(
      size * random(1, 1.15),
      size * random(1, 1.15),
      size * 1.1,
      1,
      0.8,
      null,
      skin,
    );
    parts.push(...move(drupelet, reach * cos(angle), reach * sin(angle), r * z * 1.12));
  }
  return parts;
}

/** Built like a raspberry, but longer and with no bloom. */
export function blackberry(random: Random): Mesh[] {
  const material = plain([0x3c1024, 0x1c0c18], 0.28, 0.8, 0.1, 0.01);
  return warp(raspberry(random), (x, y, z) => [x, y, z * 1.25]).map((mesh) => ({
    ...mesh,
    material,
  }));
}

export function blueberry(random: Random): Mesh {
  const r = random(5.2, 7.2);
  return solid(
    r,
    r,
    r * 0.86,
    1,
    0.3,
    (x, y, z) => {
      const fromCrown = z > 0 ? hypot(x, y) / r / (1 + 0.16 * sin(5 * atan2(y, x))) : 9;
      const pit = gauss(fromCrown / 0.26);
      return vertex(
        x,
        y,
        z + 0.9 * gauss((fromCrown - 0.33) / 0.09) - 1.7 * pit,
        gauss(fromCrown / 0.36),
      );
    },
    (surface) => {
      ramp(
        surface,
        [0x1c1a2c, 0x343a58, 0x626e8c],
        0.55 + 0.4 * grain(surface, 5, 3) + 0.15 * sin(surface.seed),
      );
      paint(surface, 0x16101c, surface.u * 1.2);
      surface.bump = 0.02 * grain(surface, 1);
      finish(surface, 0.52, 0.2, 0.05);
    },
  );
}

/** Seeds sit in dimples on a staggered lattice round the x axis. */
const strawberrySkin: Material = (surface) => {
  const row = surface.x / 3.3 + 20 + 0.25 * grain(surface, 7);
  const column =
    (atan2(surface.z, surface.y) / TAU) * 17 + 20 + floor(row) * 0.5 + 0.2 * grain(surface, 6);
  const fromSeed = hypot(((row % 1) - 0.5) * 0.8, ((column % 1) - 0.5) * 1.3);
  ramp(
    surface,
    [0xd8482a, 0xbc2016, 0x901012],
    0.5 + surface.x / 70 + 0.25 * grain(surface, 10, 2),
  );
  paint(surface, 0x8c0c0c, 0.5 * smoothstep(0.36, 0.15, fromSeed));
  paint(surface, 0xc89838, smoothstep(0.14, 0.08, fromSeed));
  surface.bump = -0.42 * gauss(fromSeed / 0.33);
  finish(surface, 0.3, 0.9, 0.55);
};

export function strawberry(random: Random): Mesh[] {
  const [length, r, seed] = [random(33, 39), random(13.5, 15.5), random(0, 99)];
  const berry = tube(
    60,
    60,
    (angle, t) => {
      const along = 0.5 - 0.5 * cos(t * PI);
      const reach =
        r *
        sin(t * PI) ** 0.85 *
        (1.2 - 0.55 * along) *
        (1 + 0.1 * noise(cos(angle) + seed, sin(angle), t * 2));
      return vertex((along - 0.5) * length, reach * cos(angle), reach * sin(angle));
    },
    strawberrySkin,
  );
  const hull = Array.from({ length: 8 }, (_, i) =>
    move(
      warp(basilLeaf(random, random(11, 15)), (x, y, z) => [x + 5.5, y * 0.6, z]),
      0,
      0,
      0,
      (i * TAU) / 8 + random(-0.3, 0.3),
      random(-0.8, 0.15),
    ),
  ).flat();
  return [berry, ...move(hull, -length / 2 - 0.5, 0, 0, 0, -PI / 2)];
}

export function strawberryHalf(random: Random): Mesh {
  const [rx, ry] = [random(16, 19), random(12.5, 14.5)];
  const inside: Material = (surface) => {
    const rays =
      smoothstep(
        0.3,
        0.95,
        sin(atan2(surface.y, surface.x * 0.6 + 4) * 15 + 1.5 * grain(surface, 6)),
      ) * smoothstep(0.97, 0.6, surface.v);
    const core =
      hypot((surface.x + 3) / rx / 0.72, surface.y / ry / 0.34) + 0.12 * grain(surface, 4, 2);
    ramp(
      surface,
      [0xe88870, 0xdc543c, 0xcc301c, 0xac1412],
      surface.v ** 1.6 + 0.1 * grain(surface, 2, 2),
    );
    paint(surface, 0xf4c4ac, max(rays * 0.33, 0.7 * gauss((core - 0.85) / 0.35)));
    surface.bump =
      0.06 * grain(surface, 1, 2) + 0.2 * grain(surface, 4) - 0.4 * smoothstep(0.6, 0, core);
    finish(surface, 0.34, 0.75, 0.8);
  };
  return halved(
    random,
    rx,
    ry,
    9.5,
    0.42,
    (x, y) => 0.4 * noise(x / 7, y / 7),
    (surface) => (surface.u > 0.5 ? inside(surface) : strawberrySkin(surface)),
  );
}
