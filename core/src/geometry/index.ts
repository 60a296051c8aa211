export * from './areaRules';
export * from './bbox';
export * from './BboxIndex';
export * from './coverage';
export * from './distance';
export { createBboxShape } from './shape';
