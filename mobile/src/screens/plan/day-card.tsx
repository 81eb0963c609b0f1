import { MEALS } from '@keto/core/catalog/vocabulary';
import { dayAndMonth, dayName, type PlainDate } from '@keto/core/plan/dates';
import { recipeOf, type Batch, type PlannedMeal } from '@keto/core/plan/meals';
import type { Planning } from '@keto/core/plan/menu';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Card, Divider, Row, Section } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DayBars } from './day-bars';
import { MealRow } from './meal-row';
import { SLOT_NAMES, type Place } from './place';

interface Props {
  date: PlainDate;
  planning: Planning;
  /** By the id of each meal that eats from it. */
  batches: ReadonlyMap<string, Batch>;
  onAdd: (place: Place) => void;
  onEdit: (meal: PlannedMeal) => void;
}

export function DayCard({ date, planning, batches, onAdd, onEdit }: Props): ReactNode {
  const isSide = (meal: PlannedMeal): boolean =>
    recipeOf(meal, planning.recipes)?.course === 'side';
  const meals = planning.meals
    .filter((meal) => meal.date === date)
    .sort((a, b) => Number(isSide(a)) - Number(isSide(b)));
  const name = dayName(date, planning.today);
  return (
    <View role="group" aria-label={`${name}, ${dayAndMonth(date)}`}>
      <Section title={name} aside={<Text color="muted">{dayAndMonth(date)}</Text>}>
        <Card>
          {meals.length > 0 && (
            <View style={styles.bars}>
              <DayBars meals={meals} planning={planning} />
            </View>
          )}
          {MEALS.map((slot, index) => (
            <View key={slot}>
              {(index > 0 || meals.length > 0) && <Divider />}
              <Row spread>
                <Text variant="label" color="muted" level={3}>
                  {SLOT_NAMES[slot]}
                </Text>
                <IconButton
                  label={`Add to ${SLOT_NAMES[slot]}, ${name}`}
                  glyph={Plus}
                  color="accent"
                  style={styles.add}
                  onPress={() => onAdd({ date, slot })}
                />
              </Row>
              {meals
                .filter((meal) => meal.slot === slot)
                .map((meal) => (
                  <MealRow
                    key={meal.id}
                    meal={meal}
                    batch={batches.get(meal.id)}
                    planning={planning}
                    onEdit={() => onEdit(meal)}
                  />
                ))}
            </View>
          ))}
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { paddingTop: 6, paddingBottom: 12 },
  add: { marginRight: -10 },
});
