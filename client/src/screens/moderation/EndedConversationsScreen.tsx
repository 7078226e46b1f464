import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EndedConversationCard } from '../../components/moderation/EndedConversationCard';
import { ReportConversationSheet } from '../../components/moderation/ReportConversationSheet';
import {
  EmptyState,
  ListFooter,
  ListNotice,
  ListPlaceholder,
  ScrollScreen,
  SheetPresence,
  StackHeader,
  Text,
} from '../../components/shared';
import { showToast } from '../../core/toastStore';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { endedConversationList, markConversationReported } from '../../services/moderation/endedConversationList';

export function EndedConversationsScreen() {
  const { t } = useTranslation();
  usePagedList(endedConversationList, null, { maxAgeMs: 0 });
  const conversations = endedConversationList.useStore(({ items }) => items);
  const [selectedChatId, setSelectedChatId] = useState<string | null>(null);

  function handleReportSent(chatId: string) {
    markConversationReported(chatId);
    setSelectedChatId(null);
    showToast(t('moderation.endedConversations.sent'), { icon: 'flag' });
  }

  function renderContent() {
    if (conversations.length === 0) {
      return (
        <ListPlaceholder list={endedConversationList} className="">
          <EmptyState
            illustration="chats"
            title={t('moderation.endedConversations.emptyTitle')}
            message={t('moderation.endedConversations.emptyMessage')}
          />
        </ListPlaceholder>
      );
    }
    return (
      <>
        <Text color="textMuted">{t('moderation.endedConversations.explanation')}</Text>
        {conversations.map((conversation) => (
          <EndedConversationCard
            key={conversation.chatId}
            conversation={conversation}
            onReport={() => setSelectedChatId(conversation.chatId)}
          />
        ))}
        <ListFooter list={endedConversationList} label={t('moderation.showOlder')} />
        <Text variant="caption" color="textMuted">
          {t('moderation.endedConversations.footnote')}
        </Text>
      </>
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('moderation.endedConversations.title')} />}>
      <ListNotice list={endedConversationList} />
      {renderContent()}
      <SheetPresence>
        {selectedChatId !== null && (
          <ReportConversationSheet
            chatId={selectedChatId}
            onSent={() => handleReportSent(selectedChatId)}
            onClose={() => setSelectedChatId(null)}
          />
        )}
      </SheetPresence>
    </ScrollScreen>
  );
}
