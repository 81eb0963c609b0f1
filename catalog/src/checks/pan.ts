import type { Finding } from '../problem';
import type { Draft } from '../sources/draft';

const TIN =
  /\b((loaf|cake|muffin|tart|pie|square|bundt|brownie|quiche|doughnut|donut) (tin|pan|dish|plate)s?|springform|ramekins?)\b/i;
const ANY_DISH = /\b(baking (dish|tin|pan)|the tin)\b/i;

/** How deep a batter lies decides whether it sets in the time given. */
export function* missingPan({ source }: Draft): Iterable<Finding> {
  if (source.pan) return;
  const isBatter = source.course === 'dessert' || source.course === 'bread';
  for (const [position, { text }] of source.steps.entries()) {
    const vessel = TIN.exec(text) ?? (isBatter ? ANY_DISH.exec(text) : null);
    if (!vessel) continue;
    yield {
      path: ['steps', position],
      cause: `the step names "${vessel[0]}"; give its size in "pan"`,
    };
    return;
  }
}
