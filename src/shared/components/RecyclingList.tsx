import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useLayoutEffect, useRef, type Ref} from 'react';
import {View, type ViewProps} from 'react-native';

interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/**
 * A FlashList whose `data` may shrink. FlashList 2.3 throws "index out of bounds" when a
 * late layout event names an index past the end: github.com/Shopify/flash-list/issues/2291.
 */
export function RecyclingList<Item>(props: RecyclingListProps<Item>) {
  return <FlashList {...props} CellRendererComponent={Cell} />;
}

/** Reports a layout event under the cell's current index, and drops it after unmounting. */
function Cell({onLayout, ...viewProps}: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}
