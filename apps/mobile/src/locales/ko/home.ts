import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: '{{nickname}}님, 반가워요',
  unread: '알림, 읽지 않은 알림 {{unread}}개',
  thisMonth: '이번 달 납입금',
  paidThisMonth: '이번 달 낸 돈',
  monthPaid: '이번 달 {{total}} 중 {{paid}} 납입',
  afterCredit: '선납금 {{amount}}을 뺀 금액이에요',
  arrearsFirst: '미납금과 별도예요. 보낸 돈은 미납금부터 갚아요',
  nothingAhead: {
    title: '예정된 납입이 없어요',
    noStage: '스테이지에 참여하면 다음 납입금이 여기 보여요.',
    waiting: '모든 순번이 채워지면 스테이지가 시작돼요.',
    finished: '앞으로 돌아올 납입 회차가 없어요.',
  },
  findStage: '나에게 맞는 스테이지',
  goals: { quick: '목돈이 급해요', plan: '계획대로 모을래요', returns: '수익을 내고 싶어요' },
  places: { create: '만들기', boxes: '랜덤 박스', vouchers: '상품권', assurance: '안심 보증' },
  activity: '최근 소식',
};
