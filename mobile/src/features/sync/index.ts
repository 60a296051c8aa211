export { RecordSyncNotice } from './components/RecordSyncNotice';
export { SyncIndicator } from './components/SyncIndicator';
