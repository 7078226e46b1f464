import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type LayoutChangeEvent } from 'react-native';
import { Text, type TextProps } from './Text';

interface ExpandableTextProps extends Pick<TextProps, 'variant' | 'color' | 'weight' | 'className'> {
  text: string;
  /** The number of lines that show until "More" is pressed. */
  lineCount?: number;
}

function MeasuredText({ text, lineCount = 6, className, ...textProps }: ExpandableTextProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isClipped, setIsClipped] = useState(text.split('\n').length > lineCount);
  const [initialHeight, setInitialHeight] = useState<number>();
  const isMeasuring = !isClipped && initialHeight === undefined;

  // onTextLayout reports clipped lines differently on each platform. The first layout therefore allows one more line,
  // and the text is clipped if it shrinks without that line.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (initialHeight === undefined) setInitialHeight(layout.height);
    else if (layout.height < initialHeight - 1) setIsClipped(true);
  }

  return (
    <View className={className}>
      <Text
        {...textProps}
        numberOfLines={isExpanded ? undefined : lineCount + Number(isMeasuring)}
        onLayout={isClipped ? undefined : handleLayout}
      >
        {text}
      </Text>
      {isClipped && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          hitSlop={12}
          onPress={() => setIsExpanded(!isExpanded)}
          className="self-start pt-1 active:opacity-60"
        >
          <Text variant="label" weight="bold" color="primary">
            {t(isExpanded ? 'core.showLess' : 'core.showMore')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Clips a user's long text behind "More". It holds a button, so it must not be inside another. */
export function ExpandableText(props: ExpandableTextProps) {
  // The key resets the state when a list recycles the row.
  return <MeasuredText key={props.text} {...props} />;
}
