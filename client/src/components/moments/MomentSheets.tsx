import { closeMomentSheet, useMomentSheetStore } from '../../stores/moments/momentSheetStore';
import { SheetPresence } from '../shared';
import { ComposerSheet } from './ComposerSheet';
import { ReplySheet } from './ReplySheet';

export function MomentSheets() {
  const sheet = useMomentSheetStore((state) => state.sheet);
  return (
    <>
      <SheetPresence>{sheet?.kind === 'composer' && <ComposerSheet onClose={closeMomentSheet} />}</SheetPresence>
      <SheetPresence>
        {sheet?.kind === 'reply' && <ReplySheet moment={sheet.moment} onClose={closeMomentSheet} />}
      </SheetPresence>
    </>
  );
}
