export * from './components/NotificationsDeniedBanner';
export * from './hooks/useNotificationPermission';
export * from './hooks/useReminderScheduling';
export { useNextReminderDates } from './hooks/usePlannedReminders';
