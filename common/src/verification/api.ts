export const verificationEndpoints = {};

export const verificationErrorReasons = [] as const;
