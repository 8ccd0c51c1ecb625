export const points = {
  points: { en: 'Points', ko: '포인트' },
  vouchers: {
    add: { en: 'Add a voucher', ko: '상품권 추가' },
    none: { en: 'The catalog is empty.', ko: '등록된 상품권이 없어요.' },
    supplierItem: { en: 'Supplier’s item code', ko: '공급사 상품 코드' },
    offered: { en: 'On offer', ko: '교환 가능' },
    withdrawn: { en: 'Withdrawn', ko: '교환 중지' },
  },
  events: {
    add: { en: 'Add an event', ko: '이벤트 추가' },
    none: { en: 'There are no events.', ko: '등록된 이벤트가 없어요.' },
    title: { en: 'Title', ko: '제목' },
    description: { en: 'Description', ko: '설명' },
    firstDay: { en: 'First day', ko: '시작일' },
    lastDay: { en: 'Last day', ko: '종료일' },
  },
};
