export const billingEndpoints = {};

export const billingErrorReasons = [] as const;
