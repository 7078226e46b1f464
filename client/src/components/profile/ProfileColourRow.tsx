import { getUserGradient, profileColourSchema, type ProfileColour } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { playHaptic } from '../../core/haptics';
import { useProfile } from '../../hooks/account/useSession';
import { usePaidSetting } from '../../hooks/billing/usePaidSetting';
import { Button, GradientFill, Icon, ListRow, ProfilePreview, Sheet, SheetPresence, Text } from '../shared';
import { TierTag } from './PaidSwitchRow';

/** Null is the colour that derives from the user id. */
const COLOUR_OPTIONS = [null, ...profileColourSchema.options];

interface SwatchProps {
  colour: ProfileColour | null;
  isSelected: boolean;
  onPress: () => void;
}

function Swatch({ colour, isSelected, onPress }: SwatchProps) {
  const { t } = useTranslation();
  const { userId } = useProfile();
  const name = t(`pulse.settings.colour.names.${colour ?? 'default'}`);

  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      className="w-1/3 items-center gap-0.5 py-1 active:opacity-70"
    >
      <View className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-transparent'}`}>
        <View className="h-12 w-12 items-center justify-center overflow-hidden rounded-full">
          <GradientFill gradient={getUserGradient(userId, colour)} />
          {isSelected && <Icon name="checkmark" size={24} color="onHero" />}
        </View>
      </View>
      <Text variant="footnote" weight="semibold" color={isSelected ? 'text' : 'textMuted'} numberOfLines={1}>
        {name}
      </Text>
    </Pressable>
  );
}

interface ColourSheetProps {
  initialColour: ProfileColour | null;
  isLocked: boolean;
  onConfirm: (colour: ProfileColour | null) => void;
  onClose: () => void;
}

/** A Free user can try every colour on before the Store opens. */
function ColourSheet({ initialColour, isLocked, onConfirm, onClose }: ColourSheetProps) {
  const { t } = useTranslation();
  const { userId, displayName, interests } = useProfile();
  const [colour, setColour] = useState(initialColour);
  const footer = (
    <Button
      variant={isLocked ? 'premiumSoft' : 'primary'}
      isLocked={isLocked}
      label={t(isLocked ? 'pulse.settings.colour.unlock' : 'pulse.settings.colour.save')}
      onPress={() => onConfirm(colour)}
    />
  );

  function selectColour(option: ProfileColour | null) {
    playHaptic('selection');
    setColour(option);
  }

  return (
    <Sheet isVisible onClose={onClose} title={t('pulse.settings.colour.title')} footer={footer}>
      <ProfilePreview user={{ userId, displayName, interests, colour }} />
      <View role="radiogroup" aria-label={t('pulse.settings.colour.title')} className="flex-row flex-wrap">
        {COLOUR_OPTIONS.map((option) => (
          <Swatch key={option} colour={option} isSelected={option === colour} onPress={() => selectColour(option)} />
        ))}
      </View>
    </Sheet>
  );
}

export function ProfileColourRow() {
  const { t } = useTranslation();
  const { value, pendingChange, isLocked, setValue } = usePaidSetting('colour');
  const [isPicking, setIsPicking] = useState(false);

  function confirmColour(colour: ProfileColour | null) {
    setIsPicking(false);
    setValue(colour);
  }

  return (
    <>
      <ListRow
        icon="color-palette-outline"
        title={t('pulse.settings.colour.title')}
        value={isLocked ? undefined : t(`pulse.settings.colour.names.${value ?? 'default'}`)}
        trailing={isLocked ? <TierTag feature="profileColour" /> : undefined}
        isLoading={pendingChange !== null}
        onPress={() => setIsPicking(true)}
      />
      <SheetPresence>
        {isPicking && (
          <ColourSheet
            initialColour={value}
            isLocked={isLocked}
            onConfirm={confirmColour}
            onClose={() => setIsPicking(false)}
          />
        )}
      </SheetPresence>
    </>
  );
}
