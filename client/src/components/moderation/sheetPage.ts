import type { SheetProps } from '../shared/Sheet';

/** One step of a sheet. The steps share one Sheet, so that it stays in place between them. */
export type SheetPage = Pick<SheetProps, 'title' | 'subtitle' | 'children' | 'footer'> &
  Partial<Pick<SheetProps, 'onClose'>>;
