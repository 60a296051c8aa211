export * from './catalogue';
export * from './items';
