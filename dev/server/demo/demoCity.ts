import {
  distanceBandSchema,
  getAreaId,
  getCellId,
  getCellIdsByBand,
  MINUTE_MS,
  profileInputSchema,
  tierSchema,
  type User,
} from '@nearlight/common';
import { getMoments } from '@nearlight/server/src/moments/collections';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { createPresence } from '@nearlight/server/test/presence';
import { createUser, getUser } from '@nearlight/server/test/users';
import * as z from 'zod';
import { DEMO_CITY_CENTRE } from '../../devApi';
import { createDevAdapters } from '../createDevAdapters';
import demoUsersJson from './demoUsers.json';

const demoUserSchema = profileInputSchema.extend({
  age: z.number(),
  /** The distance from the city's centre. */
  band: distanceBandSchema,
  tier: tierSchema,
  verified: z.boolean(),
  /** What the user does with a Spark. One who accepts also answers messages. */
  behaviour: z.enum(['accepts', 'declines', 'ignores']),
});

export type DemoUser = z.infer<typeof demoUserSchema> & { user: User; cell: string };

export interface DemoCity {
  demoUsers: DemoUser[];
  centreCell: string;
}

const adapters = createDevAdapters();

/** Calls a callable through its whole wrapper, with the dev adapters. */
export const callAsUser: typeof callFunction = (name, caller, request, options) =>
  callFunction(name, caller, request, { adapters, ...options });

export function getDemoUser({ demoUsers }: DemoCity, displayName: string): DemoUser {
  const demoUser = demoUsers.find((candidate) => candidate.displayName === displayName);
  if (demoUser === undefined) throw new Error(`No demo user has displayName=${displayName}.`);
  return demoUser;
}

/** Every third user is online; the others were active up to 90 minutes ago. */
export async function refreshPresences({ demoUsers }: DemoCity): Promise<void> {
  for (const [index, { user, cell }] of demoUsers.entries()) {
    const currentUser = await getUser(user.id);
    if (currentUser?.status !== 'active') continue;
    const idleMinutes = index % 3 === 0 ? 0 : 10 + 2 * index;
    await createPresence(currentUser, cell, { updatedAt: Date.now() - idleMinutes * MINUTE_MS });
  }
}

function assignCells({ demoUsers, centreCell }: DemoCity): void {
  const cellsByBand = getCellIdsByBand(centreCell);
  demoUsers.forEach((demoUser, index) => {
    const cells = cellsByBand[demoUser.band];
    // A prime stride spreads consecutive users around the ring.
    demoUser.cell = cells[(index * 37) % cells.length] ?? centreCell;
  });
}

/** Moves the demo users and their Moments, keeping each user's band from the centre. */
export async function moveDemoCity(city: DemoCity, centreCell: string): Promise<void> {
  if (centreCell === city.centreCell) return;
  city.centreCell = centreCell;
  assignCells(city);
  await refreshPresences(city);
  for (const moment of (await getMoments(database).get()).docs) {
    const cell = city.demoUsers.find(({ user }) => user.id === moment.data().authorId)?.cell;
    if (cell !== undefined) await moment.ref.update({ cell, areaId: getAreaId(cell) });
  }
}

export async function createDemoCity(): Promise<DemoCity> {
  const centreCell = getCellId(DEMO_CITY_CENTRE);
  const currentYear = new Date().getFullYear();
  const demoUsers = await Promise.all(
    demoUserSchema
      .array()
      .parse(demoUsersJson)
      .map(async (details) => {
        const { age, band, behaviour, tier, verified, ...profile } = details;
        const user = await createUser({ birthDate: `${currentYear - age}-01-01`, tier, verified, profile });
        return { ...details, user, cell: centreCell };
      }),
  );
  const city = { demoUsers, centreCell };
  assignCells(city);
  await refreshPresences(city);
  return city;
}
