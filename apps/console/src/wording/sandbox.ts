export const sandbox = {
  hint: {
    en: 'The bank, the card gateway and the voucher supplier are simulated. No real money moves.',
    ko: '은행, 카드 결제사, 상품권 공급사는 모두 가상이에요. 실제 돈은 오가지 않아요.',
  },
  clock: {
    title: { en: 'Date and time', ko: '날짜와 시각' },
    hint: {
      en: 'It moves only forward, for everyone, and runs every job due on the way.',
      ko: '앞으로만 옮길 수 있고 모든 회원에게 적용돼요. 그 사이의 정산도 모두 실행돼요.',
    },
    pick: { en: 'Pick a time', ko: '직접 고르기' },
    move: { en: 'Move', ko: '옮기기' },
    moved: { en: 'It is now {{date}}.', ko: '이제 {{date}}이에요.' },
    stage: { en: 'Stage whose days to jump to', ko: '날짜 기준 스테이지' },
    next: {
      day: { en: 'Next day', ko: '다음 날' },
      businessDay: { en: 'Next business day', ko: '다음 영업일' },
      dueDay: { en: 'Next due day', ko: '다음 납입일' },
      payoutDay: { en: 'Next payout day', ko: '다음 지급일' },
    },
  },
  transfers: {
    title: { en: 'Bank transfers', ko: '은행 입금' },
    send: { en: 'Send a test transfer', ko: '테스트 입금 보내기' },
    accountHint: {
      en: 'A number that no member has makes an unmatched transfer.',
      ko: '회원에게 없는 번호로 보내면 미확인 입금이 돼요.',
    },
    timeHint: {
      en: 'Korea time. An earlier time plays a notice that arrives late.',
      ko: '한국 시간이에요. 지난 시각을 넣으면 늦게 도착한 통지가 돼요.',
    },
    idHint: {
      en: 'Use one again to play a repeated notice.',
      ko: '같은 번호를 다시 쓰면 중복 통지가 돼요.',
    },
    reverse: { en: 'Reverse', ko: '입금 취소' },
    reverseHint: {
      en: 'The bank takes this transfer back. Whatever it paid is owed again.',
      ko: '은행이 이 입금을 취소해요. 이 돈으로 낸 납입금은 다시 내야 해요.',
    },
  },
  partners: {
    bank: { en: 'Bank', ko: '은행' },
    cards: { en: 'Card gateway', ko: '카드 결제사' },
    vouchers: { en: 'Voucher supplier', ko: '상품권 공급사' },
  },
  faults: {
    title: { en: 'Partner faults', ko: '제휴사 장애' },
    hint: {
      en: 'A partner behaves this way until you set it back.',
      ko: '되돌릴 때까지 고른 대로 동작해요.',
    },
    none: { en: 'Working', ko: '정상' },
    down: { en: 'Down', ko: '중단' },
    timeout: { en: 'Never answers', ko: '무응답' },
    lost_reply: { en: 'Acts, reply lost', ko: '처리 후 응답 유실' },
    refuse: { en: 'Refuses', ko: '거절' },
    late: { en: 'Succeeds late', ko: '늦게 성공' },
  },
  charges: {
    title: { en: 'Card charges', ko: '카드 결제' },
    hint: {
      en: '4242 4242 4242 4242 is approved; 4000 0000 0000 0002 is declined.',
      ko: '4242 4242 4242 4242는 승인, 4000 0000 0000 0002는 거절돼요.',
    },
    none: { en: 'No card has been charged.', ko: '카드 결제 내역이 없어요.' },
    approve: { en: 'Approve', ko: '승인' },
    pending: { en: 'Pending', ko: '대기' },
    approved: { en: 'Approved', ko: '승인됨' },
    declined: { en: 'Declined', ko: '거절됨' },
    refunded: { en: 'Refunded', ko: '환불됨' },
  },
  codes: {
    title: { en: 'Password reset codes', ko: '비밀번호 재설정 코드' },
    hint: {
      en: 'What a member would read beside ₩1 on their statement.',
      ko: '회원의 통장에 1원과 함께 찍히는 코드예요.',
    },
    none: { en: 'No one has asked for a code.', ko: '요청된 코드가 없어요.' },
    accountEnding: { en: 'Account ending', ko: '계좌 끝자리' },
    code: { en: 'Code', ko: '코드' },
  },
};
