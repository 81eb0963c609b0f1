import type { Table } from '../../tables';
import { defineLayout, type Layout } from '../layout';
import { mounded, swirled } from './bowlfuls';
import { sheaf, shingled } from './rows';

export const SIDE_DISH_LAYOUTS: Table<Layout> = {
  mounded: defineLayout({
    needs: ['base'],
    optional: ['main', 'mix'],
    vessels: ['shallow', 'deep'],
    arrange: mounded,
  }),
  swirled: defineLayout({
    needs: ['sauce'],
    optional: ['mix', 'side'],
    vessels: ['shallow', 'deep'],
    arrange: swirled,
  }),
  sheaf: defineLayout({
    needs: ['main'],
    optional: ['mix'],
    vessels: ['flat', 'shallow'],
    arrange: sheaf,
  }),
  shingled: defineLayout({
    needs: ['sauce', 'main'],
    optional: [],
    vessels: ['shallow'],
    arrange: shingled,
  }),
};
