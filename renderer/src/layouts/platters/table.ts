import type { Table } from '../../tables';
import { defineLayout, type Layout } from '../layout';
import { carved, dotted, lined, piled, stirFried } from './arrangements';

const onPlatter = (arrange: Layout<'main'>['arrange']): Layout =>
  defineLayout({
    needs: ['main'],
    optional: ['base', 'mix', 'sauce'],
    vessels: ['flat', 'shallow'],
    arrange,
  });

export const PLATTER_LAYOUTS: Table<Layout> = {
  lined: onPlatter(lined),
  dotted: onPlatter(dotted),
  piled: onPlatter(piled),
  carved: onPlatter(carved),
  'stir-fried': defineLayout({
    needs: ['main'],
    optional: ['mix'],
    vessels: ['flat', 'shallow', 'deep'],
    arrange: stirFried,
  }),
};
