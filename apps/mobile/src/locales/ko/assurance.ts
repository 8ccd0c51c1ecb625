import type { assurance as english } from '../en/assurance';

export const assurance: typeof english = {
  title: '안심 보증',
  promise: '누가 납입을 놓쳐도 내 목돈은 그대로예요',
  promiseBody: '모든 스테이지 뒤에 보증 기금이 있어서, 목돈은 정해진 날에 전액 지급돼요.',
  howTitle: '이렇게 지켜요',
  lateTitle: '내가 늦었다면',
  points: {
    fee: {
      title: '모두가 보증료를 한 번 내요',
      body: '목돈의 {{feeRate}}를 첫 납입 때 함께 내요. 목돈이 {{payout}}이면 {{fee}}이고, 기금에 쌓여요.',
    },
    cover: {
      title: '모자란 돈은 기금이 채워요',
      body: '지급일은 납입일로부터 3영업일 뒤예요. 그때까지 들어오지 않은 돈은 기금이 대신 내요.',
    },
    repay: {
      title: '늦은 사람이 기금에 갚아요',
      body: '못 낸 금액에 연체 이자를 더해 갚아요. 다른 참여자가 나눠 내는 일은 없어요.',
    },
    interest: {
      title: '연체 이자는 하루 {{lateRate}}예요',
      body: '{{deposit}}이면 기한 뒤 자정마다 {{interest}}씩 붙어요. 보증료와 이자에는 붙지 않아요.',
    },
    held: {
      title: '내 목돈은 지급이 보류돼요',
      body: '다 갚으면 지급해요. 그 전에 스테이지가 끝나면 미납금을 뺀 나머지를 드려요.',
    },
    limits: {
      title: '일부 이용이 멈춰요',
      body: '상환이 확인될 때까지 새 순번에 참여할 수 없고, 지갑에서 미납금만큼은 쓸 수 없어요.',
    },
  },
  limitTitle: '꼭 알아 두세요',
  limit:
    '보증 기금은 이 서비스가 운영하고, 기금이 바닥나면 서비스가 채워요. 은행 예금이 아니어서 예금자 보호 대상은 아니에요.',
  myRecord: '내 미납금과 대납 기록',
  note: {
    owing: '미납금 {{amount}}이 있어요',
    owingBody: '빨리 갚을수록 연체 이자가 적어요.',
    owingHeld: '갚으면 보류된 목돈 {{amount}}을 받을 수 있어요.',
    repaid: '상환을 확인하고 있어요',
    repaidBody: '1영업일이 걸려요.',
    repaidHeld: '확인되면 목돈 {{amount}}을 지급해요.',
  },
  arrears: {
    title: '미납금',
    today: '오늘({{day}}) 갚을 금액',
    meaning: '상환이 확인될 때까지 목돈 지급이 보류되고, 새 순번에 참여할 수 없어요.',
    none: '미납금이 없어요',
    noneBody: '기한을 넘긴 납입금이 하나도 없어요.',
    pending: '상환금 {{amount}}을 받았어요',
    pendingBody:
      '{{day}}에 확인이 끝나요. 그때까지는 목돈 지급이 보류되고, 새 순번에 참여할 수 없어요.',
    held: '보류된 목돈',
    atOnce: '바로 갚기',
    from: { held_payout: '보류된 목돈으로 갚기', wallet: '지갑에서 갚기' },
    owed: '오늘 기준 미납금',
    source: { held_payout: '보류된 목돈', wallet: '지갑 잔액' },
    effect: {
      held_payout: '바로 반영돼요. 미납금과 확인 중인 상환이 없으면 남은 목돈은 지갑으로 들어가요.',
      wallet: '은행 확인을 기다리지 않고 바로 반영돼요.',
    },
    repay: '갚기',
    repaid: '{{amount}}을 갚았어요',
    byTransfer: '이체로 갚기',
    byTransferBody: '보낸 순간 이자가 멈추고, 다음 영업일에 확인돼요.',
    payoff: '나중에 갚으면',
    deposits: '미납 내역',
    reversedRefunds: '취소된 입금',
    reversedRefundsBody: '이미 환불해 드린 입금을 은행이 취소했어요.',
    covers: '다 갚은 대납 기록',
  },
};
