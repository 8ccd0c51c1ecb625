import type { Wording } from '@group-savings/core';

import type { consoleRoutes, Name } from '../services/api';

type Audited = { access: 'operator' } & (
  { method: 'POST' | 'PUT' | 'PATCH' | 'DELETE' } | { produces: string }
);
type AuditedAction = { [N in Name]: (typeof consoleRoutes)[N] extends Audited ? N : never }[Name];

export const audit = {
  hint: {
    en: 'Every change made by an operator. Press an operator or a subject to see only its entries.',
    ko: '운영자가 한 모든 변경이에요. 운영자나 대상을 누르면 그 기록만 볼 수 있어요.',
  },
  none: { en: 'Nothing has been recorded.', ko: '기록이 없어요.' },
  action: { en: 'Action', ko: '작업' },
  subject: { en: 'Subject', ko: '대상' },
  everyAction: { en: 'All actions', ko: '모든 작업' },
  clear: { en: 'Show everything', ko: '전체 보기' },
  actions: {
    approveStage: { en: 'Approved a stage', ko: '스테이지 승인' },
    rejectStage: { en: 'Rejected a stage', ko: '스테이지 반려' },
    setExposureLimit: { en: 'Set the exposure limit', ko: '노출 한도 설정' },
    assignTransfer: { en: 'Assigned a transfer', ko: '입금 회원 지정' },
    returnTransfer: { en: 'Returned a transfer', ko: '입금 반환' },
    confirmDeposit: { en: 'Confirmed a deposit', ko: '납입금 확정' },
    waiveInterest: { en: 'Waived late interest', ko: '연체 이자 면제' },
    retryWithdrawal: { en: 'Asked about a withdrawal', ko: '출금 재요청' },
    retryRefund: { en: 'Asked for a card refund', ko: '카드 환불 재요청' },
    addHoliday: { en: 'Added a holiday', ko: '공휴일 추가' },
    removeHoliday: { en: 'Removed a holiday', ko: '공휴일 삭제' },
    finalizeHolidays: { en: 'Marked holidays as final', ko: '공휴일 확정' },
    exportLedger: { en: 'Exported the ledger', ko: '원장 내보내기' },
    suspendMember: { en: 'Suspended an account', ko: '이용 정지' },
    restoreMember: { en: 'Restored an account', ko: '정지 해제' },
    addOperator: { en: 'Added an operator', ko: '운영자 추가' },
    shipOrder: { en: 'Shipped an order', ko: '주문 발송' },
    deliverOrder: { en: 'Marked an order delivered', ko: '배송 완료 처리' },
    refundOrder: { en: 'Refunded an order', ko: '주문 환불' },
    createProduct: { en: 'Added a product', ko: '상품 추가' },
    updateProduct: { en: 'Changed a product', ko: '상품 수정' },
    uploadOperatorPicture: { en: 'Uploaded a picture', ko: '사진 업로드' },
    createCollection: { en: 'Added a collection', ko: '기획전 추가' },
    updateCollection: { en: 'Changed a collection', ko: '기획전 수정' },
    deleteCollection: { en: 'Deleted a collection', ko: '기획전 삭제' },
    createVoucher: { en: 'Added a voucher', ko: '상품권 추가' },
    changeVoucher: { en: 'Changed a voucher', ko: '상품권 수정' },
    createEvent: { en: 'Added an event', ko: '이벤트 추가' },
    changeEvent: { en: 'Changed an event', ko: '이벤트 수정' },
    answerChat: { en: 'Answered a chat', ko: '문의 답변' },
    hidePost: { en: 'Hid a post', ko: '게시글 숨김' },
    restorePost: { en: 'Restored a post', ko: '게시글 복원' },
    publishArticle: { en: 'Published an article', ko: '아티클 발행' },
    reviseArticle: { en: 'Changed an article', ko: '아티클 수정' },
    addFaqEntry: { en: 'Added a question', ko: '질문 추가' },
    reviseFaqEntry: { en: 'Changed a question', ko: '질문 수정' },
    removeFaqEntry: { en: 'Removed a question', ko: '질문 삭제' },
    fillStage: { en: 'Filled a stage with demo members', ko: '데모 회원으로 채우기' },
    moveClock: { en: 'Moved the date', ko: '날짜 이동' },
    sendTransfer: { en: 'Sent a test transfer', ko: '테스트 입금' },
    reverseTransfer: { en: 'Reversed a test transfer', ko: '테스트 입금 취소' },
    approveGatewayCharge: { en: 'Approved a test charge', ko: '테스트 결제 승인' },
    setPartnerFault: { en: 'Set a partner fault', ko: '제휴사 장애 설정' },
  } satisfies Record<AuditedAction, Wording>,
};
