export * from './cars';
export * from './documents';
export * from './history';
export * from './preferences';
export * from './schedules';
