import { useTranslation } from 'react-i18next';
import { Sheet } from '../shared';
import { useReportPage } from './useReportPage';

interface ReportConversationSheetProps {
  chatId: string;
  onSent: () => void;
  onClose: () => void;
}

export function ReportConversationSheet({ chatId, onSent, onClose }: ReportConversationSheetProps) {
  const { t } = useTranslation();
  const page = useReportPage({
    title: t('moderation.endedConversations.reportTitle'),
    subject: { targetType: 'conversation', targetId: chatId },
    onSent,
    onClose,
  });
  return <Sheet isVisible {...page} />;
}
