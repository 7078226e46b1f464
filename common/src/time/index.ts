export * from './calendarDate';
export * from './durations';
