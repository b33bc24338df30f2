export * from './cars';
export * from './documents';
export * from './history';
export * from './imports';
export * from './preferences';
export * from './schedules';
