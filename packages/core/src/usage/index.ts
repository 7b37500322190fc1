export * from './day-summary';
export * from './ledger';
export * from './log';
export * from './range';
export * from './report';
export * from './working-time';
