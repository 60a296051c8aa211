export * from './protocol';
export * from './zone';
