export const sparksEndpoints = {};

export const sparksErrorReasons = [] as const;
