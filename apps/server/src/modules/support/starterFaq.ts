import type { FaqEntry } from '@group-savings/core';

export const STARTER_FAQ: Omit<FaqEntry, 'id'>[] = [
  {
    topic: 'stages',
    question: { en: 'What is a stage?', ko: '스테이지가 뭔가요?' },
    answer: {
      en: 'A savings circle of 3 to 24 members that lasts as many months. Everyone deposits each month, and one member a month receives the whole payout, in the order of their positions. Early positions pay a little more and late ones a little less.',
      ko: '3~24명이 인원수와 같은 개월 동안 함께 돈을 모으는 모임이에요. 모두가 매달 납입하고, 순번대로 한 달에 한 명씩 목돈을 받아요. 앞 순번은 조금 더 내고 뒤 순번은 조금 덜 내요.',
    },
  },
  {
    topic: 'stages',
    question: {
      en: 'When does a stage start, and can I leave?',
      ko: '언제 시작하고, 중간에 나갈 수 있나요?',
    },
    answer: {
      en: 'It runs as soon as every position is taken. You can leave until then, but not after. A stage that is not full 14 days before its start month is cancelled at no cost. You can hold three positions at a time, one per stage.',
      ko: '모든 순번이 차면 바로 시작돼요. 그 전에는 나갈 수 있지만 시작된 뒤에는 나갈 수 없어요. 시작하는 달의 14일 전까지 다 차지 않으면 비용 없이 취소돼요. 순번은 스테이지마다 하나씩, 동시에 3개까지 가질 수 있어요.',
    },
  },
  {
    topic: 'stages',
    question: { en: 'What is the assurance fee for?', ko: '보증료는 왜 내나요?' },
    answer: {
      en: 'It goes to the assurance fund, which pays any deposit that a member misses, so that you still receive your whole payout on its day. The standard fee is 1% of the payout, paid once with your first deposit: ₩10,000 on ₩1,000,000.',
      ko: '보증료는 보증 기금에 쌓여요. 누군가 납입하지 않아도 기금이 대신 내 주기 때문에 목돈을 제날짜에 전액 받을 수 있어요. 기본 보증료는 목돈의 1%이고 첫 납입 때 한 번만 내요. 목돈이 100만 원이면 1만 원이에요.',
    },
  },
  {
    topic: 'deposits',
    question: {
      en: 'How do I pay, and why is my deposit pending?',
      ko: '어떻게 납입하나요? 왜 확인 중으로 나오나요?',
    },
    answer: {
      en: 'Transfer to your own virtual account by 23:59 Korea time on the due day; before 23:30 is safer, as banks pause around midnight. It is pending until the next business day, so a Friday transfer is normally confirmed on Monday. Money sent in time is never late, whenever it is confirmed.',
      ko: '납입일 23:59(한국 시간)까지 내 가상계좌로 이체하세요. 자정 무렵에는 은행 점검이 있으니 23:30 전이 안전해요. 입금은 다음 영업일에 확정돼서, 금요일에 보내면 보통 월요일에 확정돼요. 기한 안에 보냈다면 확정이 늦어도 연체가 아니에요.',
    },
  },
  {
    topic: 'deposits',
    question: { en: 'What happens if I pay late?', ko: '납입이 늦으면 어떻게 되나요?' },
    answer: {
      en: 'Late interest is 0.05% of the unpaid deposit a day: ₩100 on ₩100,000 after two days. Until your repayment is confirmed, your own payout is held and you cannot take a new position. Repay by transfer, from your wallet or from the held payout.',
      ko: '내지 않은 납입금에 하루 0.05%의 연체 이자가 붙어요. 10만 원이 이틀 늦으면 100원이에요. 상환이 확정될 때까지 내 목돈은 지급이 보류되고 새 순번에 참여할 수 없어요. 미납금은 계좌 이체, 지갑, 보류된 목돈으로 갚을 수 있어요.',
    },
  },
  {
    topic: 'deposits',
    question: { en: 'I sent too much or too little.', ko: '금액을 더 보내거나 덜 보냈어요.' },
    answer: {
      en: 'If it was too little, send the rest by the due time; My stage shows what is missing. Anything extra becomes prepaid credit, which pays your next deposits. Once confirmed, it can be refunded to your bank account.',
      ko: '덜 보냈다면 기한 안에 나머지를 보내 주세요. 내 스테이지에서 부족한 금액을 볼 수 있어요. 더 보낸 돈은 선납금이 되어 다음 납입에 쓰이고, 확정된 뒤에는 내 계좌로 돌려받을 수도 있어요.',
    },
  },
  {
    topic: 'wallet',
    question: { en: 'When do I get my payout?', ko: '목돈은 언제 받나요?' },
    answer: {
      en: 'It reaches your wallet on the third business day after the due day of your month. From there you can withdraw it to your registered bank account or spend it in the shop.',
      ko: '내 순번인 달의 납입일로부터 3영업일 뒤에 지갑으로 들어와요. 등록한 계좌로 출금하거나 쇼핑에 쓸 수 있어요.',
    },
  },
  {
    topic: 'wallet',
    question: {
      en: 'Does money in the wallet earn anything?',
      ko: '지갑에 돈을 두면 혜택이 있나요?',
    },
    answer: {
      en: 'Each midnight, a balance of ₩10,000 or more earns 0.02% in points, rounded down. ₩1,000,000 earns 200 points a day. Prepaid credit earns none.',
      ko: '매일 자정에 잔액이 1만 원 이상이면 0.02%가 포인트로 쌓여요(소수점은 버려요). 100만 원이면 하루 200포인트예요. 선납금에는 포인트가 쌓이지 않아요.',
    },
  },
  {
    topic: 'points',
    question: { en: 'How do I earn and spend points?', ko: '포인트는 어떻게 모으고 쓰나요?' },
    answer: {
      en: 'Checking in gives 10 points a day, and members get a random box too. When a friend opens a box that you shared, you earn 50 points, up to ten times a day. Events give points as well. One point is worth ₩1 in the shop and for gift vouchers.',
      ko: '출석하면 하루 10포인트를 받고, 본인 인증을 한 회원은 랜덤 박스도 받아요. 내가 공유한 박스를 친구가 열면 하루 10번까지 50포인트씩 받아요. 이벤트로도 모을 수 있어요. 1포인트는 1원으로 쇼핑과 상품권 교환에 써요.',
    },
  },
  {
    topic: 'shop',
    question: {
      en: 'Is shipping really free? Why is a product locked?',
      ko: '정말 무료배송인가요? 잠긴 상품은 뭔가요?',
    },
    answer: {
      en: 'Every order ships free, with no minimum. A locked product is for members only, and opens as soon as you finish the identity check.',
      ko: '모든 주문은 최소 금액 없이 무료로 배송돼요. 잠긴 상품은 회원 전용이고, 본인 인증을 마치면 바로 살 수 있어요.',
    },
  },
  {
    topic: 'shop',
    question: { en: 'Can I cancel an order?', ko: '주문을 취소할 수 있나요?' },
    answer: {
      en: 'Yes, after paying and until it ships. Your money and points both come back. An order left unpaid is cancelled after 15 minutes. To return something that has shipped, write to us in 1:1 chat.',
      ko: '결제한 뒤 발송되기 전까지 취소할 수 있고, 결제 금액과 포인트를 모두 돌려드려요. 결제하지 않은 주문은 15분 뒤에 취소돼요. 이미 발송된 상품의 반품은 1:1 채팅으로 문의해 주세요.',
    },
  },
  {
    topic: 'account',
    question: { en: 'How do I delete my account?', ko: '탈퇴하려면 어떻게 하나요?' },
    answer: {
      en: 'In Me → Settings. Your running stages must have ended, your wallet must be empty, and nothing may be owed, prepaid, held or on its way. Your personal details, posts, comments and chat are erased. Records of money are kept.',
      ko: '설정에서 탈퇴할 수 있어요. 진행 중인 스테이지, 지갑 잔액, 미납금, 선납금, 보류된 목돈, 처리 중인 출금이나 주문이 없어야 해요. 개인정보와 글, 댓글, 채팅은 지워지고 거래 기록은 보관돼요.',
    },
  },
  {
    topic: 'account',
    question: { en: 'When can I reach support?', ko: '고객센터는 언제 운영하나요?' },
    answer: {
      en: 'Chat is answered on weekdays 9–18 and the phone on weekdays 10–17, Korea time. Both close for lunch, 12–13, and on holidays. You can leave a chat message at any time.',
      ko: '1:1 채팅은 평일 9~18시, 전화는 평일 10~17시에 운영해요. 점심시간(12~13시)과 공휴일에는 쉬어요. 채팅 메시지는 언제든 남길 수 있어요.',
    },
  },
];
