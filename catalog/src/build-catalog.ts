import { join } from 'node:path';
import type { Catalog } from '@keto/core/catalog/schema';
import { coverageOf, type Goal } from './book/coverage';
import { readBook } from './book/read-book';
import { assembleCatalog } from './output/assemble';
import {
  contentHashOf,
  lockAfter,
  readLock,
  reusedIds,
  unreleasedChange,
  writeLock,
} from './output/lock';
import { writeOutput } from './output/write-output';
import { findPictures, meanBytes, type Waiting } from './pictures/find-pictures';
import type { Problem } from './problem';

export interface BuildOptions {
  /** Holds categories.yaml, foods/, recipes/, photos/ and the lock file. */
  sourceDir: string;
  outDir: string;
  /**
   * `locked` builds only the content that the lock file records. `release` raises the version if the content
   * has changed. `draft` ignores the lock's record and leaves out the recipes that have problems.
   */
  mode?: 'locked' | 'release' | 'draft';
}

export interface Build {
  problems: Problem[];
  waiting: Waiting[];
  /** Absent where the build failed, in which case the output was not touched. */
  written?: { catalog: Catalog; coverage: Goal[]; meanPictureBytes: number };
}

export async function buildCatalog({
  sourceDir,
  outDir,
  mode = 'locked',
}: BuildOptions): Promise<Build> {
  const book = readBook(sourceDir);
  const { value: lock, problems: lockProblems = [] } = readLock(sourceDir);
  if (!lock || book.tableProblems.length > 0)
    return { problems: [...book.tableProblems, ...lockProblems], waiting: [] };

  const {
    pictured,
    waiting,
    problems: pictureProblems,
  } = await findPictures(book.drafts, sourceDir);
  const problems = [
    ...book.recipeProblems,
    ...pictureProblems,
    ...(mode === 'draft' ? [] : reusedIds(book.drafts, lock)),
  ];
  if (problems.length > 0 && mode !== 'draft') return { problems, waiting };

  const broken = new Set(problems.map(({ file }) => file));
  const admitted = pictured.filter(({ draft }) => !broken.has(draft.file.path));
  if (admitted.length === 0) {
    const cause =
      'no recipe can be admitted; each needs to pass its checks and have a picture (npm run photos)';
    return {
      problems: [...problems, { file: join(sourceDir, 'recipes'), line: 1, cause }],
      waiting,
    };
  }

  let catalog = assembleCatalog(book, admitted, Math.max(1, lock.catalogVersion));
  if (mode !== 'draft' && contentHashOf(catalog) !== lock.contentHash) {
    if (mode === 'locked') return { problems: [unreleasedChange(sourceDir, lock)], waiting };
    catalog = assembleCatalog(book, admitted, lock.catalogVersion + 1);
    writeLock(sourceDir, lockAfter(lock, catalog));
  }
  writeOutput(outDir, catalog, admitted);
  const coverage = coverageOf(catalog.recipes, book.categories);
  return {
    problems,
    waiting,
    written: { catalog, coverage, meanPictureBytes: meanBytes(admitted) },
  };
}
