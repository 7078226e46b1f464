import { closeMomentSheet, useMomentSheetStore } from '../../stores/moments/momentSheetStore';
import { SheetPresence } from '../shared';
import { ComposerSheet } from './ComposerSheet';
import { ReplySheet } from './ReplySheet';

export function MomentSheets() {
  const sheet = useMomentSheetStore((state) => state.sheet);
  const closeSheet = () => closeMomentSheet(sheet);
  return (
    <>
      <SheetPresence>{sheet?.kind === 'composer' && <ComposerSheet onClose={closeSheet} />}</SheetPresence>
      <SheetPresence>
        {sheet?.kind === 'reply' && <ReplySheet moment={sheet.moment} onClose={closeSheet} />}
      </SheetPresence>
    </>
  );
}
