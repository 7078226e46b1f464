import type { EndedConversation } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportConversationSheet } from '../../components/moderation/ReportConversationSheet';
import {
  Button,
  EmptyState,
  ErrorState,
  ListRow,
  NextPageButton,
  RowGroup,
  ScrollScreen,
  SkeletonList,
  StackHeader,
  Tag,
  Text,
} from '../../components/shared';
import { getErrorText } from '../../core/errorText';
import { showToast } from '../../core/toastStore';
import { useEndedConversations } from '../../hooks/moderation/useEndedConversations';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { formatDate } from '../../locales/format';

const formatShortDate = (timestamp: number) => formatDate(timestamp, { day: 'numeric', month: 'short' });

export function EndedConversationsScreen() {
  const { t } = useTranslation();
  const { conversations, error, retry, markReported, hasNextPage, nextPage } = useEndedConversations();
  const [selectedChatId, setSelectedChatId] = useState<string | null>(null);
  const isOffline = useIsOffline();

  function handleReportSent(chatId: string) {
    markReported(chatId);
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
    if (conversations === null) {
      if (error === null) return <SkeletonList count={3} />;
      return <ErrorState isOffline={isOffline} message={getErrorText(error)} onRetry={retry} />;
    }
    if (conversations.length === 0) {
      return (
        <EmptyState
          illustration="chats"
          title={t('moderation.endedConversations.emptyTitle')}
          message={t('moderation.endedConversations.emptyMessage')}
        />
      );
    }
    return (
      <>
        <Text color="textMuted">{t('moderation.endedConversations.explanation')}</Text>
        <RowGroup footnote={t('moderation.endedConversations.footnote')}>{conversations.map(renderRow)}</RowGroup>
        {hasNextPage && <NextPageButton label={t('moderation.showOlder')} action={nextPage} />}
      </>
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('moderation.endedConversations.title')} />}>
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
