import type { QueueGroup } from '@nearlight/common';
import { useState } from 'react';

/**
 * The selection stays on its target while the live queue changes, so that an arrival never swaps what the moderator
 * is reading. When the target leaves the queue, the one that takes its index follows.
 */
export function useQueueSelection(groups: QueueGroup[]) {
  const [selection, setSelection] = useState({ key: '', index: 0 });
  const currentIndex = groups.findIndex(({ key }) => key === selection.key);
  const selectedIndex = currentIndex === -1 ? Math.min(selection.index, groups.length - 1) : currentIndex;
  const selectedGroup = groups[selectedIndex];

  function selectIndex(index: number): void {
    const group = groups[index];
    if (group !== undefined) setSelection({ key: group.key, index });
  }

  if (selectedGroup?.key !== selection.key || selectedIndex !== selection.index) selectIndex(selectedIndex);
  return { selectedGroup, selectedIndex, selectIndex };
}
