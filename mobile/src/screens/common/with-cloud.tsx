import type { ComponentType, ReactNode } from 'react';
import type { Cloud } from '../../data/cloud';
import { useCloud } from '../../data/queries/cloud';
import { Pending } from '../../ui/states';

export interface CloudProps {
  cloud: Cloud;
}

/** Shows a part of a screen once the code for sync and accounts has started. */
export function WithCloud({ part: Part }: { part: ComponentType<CloudProps> }): ReactNode {
  const cloud = useCloud();
  return cloud.data ? <Part cloud={cloud.data} /> : <Pending queries={[cloud]} />;
}
