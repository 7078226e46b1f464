import { formatTargetKey, type ModerationTarget, type PendingContent, type Report } from './report';

/** The number of reports, and of flags, in one page of the queue. */
export const QUEUE_PAGE_SIZE = 40;

/** The open items of one target. */
export interface QueueGroup {
  key: string;
  target: ModerationTarget;
  reports: Report[];
  flag: PendingContent | undefined;
  isUnderage: boolean;
  /** The times of the oldest and the newest item. */
  createdAt: number;
  updatedAt: number;
}

/** Groups open items by target, underage first and then oldest first. */
export function groupQueueItems(reports: Report[], flags: PendingContent[]): QueueGroup[] {
  const groups = new Map<string, QueueGroup>();
  for (const item of [...reports, ...flags].sort((first, second) => first.createdAt - second.createdAt)) {
    const key = formatTargetKey(item);
    const { createdAt, isUnderage } = item;
    const group = groups.get(key) ?? {
      key,
      target: item,
      reports: [],
      flag: undefined,
      isUnderage,
      createdAt,
      updatedAt: createdAt,
    };
    if ('reason' in item) group.reports.push(item);
    else group.flag = item;
    groups.set(key, { ...group, isUnderage: group.isUnderage || isUnderage, updatedAt: createdAt });
  }
  return [...groups.values()].sort((first, second) => Number(second.isUnderage) - Number(first.isUnderage));
}
