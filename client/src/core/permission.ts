/** `requestable`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type Permission = 'granted' | 'requestable' | 'denied';

/** Converts the permission response of an Expo module. */
export function convertPermission({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}
