import { blisterAt, layer, plain, vegetable } from '../../materials/families';
import { meltedCheese } from '../../materials/ingredients';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import { clamp, hypot, max, PI, sin, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';
import { solid, vertex } from '../../shapes/mesh';
import { move } from '../../shapes/transform';
import type { Food } from '../food';

export interface Layer {
  thickness: number;
  material: Material;
  /** How far it stands out from the cut, mm. Firm slices jut, and sauce falls back. */
  juts: number;
  /** Roughness of its cut face, mm. */
  crumbly: number;
}

/** A square cut from a layered bake. `layers` run upwards, and the last is also its top. */
export const layeredSquare =
  (layers: Layer[]): Food['make'] =>
  (random) => {
    const seed = random(0, 99);
    const height = layers.reduce((sum, { thickness }) => sum + thickness, 0);
    const top = layers[layers.length - 1];
    /** The layer at a point, and how far through it the point is. */
    const layerAt = (x: number, y: number, z: number): [Layer, number] => {
      let above =
        z +
        height / 2 +
        4 * noise(x / 26 + seed, y / 26, z / 16) +
        0.9 * noise(x / 6, y / 6, z / 6 + seed);
      for (const each of layers) {
        if (above < each.thickness) return [each, clamp(above / each.thickness)];
        above -= each.thickness;
      }
      return [top, 1];
    };
    const square = solid(
      52,
      42,
      height / 2,
      0.2,
      0.55,
      (x, y, z, nx, ny, nz) => {
        const [{ juts, crumbly }, through] = layerAt(x, y, z);
        const lump = fbm(x / 4.5 + seed, y / 4.5, z / 4, 2);
        const swell = sin(through * PI) ** 0.5;
        const out =
          swell * (juts * (1 + noise(x / 17, y / 17, z / 5)) + crumbly * lump) +
          4 * noise(x / 30, y / 30, z / 30 + seed) -
          z * 0.07;
        const blister =
          nz * (2.4 * noise(x / 17, y / 17, seed) + 1.2 * blisterAt(x * 0.8, y * 0.8));
        return vertex(x + nx * out, y + ny * out, z + max(0, nz) * blister, nz, lump);
      },
      (surface) => {
        const [{ material }, through] =
          surface.u > 0.6 ? [top, 1] : layerAt(surface.x, surface.y, surface.z);
        surface.w = through;
        material(surface);
      },
    );
    // Corner first, so that two cut faces show.
    return move(square, 0, 0, 0, 0.5);
  };

/** Cut edges of a vegetable slice, with its skin along the upper one. */
export const sliceLayer = (thickness: number, flesh: number[], skin: number[]): Layer => ({
  thickness,
  material: vegetable(flesh, skin, 0.66, 0),
  juts: 2.4,
  crumbly: 0.3,
});

export const sauceLayer = (thickness: number, colours: number[]): Layer => ({
  thickness,
  juts: 0,
  crumbly: 3.4,
  material(surface) {
    ramp(surface, colours, 0.45 + 0.5 * surface.v + 0.35 * grain(surface, 7, 2));
    surface.bump = 0.25 * grain(surface, 1.5, 2);
    finish(surface, 0.36, 0.9, 0.35);
  },
});

export const curdLayer = (thickness: number): Layer => ({
  thickness,
  juts: 1,
  crumbly: 1.1,
  material(surface) {
    plain([0xf2e6c4, 0xe8d4a4], 0.45, 0.5, 0.6, 0.15)(surface);
    paint(surface, 0xd07c30, 0.7 * smoothstep(0.1, 0.7, grain(surface, 9, 3)));
  },
});

/** Browned on top, and pale where the knife went through. */
export const cheeseLayer = (thickness: number): Layer => ({
  thickness,
  juts: 1.6,
  crumbly: 0.4,
  material(surface) {
    const onTop = smoothstep(0.2, 0.8, surface.u);
    plain([0xf4e4b4, 0xecd498], 0.45, 0.5, 0.6, 0.1)(surface);
    surface.u = 0.1 + 0.3 * smoothstep(28, 50, hypot(surface.x * 0.8, surface.y));
    surface.v = 0.9 + grain(surface, 16, 2);
    layer(surface, meltedCheese, onTop);
  },
});
