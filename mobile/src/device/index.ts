export * from './DeviceContext';
export type * from './types';
