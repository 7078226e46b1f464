export const mediaEndpoints = {};

export const mediaErrorReasons = [] as const;
