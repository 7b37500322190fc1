export * from './log';
export * from './range';
