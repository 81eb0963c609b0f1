import type { Table } from '../../tables';
import { defineLayout, type Layout } from '../layout';
import { batch } from './batch';
import { cutRound } from './cut-round';
import { oneCutOpen } from './one-cut-open';
import { overlapped } from './overlapped';
import { stack } from './stack';

export const BAKING_LAYOUTS: Table<Layout> = {
  stack: defineLayout({ needs: ['main'], optional: ['sauce'], vessels: ['flat'], arrange: stack }),
  'cut-round': defineLayout({
    needs: ['main'],
    optional: ['mix'],
    vessels: ['flat', 'shallow'],
    arrange: cutRound,
  }),
  overlapped: defineLayout({
    needs: ['main'],
    optional: ['mix'],
    vessels: ['flat', 'shallow'],
    arrange: overlapped,
  }),
  'one-cut-open': defineLayout({
    needs: ['main'],
    optional: [],
    vessels: ['flat'],
    arrange: oneCutOpen,
  }),
  batch: defineLayout({
    needs: ['main'],
    optional: [],
    vessels: ['flat', 'shallow'],
    arrange: batch,
  }),
};
