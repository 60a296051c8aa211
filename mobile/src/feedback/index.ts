export { requestConfirmation } from './confirmation';
export * from './toast';
