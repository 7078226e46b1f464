import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/openScreen';
import { closeSafetySheet, type SafetyTarget } from '../../stores/moderation/safetySheetStore';
import { ListRow, RowGroup } from '../shared';

export type SafetyChoice = 'reportContent' | 'reportUser' | 'unmatch' | 'block';

interface SafetyMenuProps {
  target: SafetyTarget;
  name: string;
  onChoose: (choice: SafetyChoice) => void;
}

export function SafetyMenu({ target: { content, chatId }, name, onChoose }: SafetyMenuProps) {
  const { t } = useTranslation();
  const isChatMenu = chatId !== undefined && content === undefined;

  function openSafetyTips() {
    closeSafetySheet();
    openScreen('Legal', { name: 'safetyTips' });
  }

  return (
    <RowGroup>
      {isChatMenu && (
        <ListRow
          icon="shield-checkmark-outline"
          tone="info"
          title={t('chat.plan.safetyTips')}
          subtitle={t('chat.plan.safetyTipsHint')}
          onPress={openSafetyTips}
        />
      )}
      {content !== undefined && (
        <ListRow
          icon="flag-outline"
          title={t(`moderation.menu.reportContent.${content.type}`)}
          subtitle={t('moderation.menu.reportContentHint')}
          onPress={() => onChoose('reportContent')}
        />
      )}
      <ListRow
        icon={content === undefined ? 'flag-outline' : 'person-outline'}
        title={t('moderation.menu.reportUser', { name })}
        subtitle={t(isChatMenu ? 'moderation.menu.reportChatHint' : 'moderation.menu.reportUserHint')}
        onPress={() => onChoose('reportUser')}
      />
      {chatId !== undefined && (
        <ListRow
          icon="person-remove-outline"
          title={t('moderation.menu.unmatch')}
          subtitle={t('moderation.menu.unmatchHint')}
          onPress={() => onChoose('unmatch')}
        />
      )}
      <ListRow
        icon="ban-outline"
        tone="danger"
        title={t('moderation.menu.block', { name })}
        subtitle={t('moderation.menu.blockHint')}
        onPress={() => onChoose('block')}
      />
    </RowGroup>
  );
}
