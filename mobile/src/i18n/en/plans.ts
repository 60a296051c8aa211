export const plans = {
  title: 'Plans',
  seePlans: 'See plans',
  reportNeedsConnection:
    'On the Free plan, a new report needs a connection. Connect and try again.',
  limits: {
    drones: 'Active drones',
    flights: 'Flights',
    reports: 'PDF reports',
    questions: 'Assistant questions',
    storage: 'File storage',
    seats: 'Team seats',
  },
  remaining: {
    drones_one: 'Your plan has room for {{count}} more drone',
    drones_other: 'Your plan has room for {{count}} more drones',
    flights_one: '{{count}} flight left this month',
    flights_other: '{{count}} flights left this month',
    reports_one: '{{count}} PDF report left this month',
    reports_other: '{{count}} PDF reports left this month',
    questions_one: '{{count}} question left this month',
    questions_other: '{{count}} questions left this month',
    storage: '{{size}} of storage left',
    seats_one: '{{count}} team seat left',
    seats_other: '{{count}} team seats left',
  },
  exhausted: {
    drones: 'No room for another drone',
    flights: 'No flights left this month',
    reports: 'No PDF reports left this month',
    questions: 'No questions left this month',
    storage: 'Not enough storage left',
    seats: 'No team seats available',
  },
  reason: {
    upgrade: 'Upgrade to {{plan}} to carry on where you left off.',
    noUpgrade: 'No plan offers more.',
    noTeamFeatures: 'Your plan has no team features',
    remedies: {
      drones: 'Retiring a drone frees its slot and keeps its history.',
      flights: 'Your work is kept, and the count resets on {{date}}.',
      reports: 'The count resets on {{date}}.',
      questions: 'The count resets on {{date}}.',
      storage: 'Deleting attachments frees space.',
      seats: 'Each member and each pending invitation takes one seat.',
    },
  },
  usage: {
    title: 'Your plan',
    amount: '{{used}} of {{max}}',
    unlimitedAmount: '{{used}} · no limit',
    reset: 'Flights, reports and questions reset on {{date}}, at 00:00 Madrid time.',
    fromTeam: 'You have Business through your team, which shares its storage.',
    lastKnown:
      'No connection to the server. This is the last known usage plus the work on this phone.',
  },
  comparison: {
    title: 'Compare plans',
    current: 'Current',
    perMonth: 'a month',
    unlimited: 'Unlimited',
    notIncluded: 'Not included',
    included:
      'Every plan includes airspace checks, weather, drafts, checklists and uploads of up to {{size}} a file. Business adds the team dashboard, approvals and tasks.',
  },
  purchase: {
    upgrade: 'Upgrade to {{plan}}',
    terms: '{{price}} a month. Renews until you cancel.',
    restore: 'Restore purchase',
    manage:
      'Change or cancel a subscription in your phone’s app store. A downgrade deletes nothing.',
    planActive: '{{plan}} is now active',
  },
  notices: {
    noBilling: 'Purchases are not available in this build of Vencejo.',
    offline: 'Connect to the internet to upgrade or restore a purchase.',
    noPrice: 'The store did not send the price.',
    activated: 'Your purchase is active on this account.',
    cancelled: 'Purchase cancelled. You have not been charged.',
    pending: 'Your payment is pending. The plan starts once the store confirms it.',
    failed: 'The store could not complete the purchase. Check your payment method and try again.',
    unconfirmed:
      'You have paid, but we could not confirm it yet. Your receipt is saved and we will keep trying.',
    invalid:
      'The store did not recognise this purchase. If you were charged, tap Restore purchase.',
    otherAccount:
      'This purchase belongs to another Vencejo account. Sign in to that one to use it.',
    expired: 'This subscription has ended or was refunded.',
    sandbox: 'This is a test purchase, so it does not change your plan.',
    nothingToRestore: 'This store account has no Vencejo subscription.',
    restoreFailed: 'We could not check your purchases. Try again in a moment.',
  },
  errors: { plan_limit: 'You have reached a limit of your plan.' },
};
