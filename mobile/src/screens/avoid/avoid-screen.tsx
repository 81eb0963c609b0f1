import { AVOID_NOTHING, type Avoid } from '@keto/core/catalog/avoid';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSyncedSetting } from '../../data/queries/records';
import { useServices } from '../../data/services';
import { BackButton, Body, Screen } from '../../ui/screen';
import { Notice, Pending } from '../../ui/states';
import { Text } from '../../ui/text';
import { AvoidEditor } from './avoid-editor';

export function AvoidScreen(): ReactNode {
  const { records } = useServices();
  const saved = useSyncedSetting('avoid');
  // A quick second tap must build on the first, which may not have been read back yet.
  const saving = useMutation({
    async mutationFn(value: Avoid) {
      await records.write([{ kind: 'setting', id: 'avoid', value }]);
      await saved.refetch();
    },
  });
  return (
    <Screen title="Foods to avoid" leading={<BackButton />}>
      {saved.data === undefined ? (
        <Pending queries={[saved]} />
      ) : (
        <Body>
          <Text color="muted">
            Recipes that contain these are marked. Shaking and the planner pass over them.
          </Text>
          {saving.error && (
            <Notice tone="error">{`That change could not be saved: ${saving.error.message}`}</Notice>
          )}
          <AvoidEditor
            avoid={saving.isPending ? saving.variables : (saved.data ?? AVOID_NOTHING)}
            onChange={saving.mutate}
          />
        </Body>
      )}
    </Screen>
  );
}
