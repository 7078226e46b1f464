import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { playHaptic } from '../../core/haptics';
import { useColors } from '../../hooks/shared/useColors';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Card } from './Card';
import { SectionTitle } from './headers';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { SwitchTrack } from './SwitchTrack';
import { shieldTap } from './TapShield';
import { Text } from './Text';
import type { Tone } from './tones';

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, with an avatar for example. */
  leading?: ReactNode;
  /** A switch or a tag after the text. In a narrow window it follows the title, and the subtitle extends below it. */
  indicator?: ReactNode;
}

function RowContent({ title, subtitle, icon, tone, leading, indicator, value }: RowContentProps & { value?: string }) {
  const { isNarrow } = useWindowSize();
  return (
    <>
      {leading ?? (icon !== undefined && <IconTile icon={icon} tone={tone} size={36} />)}
      <View className="flex-1">
        <View className="flex-row items-center gap-3">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text weight="semibold" color={tone === 'danger' ? 'danger' : 'text'} className="shrink">
              {title}
            </Text>
            {value !== undefined && (
              <Text variant="caption" color="textMuted" className="shrink">
                {value}
              </Text>
            )}
          </View>
          {isNarrow && indicator}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {!isNarrow && indicator}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  value?: string;
  /** Replaces the chevron. `null` shows nothing. */
  trailing?: ReactNode;
  isLoading?: boolean;
}

export function ListRow({ onPress, value, trailing, isLoading = false, ...contentProps }: ListRowProps) {
  const colors = useColors();
  const chevron = onPress !== undefined && <Icon name="chevron-forward" size={18} color="borderStrong" />;
  const accessory = trailing === undefined ? chevron : trailing;
  const content = (
    <>
      <RowContent {...contentProps} value={value} />
      {isLoading ? <ActivityIndicator aria-hidden color={colors.primary} /> : accessory}
    </>
  );

  if (onPress === undefined) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={value === undefined ? contentProps.title : `${contentProps.title}, ${value}`}
      accessibilityHint={contentProps.subtitle}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={shieldTap(onPress)}
      className={`active:opacity-60 ${ROW_CLASS_NAME}`}
    >
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onValueChange, isDisabled = false, ...contentProps }: SwitchRowProps) {
  function toggleValue() {
    playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={toggleValue}
      className={`active:opacity-60 ${ROW_CLASS_NAME}`}
    >
      <RowContent {...contentProps} indicator={<SwitchTrack isOn={value} />} />
    </Pressable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceRow({ isSelected, onPress, role = 'radio', ...contentProps }: ChoiceRowProps) {
  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={isSelected}
      onPress={handlePress}
      className={`active:opacity-60 ${ROW_CLASS_NAME}`}
    >
      <RowContent {...contentProps} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
    </Pressable>
  );
}

interface RowGroupProps {
  children: ReactNode;
  title?: string;
  footnote?: string;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children, title, footnote }: RowGroupProps) {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle title={title} className="mt-2" />}
      <Card hasPadding={false} className="py-0.5">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View className="mx-3.5 h-px bg-border/60" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}
