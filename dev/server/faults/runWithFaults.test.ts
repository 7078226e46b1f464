import { sendText } from '@nearlight/server/test/messages';
import { addStorePurchase } from '@nearlight/server/test/storeLedger';
import { callFunction } from '@nearlight/server/test/context';
import { countDefects, createPlans } from './faultPlan';
import { runWithFaults } from './runWithFaults';

it('loses, duplicates, reorders and double-charges nothing under dropped traffic and restarts', async () => {
  const { faults, defects } = await runWithFaults(
    { userCount: 6, messageCount: 24, sparkCount: 6, purchaseCount: 4 },
    1,
  );

  expect(Math.min(...Object.values(faults))).toBeGreaterThan(0);
  expect(defects).toEqual({ lostCount: 0, duplicatedCount: 0, reorderedCount: 0, doubleChargedCount: 0 });
}, 180_000);

it('detects each kind of defect', async () => {
  const [plan] = await createPlans({ userCount: 2, messageCount: 6, sparkCount: 0, purchaseCount: 0 });
  for (const body of ['Message 1', 'Message 1', 'Message 0']) await sendText(plan.user, plan.chatId, body);
  await callFunction('syncPurchase', plan.user, await addStorePurchase(plan.user.id, 'sparks_5'));

  expect(await countDefects(plan)).toEqual({
    lostCount: 1,
    duplicatedCount: 1,
    reorderedCount: 1,
    doubleChargedCount: 1,
  });
});
