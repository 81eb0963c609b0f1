import { VANISHED_TITLE } from '@keto/core/share/text';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecipe } from '../../data/queries/catalog';
import { useRecord } from '../../data/queries/records';
import { BackButton, Screen } from '../../ui/screen';
import { Pending } from '../../ui/states';
import { NoteEditor } from './note-editor';

export function NoteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useRecipe(id);
  const note = useRecord('note', id);
  if (note.data === undefined || recipe.data === undefined) {
    return (
      <Screen title="Your note" leading={<BackButton />}>
        <Pending queries={[note, recipe]} />
      </Screen>
    );
  }
  return (
    <NoteEditor
      key={id}
      recipeId={id}
      title={recipe.data?.title ?? VANISHED_TITLE}
      saved={note.data?.value.text ?? ''}
    />
  );
}
