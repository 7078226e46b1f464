import type { EndedConversation } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportConversationSheet } from '../../components/moderation/ReportConversationSheet';
import {
  Button,
  EmptyState,
  ListRow,
  RowGroup,
  ScrollScreen,
  StackHeader,
  Tag,
  Text,
  ListFooter,
  ListNotice,
  ListPlaceholder,
} from '../../components/shared';
import { showToast } from '../../core/toastStore';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { formatDate } from '../../locales/format';
import { endedConversationList, markConversationReported } from '../../services/moderation/endedConversationList';

const formatShortDate = (timestamp: number) => formatDate(timestamp, { day: 'numeric', month: 'short' });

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

  function renderRow({ chatId, startedAt, endedAt, isReported }: EndedConversation) {
    const title = t('moderation.endedConversations.endedOn', { date: formatShortDate(endedAt) });
    const subtitle = t('moderation.endedConversations.startedOn', { date: formatShortDate(startedAt) });
    const trailing = isReported ? (
      <Tag size="large" tone="info" icon="checkmark" label={t('moderation.endedConversations.reported')} />
    ) : (
      <Button
        size="small"
        variant="secondary"
        label={t('moderation.endedConversations.report')}
        accessibilityLabel={`${t('moderation.endedConversations.report')}: ${title}, ${subtitle}`}
        onPress={() => setSelectedChatId(chatId)}
      />
    );
    return <ListRow key={chatId} title={title} subtitle={subtitle} trailing={trailing} />;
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
        <RowGroup footnote={t('moderation.endedConversations.footnote')}>{conversations.map(renderRow)}</RowGroup>
        <ListFooter list={endedConversationList} label={t('moderation.showOlder')} />
      </>
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('moderation.endedConversations.title')} />}>
      <ListNotice list={endedConversationList} />
      {renderContent()}
      {selectedChatId !== null && (
        <ReportConversationSheet
          chatId={selectedChatId}
          onSent={() => handleReportSent(selectedChatId)}
          onClose={() => setSelectedChatId(null)}
        />
      )}
    </ScrollScreen>
  );
}
