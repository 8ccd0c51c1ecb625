export const wallet = {
  title: 'Wallet',
  balance: 'Wallet balance',
  available: 'Available to withdraw',
  keptBack: 'Kept back for arrears',
  amount: { label: 'Amount', all: 'All {{amount}}', tooMuch: 'Enter {{amount}} or less.' },
  withdraw: {
    title: 'Withdraw',
    to: 'To',
    send: 'Send to my bank',
    change: 'Change bank account',
    waiting: '{{amount}} is waiting for the bank',
    waitingBody: 'It will reach your account or come back. There is no need to try again.',
  },
  outcome: {
    paid: { title: '{{amount}} sent', body: 'It is in your account, {{account}}.' },
    pending: {
      title: 'Waiting for the bank',
      body: 'The bank has not answered yet, so there is no need to try again. We keep asking: {{amount}} will either reach your account or come back, and your inbox will say which.',
    },
    returned: {
      title: 'The bank refused it',
      body: 'Nothing was sent, and you still have the {{amount}}. Check that {{account}} can take transfers, or change the account.',
    },
  },
  points: {
    today: 'Points today',
    total: 'Earned so far',
    tonight: 'Keep this balance until midnight to earn {{points}}.',
    rule: 'A balance of {{minimum}} or more earns {{rate}} in points every midnight.',
  },
  credit: {
    title: 'Prepaid credit',
    body: 'Money that you sent early or in excess. It pays your next deposits by itself, and earns no points.',
    unconfirmed:
      '{{amount}} can be refunded once its transfer is confirmed, one business day after it was made.',
    refund: 'Refund to my bank',
    refundable: 'Available to refund',
  },
  lists: { label: 'Show', entries: 'History', withdrawals: 'Withdrawals' },
  entries: {
    payout: 'Payout',
    withdraw: 'Withdrawal',
    shop_pay: 'Shop payment',
    repayment: 'Arrears repaid',
    returned: '{{what}}, returned',
    balanceAfter: 'Balance {{amount}}',
    empty: 'Nothing in or out yet',
    emptyBody: 'Your payouts arrive here, and earn points for as long as they stay.',
  },
  withdrawals: {
    wallet: 'Withdrawal',
    prepaid: 'Prepaid credit refund',
    status: { pending: 'Waiting', paid: 'Sent', returned: 'Returned' },
    empty: 'No withdrawals yet',
    emptyBody: 'Money that you send to your bank account is listed here.',
  },
};
