import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useCategories, useOutlines } from '../../data/queries/catalog';
import { BackButton, Screen } from '../../ui/screen';
import { Pending } from '../../ui/states';
import { NotFoundScreen } from '../not-found/not-found-screen';
import { PlanningLinks } from '../common/planning-links';
import { RecipeList } from '../common/recipe-list';

export function CategoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const categories = useCategories();
  const outlines = useOutlines();
  const category = categories.data?.find((candidate) => candidate.id === id);
  const entries = useMemo(
    () =>
      outlines.data
        ?.filter(({ categoryIds }) => categoryIds.includes(id))
        .map((recipe) => ({ recipe })),
    [outlines.data, id],
  );

  if (categories.data && !category) return <NotFoundScreen />;
  return (
    <Screen
      title={category?.name ?? 'Category'}
      leading={<BackButton />}
      actions={<PlanningLinks />}
    >
      {entries ? (
        <RecipeList key={id} entries={entries} />
      ) : (
        <Pending queries={[categories, outlines]} />
      )}
    </Screen>
  );
}
