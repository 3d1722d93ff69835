import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

const GUTTER = 20;

/** Lets the last row scroll clear of a floating button. */
const END_SPACE = 88;

/** How far beyond the screen rows are drawn. It is FlashList's choice for phones. */
const DRAW_DISTANCE = 250;

interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A long list with the screen's gutters. Put it in a `Screen` with `scrolls={false}`. */
export function List<Item>({ contentContainerStyle, ...props }: ListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={1}
      contentContainerStyle={[
        { paddingHorizontal: GUTTER, paddingBottom: END_SPACE },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
