import { Pressable } from 'react-native';
import type { IconName } from '../../constants/icons';
import { playHaptic } from '../../core/haptics';
import { Icon } from './Icon';
import { shieldTap } from './TapShield';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  /** Adds a lock, for a chip that opens the Store. */
  isLocked?: boolean;
  accessibilityLabel?: string;
  size?: 'large' | 'small';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'checkbox',
  isLocked = false,
  accessibilityLabel = label,
  size = 'large',
}: ChipProps) {
  const color = isSelected ? 'onPrimaryContainer' : 'text';
  const stateClassName = isSelected ? 'border-primary bg-primaryContainer' : 'border-border bg-surface';

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={size === 'small' ? 4 : 0}
      // A checkbox or radio does not move, and a second tap on it is intended.
      onPress={role === 'button' ? shieldTap(handlePress) : handlePress}
      className={`max-w-full flex-row items-center gap-1.5 rounded-full border py-1 active:opacity-70 ${size === 'small' ? 'min-h-9 px-3' : 'min-h-11 px-[15px]'} ${stateClassName}`}
    >
      {icon !== undefined && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
      {isLocked && <Icon isInline name="lock-closed" size={13} color="onPremiumContainer" />}
    </Pressable>
  );
}
