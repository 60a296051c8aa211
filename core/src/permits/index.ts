export * from './notice';
export * from './summaryMail';
