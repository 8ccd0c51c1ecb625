import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {
  title: '지갑',
  balance: '지갑 잔액',
  available: '출금 가능 금액',
  keptBack: '미납금으로 묶인 금액',
  amount: { label: '금액', all: '전액 {{amount}}', tooMuch: '{{amount}}까지 입력할 수 있어요.' },
  withdraw: {
    title: '출금하기',
    to: '받는 계좌',
    send: '내 계좌로 보내기',
    change: '계좌 바꾸기',
    waiting: '{{amount}}을 은행에서 처리 중이에요',
    waitingBody: '계좌로 들어가거나 그대로 돌아와요. 다시 신청하지 않아도 돼요.',
  },
  outcome: {
    paid: { title: '{{amount}}을 보냈어요', body: '{{account}} 계좌로 들어갔어요.' },
    pending: {
      title: '은행에서 처리 중이에요',
      body: '아직 은행의 답이 없어요. 다시 신청하지 않아도 돼요. {{amount}}은 계좌로 들어가거나 그대로 돌아오고, 결과는 알림으로 알려 드려요.',
    },
    returned: {
      title: '은행이 이체를 거절했어요',
      body: '{{amount}}은 그대로 남아 있어요. {{account}} 계좌가 입금 가능한지 확인하거나 계좌를 바꿔 주세요.',
    },
  },
  points: {
    today: '오늘 적립',
    total: '누적 적립',
    tonight: '자정까지 그대로 두면 {{points}}가 쌓여요.',
    rule: '잔액이 {{minimum}} 이상이면 매일 자정에 {{rate}}가 포인트로 쌓여요.',
  },
  credit: {
    title: '선납금',
    body: '미리 보냈거나 더 보낸 돈이에요. 다음 납입금에 자동으로 쓰이고, 포인트는 쌓이지 않아요.',
    unconfirmed: '{{amount}}은 다음 영업일에 입금이 확인된 뒤 돌려받을 수 있어요.',
    refund: '내 계좌로 돌려받기',
    refundable: '환불 가능 금액',
  },
  lists: { label: '보기', entries: '입출금 내역', withdrawals: '출금 현황' },
  entries: {
    payout: '목돈',
    withdraw: '출금',
    shop_pay: '쇼핑 결제',
    repayment: '미납금 상환',
    returned: '{{what}} 취소',
    balanceAfter: '잔액 {{amount}}',
    empty: '아직 내역이 없어요',
    emptyBody: '목돈은 여기로 들어오고, 두는 동안 포인트가 쌓여요.',
  },
  withdrawals: {
    wallet: '출금',
    prepaid: '선납금 환불',
    status: { pending: '은행 처리 중', paid: '출금 완료', returned: '반환됨' },
    empty: '아직 출금한 적이 없어요',
    emptyBody: '내 계좌로 보낸 돈이 여기 보여요.',
  },
};
