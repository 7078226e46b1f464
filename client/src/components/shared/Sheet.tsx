import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { registerSheet } from '../../core/sheetStore';
import { BackgroundFade } from './BackgroundFade';
import { IconButton } from './IconButton';
import { useBottomInset, useTopInset } from './insets';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useSheetMotion } from './useSheetMotion';

export interface SheetProps {
  isVisible: boolean;
  /** Called for the close button, a tap outside, a downward drag and Android's back button. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

function OpenSheet({ onClose, title, subtitle, children, footer }: Omit<SheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const topInset = useTopInset();
  const bottomInset = useBottomInset();
  const { dismissSheet, panHandlers, panelStyle, scrimStyle } = useSheetMotion(onClose);
  const sheetId = useId();
  useEffect(() => registerSheet(sheetId), [sheetId]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={dismissSheet}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={dismissSheet} className="flex-1 bg-scrim/60" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={12 - bottomInset}
        style={[styles.container, { paddingTop: topInset }]}
      >
        <Animated.View style={[styles.panel, panelStyle]}>
          <View
            onAccessibilityEscape={dismissSheet}
            className="shrink rounded-t-card border-t border-border bg-background"
            style={{ paddingBottom: bottomInset }}
          >
            <View {...panHandlers} className="px-5 pb-2 pt-2.5">
              <View className="mb-2.5 h-1 w-10 self-center rounded-full bg-borderStrong/50" />
              <View className="flex-row items-start gap-3">
                <View className="min-h-11 flex-1 justify-center gap-0.5">
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="caption" color="textMuted">
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton icon="close" label={t('shared.close')} onPress={dismissSheet} />
              </View>
            </View>
            <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" className="grow-0">
              <View className="gap-3 px-5 pb-3 pt-1">{children}</View>
            </ScrollView>
            {footer ? (
              <View className="gap-2 px-5 pt-2">
                <BackgroundFade height={12} />
                {footer}
              </View>
            ) : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost sheetId={sheetId} />
      <TapShield />
    </Modal>
  );
}

/** iOS presents one sibling modal at a time: hide this sheet when showing another, or render the other inside it. */
export function Sheet({ isVisible, ...props }: SheetProps) {
  return isVisible ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
});
