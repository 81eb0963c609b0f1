import { expect, it } from 'vitest';
import { groupCommit } from './group-commit';

it('commits jobs that arrive together once, and answers each with its own outcome', async () => {
  const groups: number[][] = [];
  const submit = groupCommit(async (jobs: number[]) => {
    groups.push(jobs);
    return jobs.map((job) => job * 10);
  });
  expect(await Promise.all([1, 2, 3].map(submit))).toEqual([10, 20, 30]);
  expect(await submit(4)).toBe(40);
  expect(groups).toEqual([[1, 2, 3], [4]]);
});

it('fails only the job at fault', async () => {
  const submit = groupCommit(async (jobs: string[]) => {
    if (jobs.includes('bad')) throw new Error('No');
    return jobs;
  });
  const outcomes = await Promise.allSettled(['one', 'bad', 'two'].map(submit));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});
