export * from './areaRules';
