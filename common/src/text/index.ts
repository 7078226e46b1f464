export * from './characters';
export * from './textFields';
