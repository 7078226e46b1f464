import { DISTANCE_BANDS, getAvatarSeed, type DistanceBand } from '@nearlight/common';

// All coordinates are in points, relative to the centre of the radar, with y pointing down.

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

const MAX_BLIP_COUNT = 12;
const CENTRE_RADIUS = 13;
/** A label is centred below the radar's centre, with its bottom edge on its ring. */
export const RING_LABEL_SIZE = { width: 42, height: 17 };

const MIN_RING_WIDTH = RING_LABEL_SIZE.height + 2;
/** A user grows with the score, from 13 to 22 points in radius. */
const BLIP_RADIUS = { base: 10, perRadarRadius: 0.03, perScore: 0.07 };
const BLIP_GAP = 6;
/** The preferred minimum angle between two users, as a fraction of an even angular spacing. */
const SPREAD_RATIO = 0.65;
const ANGLE_STEP_COUNT = 48;
/** Positions across a ring's width, in order of preference. */
const RING_FRACTIONS = [0.6, 0.95, 0.3];

/** Takes the users in turns from each band, so that one crowded band does not fill the radar. */
function selectUsers<Item extends RadarUser>(users: readonly Item[]): Item[] {
  return DISTANCE_BANDS.flatMap((band) =>
    users.filter((user) => user.band === band).map((user, rank) => ({ user, rank })),
  )
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_BLIP_COUNT)
    .map(({ user }) => user);
}

function calculateRings(users: readonly RadarUser[], radarRadius: number): RadarRing[] {
  const flexibleWidth = radarRadius - CENTRE_RADIUS - DISTANCE_BANDS.length * MIN_RING_WIDTH;
  const totalWeight = users.length + DISTANCE_BANDS.length;
  let radius = CENTRE_RADIUS;

  return DISTANCE_BANDS.map((band) => {
    const weight = 1 + users.filter((user) => user.band === band).length;
    const innerRadius = radius;
    radius += MIN_RING_WIDTH + (flexibleWidth * weight) / totalWeight;
    return { band, innerRadius, radius };
  });
}

/** The angle depends on the id alone, so it says nothing about where the user is. */
function getPreferredAngle(userId: string): number {
  return ((getAvatarSeed(userId) % 359) / 359) * 2 * Math.PI;
}

/** Yields the positions in the ring, from the preferred angle outward in both directions. */
function* generatePositions(ring: RadarRing, preferredAngle: number): Generator<{ x: number; y: number }> {
  for (let step = 0; step < ANGLE_STEP_COUNT; step++) {
    const stepOffset = step % 2 === 0 ? step / 2 : -(step + 1) / 2;
    const angle = preferredAngle + (stepOffset * 2 * Math.PI) / ANGLE_STEP_COUNT;
    for (const fraction of RING_FRACTIONS) {
      const distance = ring.innerRadius + (ring.radius - ring.innerRadius) * fraction;
      yield { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
    }
  }
}

function overlapsCircle(circle: Circle, other: Circle): boolean {
  return Math.hypot(circle.x - other.x, circle.y - other.y) < circle.radius + other.radius + BLIP_GAP;
}

function calculateAngleBetween(circle: Circle, other: Circle): number {
  return Math.abs(Math.atan2(circle.x * other.y - circle.y * other.x, circle.x * other.x + circle.y * other.y));
}

function overlapsLabel({ x, y, radius }: Circle, ring: RadarRing): boolean {
  const horizontalGap = Math.max(0, Math.abs(x) - RING_LABEL_SIZE.width / 2);
  const verticalGap = Math.max(0, ring.radius - RING_LABEL_SIZE.height - y, y - ring.radius);
  return Math.hypot(horizontalGap, verticalGap) < radius;
}

/**
 * Lays out one ring per band and up to 12 users, each with its centre in its own band. `users` is in order of
 * priority. A user who fits nowhere without an overlap is left out.
 */
export function calculateRadarLayout<Item extends RadarUser>(
  users: readonly Item[],
  radarRadius: number,
): { rings: RadarRing[]; blips: RadarBlip<Item>[] } {
  const selectedUsers = selectUsers(users);
  const rings = calculateRings(selectedUsers, radarRadius);
  const blips: RadarBlip<Item>[] = [];
  const isFree = (circle: Circle) =>
    Math.hypot(circle.x, circle.y) >= CENTRE_RADIUS + circle.radius &&
    !blips.some((blip) => overlapsCircle(circle, blip)) &&
    !rings.some((ring) => overlapsLabel(circle, ring));
  const minAngle = (SPREAD_RATIO * 2 * Math.PI) / Math.max(2, selectedUsers.length);
  const isSpread = (circle: Circle) => blips.every((blip) => calculateAngleBetween(circle, blip) >= minAngle);

  for (const ring of rings) {
    for (const user of selectedUsers.filter(({ band }) => band === ring.band)) {
      const { base, perRadarRadius, perScore } = BLIP_RADIUS;
      const radius = Math.round(base + perRadarRadius * radarRadius + perScore * user.score);
      const freeCircles = [...generatePositions(ring, getPreferredAngle(user.userId))]
        .map((position) => ({ ...position, radius }))
        .filter(isFree);
      const circle = freeCircles.find(isSpread) ?? freeCircles[0];
      if (circle) blips.push({ ...circle, user });
    }
  }
  return { rings, blips };
}
