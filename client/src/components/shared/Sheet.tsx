import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { BackgroundFade } from './BackgroundFade';
import { FontScaleLimit, MaxFontScaleContext } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { useBottomInset, useTopInset } from './insets';
import { SheetPresence, useIsSheetClosing } from './SheetPresence';
import { shieldTap, TapShield } from './TapShield';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useSheetMotion } from './useSheetMotion';
import { useSheetPresentation } from './useSheetPresentation';

/** In a narrow window, a longer title is set in smaller type. */
const MAX_LARGE_TITLE_LENGTH = 28;

export interface SheetProps {
  isVisible: boolean;
  /** Called for the close button, a tap outside, a downward drag and Android's back button. */
  onClose: () => void;
  /** Called in place of onClose when a push or a link opens a screen. Set it where onClose counts as an answer. */
  onInterrupt?: () => void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

type OpenSheetProps = Omit<SheetProps, 'isVisible'>;

function SheetHeader({ title, subtitle, onClose }: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>) {
  const { t } = useTranslation();
  const isTitleLong = useWindowSize().isNarrow && title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View className="px-5 pb-2 pt-2.5">
      <View className="mb-2.5 h-1 w-10 self-center rounded-full bg-borderStrong/50" />
      <View className="flex-row items-start gap-3">
        <View className="min-h-11 flex-1 justify-center gap-0.5">
          <Text role="heading" variant={isTitleLong ? 'excerpt' : 'heading'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon="close" label={t('shared.close')} onPress={onClose} />
      </View>
    </View>
  );
}

function SheetModal({ sheetId, children, footer, ...headerProps }: OpenSheetProps & { sheetId: string }) {
  const { title, onClose } = headerProps;
  const topInset = useTopInset();
  const bottomInset = useBottomInset();
  const isClosing = useIsSheetClosing();
  const { dragGesture, scrollGesture, handleScroll, panelStyle, scrimStyle } = useSheetMotion(isClosing, onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      {/* On Android a modal is a window of its own, outside any other root view. */}
      <GestureHandlerRootView aria-hidden={isClosing} style={[styles.root, isClosing && styles.inert]}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable tabIndex={-1} onPress={shieldTap(onClose)} className="flex-1 bg-scrim/60" />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={12 - bottomInset}
          style={[styles.container, { paddingTop: topInset }]}
        >
          <GestureDetector gesture={dragGesture}>
            <Animated.View style={[styles.panel, panelStyle]}>
              <View
                onAccessibilityEscape={() => onClose()}
                className="shrink rounded-t-card border-t border-border bg-background"
                style={{ paddingBottom: bottomInset }}
              >
                <FontScaleLimit>
                  <SheetHeader {...headerProps} />
                </FontScaleLimit>
                <GestureDetector gesture={scrollGesture} touchAction="pan-y">
                  <ScrollView
                    bounces={false}
                    overScrollMode="never"
                    keyboardShouldPersistTaps="handled"
                    scrollEventThrottle={16}
                    onScroll={handleScroll}
                    style={styles.content}
                  >
                    {/* A sheet can be rendered by a header or footer, whose limit must not apply to its content. */}
                    <MaxFontScaleContext value={Infinity}>
                      <View className="gap-3 px-5 pb-3 pt-1">{children}</View>
                    </MaxFontScaleContext>
                  </ScrollView>
                </GestureDetector>
                {footer ? (
                  <View className="gap-2 px-5 pt-2">
                    <BackgroundFade height={12} />
                    <FontScaleLimit>{footer}</FontScaleLimit>
                  </View>
                ) : null}
              </View>
            </Animated.View>
          </GestureDetector>
        </KeyboardAvoidingView>
        <ToastHost sheetId={sheetId} />
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

function OpenSheet({ onInterrupt, ...props }: OpenSheetProps) {
  const { sheetId, isPresented } = useSheetPresentation(useIsSheetClosing(), onInterrupt ?? props.onClose);
  return isPresented ? <SheetModal {...props} sheetId={sheetId} /> : null;
}

/**
 * Slides out when isVisible turns false. A sheet that its parent unmounts instead needs a SheetPresence around it.
 * iOS presents one sibling modal at a time: hide this sheet when showing another, or render the other inside it.
 */
export function Sheet({ isVisible, ...props }: SheetProps) {
  return <SheetPresence>{isVisible && <OpenSheet {...props} />}</SheetPresence>;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  inert: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
  content: { flexGrow: 0 },
});
