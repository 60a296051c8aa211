export * from './AttachmentsProvider';
