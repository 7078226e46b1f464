export const momentsEndpoints = {};

export const momentsErrorReasons = [] as const;
