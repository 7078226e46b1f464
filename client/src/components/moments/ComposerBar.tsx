import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useProfile } from '../../hooks/account/useSession';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { useMomentDraftStore } from '../../stores/moments/momentsStore';
import { Avatar, Icon, Text } from '../shared';

/** Opens the composer, and shows the start of a saved draft. */
export function ComposerBar({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { isExtremelyNarrow } = useWindowSize();
  const draft = useMomentDraftStore((state) => state.momentText.trim());

  return (
    <Pressable
      role="button"
      aria-label={t('moments.composer.title')}
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-2.5 rounded-card bg-surfaceMuted px-3 py-2.5 active:opacity-75"
    >
      {!isExtremelyNarrow && <Avatar user={profile} size={40} />}
      <View className="flex-1">
        {draft !== '' && (
          <Text variant="footnote" weight="bold" color="onPrimaryContainer">
            {t('moments.composer.draft')}
          </Text>
        )}
        <Text color={draft === '' ? 'textMuted' : 'text'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {draft === '' ? t('moments.composer.prompt') : draft}
        </Text>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
        <Icon name={draft === '' ? 'add' : 'create-outline'} size={22} color="onPrimary" />
      </View>
    </Pressable>
  );
}
