export * from './characters';
export * from './digits';
export * from './displayText';
export * from './textFields';
