import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAge } from '../../hooks/account/useAge';
import { useHasFeature, useProfile, useUser } from '../../hooks/account/useSession';
import { Button, IconButton, ProfileCover, ProfileHeading, Text, useProfileHeaderSize, useTopInset } from '../shared';

export function OwnProfileHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topInset = useTopInset();
  const { coverHeight } = useProfileHeaderSize();
  const { verified } = useUser();
  const profile = useProfile();
  const age = useAge();
  const avatarUser = { ...profile, colour: useHasFeature('profileColour') ? profile.colour : null };

  return (
    <View>
      <ProfileCover user={avatarUser} height={coverHeight}>
        <View className="items-end px-5" style={{ paddingTop: topInset }}>
          <IconButton
            icon="settings-outline"
            label={t('account.settings.title')}
            variant="onCoverFilled"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </ProfileCover>
      <View className="items-center gap-1 px-5">
        <ProfileHeading user={avatarUser} age={age} isVerified={verified} />
        {profile.gender !== null && (
          <Text variant="caption" color="textMuted">
            {t(`profile.genders.${profile.gender}`)}
          </Text>
        )}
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
