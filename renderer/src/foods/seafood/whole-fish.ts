import { layer } from '../../materials/families';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import {
  abs,
  clamp,
  cos,
  gauss,
  hypot,
  lerp,
  max,
  min,
  sin,
  smoothstep,
  spline,
  sqrt,
} from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { sheet, solid, tube, vertex } from '../../shapes/mesh';
import { move, warp } from '../../shapes/transform';
import { flaky, WHITE_FISH } from './fillet';
import { fishSkin, type Skin } from './skin';

/** Half the body's depth, from the snout to the root of the tail, as a share of its greatest. */
const OUTLINE = [0.1, 0.58, 0.86, 0.98, 1, 0.95, 0.83, 0.66, 0.47, 0.31, 0.28].map((share) => [
  share,
]);

/** Reads u = -1..1 across the fin and v = 0..1 out to its scorched edge. */
const rays: Material = (surface) => {
  const ray = sin(surface.u * 30);
  ramp(
    surface,
    [0x8c8068, 0x8c602c, 0x543014, 0x24140a],
    surface.v * 0.8 + 0.13 * ray + 0.25 * grain(surface, 8, 2),
  );
  surface.bump = 0.2 * ray;
  finish(surface, 0.4, 0.5, 0.3);
};

/** Spreads from `root` to `span` mm either side; `fork` cuts into the middle of its edge. */
const fin = (length: number, root: number, span: number, fork: number): Mesh =>
  sheet(
    30,
    14,
    (u, out) => {
      const across = 2 * u - 1;
      const x =
        out * length * (1 - fork * (1 - abs(across) ** 1.3) + 0.06 * noise(across * 9, span));
      return vertex(
        x,
        across * lerp(root, span, out),
        2 * out * noise(across * 2, out * 2),
        across,
        out,
      );
    },
    rays,
  );

/** Cooked, an eye turns white. */
function eye(radius: number): Mesh {
  return solid(radius, radius, radius * 0.4, 1, 0.4, null, (surface) => {
    ramp(
      surface,
      [0xd8d4c4, 0xc8c4b4, 0x585448, 0x9c8858, 0x382818],
      hypot(surface.x, surface.y) / radius,
    );
    surface.bump = 0;
    finish(surface, 0.3, 0.8, 0.3);
  });
}

/** Lying on its side with its head towards -x, cut with `slashes` that show the flesh. */
export function wholeFish(random: Random, length: number, skin: Skin, slashes: number): Mesh[] {
  const { halfWidth } = skin;
  const [seed, bend, plump] = [random(0, 99), random(-0.16, 0.16), halfWidth * 0.52];
  const [scaly, flesh] = [fishSkin(skin), flaky(WHITE_FISH, 0.12)];
  const body = tube(
    halfWidth * 7,
    length / 0.7,
    (angle, t) => {
      const girth = spline(OUTLINE, t, 0) * sqrt(clamp(t / 0.012));
      const [x, y] = [(t - 0.5) * length, girth * halfWidth * cos(angle)];
      const across = y / halfWidth;
      const behindGill = (t - 0.23 + 0.08 * across * across) * length;
      const mouth = gauss((across + 0.06 + t * 2.6) / 0.035) * smoothstep(0.085, 0.06, t);
      const crease = max(
        gauss(behindGill / 1.1),
        0.55 * gauss((behindGill + length * 0.055) / 0.8),
        mouth,
      );
      const number = (t - 0.33 + 0.045 * across + 0.004 * noise(y / 4, seed)) / 0.14;
      const slash =
        number > 0 && number < slashes
          ? clamp(1 - abs((number % 1) - 0.5) / (0.17 * max(1e-3, 1 - (across / 0.75) ** 2)))
          : 0;
      const relief =
        1.1 * noise(x / 13 + seed, y / 11) +
        0.35 * noise(x / 3, y / 7, seed) -
        1.2 * crease -
        4 * slash;
      return vertex(
        x,
        y,
        (girth ** 1.2 * plump + relief * min(1, girth * 2)) * sin(angle),
        slash,
        crease,
        y / 5 + 50,
      );
    },
    (surface) => {
      const { u: slash, v: crease } = surface;
      scaly(surface);
      paint(surface, 0x30200e, 0.75 * crease + 0.6 * gauss((slash - 0.08) / 0.06));
      layer(surface, flesh, smoothstep(0.12, 0.25, slash));
    },
  );
  const parts = [
    body,
    ...move(fin(length * 0.19, halfWidth * 0.27, halfWidth * 0.8, 0.4), length * 0.48),
    ...move(
      fin(length * 0.11, 1.5, halfWidth * 0.17, -0.2),
      -length * 0.26,
      -halfWidth * 0.3,
      plump * 0.93,
      -0.25,
      -0.08,
    ),
    ...move(
      fin(halfWidth * 0.45, length * 0.13, length * 0.11, -0.4),
      length * 0.04,
      halfWidth * 0.72,
      0,
      1.35,
    ),
    ...move(eye(halfWidth * 0.17), -length * 0.41, halfWidth * 0.14, plump * 0.48, 0, -0.25, -0.15),
  ];
  return warp(parts, (x, y, z) => [x - length * 0.08, y + (bend * x * x) / length, z]);
}
