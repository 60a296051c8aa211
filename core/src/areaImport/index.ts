export * from './readAreaFile';
export { MAX_AREA_FILE_BYTES } from './shapes';
export type { AreaFileErrorCode } from './shapes';
