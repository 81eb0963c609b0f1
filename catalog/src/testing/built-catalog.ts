import { readFileSync } from 'node:fs';
import { catalogSchema, type Catalog } from '@keto/core/catalog/schema';

/** The catalogue as `npm run catalog` last built it. */
export function readBuiltCatalog(): Catalog {
  const text = readFileSync(new URL('../../dist/catalog.json', import.meta.url), 'utf8');
  return catalogSchema.parse(JSON.parse(text));
}
