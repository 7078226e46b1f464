import { DISTANCE_BANDS, getAvatarSeed, type DistanceBand } from '@nearlight/common';

// Coordinates are in points, relative to the radar's centre, with y pointing down. The half disc has y <= 0.

interface RadarUser {
  userId: string;
  band: DistanceBand;
  score: number;
}

export interface RadarRing {
  band: DistanceBand;
  innerRadius: number;
  radius: number;
}

interface Circle {
  x: number;
  y: number;
  radius: number;
}

type RadarBlip<Item extends RadarUser> = Circle & { user: Item };

export interface RadarBounds {
  /** The radius of the outer ring. */
  radius: number;
  /** The distance from the centre up to the header. The rings continue behind the header; no blip does. */
  height: number;
}

const MAX_BLIP_COUNT = 12;
/** Bounds the layout's cost for a long list. */
const MAX_CANDIDATES_PER_BAND = 6;
const CENTRE_RADIUS = 13;
/** The ring labels form one row, from the centre to the right, which extends this far above the centre. */
export const LABEL_ROW_HEIGHT = 9;
/** A blip's radius is 15 to 21 points, and grows with the score. */
const BLIP_RADIUS = { base: 15, perScore: 0.06 };
const MIN_BLIP_GAP = 5;
/** A blip prefers a position with this gap, which spreads a few blips over the half disc. */
const PREFERRED_BLIP_GAP = 22;
const ANGLE_STEP_COUNT = 36;
/** Positions across a ring's width, in order of preference. */
const RING_FRACTIONS = [0.6, 0.95, 0.25];

function calculateRings(radarRadius: number): RadarRing[] {
  const ringWidth = (radarRadius - CENTRE_RADIUS) / DISTANCE_BANDS.length;
  return DISTANCE_BANDS.map((band, index) => ({
    band,
    innerRadius: CENTRE_RADIUS + index * ringWidth,
    radius: CENTRE_RADIUS + (index + 1) * ringWidth,
  }));
}

/** Interleaves the bands, so that one crowded band does not fill the radar. */
function selectCandidates<Item extends RadarUser>(users: readonly Item[], rings: RadarRing[]) {
  return rings
    .flatMap((ring) =>
      users
        .filter(({ band }) => band === ring.band)
        .slice(0, MAX_CANDIDATES_PER_BAND)
        .map((user, rank) => ({ user, ring, rank })),
    )
    .sort((first, second) => first.rank - second.rank);
}

/** Returns the ring's positions, nearest to the user's angle first. That angle depends on userId alone. */
function listPositions(ring: RadarRing, userId: string): { x: number; y: number }[] {
  const preferredStep = getAvatarSeed(userId) % (ANGLE_STEP_COUNT + 1);
  return Array.from({ length: ANGLE_STEP_COUNT + 1 }, (_, step) => step)
    .sort((first, second) => Math.abs(first - preferredStep) - Math.abs(second - preferredStep))
    .flatMap((step) =>
      RING_FRACTIONS.map((fraction) => {
        const angle = (step * Math.PI) / ANGLE_STEP_COUNT;
        const distance = ring.innerRadius + (ring.radius - ring.innerRadius) * fraction;
        return { x: distance * Math.cos(angle), y: -distance * Math.sin(angle) };
      }),
    );
}

function isInsideBounds({ x, y, radius }: Circle, bounds: RadarBounds): boolean {
  return (
    Math.abs(x) + radius <= bounds.radius &&
    y - radius >= -bounds.height &&
    y + radius <= -LABEL_ROW_HEIGHT &&
    Math.hypot(x, y) - radius >= CENTRE_RADIUS
  );
}

function hasGap(circle: Circle, others: Circle[], gap: number): boolean {
  return others.every(
    (other) => Math.hypot(circle.x - other.x, circle.y - other.y) >= circle.radius + other.radius + gap,
  );
}

/**
 * Lays out one ring per band and up to 12 users, each with its centre in its own band. `users` is in order of
 * priority. A user without a free position is omitted.
 */
export function calculateRadarLayout<Item extends RadarUser>(
  users: readonly Item[],
  bounds: RadarBounds,
): { rings: RadarRing[]; blips: RadarBlip<Item>[] } {
  const rings = calculateRings(bounds.radius);
  const blips: RadarBlip<Item>[] = [];

  for (const { user, ring } of selectCandidates(users, rings)) {
    if (blips.length === MAX_BLIP_COUNT) break;
    const radius = Math.round(BLIP_RADIUS.base + BLIP_RADIUS.perScore * user.score);
    const freeCircles = listPositions(ring, user.userId)
      .map((position) => ({ ...position, radius }))
      .filter((circle) => isInsideBounds(circle, bounds) && hasGap(circle, blips, MIN_BLIP_GAP));
    const circle = freeCircles.find((candidate) => hasGap(candidate, blips, PREFERRED_BLIP_GAP)) ?? freeCircles[0];
    if (circle) blips.push({ ...circle, user });
  }
  return { rings, blips };
}
