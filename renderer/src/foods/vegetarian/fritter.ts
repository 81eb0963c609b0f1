import { scorch } from '../../materials/seared';
import { grain } from '../../materials/surface';
import { smoothstep } from '../../math/scalar';
import { type Round, wavy } from '../../shapes/round';
import { flecked, setEgg } from '../eggs/beaten';

const batter = flecked(setEgg(0.3), [
  [0x6c9830, 10, 4.8, 0.65],
  [0x44701e, 5, 1.7, 0.5],
]);

/** Flattened in the pan, and crisp at the rim, which parts it from its neighbours. */
export const BROCCOLI_FRITTER: Round = {
  radius: 38,
  height: 12,
  shoulder: 6,
  tuck: 3,
  ragged: 1.5,
  step: 0.55,
  outline: wavy(0.11, 3),
  crust(surface) {
    batter(surface);
    const onFace = smoothstep(0.4, 0.95, surface.u);
    const lace = 0.3 * grain(surface, 14, 2) + 0.25 * grain(surface, 2.2, 2) + 0.4 * surface.v;
    scorch(surface, 0.3 * onFace - 0.2 + 0.7 * lace + 0.22 * smoothstep(9, 2, surface.w));
  },
};
