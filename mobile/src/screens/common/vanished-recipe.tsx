import { VANISHED_TITLE } from '@keto/core/share/text';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { BackButton, Body, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { NoteCard } from './note-card';

export function VanishedRecipe({ recipeId }: { recipeId: string }): ReactNode {
  return (
    <Screen title={VANISHED_TITLE} leading={<BackButton />}>
      <Body>
        <Text color="muted">
          This recipe is not in the cookbook on this device. Any bookmark or note you made for it is
          kept.
        </Text>
        <NoteCard recipeId={recipeId} />
        <Button label="Browse categories" kind="tinted" href="/" />
      </Body>
    </Screen>
  );
}
