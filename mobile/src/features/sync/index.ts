export * from './components/SyncIndicator';
