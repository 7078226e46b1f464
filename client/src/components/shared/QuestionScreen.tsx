import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Entrance } from './Entrance';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { ScrollScreen } from './Screen';
import { Text } from './Text';

interface QuestionScreenProps {
  header: ReactNode;
  title: string;
  subtitle: string;
  children: ReactNode;
  footer: ReactNode;
  /** Fills the space below a short form, which the keyboard covers while it is open. */
  illustration?: IllustrationName;
}

/** A screen that asks one thing, for sign-in and profile setup. */
export function QuestionScreen({ header, title, subtitle, children, footer, illustration }: QuestionScreenProps) {
  const { isSmallPhone, isExtremelyNarrow, isShort } = useWindowSize();

  return (
    <ScrollScreen
      header={header}
      footer={footer}
      backdrop={<View className="absolute -right-[70px] -top-16 h-[272px] w-[272px] rounded-full bg-primary/[0.06]" />}
      contentClassName="gap-5 px-5 pt-3"
    >
      <Entrance>
        <Text role="heading" variant={isSmallPhone ? 'title' : 'display'} maxFontSizeMultiplier={1.15}>
          {title}
        </Text>
        <Text variant={isExtremelyNarrow ? 'caption' : 'body'} color="textMuted" className="mt-2">
          {subtitle}
        </Text>
      </Entrance>
      <Entrance index={1}>
        <View className="gap-4">{children}</View>
      </Entrance>
      {illustration !== undefined && !isShort && (
        <View className="grow items-center justify-center">
          <Entrance index={2} effect="pop">
            <Illustration name={illustration} />
          </Entrance>
        </View>
      )}
    </ScrollScreen>
  );
}
