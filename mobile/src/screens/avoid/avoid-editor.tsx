import type { Avoid } from '@keto/core/catalog/avoid';
import type { Food } from '@keto/core/catalog/schema';
import { americanGloss, foodName, type NamedFood } from '@keto/core/quantities/food-name';
import type { UnitSystem } from '@keto/core/quantities/units';
import { needleOf } from '@keto/core/search/query';
import { fold } from '@keto/core/text/fold';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFoods } from '../../data/queries/catalog';
import { Chip } from '../../ui/chip';
import { SearchField } from '../../ui/fields';
import { Card, Row, Section } from '../../ui/layout';
import { SwitchRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { AllergenChips } from '../common/allergen-chips';
import { useUnits } from '../common/use-setting';
import { capitalised } from '../common/words';

function isNamed({ name, plural, british, britishPlural, aliases }: Food, needle: string): boolean {
  return fold([name, plural, british, britishPlural, ...aliases].join('\n')).includes(needle);
}

/** "Courgette (zucchini)" in metric, since warnings on recipes use the American name. */
function labelOf(food: NamedFood, system: UnitSystem): string {
  const gloss = system === 'metric' && americanGloss(food, [food.name]);
  return capitalised(gloss ? `${foodName(food, system, false)} (${gloss})` : food.name);
}

interface Props {
  avoid: Avoid;
  onChange: (avoid: Avoid) => void;
}

export function AvoidEditor({ avoid, onChange }: Props): ReactNode {
  const { data: foods } = useFoods();
  const [system] = useUnits();
  const [query, setQuery] = useState('');
  const change = (part: Partial<Avoid>): void => onChange({ ...avoid, ...part });
  const needle = needleOf(query);
  const found =
    needle === '' ? [] : [...(foods?.values() ?? [])].filter((food) => isNamed(food, needle));
  const offered = found.filter(({ id }) => !avoid.foodIds.includes(id));
  const add = (added: Food[]): void =>
    change({ foodIds: [...avoid.foodIds, ...added.map(({ id }) => id)] });
  return (
    <>
      {/* First, so that what it finds is not under the keyboard. */}
      <Section title="Single foods">
        <Row wrap gap={6}>
          {avoid.foodIds.map((id) => (
            <Chip
              key={id}
              removable
              label={labelOf(foods?.get(id) ?? { name: id }, system)}
              onPress={() => change({ foodIds: avoid.foodIds.filter((other) => other !== id) })}
            />
          ))}
        </Row>
        <SearchField
          label="Find a food to avoid"
          placeholder="Mushrooms, cilantro…"
          value={query}
          onChangeText={setQuery}
        />
        {needle !== '' && found.length === 0 && (
          <Text color="muted">No recipe uses a food of that name.</Text>
        )}
        <Row wrap gap={6}>
          {offered.length > 1 && (
            <Chip
              label={`All ${offered.length} of these`}
              glyph={Plus}
              onPress={() => add(offered)}
            />
          )}
          {offered.map((food) => (
            <Chip
              key={food.id}
              label={labelOf(food, system)}
              glyph={Plus}
              onPress={() => add([food])}
            />
          ))}
        </Row>
      </Section>
      <Card>
        <SwitchRow
          label="Pork"
          detail="Bacon, ham, lard and gelatin too"
          checked={avoid.pork}
          onChange={(pork) => change({ pork })}
        />
        <SwitchRow
          label="All meat and fish"
          checked={avoid.meatAndFish}
          onChange={(meatAndFish) => change({ meatAndFish })}
        />
      </Card>
      <Section title="Allergens" caption="Brands differ, so check the labels too.">
        <AllergenChips
          label="Allergens to avoid"
          chosen={avoid.allergens}
          onChange={(allergens) => change({ allergens })}
        />
      </Section>
    </>
  );
}
