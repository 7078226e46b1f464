import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAge } from '../../hooks/useAge';
import { useHasFeature, useProfile, useUser } from '../../hooks/useSession';
import { Avatar, Button, IconButton, ProfileCover, Text, useTopInset, VerifiedBadge } from '../shared';

const COVER_HEIGHT_BELOW_INSET = 112;

export function OwnProfileHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topInset = useTopInset();
  const { verified } = useUser();
  const profile = useProfile();
  const age = useAge();
  const avatarUser = { ...profile, colour: useHasFeature('profileColour') ? profile.colour : null };

  return (
    <View>
      <ProfileCover user={avatarUser} height={topInset + COVER_HEIGHT_BELOW_INSET}>
        <View className="items-end px-5" style={{ paddingTop: topInset }}>
          <IconButton
            icon="settings-outline"
            label={t('account.settings.title')}
            variant="onHeroSelected"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </ProfileCover>
      <View className="-mt-14 items-center gap-1 px-5">
        <Avatar user={avatarUser} size={104} ring="background" />
        <View className="flex-row items-center gap-2">
          <Text role="heading" variant="display" className="shrink text-center">
            {t('pulse.nameAndAge', { name: profile.displayName, age })}
          </Text>
          {verified && <VerifiedBadge size={20} />}
        </View>
        <Button
          label={t('profile.edit.title')}
          icon="create-outline"
          variant="secondary"
          size="small"
          className="mt-1.5"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
    </View>
  );
}
