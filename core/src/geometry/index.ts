export * from './areaRules';
export * from './bbox';
export * from './coverage';
export * from './distance';
export { createBboxShape } from './shape';
