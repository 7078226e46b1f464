import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { playHaptic } from '../../core/haptics';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { CountBadge } from './CountBadge';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const { t } = useTranslation();
  const { maxBarFontScale } = useWindowSize();

  function selectOption(optionValue: Value) {
    playHaptic('selection');
    onChange(optionValue);
  }

  return (
    <View role="tablist" className="flex-row rounded-full bg-surfaceMuted p-1">
      {options.map((option) => {
        const { label, badgeCount = 0 } = option;
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={badgeCount > 0 ? t('shared.labelWithCount', { label, count: badgeCount }) : label}
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => selectOption(option.value)}
            className={`min-h-[38px] flex-1 flex-row items-center justify-center gap-1.5 rounded-full px-2 active:opacity-70 ${isSelected ? 'bg-surfaceRaised' : ''}`}
          >
            <Text
              variant="label"
              weight="bold"
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={maxBarFontScale}
              className="shrink text-center"
            >
              {label}
            </Text>
            <CountBadge count={badgeCount} />
          </Pressable>
        );
      })}
    </View>
  );
}
