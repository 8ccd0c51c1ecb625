import type { HintTable, RefusalTable } from '../wording';

export const pointRefusals = {
  voucher_not_issued: {
    status: 503,
    en: 'The supplier could not issue this voucher. Your points are back; try again later.',
    ko: '상품권을 발급하지 못했어요. 포인트는 돌려드렸으니 잠시 후 다시 시도해 주세요.',
  },
  voucher_cost_changed: {
    status: 409,
    en: 'The cost of this voucher has changed. Check it and try again.',
    ko: '상품권 가격이 바뀌었어요. 확인하고 다시 시도해 주세요.',
  },
  event_not_open: {
    status: 409,
    en: 'This event can be joined only within its dates.',
    ko: '이벤트 기간에만 참여할 수 있어요.',
  },
  event_already_joined: {
    status: 409,
    en: 'You have already joined this event.',
    ko: '이미 참여한 이벤트예요.',
  },
  own_box: {
    status: 409,
    en: 'This is your own link. Send it to a friend.',
    ko: '내가 만든 링크예요. 친구에게 보내 주세요.',
  },
  box_claimed: {
    status: 409,
    en: 'Someone else has taken this box. Ask your friend for a new link.',
    ko: '다른 분이 먼저 받은 박스예요. 친구에게 새 링크를 부탁해 보세요.',
  },
  box_claim_limit: {
    status: 409,
    en: 'You can take {{limit}} shared boxes a day. Try this link again tomorrow.',
    ko: '공유받은 박스는 하루 {{limit}}개까지 받을 수 있어요. 내일 다시 열어 주세요.',
  },
} satisfies RefusalTable;

export const pointHints = {
  ends_before_start: {
    en: 'The end must come after the start.',
    ko: '종료는 시작보다 뒤여야 해요.',
  },
} satisfies HintTable;
