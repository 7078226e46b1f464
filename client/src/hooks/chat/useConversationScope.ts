import type { Message } from '@nearlight/common';
import { createContext, use } from 'react';
import type { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { WebLink } from '../../services/chat/links';
import type { ChatAddress, MessageEntry } from '../../services/chat/queuedMessage';

export interface MenuAction {
  label: string;
  icon: IconName;
  hint?: string;
  /** Adds a lock, for an action that opens the Store or is not available yet. */
  isLocked?: boolean;
  onPress: () => void;
}

export interface Menu {
  label: string;
  actions: MenuAction[];
  /** The view that the menu opens beside. */
  anchor: View | null;
  side: 'left' | 'right';
}

/** At most one is open. */
export type ConversationOverlay =
  | { type: 'menu'; menu: Menu }
  | { type: 'link'; link: WebLink }
  | { type: 'planForm'; rejectedEntry?: MessageEntry }
  | { type: 'planCancellation'; planMessage: Message };

/** What the rows and the composer of one conversation share. */
export interface ConversationScope {
  address: ChatAddress;
  otherUserName: string;
  isPaused: boolean;
  showOverlay: (overlay: ConversationOverlay) => void;
}

export const ConversationContext = createContext<ConversationScope | null>(null);

export function useConversationScope(): ConversationScope {
  const scope = use(ConversationContext);
  if (scope === null) throw new Error('useConversationScope was called outside a ConversationProvider.');
  return scope;
}
