export { ReceivedInvites } from './components/ReceivedInvites';
