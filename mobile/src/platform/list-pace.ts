export interface Gear {
  /** The pixels that may pass before the list is told of them. */
  stride: number;
  /** The list draws 1.4 times this ahead: a stride, and 700 pixels or more to pass while it draws. */
  drawDistance: number;
}

export const FIRST_GEAR: Gear = { stride: 280, drawDistance: 700 };
/** The list makes each gear's further rows before it runs out of those that it has. */
const GEARS: Gear[] = [
  FIRST_GEAR,
  { stride: 1000, drawDistance: 1300 },
  { stride: 1800, drawDistance: 1950 },
];
const SHIFT_UP_UNDER_MS = 800;
const SLOW_OVER_MS = 2500;

export interface Pace {
  /** The gear to go on in, if the list is due to hear of this position. */
  pass: (top: number, at: number) => Gear | undefined;
  /** Before a jump, which redraws every row and says nothing of speed. */
  restart: () => void;
}

/**
 * Much of a list's update costs the same for one row as for twenty. So the faster a list moves, the
 * further it draws ahead, and it is updated about once a second.
 */
export function createPace(): Pace {
  let gear = FIRST_GEAR;
  let told = { top: 0, at: -Infinity };
  let [last, turnedAt, direction] = [0, 0, 1];

  function restart(): void {
    gear = FIRST_GEAR;
    told = { top: last, at: -Infinity };
    turnedAt = last;
  }

  function pass(top: number, at: number): Gear | undefined {
    const hasTurned = Math.sign(top - last) === -direction;
    if (hasTurned) direction = -direction;
    if (hasTurned || Math.abs(top - last) > gear.drawDistance) restart();
    last = top;

    const moved = Math.abs(top - told.top);
    // Strides start short after a turn, because the list needs a few reports to face the new way.
    if (moved < Math.min(gear.stride, Math.abs(told.top - turnedAt))) return undefined;
    if (at - told.at > SLOW_OVER_MS) gear = FIRST_GEAR;
    else if (moved >= gear.stride && at - told.at < SHIFT_UP_UNDER_MS)
      gear = GEARS[GEARS.indexOf(gear) + 1] ?? gear;
    told = { top, at };
    return gear;
  }

  return { pass, restart };
}
