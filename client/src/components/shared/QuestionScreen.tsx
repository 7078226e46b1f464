import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { Entrance } from './Entrance';
import { ScrollScreen } from './Screen';
import { Text } from './Text';

interface QuestionScreenProps {
  header: ReactNode;
  title: string;
  subtitle: string;
  children: ReactNode;
  footer: ReactNode;
}

/** A screen that asks one thing, for sign-in and profile setup. */
export function QuestionScreen({ header, title, subtitle, children, footer }: QuestionScreenProps) {
  const isNarrow = useIsNarrowWindow();

  return (
    <ScrollScreen
      header={header}
      footer={footer}
      backdrop={<View className="absolute -right-[70px] -top-16 h-[272px] w-[272px] rounded-full bg-primary/[0.06]" />}
      contentClassName="gap-5 px-5 pt-3"
    >
      <Entrance>
        <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
          {title}
        </Text>
        <Text color="textMuted" className="mt-2">
          {subtitle}
        </Text>
      </Entrance>
      <Entrance index={1}>
        <View className="gap-4">{children}</View>
      </Entrance>
    </ScrollScreen>
  );
}
