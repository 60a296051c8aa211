export * from './fields';
export * from './useSchemaForm';
