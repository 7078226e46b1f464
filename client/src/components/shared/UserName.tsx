import { countCharacters } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { NO_BREAK_SPACE } from '../../locales/format';
import { Icon } from './Icon';
import { Text, TEXT_STYLES, type TextProps, type TextVariant } from './Text';

export interface NamedUser {
  displayName: string;
  age?: number | null;
  verified?: boolean;
}

interface UserNameProps extends Pick<TextProps, 'role' | 'className'> {
  user: NamedUser;
  variant?: TextVariant;
}

const MAX_FONT_SCALE = 1.3;
const MAX_DISPLAY_NAME_LENGTH = 12;

export function isLongName(displayName: string): boolean {
  return countCharacters(displayName) > MAX_DISPLAY_NAME_LENGTH;
}

/** The variant for a name that is a screen's title. A long name is set in smaller type. */
export function getNameVariant(displayName: string): TextVariant {
  return isLongName(displayName) ? 'heading' : 'display';
}

/** "Mira, 29" and the verified badge. A long name wraps, and is never truncated. */
export function UserName({ user, variant = 'strong', ...textProps }: UserNameProps) {
  const { t } = useTranslation();
  const { displayName: name, age = null, verified = false } = user;
  const label = age === null ? name : t('pulse.nameAndAge', { name, age });

  // A wrapped Text takes the full width, so the badge is a glyph inside it instead of a sibling.
  return (
    <Text
      {...textProps}
      aria-label={verified ? `${label}, ${t('shared.verified')}` : undefined}
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      {verified && (
        <>
          {NO_BREAK_SPACE}
          <Icon isInline name="shield-checkmark" size={8 + TEXT_STYLES[variant].fontSize * 0.42} color="secondary" />
        </>
      )}
    </Text>
  );
}
