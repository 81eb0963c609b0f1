import { mergeTables } from '../tables';
import { CONDIMENTS } from './condiments';
import { CREAMY_SAUCES } from './creamy';
import { DRESSINGS } from './dressings';
import { DRINKS } from './drinks';
import { GLAZES_AND_PAN_SAUCES } from './glazes';
import { SIMMERED_SAUCES } from './simmered';
import { SOUPS } from './soups';
import { SWEET_SAUCES } from './sweet';

export const SAUCES = mergeTables([
  CONDIMENTS,
  GLAZES_AND_PAN_SAUCES,
  CREAMY_SAUCES,
  SIMMERED_SAUCES,
  DRESSINGS,
  SOUPS,
  SWEET_SAUCES,
  DRINKS,
]);
