export const inbox = {
  title: 'Inbox',
  fresh: 'New',
  empty: {
    title: 'Nothing here yet',
    body: 'We will tell you here when a deposit is due or confirmed, and when a payout arrives.',
  },
  blocked: {
    body: 'This phone blocks our notifications, so reminders appear in the app alone.',
    action: 'Open phone settings',
  },
  channel: 'Deposit reminders',
  onPhone: {
    deposit_due: 'Send {{amount}} by 23:30 on {{day}}. Ignore this if you have sent it.',
    deposit_overdue:
      '{{amount}} was due on {{day}}. If you have not sent it, late interest is running.',
  },
  inBrowser: 'In a browser, reminders appear only in the inbox',
  kinds: {
    deposit_due: { title: 'Deposit due on {{day}}', body: 'Send {{amount}} by 23:30 that day.' },
    deposit_overdue: {
      title: 'Deposit overdue',
      body: '{{amount}} was due on {{day}}. Send it soon to keep late interest low.',
    },
    deposit_confirmed: { title: 'Deposit confirmed', body: '{{amount}} for {{day}} is in.' },
    deposit_covered: {
      title: 'The assurance fund stepped in',
      body: 'It paid {{amount}} of your deposit of {{day}}. Open this to see what you owe it.',
    },
    transfer_received: {
      title: 'Transfer received',
      body: '{{amount}} reached your virtual account.',
    },
    transfer_reversed: {
      title: 'The bank reversed a transfer',
      body: '{{amount}} was taken back. Whatever it paid is owed again.',
    },
    stage_approved: { title: 'Your stage is approved', body: 'Share it to fill its positions.' },
    stage_rejected: { title: 'Your stage was not approved', body: 'Open it to read why.' },
    stage_started: { title: 'Your stage has started', body: 'Every position is filled.' },
    stage_cancelled: { title: 'Stage cancelled', body: 'It never started, so you owe nothing.' },
    stage_completed: { title: 'Stage completed', body: 'Its last payout day has come.' },
    payout_paid: { title: 'Your payout has arrived', body: '{{amount}} went to your wallet.' },
    payout_held: {
      title: 'Your payout is on hold',
      body: '{{amount}} is yours as soon as your arrears are repaid.',
    },
    payout_set_off: {
      title: 'Arrears taken from your payout',
      body: 'The stage ended, so {{amount}} of your held payout went to your arrears.',
    },
    withdrawal_paid: { title: 'Withdrawal sent', body: '{{amount}} went to your bank account.' },
    withdrawal_returned: {
      title: 'Withdrawal returned',
      body: 'The bank did not send it. {{amount}} is back in your wallet.',
    },
    refund_paid: {
      title: 'Prepaid credit refunded',
      body: '{{amount}} went to your bank account.',
    },
    refund_returned: {
      title: 'Refund returned',
      body: 'The bank did not send it. {{amount}} is prepaid credit again.',
    },
  },
};
