import type { Food } from '../foods/food';
import { layer } from '../materials/families';
import { grain, stain } from '../materials/surface';
import { lerp, max, smoothstep } from '../math/scalar';
import type { Material } from '../render/scene';
import type { Sauce } from '../sauces/sauce';

/** Sauce gathers in hollows and runs thin over ridges, where the browning shows through. */
const underSauce =
  (base: Material, sauce: Sauce): Material =>
  (surface) => {
    base(surface);
    const { v, worldX, worldY, worldZ } = surface;
    const thickness = smoothstep(-0.7, 0.45, grain(surface, 11, 3) - 0.5 * surface.bump);
    stain(surface, sauce.film, 0.4);
    // Sauces are textured from above; the skew keeps them from streaking down a piece's sides.
    surface.worldX += worldZ * 0.7 + surface.seed;
    surface.worldY += worldZ * 0.7;
    surface.v = thickness;
    layer(surface, sauce.material, lerp(0.42, 0.95, thickness));
    surface.worldX = worldX;
    surface.worldY = worldY;
    surface.v = v;
    surface.bump += 0.45 * thickness;
    surface.wet = max(surface.wet, 0.9);
  };

/** The same food, tossed in a sauce. The cut faces of a joint stay clean. */
export function coated(food: Food, sauce: Sauce): Food {
  const { joint, holding } = food;
  if (holding) return { ...food, make: holding(sauce) };
  return {
    ...food,
    make: (random) =>
      [food.make(random)]
        .flat()
        .map((mesh) =>
          mesh.staysClean ? mesh : { ...mesh, material: underSauce(mesh.material, sauce) },
        ),
    joint: joint && { ...joint, crust: underSauce(joint.crust, sauce) },
  };
}
