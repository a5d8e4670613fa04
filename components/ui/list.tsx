import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

/** In points beyond the screen. Below the default, for a list whose rows are costly or often all replaced. */
export const SHORT_DRAW_DISTANCE = 80;

/** The first layout adds this many visible rows in each pass. At the default of 2, a screenful takes seven. */
const FIRST_LAYOUT_OPTIONS = { initialDrawBatchSize: 16 };

/** By default FlashList follows its first visible row when the data changes, which hides new rows above it. */
const FIXED_SCROLL_OFFSET = { disabled: true };

export type ListRef<Item> = FlashListRef<Item>;

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<ListRef<Item>>;
}

/** A vertical list that recycles its rows. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  return (
    <FlashList
      overrideProps={FIRST_LAYOUT_OPTIONS}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...props}
    />
  );
}
