export * from './components/ExpiringCredentialsSection';
