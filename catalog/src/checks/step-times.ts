import { timesIn } from '@keto/core/timers/step-times';
import type { Finding } from '../problem';
import type { Draft } from '../sources/draft';

/** Words before a time that make it a limit, an alternative or a part of another time. */
const NOT_EXTRA =
  /\b(up to|every|after|within|last|final|first|than|keeps?|or|if|at the)\b( [a-z]+){0,4} $/i;
const NOT_NOW = /^ (ahead|before|in advance|in all|in total)\b/i;
const BOTH_SIDES = /^ (a|per|on each|each) side\b/i;

/** The least time that a step takes, by the times that it gives. */
export function minutesIn(text: string): number {
  return timesIn(text).reduce((minutes, { start, end, seconds }) => {
    const after = text.slice(end);
    if (NOT_EXTRA.test(text.slice(0, start)) || NOT_NOW.test(after)) return minutes;
    return minutes + (seconds / 60) * (BOTH_SIDES.test(after) ? 2 : 1);
  }, 0);
}

export function* overrunningSteps({ source: { steps, minutes } }: Draft): Iterable<Finding> {
  const inTurn = steps
    .filter(({ meanwhile }) => !meanwhile)
    .reduce((sum, { text }) => sum + minutesIn(text), 0);
  const needed = Math.floor(Math.max(inTurn, ...steps.map(({ text }) => minutesIn(text))));
  if (needed > minutes.total) {
    yield {
      path: ['minutes'],
      cause: `the timed steps take ${needed} minutes, but the total is ${minutes.total}; raise it, or mark a step "meanwhile: true"`,
    };
  }
}
