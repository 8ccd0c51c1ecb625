export const home = {
  greeting: 'Hello, {{nickname}}',
  unread: 'Inbox, {{unread}} unread',
  thisMonth: 'This month',
  paidThisMonth: 'Paid this month',
  monthPaid: '{{paid}} of this month’s {{total}} is paid',
  afterCredit: 'After {{amount}} of prepaid credit',
  arrearsFirst: 'This is on top of your arrears, which are paid first',
  nothingAhead: {
    title: 'No deposit is coming up',
    noStage: 'Join a stage, and your next deposit shows here.',
    waiting: 'Your stage starts once every position is filled.',
    finished: 'Your stages have no later deposits.',
  },
  findStage: 'Find your stage',
  goals: { quick: 'I need money soon', plan: 'Save by plan', returns: 'Earn a return' },
  places: { create: 'New stage', boxes: 'Boxes', vouchers: 'Vouchers', assurance: 'Assurance' },
  activity: 'Recent activity',
};
