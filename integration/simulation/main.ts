import { simulate } from './schedule';

const [count = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![count, firstSeed].every((number) => Number.isInteger(number) && number > 0)) {
  console.error('Usage: npm run simulate -- [schedules] [first seed]');
  process.exit(2);
}

function onProgress(done: number): void {
  if (done % 500 === 0) console.log(`${done} of ${count}`);
}

try {
  console.log(`${await simulate({ count, firstSeed, onProgress })} schedules passed.`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
