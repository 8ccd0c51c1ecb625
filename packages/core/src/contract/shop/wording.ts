import { MAX_LINE_QTY, MAX_ORDER_LINES, MIN_CARD_WON } from '../../rules/shop';
import type { HintTable, RefusalTable } from '../wording';

const cardMinimum = {
  en: `A card cannot pay less than ₩${MIN_CARD_WON}. Change the points, or pay from the wallet.`,
  ko: `카드는 ${MIN_CARD_WON}원부터 결제할 수 있어요. 포인트를 조정하거나 지갑으로 결제해 주세요.`,
};

export const shopRefusals = {
  out_of_stock: {
    status: 409,
    en: 'There is not enough stock of {{name}} ({{stock}} left).',
    ko: '{{name}}의 재고가 부족해요. (남은 수량 {{stock}}개)',
  },
  option_unavailable: {
    status: 409,
    en: '{{name}} does not come in that option. Choose another.',
    ko: '{{name}}에 없는 옵션이에요. 다른 옵션을 골라 주세요.',
  },
  price_changed: {
    status: 409,
    en: '{{name}} now costs {{priceText}}. Nothing was charged. Check the new total.',
    ko: '{{name}}의 가격이 바뀌어 결제하지 않았어요. 새 가격 {{priceText}}을 확인해 주세요.',
  },
  card_minimum: { status: 409, ...cardMinimum },
  order_not_payable: {
    status: 409,
    en: 'This order is no longer waiting for payment.',
    ko: '결제를 기다리는 주문이 아니에요.',
  },
  order_not_cancellable: {
    status: 409,
    en: 'Only a paid order that has not shipped can be cancelled.',
    ko: '결제를 마치고 발송되기 전인 주문만 취소할 수 있어요.',
  },
  order_moved_on: {
    status: 409,
    en: 'The order’s status does not allow this. Look at it again.',
    ko: '지금 주문 상태에서는 할 수 없어요. 상태를 다시 확인해 주세요.',
  },
  buyer_deleted: {
    status: 409,
    en: 'The buyer has deleted their account, so there is no wallet to refund.',
    ko: '구매자가 탈퇴해서 환불받을 지갑이 없어요.',
  },
} satisfies RefusalTable;

export const shopHints = {
  card_number: {
    en: 'Check the card number: a digit is missing or wrong.',
    ko: '카드 번호에 빠지거나 틀린 숫자가 있어요.',
  },
  card_expiry: {
    en: 'Enter the month, then the year: MM/YY.',
    ko: '월/년(MM/YY) 순서로 입력해 주세요.',
  },
  card_expired: { en: 'This card has expired.', ko: '유효기간이 지난 카드예요.' },
  card_cvc: { en: 'Enter the 3 or 4 digits.', ko: '숫자 3~4자리를 입력해 주세요.' },
  below_card_minimum: cardMinimum,
  postal_code: { en: 'A postal code has five digits.', ko: '우편번호는 숫자 5자리예요.' },
  quantity: {
    en: `Order 1 to ${MAX_LINE_QTY} units.`,
    ko: `1~${MAX_LINE_QTY}개까지 주문할 수 있어요.`,
  },
  order_lines: {
    en: `An order holds 1 to ${MAX_ORDER_LINES} different items.`,
    ko: `한 번에 1~${MAX_ORDER_LINES}가지 상품을 주문할 수 있어요.`,
  },
  points_over_total: {
    en: 'That is more points than the order costs.',
    ko: '주문 금액보다 많은 포인트는 쓸 수 없어요.',
  },
  points_over_balance: {
    en: 'That is more points than you have.',
    ko: '보유한 포인트보다 많아요.',
  },
  product_picture: {
    en: 'Use up to ten pictures that were uploaded here.',
    ko: '여기에 올린 사진을 10장까지 쓸 수 있어요.',
  },
} satisfies HintTable;
