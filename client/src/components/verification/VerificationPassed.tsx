import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/account/useSession';
import { Entrance, Icon, ListRow, ProfilePreview, RowGroup, Text } from '../shared';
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
      <ProfilePreview user={{ ...profile, verified: true }}>
        <Text variant="caption" color="textMuted" className="text-center">
          {t('verification.passed.preview')}
        </Text>
      </ProfilePreview>
      <RowGroup>
        <ListRow icon="flash-outline" {...t('verification.passed.sparks', { returnObjects: true })} />
      </RowGroup>
    </>
  );
}
