import { getAreaId, getCellId } from '@nearlight/common';
import { database } from '@nearlight/server/test/database';
import { seedMoment } from '@nearlight/server/test/moments';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createNearbyUser } from '@nearlight/server/test/presence';
import { createUser } from '@nearlight/server/test/users';
import { renderApp } from './renderApp';
import { pressButton } from './steps';

export const MOMENT_TEXT = 'Sunrise swim tomorrow. Brave enough?';
export const MENU_LABEL = 'Report or block Mira';

/** Mira is nearby and has a Moment. */
export async function createScenario() {
  const position = createRandomPosition();
  const cell = getCellId(position);
  const [user, mira] = await Promise.all([createUser(), createNearbyUser({ cell, profile: { displayName: 'Mira' } })]);
  const moment = await seedMoment(mira, { text: MOMENT_TEXT, cell, areaId: getAreaId(cell) });
  return { user, mira, moment, position };
}

export async function openMomentMenu() {
  const scenario = await createScenario();
  const app = await renderApp(scenario);
  await app.navigate('Tabs', { screen: 'Moments' });
  await pressButton(MENU_LABEL);
  return { ...scenario, app };
}

export async function confirmBlock() {
  await pressButton('Block Mira');
  await pressButton('Block');
}

export async function sendReport(reason = 'Harassment or hate') {
  await pressButton(reason);
  await pressButton('Send report');
}

async function listDocuments(collection: string, field: string, userId: string) {
  return (await database.collection(collection).where(field, '==', userId).get()).docs.map((doc) => doc.data());
}

export async function listReports(reporter) {
  const { docs } = await database.collection('filedReports').where('reporterId', '==', reporter.id).get();
  return Promise.all(docs.map(async ({ id }) => (await database.doc(`reports/${id}`).get()).data()));
}

export const listBlocks = (user) => listDocuments('blocks', 'blockerId', user.id);
