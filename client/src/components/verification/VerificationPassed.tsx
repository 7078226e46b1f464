import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../hooks/account/useSession';
import { Avatar, Card, Entrance, Icon, ListRow, RowGroup, Text, VerifiedBadge } from '../shared';
import { VerificationHero } from './VerificationHero';

export function VerificationPassed() {
  const { t } = useTranslation();
  const profile = useProfile();

  return (
    <>
      <VerificationHero
        title={t('verification.passed.title')}
        message={t('verification.passed.message')}
        progress={1}
        renderContent={(size) => (
          <Entrance effect="pop">
            <Icon name="shield-checkmark" size={size * 0.42} color="heroAccent" />
          </Entrance>
        )}
      />
      <Card className="flex-row items-center gap-3">
        <Avatar user={profile} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="strong" numberOfLines={1} className="shrink">
              {profile.displayName}
            </Text>
            <VerifiedBadge />
          </View>
          <Text variant="caption" color="textMuted">
            {t('verification.passed.preview')}
          </Text>
        </View>
      </Card>
      <RowGroup>
        <ListRow icon="flash-outline" {...t('verification.passed.sparks', { returnObjects: true })} />
        <ListRow icon="trash-outline" {...t('verification.passed.deletion', { returnObjects: true })} />
      </RowGroup>
    </>
  );
}
