import { DAY_MS, MINUTE_MS } from '@nearlight/common';
import { buildRows } from './buildRows';

const NOON = new Date(2027, 0, 10, 12).getTime();

function buildMessages(...overrides) {
  return overrides.map((override, index) => ({
    id: `message${index}`,
    requestId: `request${index}`,
    sequence: index + 1,
    senderId: 'me',
    readAt: null,
    createdAt: NOON,
    ...override,
  }));
}

const buildEntry = (id, createdAt = NOON) => ({ id, createdAt, payload: {} });

/** Returns one field of each row, oldest first. */
function listField(field, messages, entries = []) {
  return buildRows(messages, entries, 'me')
    .map((row) => row[field])
    .reverse();
}

it('starts a day at the first message of each calendar day', () => {
  const messages = buildMessages({ createdAt: NOON - DAY_MS }, {}, {});

  expect(listField('startsDay', messages)).toEqual([true, true, false]);
});

it('repeats no day for a message that has been queued since yesterday', () => {
  const entries = [buildEntry('old', NOON - DAY_MS), buildEntry('new')];

  expect(listField('startsDay', buildMessages({}), entries)).toEqual([true, false, false]);
});

it('ends a group at another sender or after a pause', () => {
  const messages = buildMessages({}, {}, { senderId: 'other' }, { senderId: 'other', createdAt: NOON + 6 * MINUTE_MS });

  expect(listField('endsGroup', messages)).toEqual([false, true, true, true]);
});

it('shows a queued message once when the server already has it', () => {
  expect(listField('key', buildMessages({}), [buildEntry('request0')])).toEqual(['request0']);
});

it('counts the own messages before a read one as read', () => {
  expect(listField('isRead', buildMessages({}, { readAt: NOON }, {}))).toEqual([true, true, false]);
});

it('keeps a rejected message above the messages that were sent after it', () => {
  const messages = buildMessages({}, { createdAt: NOON + 2 });
  const entry = { ...buildEntry('rejected', NOON + 1), rejection: { reason: 'contentBlocked' } };

  expect(listField('key', messages, [entry])).toEqual(['request0', 'rejected', 'request1']);
});

describe('the state of a plan', () => {
  const acceptance = {
    ...buildEntry('entry'),
    payload: { kind: 'planResponse', planMessageId: 'message0', response: 'accepted' },
  };

  it('follows a queued response', () => {
    expect(listField('planState', buildMessages({ kind: 'plan' }), [acceptance])[0]).toBe('accepted');
  });

  it('stays cancelled while an acceptance is queued', () => {
    const cancellation = { kind: 'planResponse', quotedMessageId: 'message0', plan: { state: 'cancelled' } };

    expect(listField('planState', buildMessages({ kind: 'plan' }, cancellation), [acceptance])[0]).toBe('cancelled');
  });
});
