import { getAllowedPlanResponses, isValidPlanTime, MAX_PLAN_LEAD_TIME_MS, PLAN_DURATION_MS } from './meetingPlan';

const NOW = Date.UTC(2027, 0, 10);

it.each([
  ['proposed', true, ['cancelled']],
  ['proposed', false, ['accepted', 'declined']],
  ['accepted', true, ['cancelled']],
  ['accepted', false, ['cancelled']],
  ['declined', false, []],
  ['cancelled', false, []],
] as const)('allows for state=%s and isProposer=%s the responses %j', (state, isProposer, expectedResponses) => {
  expect(getAllowedPlanResponses({ startsAt: NOW, state }, isProposer, NOW)).toEqual(expectedResponses);
});

it('allows no response from PLAN_DURATION_MS after startsAt', () => {
  expect(getAllowedPlanResponses({ startsAt: NOW, state: 'proposed' }, false, NOW + PLAN_DURATION_MS)).toEqual([]);
});

it.each([
  [0, false],
  [1, true],
  [MAX_PLAN_LEAD_TIME_MS, true],
  [MAX_PLAN_LEAD_TIME_MS + 1, false],
])('returns for a lead time of %i ms isValidPlanTime=%s', (leadTimeMs, expected) => {
  expect(isValidPlanTime(NOW + leadTimeMs, NOW)).toBe(expected);
});
