import { useShallow } from 'zustand/shallow';
import { dismissalOutbox, selectPendingDismissalIds } from '../../services/pulse/dismissals';

export function usePendingDismissalIds(): string[] {
  return dismissalOutbox.useStore(useShallow(selectPendingDismissalIds));
}
