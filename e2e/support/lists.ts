import { expect } from '@playwright/test';
import type { App } from './app';

/** Scrolls the list in front from its top to its end, and gives every row's id in order. */
export async function scrollThrough(app: App): Promise<string[]> {
  await expect(app.rows.first()).toBeVisible();
  return app.rows.first().evaluate(async (row) => {
    let list = row;
    while (!/auto|scroll/.test(getComputedStyle(list).overflowY)) list = list.parentElement!;
    const seen = new Set<string>();
    const nextFrame = () => new Promise(requestAnimationFrame);

    /** Rows are drawn a moment after a scroll. Only a heading or a margin may follow the last. */
    function rowsFillingTheView() {
      const view = list.getBoundingClientRect();
      const rows = [...list.querySelectorAll('a[href^="/recipe/"]')]
        .map((link) => ({ href: link.getAttribute('href')!, box: link.getBoundingClientRect() }))
        .filter(({ box }) => box.bottom > view.top && box.top < view.bottom)
        .sort((a, b) => a.box.top - b.box.top);
      const reach = rows.at(-1)?.box.bottom ?? view.top;
      const isShort = list.scrollHeight <= list.clientHeight;
      return isShort || view.bottom - reach < 70 ? rows : undefined;
    }

    for (list.scrollTop = 0; ; list.scrollTop += list.clientHeight * 0.8) {
      let rows;
      do await nextFrame();
      while (!(rows = rowsFillingTheView()));
      for (const { href } of rows) seen.add(href);
      if (list.scrollTop + list.clientHeight >= list.scrollHeight - 1) break;
    }
    return [...seen].map((href) => href.replace('/recipe/', ''));
  });
}

/** Scrolls by each distance in turn, and gives the most pixels of the view that had no row. */
export function widestGapWhileScrolling(
  app: App,
  distances: number[],
  { step, pauseMs = 0 }: { step: number; pauseMs?: number },
): Promise<number> {
  return app.rows.first().evaluate(
    async (row, { legs, step, pauseMs }) => {
      let list = row;
      while (!/auto|scroll/.test(getComputedStyle(list).overflowY)) list = list.parentElement!;
      let widest = 0;
      for (const distance of legs) {
        for (let moved = 0; moved < Math.abs(distance); moved += step) {
          list.scrollTop += Math.sign(distance) * step;
          await new Promise(requestAnimationFrame);
          const view = list.getBoundingClientRect();
          const covered = [...list.querySelectorAll('[data-list-index]')]
            .map((cell) => cell.getBoundingClientRect())
            .map(({ top, bottom }) => Math.min(bottom, view.bottom) - Math.max(top, view.top))
            .reduce((sum, height) => sum + Math.max(height, 0), 0);
          widest = Math.max(widest, view.height - covered);
          if (pauseMs > 0) await new Promise((resolve) => setTimeout(resolve, pauseMs));
        }
      }
      return widest;
    },
    { legs: distances, step, pauseMs },
  );
}

/** The id of the highest row that a finger could land on. */
export function topRowId(app: App): Promise<string | undefined> {
  return app.rows.evaluateAll((links) =>
    links
      .map((link) => ({ link, box: link.getBoundingClientRect() }))
      .filter(({ link, box }) =>
        link.contains(document.elementFromPoint(box.left + 20, box.top + box.height / 2)),
      )
      .sort((a, b) => a.box.top - b.box.top)[0]
      ?.link.getAttribute('href')
      ?.replace('/recipe/', ''),
  );
}
