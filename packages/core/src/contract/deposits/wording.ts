import type { HintTable, RefusalTable } from '../wording';

export const depositRefusals = {
  kept_for_arrears: {
    status: 409,
    en: 'Until your arrears are repaid and confirmed, you can use {{available}} of your wallet.',
    ko: '미납금 상환이 확인될 때까지 지갑에서 {{available}}만 쓸 수 있어요.',
  },
  nothing_owed: { status: 409, en: 'You have no arrears to repay.', ko: '갚을 미납금이 없어요.' },
  more_than_owed: {
    status: 409,
    en: 'That is more than your arrears of {{arrears}}.',
    ko: '미납금 {{arrears}}보다 큰 금액이에요.',
  },
  credit_unconfirmed: {
    status: 409,
    en: 'Prepaid credit can be refunded once its transfer is confirmed, on the next business day.',
    ko: '선납금은 다음 영업일에 입금이 확인된 뒤 돌려받을 수 있어요.',
  },
  deposit_not_pending: {
    status: 409,
    en: 'Only a pending deposit can be confirmed.',
    ko: '확인 중인 납입만 확정할 수 있어요.',
  },
  no_interest_owed: {
    status: 409,
    en: 'This deposit has no unpaid late interest.',
    ko: '이 납입에는 남은 연체 이자가 없어요.',
  },
  transfer_not_unmatched: {
    status: 409,
    en: 'This transfer has already been dealt with.',
    ko: '이미 처리된 입금이에요.',
  },
  assignee_not_member: {
    status: 409,
    en: 'A transfer can be assigned only to a verified member.',
    ko: '본인 인증을 마친 회원에게만 입금을 배정할 수 있어요.',
  },
  holiday_past: {
    status: 409,
    en: 'Holidays before today cannot be changed.',
    ko: '지난 날짜의 휴일은 바꿀 수 없어요.',
  },
} satisfies RefusalTable;

export const depositHints = {
  transfer_in_future: {
    en: 'A transfer cannot be later than the business clock.',
    ko: '이체 시각은 현재 업무 시각보다 늦을 수 없어요.',
  },
} satisfies HintTable;
