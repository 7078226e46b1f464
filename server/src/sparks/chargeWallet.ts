import { ApiError, getDailyUsed, getSparkBalance, selectSparkPayment, type User, type Wallet } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getWallets } from './collections';
import { getNextDailyReset } from './dailyReset';

export async function readWallet({ database, userId }: RequestContext, transaction: Transaction): Promise<Wallet> {
  const wallet = (await transaction.get(getWallets(database).doc(userId))).data();
  if (wallet === undefined) throw new ApiError('accountDeleted', `User ${userId} has no wallet.`);
  return wallet;
}

/** Returns `wallet` after it has paid for one Spark, or throws when it cannot. */
export function chargeWallet(wallet: Wallet, user: User, isUltra: boolean, now: number): Wallet {
  switch (selectSparkPayment(getSparkBalance(wallet, user, now), isUltra)) {
    case 'unlimited':
      return wallet;
    case 'daily':
      return {
        ...wallet,
        dailyUsed: getDailyUsed(wallet, now) + 1,
        dailyResetAt:
          now < wallet.dailyResetAt ? wallet.dailyResetAt : getNextDailyReset(wallet.dailyResetAt, user.timeZone, now),
      };
    case 'pack':
      return { ...wallet, packBalance: wallet.packBalance - 1 };
    case 'ultra':
      return { ...wallet, ultraBalance: wallet.ultraBalance - 1 };
    case null:
      throw isUltra
        ? new ApiError('ultraBalanceEmpty', `User ${user.id} has ultraBalance=0.`)
        : new ApiError('sparkBalanceEmpty', `User ${user.id} has used the daily allowance and has packBalance=0.`);
  }
}
