export const reminders = {
  channelName: 'Maintenance and licence reminders',
  credential_one: 'Your licence expires tomorrow',
  credential_other: 'Your licence expires in {{count}} days',
  maintenance_one: 'Maintenance due tomorrow',
  maintenance_other: 'Maintenance due in {{count}} days',
  schedulingFailed:
    'Your reminders could not be scheduled. Vencejo tries again when you reopen it.',
  denied: {
    title: 'Notifications are off',
    message: 'Vencejo cannot remind you before a licence expires or maintenance is due.',
    action: 'Open phone settings',
  },
};
