import type { LegalDocumentName } from '@nearlight/common';
import type { IconName } from './icons';

export const LEGAL_ICONS: Record<LegalDocumentName, IconName> = {
  terms: 'document-text-outline',
  privacy: 'lock-closed-outline',
  childSafety: 'hand-left-outline',
  safetyTips: 'shield-checkmark-outline',
  support: 'help-buoy-outline',
};
