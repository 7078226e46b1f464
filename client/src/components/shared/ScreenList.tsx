import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useIsScrolled } from '../../hooks/shared/useIsScrolled';
import { HeaderDivider } from './HeaderDivider';

/** A list under a screen's header, with a divider between them while it is scrolled. */
export function ScreenList<Item>({ onScroll, contentContainerStyle, ...props }: FlatListProps<Item>) {
  const { isScrolled, handleScroll } = useIsScrolled();
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <>
      <HeaderDivider isVisible={isScrolled} />
      <FlatList
        ref={listRef}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        // Lets an empty state fill the screen.
        contentContainerStyle={[{ flexGrow: 1 }, contentContainerStyle]}
        {...props}
        onScroll={(event) => {
          handleScroll(event);
          onScroll?.(event);
        }}
      />
    </>
  );
}
