import type { Finding } from '../problem';
import type { Draft } from '../sources/draft';

const DEGREES = String.raw`(?:(\d+)(?:°[CF])?(?: to |[-–]))?(\d+)`;
const PAIR = new RegExp(String.raw`${DEGREES}°C \(${DEGREES}°F\)`, 'g');
const LONE = /\d+ ?(°\s?[CF]|degrees [CF])/;

/** Below this a temperature is read off a thermometer; from it on, set on an oven dial. */
const COOLEST_OVEN_C = 90;
/** Dials go in steps of 10°C and 25°F, so the nearest marks can be this far apart. */
const OVEN_SLACK_F = 15;
const THERMOMETER_SLACK_F = 3;

function pairsIn(text: string): { celsius: number; fahrenheit: number }[] {
  return [...text.matchAll(PAIR)].flatMap(([, fromC, toC, fromF, toF]) => [
    ...(fromC && fromF ? [{ celsius: Number(fromC), fahrenheit: Number(fromF) }] : []),
    { celsius: Number(toC), fahrenheit: Number(toF) },
  ]);
}

/** The temperatures in °C that a text gives for the inside of a food. */
export function innerTemperaturesIn(text: string): number[] {
  return pairsIn(text)
    .map(({ celsius }) => celsius)
    .filter((celsius) => celsius < 100);
}

export function* disagreeingTemperatures({ source }: Draft): Iterable<Finding> {
  for (const [position, { text }] of source.steps.entries()) {
    const path = ['steps', position];
    for (const { celsius, fahrenheit } of pairsIn(text)) {
      const exact = Math.round(celsius * 1.8 + 32);
      if (
        Math.abs(exact - fahrenheit) >
        (celsius < COOLEST_OVEN_C ? THERMOMETER_SLACK_F : OVEN_SLACK_F)
      ) {
        yield { path, cause: `${celsius}°C is ${exact}°F, not ${fahrenheit}°F` };
      }
    }
    const lone = LONE.exec(text.replace(PAIR, ''));
    if (lone) yield { path, cause: `give "${lone[0]}" in both scales, like "200°C (400°F)"` };
  }
}
