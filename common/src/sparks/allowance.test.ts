import { getSparkBalance, selectSparkPayment } from './allowance';

const now = Date.UTC(2027, 0, 10, 12);
const wallet = { userId: 'user', dailyUsed: 3, dailyResetAt: now + 1, packBalance: 0, ultraBalance: 0 };
const free = { tier: 'free', tierExpiresAt: null } as const;

describe('getSparkBalance', () => {
  it.each([
    ['free', 2],
    ['plus', 17],
    ['pro', null],
  ] as const)('gives tier=%s dailyRemaining=%s after three Sparks', (tier, dailyRemaining) => {
    expect(getSparkBalance(wallet, { tier, tierExpiresAt: now + 1 }, now)).toMatchObject({ dailyRemaining });
  });

  it('restores the allowance at dailyResetAt', () => {
    expect(getSparkBalance(wallet, free, wallet.dailyResetAt).dailyRemaining).toBe(5);
  });

  it('gives dailyRemaining=0 when an expired subscription used more than the free allowance', () => {
    const expiredPlus = { tier: 'plus', tierExpiresAt: now } as const;

    expect(getSparkBalance({ ...wallet, dailyUsed: 12 }, expiredPlus, now).dailyRemaining).toBe(0);
  });
});

describe('selectSparkPayment', () => {
  it.each([
    { dailyRemaining: 1, packBalance: 3, ultraBalance: 1, isUltra: false, expected: 'daily' },
    { dailyRemaining: 0, packBalance: 3, ultraBalance: 1, isUltra: false, expected: 'pack' },
    { dailyRemaining: 0, packBalance: 0, ultraBalance: 1, isUltra: false, expected: null },
    { dailyRemaining: null, packBalance: 3, ultraBalance: 1, isUltra: false, expected: 'unlimited' },
    { dailyRemaining: 0, packBalance: 0, ultraBalance: 1, isUltra: true, expected: 'ultra' },
    { dailyRemaining: null, packBalance: 3, ultraBalance: 0, isUltra: true, expected: null },
  ])(
    'selects $expected for dailyRemaining=$dailyRemaining, packBalance=$packBalance, isUltra=$isUltra',
    ({ isUltra, expected, ...balance }) => {
      expect(selectSparkPayment(balance, isUltra)).toBe(expected);
    },
  );
});
