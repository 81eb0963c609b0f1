import { drop } from '../../plating/pile';
import { pourOver } from '../../plating/pouring';
import type { Stage } from '../../plating/stage';
import { disc } from '../../plating/zone';
import { measure } from '../../shapes/transform';
import type { Arrangement, Ingredients } from '../layout';

/** One piece, or several on top of each other, with the sauce poured over. */
export function stack(
  stage: Stage,
  { vesselMeshes, main: food, sauce }: Ingredients<'main'>,
): Arrangement {
  const { random } = stage;
  const TIP_TO_FRONT_RIGHT = 2.58; // turns a wedge's cut face to the window
  const pieces = Array.from({ length: food.count }, (_, i) =>
    drop(
      stage,
      food.make(random),
      random(-6, 6),
      random(-5, 5) + 10,
      TIP_TO_FRONT_RIGHT + i * random(1, 2),
      {
        give: 0.06,
        pitch: i && random(-0.02, 0.02),
      },
    ),
  );
  const { centre, size } = measure(pieces[pieces.length - 1]);
  // A wedge's crown is long and narrow, towards its wide end.
  const isRound = size[1] > size[0] * 0.85;
  const crown = isRound
    ? disc(size[0] * 0.3, centre[0], centre[1])
    : {
        ...disc(size[1] * 0.22, centre[0] - size[0] * 0.1, centre[1]),
        rx: size[0] * 0.3,
        yaw: TIP_TO_FRONT_RIGHT,
      };
  if (sauce) pourOver(stage, sauce, pieces.flat(), vesselMeshes, crown);
  return { crown, spread: [crown], propsOnPlate: true, tilt: isRound ? 58 : 53 };
}
