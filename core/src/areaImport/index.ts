export * from './readAreaFile';
export { MAX_AREA_FILE_BYTES } from './shapes';
