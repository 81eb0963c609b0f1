import { ALLERGEN_NAMES, ALLERGENS, type Allergen } from '@keto/core/catalog/vocabulary';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { capitalised } from './words';

interface Props {
  label: string;
  chosen: readonly Allergen[];
  onChange: (chosen: Allergen[]) => void;
}

export function AllergenChips({ label, chosen, onChange }: Props): ReactNode {
  const toggle = (toggled: Allergen): void =>
    onChange(ALLERGENS.filter((allergen) => chosen.includes(allergen) !== (allergen === toggled)));
  return (
    <Row wrap gap={6} role="group" aria-label={label}>
      {ALLERGENS.map((allergen) => (
        <Chip
          key={allergen}
          label={capitalised(ALLERGEN_NAMES[allergen])}
          selected={chosen.includes(allergen)}
          onPress={() => toggle(allergen)}
        />
      ))}
    </Row>
  );
}
