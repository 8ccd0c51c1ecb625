export const assurance = {
  title: 'Assurance',
  promise: 'Someone else’s missed deposit never costs you your payout',
  promiseBody:
    'The assurance fund stands behind every stage, so payouts go ahead in full and on time.',
  howTitle: 'How it works',
  lateTitle: 'If you are the one who is late',
  points: {
    fee: {
      title: 'Everyone pays one fee',
      body: 'It is {{feeRate}} of the payout, paid once with the first deposit. On {{payout}} that is {{fee}}. It goes to the fund.',
    },
    cover: {
      title: 'The fund fills any gap',
      body: 'The payout day is the third business day after the due day. Whatever is missing by then, the fund pays.',
    },
    repay: {
      title: 'The late member repays the fund',
      body: 'They owe what they missed, plus late interest. The other members are never asked for it.',
    },
    interest: {
      title: 'Late interest is {{lateRate}} a day',
      body: 'On {{deposit}} that is {{interest}} for each midnight after the due time. None is charged on the fee or on interest.',
    },
    held: {
      title: 'Your own payout is held',
      body: 'It is released once you have repaid. If its stage ends first, your arrears are taken from it and you get the rest.',
    },
    limits: {
      title: 'Some things wait',
      body: 'Until the repayment is confirmed, you cannot take a new position, or use the wallet money that your arrears need.',
    },
  },
  limitTitle: 'What it is not',
  limit:
    'The fund is run by this service, which makes up the difference if the fund runs out. It is not a bank deposit, and state deposit insurance does not cover it.',
  myRecord: 'My arrears and covers',
  note: {
    owing: '{{amount}} is overdue',
    owingBody: 'Repay soon to keep late interest low.',
    owingHeld: 'Repay it to release your payout of {{amount}}.',
    repaid: 'Your repayment is being confirmed',
    repaidBody: 'That takes one business day.',
    repaidHeld: 'Then your payout of {{amount}} is released.',
  },
  arrears: {
    title: 'Arrears',
    today: 'To clear them today, {{day}}',
    meaning:
      'Until this is repaid and confirmed, your payouts are held and you cannot take a new position.',
    none: 'You have no arrears',
    noneBody: 'Nothing that you owe is past its due time.',
    pending: 'We have your repayment of {{amount}}',
    pendingBody:
      'It will be confirmed on {{day}}. Until then, payouts stay held and you cannot take a new position.',
    held: 'Held payouts',
    atOnce: 'Repay at once',
    from: { held_payout: 'Repay from my held payout', wallet: 'Repay from my wallet' },
    owed: 'Arrears today',
    source: { held_payout: 'Held payout', wallet: 'Wallet balance' },
    effect: {
      held_payout:
        'It counts at once. When nothing is owed or unconfirmed, the rest of the payout goes to your wallet.',
      wallet: 'It counts at once, with no wait for the bank.',
    },
    repay: 'Repay',
    repaid: '{{amount}} repaid',
    byTransfer: 'Repay by transfer',
    byTransferBody: 'Interest stops when you send it. It is confirmed on the next business day.',
    payoff: 'If you repay later',
    deposits: 'What is owed',
    reversedRefunds: 'Reversed transfer',
    reversedRefundsBody: 'The bank took back money that we had already refunded to you.',
    covers: 'Covered and repaid',
  },
};
