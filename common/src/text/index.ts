export * from './characters';
export * from './displayText';
export * from './textFields';
