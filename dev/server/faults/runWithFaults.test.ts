import { sendText } from '@nearlight/server/test/messages';
import { addStorePurchase } from '@nearlight/server/test/storeLedger';
import { callFunction } from '@nearlight/server/test/context';
import { countDefects, createUserWorkloads } from './faultWorkload';
import { runWithFaults } from './runWithFaults';

it('loses, duplicates, reorders and double-charges nothing under dropped traffic and restarts', async () => {
  const { faults, defects } = await runWithFaults(
    { userCount: 6, messageCount: 24, meetingPlanCount: 6, sparkCount: 6, purchaseCount: 4 },
    1,
  );

  expect(Math.min(...Object.values(faults))).toBeGreaterThan(0);
  expect(defects).toEqual({ lostCount: 0, duplicatedCount: 0, reorderedCount: 0, doubleChargedCount: 0 });
}, 180_000);

it('detects each kind of defect', async () => {
  const [workload] = await createUserWorkloads({
    userCount: 2,
    messageCount: 6,
    meetingPlanCount: 0,
    sparkCount: 0,
    purchaseCount: 0,
  });
  for (const body of ['Message 1', 'Message 1', 'Message 0']) await sendText(workload.user, workload.chatId, body);
  await callFunction('syncPurchase', workload.user, await addStorePurchase(workload.user.id, 'sparks_5'));

  expect(await countDefects(workload)).toEqual({
    lostCount: 1,
    duplicatedCount: 1,
    reorderedCount: 1,
    doubleChargedCount: 1,
  });
});

it('detects a lost plan, response, plan state and like', async () => {
  const [workload] = await createUserWorkloads({
    userCount: 2,
    messageCount: 0,
    meetingPlanCount: 2,
    sparkCount: 0,
    purchaseCount: 0,
  });

  expect(await countDefects(workload)).toMatchObject({ lostCount: 4 });
});
