import type { ApiResponse, ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { createMediaPath } from './mediaUrl';
import { readMessageMedia } from './readMessageMedia';

export async function getMediaUrl(
  context: RequestContext,
  { key }: ParsedRequest<'getMediaUrl'>,
): Promise<ApiResponse<'getMediaUrl'>> {
  const { media } = await runReadOnlyTransaction(context.database, (transaction) =>
    readMessageMedia(context, transaction, key),
  );
  return { path: createMediaPath(context, media.id, 'user') };
}
