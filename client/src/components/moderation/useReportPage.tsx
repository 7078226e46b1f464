import { REPORT_REASONS, TEXT_LIMITS, type ReportReason } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { useReportForm, type ReportSubject } from '../../hooks/moderation/useReportForm';
import { Button, FieldError, ListRow, Note, RowGroup, Text, TextField } from '../shared';
import type { SheetPage } from './sheetPage';

const REASON_ICONS: Record<ReportReason, IconName> = {
  spam: 'cash-outline',
  harassment: 'megaphone-outline',
  explicit: 'eye-off-outline',
  underage: 'school-outline',
  fake: 'finger-print-outline',
  other: 'ellipsis-horizontal',
};

interface ReportPageOptions {
  title: string;
  subject: ReportSubject;
  onSent: () => void;
  onClose: () => void;
}

/** Returns the current step of a report, and the sheet's close handler, which asks before it discards a note. */
export function useReportPage({ title, subject, onSent, onClose }: ReportPageOptions) {
  const { t } = useTranslation();
  const form = useReportForm(onSent);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasMessages = subject.targetType === 'conversation' || (subject.targetType === 'user' && subject.chatId);

  const getReasonProps = (reason: ReportReason) => ({
    icon: REASON_ICONS[reason],
    title: t(`moderation.reasons.${reason}.title`),
    subtitle: t(`moderation.reasons.${reason}.description`),
  });

  function getPage(): SheetPage {
    if (isConfirmingDiscard) {
      return {
        title: t('moderation.report.discardTitle'),
        children: <Text color="textMuted">{t('moderation.report.discardMessage')}</Text>,
        footer: (
          <>
            <Button variant="danger" label={t('moderation.report.discard')} onPress={onClose} />
            <Button
              variant="ghost"
              label={t('moderation.report.keepWriting')}
              onPress={() => setIsConfirmingDiscard(false)}
            />
          </>
        ),
      };
    }
    if (form.reason === null) {
      return {
        title,
        subtitle: t('moderation.report.chooseReason'),
        children: (
          <RowGroup>
            {REPORT_REASONS.map((reason) => (
              <ListRow key={reason} {...getReasonProps(reason)} onPress={() => form.setReason(reason)} />
            ))}
          </RowGroup>
        ),
      };
    }
    return {
      title,
      children: (
        <>
          <RowGroup>
            <ListRow
              {...getReasonProps(form.reason)}
              subtitle={undefined}
              value={t('moderation.report.changeReason')}
              onPress={() => form.setReason(null)}
            />
          </RowGroup>
          <TextField
            multiline
            label={t('moderation.report.noteLabel')}
            placeholder={t('moderation.report.notePlaceholder')}
            value={form.note}
            onChangeText={form.setNote}
            error={form.noteErrorText}
            characterLimit={TEXT_LIMITS.reportNote.maximum}
          />
          <Note
            icon="lock-closed-outline"
            text={t(hasMessages ? 'moderation.report.privacyWithMessages' : 'moderation.report.privacy')}
          />
        </>
      ),
      footer: (
        <>
          {form.errorText !== null && <FieldError message={form.errorText} />}
          <Button
            icon="flag"
            label={t('moderation.report.send')}
            isDisabled={!form.canSubmit}
            isLoading={form.isPending}
            onPress={() => form.submit(subject)}
          />
        </>
      ),
    };
  }

  const hasUnsentNote = form.note.trim() !== '' && !isConfirmingDiscard;
  return { ...getPage(), onClose: hasUnsentNote ? () => setIsConfirmingDiscard(true) : onClose };
}
