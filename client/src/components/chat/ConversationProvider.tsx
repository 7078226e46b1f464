import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationContext, type ConversationOverlay } from '../../hooks/chat/useConversationScope';
import { sendPlanResponse } from '../../services/chat/composerActions';
import type { ChatAddress } from '../../services/chat/queuedMessage';
import { ConfirmSheet, SheetPresence } from '../shared';
import { LinkSheet } from './LinkSheet';
import { PlanSheet } from './plans/PlanSheet';
import { PopoverMenu } from './PopoverMenu';

interface ConversationProviderProps extends ChatAddress {
  otherUserName: string;
  isPaused: boolean;
  children: ReactNode;
}

/** Provides the ConversationScope, and draws its menu and sheets over `children`. */
export function ConversationProvider({
  chatId,
  recipientId,
  otherUserName,
  isPaused,
  children,
}: ConversationProviderProps) {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<ConversationOverlay | null>(null);
  const scope = useMemo(
    () => ({ address: { chatId, recipientId }, otherUserName, isPaused, showOverlay: setOverlay }),
    [chatId, recipientId, otherUserName, isPaused],
  );
  const closeOverlay = () => setOverlay(null);
  const rejectedPlan = overlay?.type === 'planForm' ? overlay.rejectedEntry : undefined;

  return (
    <ConversationContext value={scope}>
      <View importantForAccessibility={overlay?.type === 'menu' ? 'no-hide-descendants' : 'auto'} className="flex-1">
        {children}
      </View>
      {overlay?.type === 'menu' && <PopoverMenu menu={overlay.menu} onClose={closeOverlay} />}
      <PlanSheet
        isVisible={overlay?.type === 'planForm' && !isPaused}
        rejectedEntry={rejectedPlan}
        onClose={closeOverlay}
      />
      <SheetPresence>
        {overlay?.type === 'link' && <LinkSheet link={overlay.link} onClose={closeOverlay} />}
      </SheetPresence>
      <SheetPresence>
        {overlay?.type === 'planCancellation' && (
          <ConfirmSheet
            isVisible
            isDestructive
            title={t('chat.plan.cancelTitle')}
            message={t('chat.plan.cancelMessage', { name: otherUserName })}
            confirmLabel={t('chat.plan.cancel')}
            cancelLabel={t('chat.plan.keep')}
            onConfirm={() => {
              sendPlanResponse(scope.address, overlay.planMessage.id, 'cancelled');
              closeOverlay();
            }}
            onClose={closeOverlay}
          />
        )}
      </SheetPresence>
    </ConversationContext>
  );
}
