import type { ApiResponse, ExportCursor, ExportSections } from '@nearlight/common';
import { useAuthStore } from '../../stores/authStore';
import { callApi } from '../callApi';
import { deleteSharedFiles, shareJsonFile } from './shareJsonFile';

const EXPORT_FILE_NAME = 'nearlight-data.json';

async function fetchAllSections(): Promise<ExportSections> {
  const sections: ExportSections = {};
  let cursor: ExportCursor | null = null;
  do {
    const page: ApiResponse<'exportAccountData'> = await callApi('exportAccountData', { cursor });
    for (const [name, records] of Object.entries(page.sections)) (sections[name] ??= []).push(...records);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return sections;
}

export async function downloadAccountData(): Promise<void> {
  const sections = await fetchAllSections();
  useAuthStore.getState().sessionSignal?.addEventListener('abort', deleteSharedFiles);
  await shareJsonFile(EXPORT_FILE_NAME, JSON.stringify({ exportedAt: new Date().toISOString(), ...sections }, null, 2));
}
