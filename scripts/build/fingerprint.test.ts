import { mkdirSync, renameSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { inScratchFolder } from '../checks/scratch';
import { fingerprint } from './fingerprint';

test('a fingerprint follows names and contents, and not times or tests', () =>
  inScratchFolder(async (root) => {
    const current = () => fingerprint(root, ['src', 'absent']);
    const file = join(root, 'src/deep/a.ts');
    mkdirSync(join(root, 'src/deep'), { recursive: true });
    writeFileSync(file, 'one');
    const first = current();

    utimesSync(file, 0, 0);
    writeFileSync(join(root, 'src/a.test.ts'), '');
    expect(current()).toBe(first);

    writeFileSync(file, 'two');
    const edited = current();
    renameSync(file, join(root, 'src/deep/b.ts'));
    expect(new Set([first, edited, current()]).size).toBe(3);
  }));
