export * from './notice';
export * from './noticeDetails';
export * from './summaryMail';
