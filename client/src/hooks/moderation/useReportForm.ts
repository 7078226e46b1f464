import { validateText, type ApiRequest, type ReportReason } from '@nearlight/common';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { callApi } from '../../core/callApi';
import { getRejectionText } from '../../core/errorText';
import { useAction } from '../shared/useAction';

export type ReportSubject = Pick<ApiRequest<'createReport'>, 'targetType' | 'targetId' | 'chatId' | 'authorId'>;

/** The state of one report. A failure keeps the reason and the note. */
export function useReportForm(onSent: () => void) {
  // Kept across attempts, so that a lost response creates no second report.
  const [requestId] = useState(() => randomUUID());
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const noteError = validateText(note, 'reportNote');

  const { run, isPending, errorText } = useAction(async (subject: ReportSubject) => {
    if (reason === null) return;
    await callApi('createReport', { ...subject, reason, note }, { requestId });
    onSent();
  });

  return {
    reason,
    setReason,
    note,
    setNote,
    noteErrorText: noteError && getRejectionText(noteError),
    errorText,
    canSubmit: reason !== null && noteError === null,
    isPending,
    submit: run,
  };
}
