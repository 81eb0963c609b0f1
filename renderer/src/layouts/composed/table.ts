import type { Table } from '../../tables';
import { defineLayout, type Layout } from '../layout';
import { cups } from './cups';
import { heaped } from './heaped';

export const COMPOSED_LAYOUTS: Table<Layout> = {
  heaped: defineLayout({
    needs: ['base'],
    optional: ['main', 'mix'],
    vessels: ['flat', 'shallow', 'deep'],
    arrange: heaped,
  }),
  cups: defineLayout({ needs: ['main'], optional: ['mix'], vessels: ['flat'], arrange: cups }),
};
