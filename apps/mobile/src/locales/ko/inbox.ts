import type { inbox as english } from '../en/inbox';

export const inbox: typeof english = {
  title: '알림',
  fresh: '새 알림',
  empty: {
    title: '아직 알림이 없어요',
    body: '납입일이 다가오거나 납입이 확인될 때, 목돈이 들어올 때 여기서 알려 드려요.',
  },
  blocked: {
    body: '휴대폰 알림이 꺼져 있어서 납입 알림을 앱 안에서만 볼 수 있어요.',
    action: '휴대폰 설정 열기',
  },
  channel: '납입 알림',
  onPhone: {
    deposit_due: '{{day}} 23:30까지 {{amount}}을 보내 주세요. 이미 보냈다면 넘어가도 돼요.',
    deposit_overdue:
      '{{day}}은 {{amount}} 납입일이었어요. 아직 보내지 않았다면 연체 이자가 붙어요.',
  },
  inBrowser: '브라우저에서는 알림함에서만 볼 수 있어요',
  kinds: {
    deposit_due: {
      title: '{{day}}은 납입일이에요',
      body: '당일 23:30까지 {{amount}}을 보내 주세요.',
    },
    deposit_overdue: {
      title: '납입일이 지났어요',
      body: '{{day}}까지 {{amount}}이 들어오지 않았어요. 빨리 보낼수록 연체 이자가 적어요.',
    },
    deposit_confirmed: {
      title: '납입이 확인됐어요',
      body: '{{day}} 납입금 {{amount}}을 잘 받았어요.',
    },
    deposit_covered: {
      title: '보증 기금이 대신 냈어요',
      body: '{{day}} 납입금 중 {{amount}}을 기금이 채웠어요. 눌러서 갚을 금액을 확인해 보세요.',
    },
    transfer_received: { title: '입금됐어요', body: '가상계좌에 {{amount}}이 들어왔어요.' },
    transfer_reversed: {
      title: '은행이 입금을 취소했어요',
      body: '{{amount}}이 취소됐어요. 이 돈으로 낸 납입금은 다시 내야 해요.',
    },
    stage_approved: {
      title: '스테이지가 승인됐어요',
      body: '링크를 공유해 함께할 사람을 모아 보세요.',
    },
    stage_rejected: { title: '스테이지가 반려됐어요', body: '눌러서 사유를 확인해 보세요.' },
    stage_started: { title: '스테이지가 시작됐어요', body: '모든 순번이 채워졌어요.' },
    stage_cancelled: { title: '스테이지가 취소됐어요', body: '시작 전이라 낼 돈은 없어요.' },
    stage_completed: { title: '스테이지가 끝났어요', body: '마지막 지급일까지 함께했어요.' },
    payout_paid: { title: '목돈이 들어왔어요', body: '{{amount}}을 지갑에 넣어 드렸어요.' },
    payout_held: {
      title: '목돈 지급이 보류됐어요',
      body: '미납금을 갚으면 {{amount}}을 받을 수 있어요.',
    },
    payout_set_off: {
      title: '목돈에서 미납금을 정산했어요',
      body: '스테이지가 끝나 보류된 목돈 중 {{amount}}으로 미납금을 갚았어요.',
    },
    withdrawal_paid: { title: '출금했어요', body: '{{amount}}을 내 계좌로 보냈어요.' },
    withdrawal_returned: {
      title: '출금되지 않았어요',
      body: '은행에서 처리하지 못해 {{amount}}을 지갑에 돌려 드렸어요.',
    },
    refund_paid: { title: '선납금을 환불했어요', body: '{{amount}}을 내 계좌로 보냈어요.' },
    refund_returned: {
      title: '환불되지 않았어요',
      body: '은행에서 처리하지 못해 {{amount}}을 선납금으로 돌려 드렸어요.',
    },
  },
};
