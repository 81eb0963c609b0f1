import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { BackButton, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Page not found" leading={<BackButton />}>
      <EmptyState glyph={Search} message="The cookbook has no page at this address.">
        <Button label="Browse categories" href="/" />
      </EmptyState>
    </Screen>
  );
}
