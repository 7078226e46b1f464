export const splitEndpoints = {};

export const splitErrorReasons = [] as const;
