import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { MARGIN } from './tokens';

const CONTENT = { paddingBottom: MARGIN };
/** These lists re-sort, and following a row to its new place would make them jump. */
const STAY_PUT = { disabled: true };

/** A long list, of which only the rows in view are drawn. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={CONTENT}
      {...props}
    />
  );
}
