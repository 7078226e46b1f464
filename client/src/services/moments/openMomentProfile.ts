import type { DistanceBand, MomentPreview, ProfileCard } from '@nearlight/common';
import { navigationRef } from '../../navigation/navigationRef';
import { previewLookup } from '../../stores/moments/momentLookups';
import { getCachedCard, storeProfileCards } from '../../stores/profile/profileCardStore';

/** Opens the profile of a Moment's author or of a reply's sender. It renders from what the list already holds. */
export function openMomentProfile(card: ProfileCard, band: DistanceBand | null, moment: MomentPreview): void {
  const { id, authorId, text, createdAt, expiresAt } = moment;
  previewLookup.seedValue({ id, authorId, text, createdAt, expiresAt });
  if (!getCachedCard(card.userId)) storeProfileCards([card]);
  // source=moment would present the viewer's own Moment as the replier's.
  const source = card.userId === authorId ? 'moment' : 'notification';
  navigationRef.navigate('ProfileDetail', { userId: card.userId, band, source, momentId: id });
}
