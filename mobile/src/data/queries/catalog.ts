import type { RecipeOutline } from '@keto/core/catalog/outline';
import type { FoodsById, Recipe } from '@keto/core/catalog/schema';
import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { CatalogStore, CategoryTile } from '../catalog/store';
import { useServices } from '../services';

type WholeBook = 'categories' | 'outlines' | 'foods';
type Contents<Part extends WholeBook> = Awaited<ReturnType<CatalogStore[Part]>>;

/** Read once and kept: every screen comes back to these. */
function wholeBook<Part extends WholeBook>(
  catalog: CatalogStore,
  part: Part,
): UseQueryOptions<Contents<Part>> {
  return {
    queryKey: ['catalog', part],
    queryFn: () => catalog[part]() as Promise<Contents<Part>>,
    gcTime: Infinity,
    structuralSharing: false,
  };
}

export function useCategories(): UseQueryResult<CategoryTile[]> {
  return useQuery(wholeBook(useServices().catalog, 'categories'));
}

/** Every recipe, A to Z. */
export function useOutlines(): UseQueryResult<RecipeOutline[]> {
  return useQuery(wholeBook(useServices().catalog, 'outlines'));
}

export function useFoods(): UseQueryResult<FoodsById> {
  return useQuery(wholeBook(useServices().catalog, 'foods'));
}

/** For a command that needs part of the book, on a screen that does not show it. */
export function useBookReader(): <Part extends WholeBook>(part: Part) => Promise<Contents<Part>> {
  const client = useQueryClient();
  const { catalog } = useServices();
  return useCallback((part) => client.fetchQuery(wholeBook(catalog, part)), [client, catalog]);
}

/** Null for a recipe that the catalogue no longer has. */
export function useRecipe(id: string): UseQueryResult<Recipe | null> {
  const { catalog } = useServices();
  return useQuery({
    queryKey: ['catalog', 'recipe', id],
    queryFn: async () => (await catalog.recipes([id]))[0] ?? null,
  });
}
