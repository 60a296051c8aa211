export * from './fields';
export * from './useSchemaForm';
export * from './useRecordEditor';
export * from './RecordFormScreen';
