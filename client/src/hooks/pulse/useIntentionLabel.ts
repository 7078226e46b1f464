import { getSharedIds, type ProfileCard } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/useSession';

/** Returns the label of the one intention that a card shows: a shared one if there is any. */
export function useIntentionLabel(intentions: ProfileCard['intentions']): string | undefined {
  const { t } = useTranslation();
  const [intention] = [...getSharedIds(intentions, useProfile().intentions), ...intentions];
  return intention && t(`profile.intentions.${intention}`);
}
