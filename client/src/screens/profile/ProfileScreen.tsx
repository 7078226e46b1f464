import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignOutSheet } from '../../components/account/SignOutSheet';
import { StoreLink } from '../../components/billing/StoreLink';
import { HiddenProfileBanner } from '../../components/profile/HiddenProfileBanner';
import { OwnProfileCard } from '../../components/profile/OwnProfileCard';
import { OwnProfileHeader } from '../../components/profile/OwnProfileHeader';
import { ListRow, OfflineBanner, RowGroup, ScrollScreen } from '../../components/shared';
import { VerificationCard } from '../../components/verification/VerificationCard';
import { useProfile } from '../../hooks/account/useSession';
import { useIsOffline } from '../../hooks/shared/useDevice';

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const isOffline = useIsOffline();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <ScrollScreen hasTabBar hasTopInset={false} contentClassName="gap-4">
      <OwnProfileHeader />
      <View className="gap-3 px-5">
        {isOffline && <OfflineBanner />}
        <HiddenProfileBanner />
        <VerificationCard />
        <StoreLink />
        <OwnProfileCard profile={profile} />
        <RowGroup>
          <ListRow
            icon="log-out-outline"
            tone="neutral"
            title={t('account.signOut.action')}
            trailing={null}
            onPress={() => setIsSigningOut(true)}
          />
        </RowGroup>
      </View>
      <SignOutSheet
        isVisible={isSigningOut}
        onClose={() => setIsSigningOut(false)}
        message={t('account.signOut.message')}
      />
    </ScrollScreen>
  );
}
