import { SECOND_MS } from '@nearlight/common';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { IoCheckmarkCircle } from 'react-icons/io5';
import { mutate } from 'swr';
import { ACTIONS } from '../../constants/labels';
import { ActionDialog, type ActionRequest } from './ActionDialog';

const TOAST_DURATION_MS = 4 * SECOND_MS;

const OpenActionContext = createContext<((request: ActionRequest) => void) | null>(null);

export function useOpenAction(): (request: ActionRequest) => void {
  const openAction = use(OpenActionContext);
  if (openAction === null) throw new Error('useOpenAction was called outside an ActionProvider.');
  return openAction;
}

/** Holds the dialog above the screens, so that it keeps its target and its text while the live queue changes. */
export function ActionProvider({ children }: { children: ReactNode }) {
  const [openRequest, setOpenRequest] = useState<ActionRequest>();
  const [completedRequest, setCompletedRequest] = useState<ActionRequest>();

  useEffect(() => {
    const timer = setTimeout(() => setCompletedRequest(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [completedRequest]);

  function handleClose(): void {
    setOpenRequest(undefined);
    // Results of callables have array keys. Firestore listeners update by themselves.
    void mutate(Array.isArray);
  }

  return (
    <OpenActionContext value={setOpenRequest}>
      {children}
      {openRequest && (
        <ActionDialog request={openRequest} onComplete={() => setCompletedRequest(openRequest)} onClose={handleClose} />
      )}
      <div role="status" className="pointer-events-none fixed inset-x-5 bottom-24 flex justify-center lg:pl-60">
        {completedRequest && (
          <p className="flex items-center gap-2.5 rounded-button bg-inverseSurface px-5 py-3.5 text-sm font-semibold text-onHero shadow-floating">
            <IoCheckmarkCircle aria-hidden size={20} className="text-heroAccent" />
            {ACTIONS[completedRequest.action].pastTense}, and added to the audit log
          </p>
        )}
      </div>
    </OpenActionContext>
  );
}
