import type { Table } from '../../tables';
import { defineLayout, type Layout } from '../layout';
import { batch } from './batch';
import { cutRound } from './cut-round';
import { stack } from './stack';

export const BAKING_LAYOUTS: Table<Layout> = {
  stack: defineLayout({ needs: ['main'], optional: ['sauce'], vessels: ['flat'], arrange: stack }),
  'cut-round': defineLayout({
    needs: ['main'],
    optional: ['mix'],
    vessels: ['flat', 'shallow'],
    arrange: cutRound,
  }),
  batch: defineLayout({
    needs: ['main'],
    optional: [],
    vessels: ['flat', 'shallow'],
    arrange: batch,
  }),
};
