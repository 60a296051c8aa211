export * from './catalogue';
export * from './items';
export * from './runs';
