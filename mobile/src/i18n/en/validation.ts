/** Keyed by the codes that core's schemas report. */
export const validation = {
  required: 'Fill in this field.',
  choiceRequired: 'Choose an option.',
  invalid: 'Check this value.',
  invalidNumber: 'Enter a number with no thousands separator, such as 1200 or 12.5.',
  notInteger: 'Enter a whole number.',
  tooSmall: 'The minimum is {{limit}}.',
  tooLarge: 'The maximum is {{limit}}.',
  tooLong: 'Use at most {{limit}} characters.',
  invalidCharacter: 'This text has a character that cannot be saved.',
  invalidEmail: 'Enter an e-mail address such as name@example.com.',
  invalidPhone: 'Enter a phone number such as +34 600 123 456.',
  operatorNumberFormat:
    'An operator number is 3 country letters and 13 more characters, such as ESP87astrdge12k8.',
  operatorNumberChecksum:
    'The checksum does not match. Check the number and its three secret characters.',
  openCategoryHeight: 'The Open category allows at most 120 m (394 ft).',
  droneRequired: 'Choose a drone.',
  futureDate: 'This date cannot be in the future.',
  rejectionReasonRequired: 'Tell the pilot why, so that they can fix the plan.',
  endBeforeStart: 'The end cannot be before the start.',
  expiryBeforeIssue: 'The expiry cannot be before the issue date.',
};
