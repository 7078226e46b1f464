import { calculateCoverPattern, getUserGradient, type Interest } from '@nearlight/common';
import { INTEREST_ICONS } from '../../constants/interestIcons';

/** The widest that a page's column gets. A narrower cover clips the pattern. */
const MAX_WIDTH = 896;
const HEIGHT = 72;

/** The user's gradient with the icons of their interests, as in the app. */
export function Cover({ userId, interests }: { userId: string; interests: Interest[] }) {
  const backgroundImage = `linear-gradient(135deg, ${getUserGradient(userId).join(', ')})`;
  return (
    <div aria-hidden className="relative overflow-hidden text-onHero/25" style={{ backgroundImage, height: HEIGHT }}>
      {calculateCoverPattern(userId, interests, MAX_WIDTH, HEIGHT).map(
        ({ interest, left, top, size, rotation }, index) => {
          const Icon = INTEREST_ICONS[interest];
          return <Icon key={index} size={size} className="absolute" style={{ left, top, rotate: `${rotation}deg` }} />;
        },
      )}
    </div>
  );
}
