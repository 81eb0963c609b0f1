import type { SearchFilters } from '@keto/core/search/filters';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCategories } from '../../data/queries/catalog';
import { Button } from '../../ui/button';
import { Choices } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { SwitchRow } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { AllergenChips } from '../common/allergen-chips';
import { counted } from '../common/words';

const ANY = { value: undefined, label: 'Any' };
const CARBS = [
  ANY,
  ...[1, 2, 3, 4, 5, 6, 7, 8, 10].map((value) => ({ value, label: `${value} g` })),
];
const MINUTES = [ANY, ...[15, 30, 45, 60].map((value) => ({ value, label: `${value} min` }))];

function Filter({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <Text variant="strong" level={3}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface Props {
  filters: SearchFilters;
  /** How many recipes the filters leave, if any is on. */
  count: number | undefined;
  onChange: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, count, onChange, onClose }: Props): ReactNode {
  const { data: categories = [] } = useCategories();
  const change = (part: SearchFilters): void => onChange({ ...filters, ...part });
  const buttons = (
    <Row>
      <Button kind="neutral" label="Reset" onPress={() => onChange({})} />
      <Button
        grow
        label={count === undefined ? 'Done' : `Show ${counted(count, 'recipe')}`}
        onPress={onClose}
      />
    </Row>
  );
  return (
    <Sheet title="Filters" onClose={onClose} footer={buttons}>
      <Filter title="Net carbs a serving, at most">
        <Choices
          label="Net carbs at most"
          options={CARBS}
          value={filters.maxNetCarbsG}
          onChange={(maxNetCarbsG) => change({ maxNetCarbsG })}
        />
      </Filter>
      <Filter title="Ready in">
        <Choices
          label="Ready in"
          options={MINUTES}
          value={filters.maxMinutes}
          onChange={(maxMinutes) => change({ maxMinutes })}
        />
      </Filter>
      <Filter title="Category">
        <Choices
          label="Category"
          options={[ANY, ...categories.map(({ id, name }) => ({ value: id, label: name }))]}
          value={filters.categoryId}
          onChange={(categoryId) => change({ categoryId })}
        />
      </Filter>
      <SwitchRow
        label="Vegetarian"
        checked={filters.vegetarian ?? false}
        onChange={(vegetarian) => change({ vegetarian })}
      />
      <Filter title="Free of">
        <AllergenChips
          label="Free of"
          chosen={filters.freeOf ?? []}
          onChange={(freeOf) => change({ freeOf })}
        />
        <Text variant="small" color="muted">
          Brands differ, so check the labels too.
        </Text>
      </Filter>
    </Sheet>
  );
}
