import type { Table } from '../../tables';
import { defineLayout, type Layout } from '../layout';
import { fanned } from './fanned';
import { fryUp } from './fry-up';

export const PLATED_LAYOUTS: Table<Layout> = {
  'fry-up': defineLayout({
    needs: ['main'],
    optional: ['mix'],
    vessels: ['flat', 'shallow'],
    arrange: fryUp,
  }),
  fanned: defineLayout({ needs: ['main'], optional: ['side'], vessels: ['flat'], arrange: fanned }),
};
