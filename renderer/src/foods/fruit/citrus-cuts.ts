import { plain } from '../../materials/families';
import type { Shows } from '../../plating/shows';
import { baton } from '../../shapes/cuts';
import { segment } from '../../shapes/segment';
import type { Table } from '../../tables';
import { cut, FLAT, type Food, modelled } from '../food';
import { citrusSlice, LEMON, LIME, wedgeOfCitrus } from './citrus';

const zest = (shows: Shows, colours: number[]): Food =>
  cut(shows, baton(7, 0.9, 0.5, 0.5), plain(colours, 0.45, 0.4, 0.6), 50, FLAT);

export const CITRUS_CUTS: Table<Food> = {
  'lemon-wedge': cut('lemon|lemon-juice', segment(56, 23, 1.05), wedgeOfCitrus(), 2, FLAT),
  'lime-wedge': cut('lime|lime-juice', segment(47, 21, 1.1), wedgeOfCitrus(LIME), 2, FLAT),
  'lemon-half': modelled('lemon|lemon-juice', (random) => citrusSlice(random, 25, LEMON, 24), 1),
  'lemon-zest': zest('lemon|lemon-zest', LEMON.peel),
  'lime-zest': zest('lime|lime-zest', LIME.peel),
};
