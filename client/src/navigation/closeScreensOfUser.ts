import { StackActions } from '@react-navigation/native';
import * as z from 'zod';
import { navigationRef } from './navigationRef';

const userRouteSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('ProfileDetail'), params: z.object({ userId: z.string() }) }),
  z.object({ name: z.literal('Conversation'), params: z.object({ chatId: z.string() }) }),
]);

/** Returns to the screen below the user's profile and conversation, which have nothing left to show. */
export function closeScreensOfUser(userId: string, chatId: string | undefined): void {
  if (!navigationRef.isReady()) return;
  const routes = navigationRef.getRootState()?.routes ?? [];
  const index = routes.findIndex((route) => {
    const { data } = userRouteSchema.safeParse(route);
    if (data === undefined) return false;
    return data.name === 'ProfileDetail' ? data.params.userId === userId : data.params.chatId === chatId;
  });
  if (index > 0) navigationRef.dispatch(StackActions.pop(routes.length - index));
}
