import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ComponentRef, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useIsScrolled } from '../../hooks/shared/useIsScrolled';
import { BackgroundFade } from './BackgroundFade';
import { useBottomBarLayout } from './bottomBars';
import { FontScaleLimit } from './FontScaleLimit';
import { HeaderDivider } from './HeaderDivider';
import { useBottomInset, useTabBarInset, useTopInset } from './insets';
import { StatusBarCover } from './StatusBarCover';

const FLEX_STYLE = { flex: 1 };
const COVER_SCROLL_OFFSET = 48;
const KEYBOARD_GAP = 12;
/** Room below a focused field for its error and counter. */
const FIELD_MESSAGE_HEIGHT = 56;

interface ScreenProps {
  children: ReactNode;
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  /** False when the content extends under the status bar. */
  hasTopInset?: boolean;
}

function ScreenFrame({ children, header, backdrop, hasTopInset = true }: Omit<ScreenProps, 'footer'>) {
  const topInset = useTopInset();
  return (
    <View className="flex-1 overflow-hidden bg-background" style={{ paddingTop: hasTopInset ? topInset : 0 }}>
      {backdrop}
      <FontScaleLimit>{header}</FontScaleLimit>
      {children}
    </View>
  );
}

function ScreenFooter({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();
  const handleLayout = useBottomBarLayout();
  return (
    <View onLayout={handleLayout} className="gap-2 bg-background px-5 pt-2" style={{ paddingBottom: bottomInset }}>
      <BackgroundFade />
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

/** For content that scrolls by itself, such as a list. The content has no margin. */
export function Screen({ children, footer, ...frameProps }: ScreenProps) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? KEYBOARD_GAP - bottomInset : 0}
      style={FLEX_STYLE}
    >
      <ScreenFrame {...frameProps}>
        <View className="flex-1">{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

type ScrollViewRef = RefObject<ComponentRef<typeof KeyboardAwareScrollView> | null>;

/** A component, since useScrollToTop throws outside a navigator, where ScrollScreen is used too. */
function ScrollToTopOnTabPress({ scrollViewRef }: { scrollViewRef: ScrollViewRef }) {
  useScrollToTop(scrollViewRef);
  return null;
}

interface ScrollScreenProps extends ScreenProps {
  hasTabBar?: boolean;
  /** Replaces the default margin of 20 and gap of 12. */
  contentClassName?: string;
}

/** For forms and pages. Keeps the focused field above the keyboard and the footer. */
export function ScrollScreen({
  children,
  footer,
  hasTabBar = false,
  contentClassName = 'gap-3 px-5 pt-2',
  ...frameProps
}: ScrollScreenProps) {
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isScrolled, handleScroll } = useIsScrolled(frameProps.header ? undefined : COVER_SCROLL_OFFSET);
  const scrollViewRef: ScrollViewRef = useRef(null);
  const edgePadding = hasTabBar ? tabBarInset : bottomInset + 16;

  return (
    <ScreenFrame {...frameProps}>
      {frameProps.header ? <HeaderDivider isVisible={isScrolled} /> : null}
      {hasTabBar && <ScrollToTopOnTabPress scrollViewRef={scrollViewRef} />}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={handleScroll}
        style={FLEX_STYLE}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 24 : edgePadding }}
      >
        <View className={`grow ${contentClassName}`}>{children}</View>
      </KeyboardAwareScrollView>
      {frameProps.hasTopInset === false && isScrolled && <StatusBarCover />}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset - KEYBOARD_GAP }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
