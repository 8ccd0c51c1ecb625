export const today = {
  guide: {
    title: {
      en: 'Try a stage from start to payout',
      ko: '스테이지를 시작부터 목돈 지급까지 체험해 보세요',
    },
    openApp: { en: 'Open the app', ko: '앱 열기' },
    approve: { en: 'Approve a stage', ko: '스테이지 승인하기' },
    approveHint: {
      en: 'Create one in the app. It recruits once you approve it.',
      ko: '앱에서 만든 스테이지는 승인하면 모집을 시작해요.',
    },
    fill: { en: 'Fill it with demo members', ko: '데모 회원으로 채우기' },
    fillHint: {
      en: 'Take your own position first. The stage runs once it is full.',
      ko: '내 순번을 먼저 잡아 두세요. 순번이 다 차면 시작돼요.',
    },
    move: { en: 'Move the date', ko: '날짜 옮기기' },
    moveHint: {
      en: 'Jump to the due day below, pay in the app, then jump to the payout day.',
      ko: '아래에서 납입일로 옮겨 앱에서 납입한 뒤, 지급일로 옮겨 보세요.',
    },
  },
  queues: {
    stages: { en: 'Stages to review', ko: '심사할 스테이지' },
    transfers: { en: 'Unmatched transfers', ko: '미확인 입금' },
    withdrawals: { en: 'Stuck withdrawals', ko: '지연된 출금' },
    refunds: { en: 'Stuck card refunds', ko: '지연된 카드 환불' },
    orders: { en: 'Orders to ship', ko: '발송할 주문' },
    posts: { en: 'Reported posts', ko: '신고된 게시글' },
    chats: { en: 'Chats to answer', ko: '답변할 문의' },
  },
  books: {
    title: { en: 'The books', ko: '장부' },
    ledger: { en: 'Ledger', ko: '원장' },
    balanced: { en: 'Balanced', ko: '대차 일치' },
    unbalanced: { en: 'Out of balance', ko: '대차 불일치' },
    bank: { en: 'Against the bank', ko: '은행 잔액 대조' },
    agrees: { en: 'Agrees', ko: '일치' },
    differs: { en: 'Differs', ko: '불일치' },
    silent: { en: 'No answer', ko: '응답 없음' },
    inBooks: { en: 'Cash by the books', ko: '장부상 잔액' },
    atBank: { en: 'Cash at the bank', ko: '은행 잔액' },
    inFlight: { en: 'Sent, with no answer yet', ko: '응답을 기다리는 송금' },
    inFlightHint: {
      en: 'The bank may be lower by up to this much.',
      ko: '은행 잔액이 이만큼까지 적을 수 있어요.',
    },
  },
  fund: {
    title: { en: 'Assurance fund', ko: '보증 기금' },
    overdrawn: {
      en: 'The fund is {{amount}} short. Payouts go ahead, as the operator’s debt.',
      ko: '기금이 {{amount}} 부족해요. 목돈은 운영사 부담으로 계속 지급돼요.',
    },
    balance: { en: 'Balance', ko: '잔액' },
    covering: { en: 'Covered and not yet repaid', ko: '대납 후 미회수액' },
    exposure: { en: 'Exposure', ko: '위험 노출액' },
    exposureHint: {
      en: 'If everyone who has had a payout stopped paying.',
      ko: '목돈을 받은 회원이 모두 납입을 멈출 때의 금액이에요.',
    },
    share: { en: 'Balance as a share of exposure', ko: '노출액 대비 잔액' },
  },
  jobs: {
    title: { en: 'Daily run', ko: '일일 정산' },
    current: { en: 'Up to date', ko: '오늘 정산 완료' },
    behind: { en: 'Today’s has not finished', ko: '오늘 정산 미완료' },
    lastDay: { en: 'Last date run', ko: '마지막 정산일' },
    finished: { en: 'Finished', ko: '완료 시각' },
    failed: {
      en: '{{job}} failed and will be tried again.',
      ko: '{{job}} 작업이 실패해 다시 시도할 예정이에요.',
    },
  },
  points: {
    title: { en: 'Cost of wallet points', ko: '지갑 포인트 비용' },
    hint: {
      en: 'If wallets stay as the last daily run left them.',
      ko: '마지막 정산 때의 지갑 잔액이 유지될 때의 비용이에요.',
    },
    walletTotal: { en: 'In all wallets', ko: '지갑 잔액 합계' },
    dailyCost: { en: 'A day', ko: '하루' },
    yearlyCost: { en: 'A year', ko: '1년' },
  },
};
