export * from './accounts';
export * from './activities';
export * from './calls';
export * from './contacts';
export * from './dnc';
export * from './lists';
export * from './sync';
