import { chosen, main } from '../run';
import { build, TARGETS } from './targets';

await main(async () => {
  await build(chosen(TARGETS));
  console.log('The build is up to date.');
});
