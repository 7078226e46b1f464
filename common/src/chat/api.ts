export const chatEndpoints = {};

export const chatErrorReasons = [] as const;
