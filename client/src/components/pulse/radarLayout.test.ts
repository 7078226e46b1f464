import { DISTANCE_BANDS, type DistanceBand } from '@nearlight/common';
import fc from 'fast-check';
import { calculateRadarLayout, LABEL_ROW_HEIGHT } from './radarLayout';

const SEEDED = { seed: 1, numRuns: 100 };
const BOUNDS = { radius: 183, height: 150 };
const userArbitrary = fc.record({ userId: fc.uuid(), band: fc.constantFrom(...DISTANCE_BANDS), score: fc.nat(100) });
const usersArbitrary = fc.array(userArbitrary, { maxLength: 40, size: 'max' });
const boundsArbitrary = fc.record({
  radius: fc.integer({ min: 148, max: 210 }),
  height: fc.integer({ min: 100, max: 190 }),
});
const layoutArbitrary = fc
  .tuple(usersArbitrary, boundsArbitrary)
  .map(([users, bounds]) => ({ ...calculateRadarLayout(users, bounds), bounds }));

function createUsers(band: DistanceBand, count: number) {
  return Array.from({ length: count }, (_, index) => ({ userId: `${index}-user-${band}`, band, score: 60 }));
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
    fc.assert(
      fc.property(layoutArbitrary, ({ blips }) => blips.every(({ y, radius }) => y + radius <= -LABEL_ROW_HEIGHT)),
      SEEDED,
    );
  });

  it('keeps each user on screen and below the header', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ blips, bounds }) =>
        blips.every(({ x, y, radius }) => Math.abs(x) + radius <= bounds.radius && radius - y <= bounds.height),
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
      fc.property(usersArbitrary, boundsArbitrary, (users, bounds) =>
        calculateRadarLayout([first, ...users], bounds).blips.some(({ user }) => user === first),
      ),
      SEEDED,
    );
  });

  it('shows a dozen users of a larger list', () => {
    const users = DISTANCE_BANDS.flatMap((band) => createUsers(band, band === 1 ? 2 : 10));
    expect(calculateRadarLayout(users, BOUNDS).blips).toHaveLength(12);
  });

  it('shows a distant user beside a crowded band', () => {
    const { blips } = calculateRadarLayout([...createUsers(5, 29), ...createUsers(25, 1)], BOUNDS);
    expect(blips.map(({ user }) => user.band)).toContain(25);
  });

  it('keeps the angle of a user who changes band', () => {
    const angles = ([5, 10] as const).flatMap((band) =>
      calculateRadarLayout([{ userId: 'mira', band, score: 60 }], BOUNDS).blips.map(({ x, y }) => Math.atan2(y, x)),
    );
    expect(angles[0]).toBeCloseTo(angles[1] ?? NaN);
  });
});
