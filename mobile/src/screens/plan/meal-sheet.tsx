import { batchesOf, recipeOf, type PlannedMeal } from '@keto/core/plan/meals';
import type { Planning } from '@keto/core/plan/menu';
import { swapsFor } from '@keto/core/plan/swaps';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { editOf, type PlanChange } from '../../data/plan';
import { Button } from '../../ui/button';
import { ActionRow, SwitchRow } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { titleOf } from './meal-row';
import { formatPortion, placedByHand, PlacePicker, PortionRow, type Place } from './place';
import { RecipeChoices } from './recipe-choices';

interface Props {
  meal: PlannedMeal;
  /** The id that the meal takes if it is locked or moved here. */
  handId: string;
  planning: Planning;
  /** A change with a message closes the sheet, and can be undone. */
  onChange: (change: PlanChange, message?: string) => void;
  onClose: () => void;
}

function Swapping({ meal, planning, onChange }: Props): ReactNode {
  const swaps = useMemo(
    () =>
      swapsFor(meal, planning).map((swap) => ({
        ...swap,
        why: swap.meals.map(({ portion }) => formatPortion(portion)).join(', then '),
      })),
    [meal, planning],
  );
  return (
    <>
      <Text color="muted">
        Each of these keeps to your targets, and takes the place of any leftovers too.
      </Text>
      <RecipeChoices
        choices={swaps}
        whenNone="Nothing else fits this day. Swap or shrink another meal first."
        onChoose={({ recipe, meals }) => onChange({ put: meals }, `Swapped for ${recipe.title}`)}
      />
    </>
  );
}

function Moving({ meal, handId, planning, onChange }: Props): ReactNode {
  const [place, setPlace] = useState<Place>({ date: meal.date, slot: meal.slot });
  const move = (): void =>
    onChange(
      { remove: [meal], put: [placedByHand(handId, { ...meal, ...place })] },
      `Moved ${titleOf(meal, planning.recipes)}`,
    );
  return (
    <>
      <PlacePicker place={place} today={planning.today} onChange={setPlace} />
      <Button
        label="Move here"
        disabled={place.date === meal.date && place.slot === meal.slot}
        onPress={move}
      />
    </>
  );
}

function canBeLeftover(meal: PlannedMeal, { meals, recipes }: Planning): boolean {
  const supposed = { ...meal, leftover: true };
  const batches = batchesOf(
    meals.map((other) => (other.id === meal.id ? supposed : other)),
    recipes,
  );
  return batches.some(({ leftovers }) => leftovers.includes(supposed));
}

export function MealSheet(props: Props): ReactNode {
  const { handId, planning, onChange, onClose } = props;
  // A quick second tap must build on the first, which may not have been read back yet.
  const [edits, setEdits] = useState<Partial<PlannedMeal>>({});
  const meal = { ...props.meal, ...edits };
  const [task, setTask] = useState<'swap' | 'move' | null>(null);
  const title = titleOf(meal, planning.recipes);

  function edit(part: Partial<PlannedMeal>): void {
    const change = editOf(meal, part, handId);
    setEdits({ ...edits, ...part, id: change.put[0].id });
    onChange(change);
  }

  return (
    <Sheet
      tall={task === 'swap'}
      title={task === null ? title : `${task === 'swap' ? 'Swap' : 'Move'} ${title}`}
      onClose={onClose}
    >
      {task === 'swap' && <Swapping {...props} />}
      {task === 'move' && <Moving {...props} meal={meal} />}
      {task === null && (
        <View>
          <PortionRow portion={meal.portion} onChange={(portion) => edit({ portion })} />
          <SwitchRow
            label="Lock"
            detail="Planning again leaves it in place"
            checked={meal.locked}
            onChange={(locked) => edit({ locked })}
          />
          {canBeLeftover(props.meal, planning) && (
            <SwitchRow
              label="Leftovers"
              detail="Eat it from the earlier batch"
              checked={meal.leftover}
              onChange={(leftover) => edit({ leftover })}
            />
          )}
          {recipeOf(meal, planning.recipes) && (
            <ActionRow
              label="Swap"
              detail="For another dish that fits"
              glyph={ArrowLeftRight}
              onPress={() => setTask('swap')}
            />
          )}
          <ActionRow label="Move" glyph={CalendarDays} onPress={() => setTask('move')} />
          <ActionRow
            danger
            label="Remove"
            glyph={Trash}
            onPress={() => onChange({ remove: [meal] }, `Removed ${title}`)}
          />
        </View>
      )}
    </Sheet>
  );
}
