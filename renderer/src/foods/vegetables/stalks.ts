import { plain } from '../../materials/families';
import { blackPepper, finish, grain, paint, ramp } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { clamp, cos, gauss, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { type Deform, solid, tube, vertex } from '../../shapes/mesh';
import { floret } from '../../shapes/plants';
import { move } from '../../shapes/transform';

/** Blistered in a pan. Reads u = 0..1 along the stalk. */
export const charredStalk =
  (isScale = false, heat = 1): Material =>
  (surface) => {
    const fine = grain(surface, 1.4, 2);
    ramp(
      surface,
      [0xb0b858, 0x7c9c2e, 0x527c20, 0x3a5c18],
      0.2 +
        0.5 * surface.u +
        0.22 * grain(surface, 14, 2) +
        0.08 * noise(surface.x / 12, surface.y, surface.z) +
        0.12 * sin(surface.seed),
    );
    if (isScale) {
      paint(surface, 0x8fa63c, smoothstep(0.2, -0.8, surface.v) * 0.6);
      paint(surface, 0x4c3a22, smoothstep(-0.4, 0.9, surface.v) * 0.8);
    }
    const char =
      smoothstep(
        -0.35,
        0.85,
        fbm(surface.x / 17 + surface.seed, surface.y / 6, surface.z / 6, 3) + 0.2 * fine,
      ) *
      smoothstep(0.4, 0.95, surface.up) *
      heat;
    paint(surface, 0x7a701e, char * 1.3);
    paint(surface, 0x3a260c, char ** 3 * 0.9);
    surface.bump =
      0.1 * noise(surface.x / 6 + surface.seed, surface.y / 1.1, surface.z / 1.1) +
      0.05 * fine +
      0.2 * grain(surface, 4);
    finish(surface, 0.35, 0.85, 0.4);
    blackPepper(surface, 0.1);
  };

export function asparagusSpear(random: Random): Mesh[] {
  const length = random(138, 156);
  const baseRadius = random(3.9, 5.2);
  const seed = random(0, 99);
  const bend = random(-7, 7);
  const sway = (t: number): number => bend * (2 * t - 1) ** 2 + 1.5 * noise(t * 3, seed);
  const radiusAt = (t: number): number =>
    baseRadius *
    (1 - 0.3 * t + 0.26 * gauss((t - 0.9) / 0.05)) *
    sqrt(clamp((1 - t) / 0.07)) *
    smoothstep(-0.001, 0.004, t);
  const parts = [
    tube(
      26,
      170,
      (angle, t) => {
        const r = radiusAt(t) * (1 + 0.06 * noise(t * 18, seed));
        return vertex((t - 0.5) * length, sway(t) + r * cos(angle), r * sin(angle), t);
      },
      charredStalk(),
    ),
  ];
  // Scales spiral up the stalk and crowd together at the tip.
  for (let t = 0.14, turn = seed; t < 0.985; turn += 2.4) {
    const atTip = t > 0.8;
    const size = atTip ? random(3.6, 4.8) : 3.6;
    const pointed: Deform = (x, y, z) =>
      vertex(x, y * (0.85 - (0.6 * x) / size), z - y * y * 0.1, t, x / size);
    const scale = solid(size, 2.3, atTip ? 1.35 : 0.8, 1, 0.8, pointed, charredStalk(true));
    move(scale, 0, 0, radiusAt(t) * 0.9, 0, t > 0.92 ? 0.22 : -0.1);
    parts.push(...move(scale, (t - 0.5) * length, sway(t), 0, 0, 0, turn));
    t += atTip ? 0.0058 : t > 0.68 ? 0.03 : 0.075;
  }
  return parts;
}

const broccoliBuds: Material = (surface) => {
  ramp(
    surface,
    [0xb0c456, 0x6c9c2c, 0x44781e, 0x305c18],
    0.15 + 0.42 * surface.u + 0.3 * surface.v,
  );
  finish(surface, 0.5, 0.35, 0.4);
};

export const broccoliFloret = (random: Random, r = random(11, 15)): Mesh[] =>
  floret(
    random,
    r,
    broccoliBuds,
    plain([0x8fb548, 0xb5cc6c], 0.4, 0.5, 0.7),
    plain([0x3f7019, 0x6a9a2c], 0.6, 0.1, 0.3),
  );
