import { NOTE_MAX_LENGTH } from '@keto/core/notes/limit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEarlierVersions } from '../../data/queries/records';
import { useServices } from '../../data/services';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { attempt } from '../common/attempt';
import { dateAndTime } from '../common/words';

interface Props {
  recipeId: string;
  /** The text in the editor. */
  current: string;
  onUse: (text: string) => void;
}

/** Texts that lost to a newer one from another device, or that an import brought. */
export function EarlierVersions({ recipeId, current, onUse }: Props): ReactNode {
  const { records } = useServices();
  return useEarlierVersions(recipeId).data?.map(({ id, text, updatedAt }) => {
    const joined = `${current}\n\n${text}`;
    const canAdd = current !== '' && !current.includes(text) && joined.length <= NOTE_MAX_LENGTH;
    return (
      <Card key={id} style={styles.card}>
        <Row wrap spread>
          <Text variant="label" level={2}>
            Earlier version
          </Text>
          <Text variant="small" color="muted">
            {dateAndTime(updatedAt)}
          </Text>
        </Row>
        <Text selectable>{text}</Text>
        <Row wrap gap={0} style={styles.actions}>
          <Button kind="plain" label="Use this text" onPress={() => onUse(text)} />
          {canAdd && <Button kind="plain" label="Add below" onPress={() => onUse(joined)} />}
          <Button
            kind="plain"
            label="Dismiss"
            onPress={() => attempt(records.dismissEarlierVersion(id))}
          />
        </Row>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 12 },
  actions: { marginHorizontal: -10 },
});
