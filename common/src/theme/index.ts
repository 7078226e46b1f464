export * from './colors';
export * from './coverPattern';
export * from './gradients';
export * from './tailwindTheme';
