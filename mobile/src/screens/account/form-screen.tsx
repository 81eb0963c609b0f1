import type { ComponentType, ReactNode } from 'react';
import { BackButton, Body, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { WithCloud, type CloudProps } from '../common/with-cloud';

interface Props {
  title: string;
  intro: string;
  form: ComponentType<CloudProps>;
}

export function FormScreen({ title, intro, form }: Props): ReactNode {
  return (
    <Screen narrow title={title} leading={<BackButton />}>
      <Body contentContainerStyle={{ gap: 16 }}>
        <Text color="muted">{intro}</Text>
        <WithCloud part={form} />
      </Body>
    </Screen>
  );
}
