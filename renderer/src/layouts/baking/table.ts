import type { Table } from '../../tables';
import { defineLayout, type Layout } from '../layout';
import { batch } from './batch';
import { stack } from './stack';

export const BAKING_LAYOUTS: Table<Layout> = {
  stack: defineLayout({ needs: ['main'], optional: ['sauce'], vessels: ['flat'], arrange: stack }),
  batch: defineLayout({
    needs: ['main'],
    optional: [],
    vessels: ['flat', 'shallow'],
    arrange: batch,
  }),
};
