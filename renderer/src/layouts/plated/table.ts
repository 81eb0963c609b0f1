import type { Table } from '../../tables';
import { defineLayout, type Layout } from '../layout';
import { fanned } from './fanned';

export const PLATED_LAYOUTS: Table<Layout> = {
  fanned: defineLayout({ needs: ['main'], optional: ['side'], vessels: ['flat'], arrange: fanned }),
};
