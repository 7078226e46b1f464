import { MAX_MODERATED_USER_COUNT, type ModeratedUser } from '@nearlight/common';
import useSWR from 'swr';
import { callApi } from '../services/callApi';

/** The value is null for an erased account. */
type UsersById = Record<string, ModeratedUser | null>;

// Not a Map: SWR finds any two Maps equal, and would keep the first result.
async function fetchUsers(userIds: string[]): Promise<UsersById> {
  const requests = [];
  for (let index = 0; index < userIds.length; index += MAX_MODERATED_USER_COUNT) {
    requests.push(callApi('getModeratedUsers', { userIds: userIds.slice(index, index + MAX_MODERATED_USER_COUNT) }));
  }
  const users = (await Promise.all(requests)).flatMap((response) => response.users);
  return Object.fromEntries(userIds.map((userId) => [userId, users.find(({ id }) => id === userId) ?? null]));
}

/** Returns the users by id, for the names in a list. An id is absent while it loads. */
export function useModeratedUsers(userIds: string[]): UsersById | undefined {
  const sortedIds = [...new Set(userIds)].sort();
  const options = { keepPreviousData: true, revalidateOnFocus: false };
  return useSWR(['users', sortedIds], () => fetchUsers(sortedIds), options).data;
}

/** `user` is undefined while it loads, and null once the account is erased. */
export function useModeratedUser(userId: string) {
  const { data, error, mutate } = useSWR(['user', userId], () => fetchUsers([userId]));
  return { user: data?.[userId], error, retry: () => void mutate() };
}
