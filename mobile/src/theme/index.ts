export * from './swiftPath';
export * from './tokens';
