import { getDistanceBand, MAX_DISCOVERABLE_CHECK_COUNT } from '@nearlight/common';
import { checkAvailability } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { fetchInChunks } from '../../core/fetchInChunks';

/** After a move this short, the bands on screen are about right until the new ones arrive. */
export function isAdjacentCell(cell: string, previousCell: string): boolean {
  return (getDistanceBand(cell, previousCell) ?? Infinity) <= 5;
}

/** Resolves to those of `userIds` that have left Pulse and Split, as by going invisible. */
export async function findUndiscoverableIds(userIds: string[]): Promise<string[]> {
  const discoverableIds = await fetchInChunks(
    [...new Set(userIds)],
    MAX_DISCOVERABLE_CHECK_COUNT,
    async (chunk) => (await callApi('checkDiscoverable', { userIds: chunk })).userIds,
  );
  const undiscoverableIds = userIds.filter((userId) => !discoverableIds.includes(userId));
  undiscoverableIds.forEach(checkAvailability);
  return undiscoverableIds;
}
