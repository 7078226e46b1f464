import { ApiError, type EvidenceEntry } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { IoImage, IoMic } from 'react-icons/io5';
import { MESSAGE_KIND_LABELS } from '../../constants/labels';
import { useSubmit } from '../../hooks/useSubmit';
import { callApi } from '../../services/callApi';
import { getErrorText } from '../../services/errorText';
import { formatDateTime } from '../../services/format';
import { getServices } from '../../services/services';
import { Button } from '../shared/Button';
import { FieldError } from '../shared/TextField';

async function downloadMedia(mediaKey: string): Promise<Blob> {
  const { path } = await callApi('getEvidenceUrl', { mediaKey });
  const response = await fetch(`${getServices().functionsUrl}/${path}`);
  if (response.ok) return response.blob();
  const reason = response.status === 404 ? 'mediaUnavailable' : 'serviceUnavailable';
  throw new ApiError(reason, `downloadMedia returned status=${response.status}.`);
}

/** Loads on request only, so that a moderator chooses when to see what may be disturbing. */
function MediaViewer({ isImage, mediaKey }: { isImage: boolean; mediaKey: string }) {
  const [url, setUrl] = useState<string>();
  const { handleSubmit, isPending, error } = useSubmit(async () =>
    setUrl(URL.createObjectURL(await downloadMedia(mediaKey))),
  );
  useEffect(() => (url === undefined ? undefined : () => URL.revokeObjectURL(url)), [url]);

  if (url !== undefined && !isImage)
    return <audio src={url} controls autoPlay aria-label="Voice message" className="max-w-full" />;
  return (
    <div className="flex flex-col items-start gap-2 py-1">
      {url !== undefined && <img src={url} alt="Evidence" className="max-h-96 rounded-button" />}
      <Button
        variant="outline"
        size="small"
        icon={isImage ? IoImage : IoMic}
        label={isImage ? `${url === undefined ? 'Show' : 'Cover'} image` : 'Play voice message'}
        isLoading={isPending}
        onClick={() => (url === undefined ? handleSubmit() : setUrl(undefined))}
      />
      <FieldError message={error === undefined ? undefined : getErrorText(error)} />
    </div>
  );
}

interface ContentBodyProps {
  content: Pick<EvidenceEntry, 'kind' | 'text' | 'mediaKey'> &
    Partial<Pick<EvidenceEntry, 'plan' | 'quote' | 'isLiked'>>;
  textClassName?: string;
}

function TextOrMedia({ content: { kind, text, mediaKey }, textClassName = '' }: ContentBodyProps) {
  if (mediaKey !== null) return <MediaViewer isImage={kind === 'image'} mediaKey={mediaKey} />;
  if (text === null)
    return <p className="text-textMuted">Nothing to show: it had no message, or was already hidden.</p>;
  return <p className={`user-text ${textClassName}`}>{text}</p>;
}

export function ContentBody({ content, textClassName }: ContentBodyProps) {
  const { kind, plan, quote, isLiked } = content;
  return (
    <>
      {quote && (
        <p className="user-text mb-1 border-l-2 border-primary pl-2 text-[13px]">
          Quoting: {quote.preview || MESSAGE_KIND_LABELS[quote.kind] || 'a hidden message'}
        </p>
      )}
      {plan && (
        <p className="text-[13px] font-bold">
          {MESSAGE_KIND_LABELS[kind]} for {formatDateTime(plan.startsAt)}: {plan.state}
        </p>
      )}
      {kind !== 'planResponse' && <TextOrMedia content={content} textClassName={textClassName} />}
      {isLiked && <p className="mt-1 text-[13px] font-bold">Liked by its recipient</p>}
    </>
  );
}
