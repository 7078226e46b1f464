import { idSchema, mediaKindSchema, type ApiResponse, type ExportCursor, type ExportSections } from '@nearlight/common';
import { toByteArray } from 'base64-js';
import { strToU8, Zip, ZipPassThrough } from 'fflate';
import * as z from 'zod';
import { hasErrorReason } from '../../core/apiErrors';
import { useAuthStore } from '../../core/authStore';
import { callApi } from '../../core/callApi';
import { getNow } from '../../core/clock';
import { createFileName } from '../../stores/media/mediaCacheStore';
import { getServices } from '../services';

const mediaRecordsSchema = z.array(z.looseObject({ id: idSchema, kind: mediaKindSchema }));

export interface ExportProgress {
  completedCount: number;
  totalCount: number;
}

/** ISO 8601 times sort as text. Records without createdAt keep their order. */
function compareCreationTimes(recordA: Record<string, unknown>, recordB: Record<string, unknown>): number {
  const [timeA, timeB] = [String(recordA.createdAt), String(recordB.createdAt)];
  if (timeA === timeB) return 0;
  return timeA < timeB ? -1 : 1;
}

async function fetchAllSections(): Promise<ExportSections> {
  const sections: ExportSections = {};
  let cursor: ExportCursor | null = null;
  do {
    const page: ApiResponse<'exportAccountData'> = await callApi('exportAccountData', { cursor });
    for (const [name, records] of Object.entries(page.sections)) (sections[name] ??= []).push(...records);
    cursor = page.nextCursor;
  } while (cursor !== null);
  for (const records of Object.values(sections)) records.sort(compareCreationTimes);
  return sections;
}

/** Stores without compression, which JPEG and AAC have already. */
function addFile(zip: Zip, path: string, bytes: Uint8Array): void {
  const entry = new ZipPassThrough(path);
  zip.add(entry);
  entry.push(bytes, true);
}

/** Waits out the rate limit, which an account with many small files can reach. */
async function fetchMediaFile(mediaId: string): Promise<ApiResponse<'exportMediaFile'>> {
  try {
    return await callApi('exportMediaFile', { mediaId });
  } catch (error) {
    if (!hasErrorReason(error, 'rateLimited')) throw error;
    await new Promise((resolve) => setTimeout(resolve, error.details.retryAfterMs));
    return callApi('exportMediaFile', { mediaId });
  }
}

/** Returns the file's path in the archive, or null when the server does not hand the file out. */
async function addMediaFile(
  zip: Zip,
  { id, kind }: z.infer<typeof mediaRecordsSchema>[number],
): Promise<string | null> {
  if (kind === 'verification') return null;
  const { base64 } = await fetchMediaFile(id);
  if (base64 === null) return null;
  const path = `media/${createFileName(id, kind)}`;
  addFile(zip, path, toByteArray(base64));
  return path;
}

/** Writes the archive to disk one file at a time, so that memory use does not grow with the media, and shares it. */
export async function downloadAccountData(onProgress: (progress: ExportProgress) => void): Promise<void> {
  const sections = await fetchAllSections();
  useAuthStore.getState().sessionSignal?.addEventListener('abort', getServices().fileSystem.deleteSharedFiles);
  const archive = getServices().fileSystem.createSharedArchive('nearlight-data.zip');
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    archive.append(bytes);
  });

  const mediaRecords = mediaRecordsSchema.parse(sections.media);
  const media = [];
  for (const record of mediaRecords) {
    onProgress({ completedCount: media.length, totalCount: mediaRecords.length });
    media.push({ ...record, file: await addMediaFile(zip, record) });
  }
  const json = JSON.stringify({ exportedAt: new Date(getNow()).toISOString(), ...sections, media }, null, 2);
  addFile(zip, 'nearlight-data.json', strToU8(json));
  zip.end();
  await archive.share();
}
