import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useIsScrolled } from '../../hooks/shared/useIsScrolled';
import { HeaderDivider } from './HeaderDivider';

type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A FlashList under a screen's header, with a divider between them while it is scrolled. */
export function ScreenList<Item>({ onScroll, ...props }: ScreenListProps<Item>) {
  const { isScrolled, handleScroll } = useIsScrolled();
  return (
    <>
      <HeaderDivider isVisible={isScrolled} />
      <FlashList
        {...props}
        onScroll={(event) => {
          handleScroll(event);
          onScroll?.(event);
        }}
      />
    </>
  );
}
