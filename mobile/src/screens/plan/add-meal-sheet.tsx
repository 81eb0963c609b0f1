import { avoidedIn } from '@keto/core/catalog/avoid';
import { dayName } from '@keto/core/plan/dates';
import { rounded, totalOf } from '@keto/core/plan/day-totals';
import { suits, type Planning } from '@keto/core/plan/menu';
import { outsideFoodForm, type MealEntry } from '@keto/core/plan/schemas';
import { MAX_QUERY_LENGTH } from '@keto/core/search/query';
import { useState, type ReactNode } from 'react';
import { Choices } from '../../ui/chip';
import { SearchField } from '../../ui/fields';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useSearch, useSettled } from '../search/use-search';
import { attempt } from '../common/attempt';
import { Form } from '../common/form';
import { SLOT_NAMES, type Place } from './place';
import { RecipeChoices } from './recipe-choices';

const SOURCES = [
  { value: 'recipe', label: 'A recipe' },
  { value: 'elsewhere', label: 'Food eaten elsewhere' },
] as const;

const OUTSIDE_FIELDS = {
  name: { label: 'Name', placeholder: 'Latte, handful of almonds…', autoCapitalize: 'sentences' },
  netCarbsG: { label: 'Net carbs (g)', inputMode: 'decimal' },
  kcal: { label: 'Energy (kcal), if you know it', inputMode: 'decimal' },
  proteinG: { label: 'Protein (g), if you know it', inputMode: 'decimal' },
} as const;

const NO_FILTERS = {};

interface Props {
  place: Place;
  planning: Planning;
  onAdd: (dish: MealEntry['dish']) => Promise<void>;
  onClose: () => void;
}

function RecipeFinder({ place, planning, onAdd }: Props): ReactNode {
  const { recipes, meals, targets, avoid, foods, bookmarks } = planning;
  const [typed, setTyped] = useState('');
  const [query] = useSettled(typed);
  const { result } = useSearch({ query, scope: 'all', filters: NO_FILTERS });
  const eaten = rounded(
    totalOf(
      meals.filter(({ date }) => date === place.date),
      recipes,
    ),
  ).netCarbsG;
  const left = Math.max(0, targets.netCarbsG - eaten);

  const choices = result
    ? [...result.exact, ...result.forgiving]
    : [...recipes.values()]
        .filter(
          (recipe) =>
            suits(recipe, place.slot) &&
            recipe.netCarbsG <= left &&
            avoidedIn(recipe, avoid, foods).length === 0,
        )
        .map((recipe) => ({ recipe, why: bookmarks.has(recipe.id) ? 'Bookmarked' : null }))
        .sort((a, b) => Number(b.why !== null) - Number(a.why !== null));

  return (
    <>
      <SearchField
        label="Find a recipe to add"
        placeholder="Dish or ingredient"
        maxLength={MAX_QUERY_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <Text
        variant="small"
        color="muted"
      >{`${left.toFixed(1)} g of net carbs left that day.${result ? '' : ' These fit:'}`}</Text>
      <RecipeChoices
        choices={choices}
        whenNone="Nothing found. Try another word."
        onChoose={({ recipe }) => attempt(onAdd(recipe.id))}
      />
    </>
  );
}

export function AddMealSheet(props: Props): ReactNode {
  const { place, planning, onAdd, onClose } = props;
  const [source, setSource] = useState<'recipe' | 'elsewhere'>('recipe');
  return (
    <Sheet
      tall
      title={`${SLOT_NAMES[place.slot]}, ${dayName(place.date, planning.today)}`}
      onClose={onClose}
    >
      <Choices label="What to add" options={SOURCES} value={source} onChange={setSource} />
      {source === 'recipe' ? (
        <RecipeFinder {...props} />
      ) : (
        <Form
          schema={outsideFoodForm}
          fields={OUTSIDE_FIELDS}
          submitLabel="Add food"
          onSubmit={onAdd}
        />
      )}
    </Sheet>
  );
}
