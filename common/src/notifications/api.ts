export const notificationsEndpoints = {};

export const notificationsErrorReasons = [] as const;
