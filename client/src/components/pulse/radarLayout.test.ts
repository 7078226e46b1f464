import { DISTANCE_BANDS, type DistanceBand } from '@nearlight/common';
import fc from 'fast-check';
import { calculateRadarLayout, RING_LABEL_SIZE } from './radarLayout';

const SEEDED = { seed: 1, numRuns: 100 };
const userArbitrary = fc.record({ userId: fc.uuid(), band: fc.constantFrom(...DISTANCE_BANDS), score: fc.nat(100) });
const radiusArbitrary = fc.integer({ min: 108, max: 164 });
const layoutArbitrary = fc
  .tuple(fc.array(userArbitrary, { maxLength: 40, size: 'max' }), radiusArbitrary)
  .map(([users, radarRadius]) => calculateRadarLayout(users, radarRadius));

function createUsers(band: DistanceBand, count: number) {
  return Array.from({ length: count }, (_, index) => ({ userId: `user-${band}-${index}`, band, score: 60 }));
}

describe('calculateRadarLayout', () => {
  it('never overlaps two users', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ blips }) =>
        blips.every((blip, index) =>
          blips
            .slice(index + 1)
            .every((other) => Math.hypot(blip.x - other.x, blip.y - other.y) >= blip.radius + other.radius),
        ),
      ),
      SEEDED,
    );
  });

  it('never covers a ring label', () => {
    const clamp = (value: number, minimum: number, maximum: number) => Math.min(maximum, Math.max(minimum, value));
    fc.assert(
      fc.property(layoutArbitrary, ({ blips, rings }) =>
        blips.every(({ x, y, radius }) =>
          rings.every((ring) => {
            const nearestX = clamp(x, -RING_LABEL_SIZE.width / 2, RING_LABEL_SIZE.width / 2);
            const nearestY = clamp(y, ring.radius - RING_LABEL_SIZE.height, ring.radius);
            return Math.hypot(x - nearestX, y - nearestY) >= radius;
          }),
        ),
      ),
      SEEDED,
    );
  });

  it('centres each user inside their own band', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ blips, rings }) =>
        blips.every(({ x, y, user }) => rings.find((ring) => Math.hypot(x, y) < ring.radius)?.band === user.band),
      ),
      SEEDED,
    );
  });

  it('always shows the first user of the nearest band', () => {
    const first = { userId: 'first', band: 1, score: 100 } as const;
    fc.assert(
      fc.property(fc.array(userArbitrary, { maxLength: 20, size: 'max' }), radiusArbitrary, (users, radarRadius) =>
        calculateRadarLayout([first, ...users], radarRadius).blips.some(({ user }) => user === first),
      ),
      SEEDED,
    );
  });

  it('shows a dozen users of a larger list', () => {
    const users = DISTANCE_BANDS.flatMap((band) => createUsers(band, band === 1 ? 2 : 10));
    expect(calculateRadarLayout(users, 145).blips).toHaveLength(12);
  });

  it('shows a distant user beside a crowded band', () => {
    const { blips } = calculateRadarLayout([...createUsers(5, 29), ...createUsers(25, 1)], 145);
    expect(blips.map(({ user }) => user.band)).toContain(25);
  });

  it('gives a crowded band more of the radius', () => {
    const { rings } = calculateRadarLayout(createUsers(5, 12), 145);
    const widths = rings.map((ring) => ring.radius - ring.innerRadius);
    expect(widths.indexOf(Math.max(...widths))).toBe(DISTANCE_BANDS.indexOf(5));
  });

  it('keeps the angle of a user who changes band', () => {
    const angles = ([10, 25] as const).flatMap((band) =>
      calculateRadarLayout([{ userId: 'mira', band, score: 60 }], 145).blips.map(({ x, y }) => Math.atan2(y, x)),
    );
    expect(angles[0]).toBeCloseTo(angles[1] ?? NaN);
  });
});
