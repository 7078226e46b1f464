import { MAX_MODERATED_USER_COUNT, type ModeratedUser } from '@nearlight/common';
import useSWR from 'swr';
import { callApi } from '../services/callApi';

// Not a Map: SWR finds any two Maps equal, and would keep the first result.
async function fetchUsers(userIds: string[]): Promise<Record<string, ModeratedUser>> {
  const requests = [];
  for (let index = 0; index < userIds.length; index += MAX_MODERATED_USER_COUNT) {
    requests.push(callApi('getModeratedUsers', { userIds: userIds.slice(index, index + MAX_MODERATED_USER_COUNT) }));
  }
  return Object.fromEntries((await Promise.all(requests)).flatMap(({ users }) => users).map((user) => [user.id, user]));
}

/** Returns the users by id, for the names in a list. */
export function useModeratedUsers(userIds: string[]): Record<string, ModeratedUser> | undefined {
  const sortedIds = [...new Set(userIds)].sort();
  const options = { keepPreviousData: true, revalidateOnFocus: false };
  return useSWR(['users', sortedIds], () => fetchUsers(sortedIds), options).data;
}

/** `user` is undefined while it loads, and null once the account is erased. */
export function useModeratedUser(userId: string) {
  const { data, error, mutate } = useSWR(['user', userId], () => fetchUsers([userId]));
  return { user: data && (data[userId] ?? null), error, retry: () => void mutate() };
}
