import type { Table } from '../../tables';
import { defineLayout, type Layout } from '../layout';
import { cups } from './cups';
import { heaped } from './heaped';
import { composed, striped, tossed, wreath } from './salads';

export const COMPOSED_LAYOUTS: Table<Layout> = {
  heaped: defineLayout({
    needs: ['base'],
    optional: ['main', 'mix'],
    vessels: ['flat', 'shallow', 'deep'],
    arrange: heaped,
  }),
  tossed: defineLayout({
    needs: ['base'],
    optional: ['main', 'mix'],
    vessels: ['flat', 'shallow', 'deep'],
    arrange: tossed,
  }),
  composed: defineLayout({
    needs: ['base', 'mix'],
    optional: ['main'],
    vessels: ['flat', 'shallow', 'deep'],
    arrange: composed,
  }),
  striped: defineLayout({
    needs: ['base', 'mix'],
    optional: [],
    vessels: ['flat', 'shallow'],
    arrange: striped,
  }),
  wreath: defineLayout({ needs: ['main'], optional: ['mix'], vessels: ['flat'], arrange: wreath }),
  cups: defineLayout({ needs: ['main'], optional: ['mix'], vessels: ['flat'], arrange: cups }),
};
