export const pulseEndpoints = {};

export const pulseErrorReasons = [] as const;
