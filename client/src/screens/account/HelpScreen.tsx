import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactSupportRow, LegalRow } from '../../components/account/linkRows';
import { EndedConversationsRow } from '../../components/moderation/safetyRows';
import { Banner, EmptyState, RowGroup, ScrollScreen, StackHeader } from '../../components/shared';

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('account.help.title')} />} contentClassName="gap-3 px-5">
      <View>
        <EmptyState
          isCompact
          illustration="shield"
          title={t('account.help.heading')}
          message={t('account.help.body')}
        />
      </View>
      <RowGroup>
        <LegalRow name="safetyTips" tone="info" />
        <LegalRow name="childSafety" tone="info" />
      </RowGroup>
      <RowGroup>
        <EndedConversationsRow />
        <LegalRow name="support" subtitle={t('account.help.supportSubtitle')} tone="primary" />
        <ContactSupportRow />
      </RowGroup>
      <Banner
        icon="call-outline"
        title={t('account.help.emergencyTitle')}
        message={t('account.help.emergencyMessage')}
      />
    </ScrollScreen>
  );
}
