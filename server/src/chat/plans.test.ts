import { DAY_MS, PLAN_DURATION_MS } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { database } from '../../test/database';
import { BLOCKED_WORD, PENDING_WORD } from '../../test/fixedModeration';
import {
  createUsersWithChat,
  getChatSummary,
  listMessages,
  sendPlan,
  sendPlanResponse,
  sendText,
} from '../../test/messages';
import { getPendingContent } from '../moderation/pendingContent';
import { getChats } from './collections';

async function createChatWithPlan() {
  const users = await createUsersWithChat();
  const planMessage = await sendPlan(users.sender, users.chatId);
  const getPlanState = async () => (await listMessages(users.chatId))[0].plan.state;
  return { ...users, planMessage, getPlanState };
}

describe('a plan', () => {
  it('is stored with its place and time', async () => {
    const { sender, chatId } = await createUsersWithChat();
    const startsAt = Date.now() + DAY_MS;

    await sendPlan(sender, chatId, { place: ' Lighthouse steps ', startsAt });

    expect(await listMessages(chatId)).toMatchObject([
      { kind: 'plan', body: 'Lighthouse steps', plan: { startsAt, state: 'proposed' } },
    ]);
  });

  it('is not counted in textCounts', async () => {
    const { sender, chatId } = await createChatWithPlan();

    expect((await getChats(database).doc(chatId).get()).data().textCounts[sender.id]).toBe(0);
  });

  it('is rejected with a time in the past', async () => {
    const { sender, chatId } = await createUsersWithChat();

    await expect(sendPlan(sender, chatId, { startsAt: 1 })).rejects.toMatchObject({ reason: 'planTimeInvalid' });
  });

  it('is rejected with a place that moderation blocks', async () => {
    const { sender, chatId } = await createUsersWithChat();

    await expect(sendPlan(sender, chatId, { place: BLOCKED_WORD })).rejects.toMatchObject({ reason: 'contentBlocked' });
  });

  it('is queued for a moderator with a flagged place', async () => {
    const { sender, chatId } = await createUsersWithChat();

    const { id } = await sendPlan(sender, chatId, { place: PENDING_WORD });

    const { docs } = await getPendingContent(database).get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([{ targetId: id, text: PENDING_WORD }]);
  });
});

describe('a plan response', () => {
  it.each(['accepted', 'declined'])("sets the plan's state to %s", async (response) => {
    const { recipient, planMessage, getPlanState } = await createChatWithPlan();

    await sendPlanResponse(recipient, planMessage, response);

    expect(await getPlanState()).toBe(response);
  });

  it('is unread for the other user', async () => {
    const { sender, recipient, chatId, planMessage } = await createChatWithPlan();

    await sendPlanResponse(recipient, planMessage, 'accepted');

    expect(await getChatSummary(sender, chatId)).toMatchObject({
      unreadCount: 1,
      lastMessage: { kind: 'planResponse', planState: 'accepted' },
    });
  });

  it.each(['sender', 'recipient'])('lets the %s cancel an accepted plan', async (role) => {
    const fixture = await createChatWithPlan();
    await sendPlanResponse(fixture.recipient, fixture.planMessage, 'accepted');

    await sendPlanResponse(fixture[role], fixture.planMessage, 'cancelled');

    expect(await fixture.getPlanState()).toBe('cancelled');
  });

  it('does not let the proposer accept', async () => {
    const { sender, planMessage } = await createChatWithPlan();

    await expect(sendPlanResponse(sender, planMessage, 'accepted')).rejects.toMatchObject({ reason: 'planChanged' });
  });

  it('is rejected after the plan has ended', async () => {
    const { recipient, planMessage } = await createChatWithPlan();
    const now = planMessage.plan.startsAt + PLAN_DURATION_MS;

    const result = sendPlanResponse(recipient, planMessage, 'accepted', { now });

    await expect(result).rejects.toMatchObject({ reason: 'planChanged' });
  });

  it('is rejected for a message that is not a plan', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();

    const result = sendPlanResponse(recipient, await sendText(sender, chatId), 'accepted');

    await expect(result).rejects.toMatchObject({ reason: 'messageUnavailable' });
  });

  it('does not undo a cancellation when an earlier acceptance is retried', async () => {
    const { sender, recipient, planMessage, getPlanState } = await createChatWithPlan();
    const requestId = randomUUID();
    await sendPlanResponse(recipient, planMessage, 'accepted', { requestId });
    await sendPlanResponse(sender, planMessage, 'cancelled');

    await sendPlanResponse(recipient, planMessage, 'accepted', { requestId });

    expect(await getPlanState()).toBe('cancelled');
  });

  it('leaves the plan cancelled when an acceptance races with a cancellation', async () => {
    const { sender, recipient, planMessage, getPlanState } = await createChatWithPlan();

    await Promise.allSettled([
      sendPlanResponse(recipient, planMessage, 'accepted'),
      sendPlanResponse(sender, planMessage, 'cancelled'),
    ]);

    expect(await getPlanState()).toBe('cancelled');
  });
});
