export * from './errorMessages';
export * from './flightText';
export * from './format';
export * from './hooks';
export * from './i18n';
export * from './siteTime';
