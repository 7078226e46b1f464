import { ListRow, RowGroup } from '@nearlight/client/src/components/shared';
import { showToast } from '@nearlight/client/src/core/toastStore';
import { callDevServer, type MediaStoreMode } from '../../devApi';
import { DEV_HOST } from '../devHost';
import type { DevMenuSectionProps } from './sectionProps';

const MODES: { mode: MediaStoreMode; title: string }[] = [
  { mode: 'normal', title: 'Make it work normally' },
  { mode: 'slow', title: 'Make it slow' },
  { mode: 'failing', title: 'Make it fail' },
];

export function MediaSection({ closeMenu }: DevMenuSectionProps) {
  function selectMode(mode: MediaStoreMode) {
    closeMenu();
    callDevServer(DEV_HOST, 'setMediaStoreMode', { mode }).then(
      () => showToast(`The media store is ${mode}`),
      (error: unknown) => showToast(String(error), { tone: 'error' }),
    );
  }

  return (
    <RowGroup title="Media store" footnote="Applies to uploads and downloads of every member.">
      {MODES.map(({ mode, title }) => (
        <ListRow key={mode} title={title} trailing={null} onPress={() => selectMode(mode)} />
      ))}
    </RowGroup>
  );
}
