import type { Table } from '../../tables';
import { defineLayout, type Layout } from '../layout';
import { mashTopped } from './mash-topped';
import { smothered } from './smothered';
import { ladled, stewed } from './soups';

export const SOUP_LAYOUTS: Table<Layout> = {
  ladled: defineLayout({
    needs: ['sauce'],
    optional: ['base', 'main', 'mix'],
    vessels: ['shallow', 'deep', 'drink'],
    arrange: ladled,
  }),
  stewed: defineLayout({
    needs: ['sauce', 'main'],
    optional: ['mix'],
    vessels: ['shallow', 'deep'],
    arrange: stewed,
  }),
  smothered: defineLayout({
    needs: ['main'],
    optional: ['mix'],
    vessels: ['flat', 'shallow'],
    shows: 'provolone|swiss-cheese|mozzarella*',
    arrange: smothered,
  }),
  'mash-topped': defineLayout({
    needs: ['sauce'],
    optional: ['mix'],
    vessels: ['shallow'],
    shows: 'cauliflower|celery-root',
    arrange: mashTopped,
  }),
};
