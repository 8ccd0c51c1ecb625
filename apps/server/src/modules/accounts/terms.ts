import type { Language } from '@group-savings/core';

interface Terms {
  title: string;
  sections: [heading: string, text: string][];
}

const TERMS: Record<Language, Terms> = {
  en: {
    title: 'Group Savings terms of use',
    sections: [
      [
        'Members',
        'A member is 19 or older, has passed the identity check and has one account. A member may hold three positions at a time, and one in any stage.',
      ],
      [
        'Stages',
        'A stage runs once every position is taken. Until then you may leave at no cost. From then on you owe every monthly deposit, also after you have received your payout. A stage that is not full 14 days before its start month is cancelled.',
      ],
      [
        'What you pay',
        'Your deposit is the one in the table that you agreed to when you joined. It is due at 23:59 Korea time on the due day. The assurance fee in that table is paid once, with the first deposit.',
      ],
      [
        'Paying late',
        'An unpaid deposit bears 0.05% a day. On the payout day the assurance fund pays what is missing, and you then owe it to the fund. While you are in arrears your payout is held, you cannot take a new position, and as much of your wallet as you owe cannot be withdrawn or spent. A payout still held when its stage ends is set against your arrears.',
      ],
      [
        'Payouts',
        'A payout goes to your wallet on the third business day after that month’s due day. You can withdraw it to your own bank account.',
      ],
      [
        'Points and the shop',
        'A point is worth ₩1 in the shop and for vouchers, and cannot be withdrawn. Shipping is free. You can cancel a paid order until it ships.',
      ],
      [
        'Community',
        'You answer for what you post. A post is hidden when five members report it or an operator hides it.',
      ],
      [
        'Your details',
        'We keep your contact, name, birth date, bank account and delivery address to run the service, and pass to the bank and the card gateway what they need. Other members see your nickname, your on-time record and, in a stage that you share, whether you have paid. Deleting your account erases your personal details; the records of money are kept, as is a one-way code that stops an event from paying one person twice.',
      ],
    ],
  },
  ko: {
    title: 'Group Savings 이용약관',
    sections: [
      [
        '회원',
        '만 19세 이상이고 본인 인증을 마친 분이 회원이며, 계정은 한 사람에 하나예요. 순번은 동시에 3개까지, 한 스테이지에서는 1개만 가질 수 있어요.',
      ],
      [
        '스테이지',
        '모든 순번이 차면 스테이지가 시작돼요. 그 전에는 비용 없이 나갈 수 있어요. 시작된 뒤에는 목돈을 받은 뒤에도 매달 납입금을 끝까지 내야 해요. 시작 월 14일 전까지 다 차지 않은 스테이지는 취소돼요.',
      ],
      [
        '내는 돈',
        '납입금은 참여할 때 동의한 표의 금액이고, 납입일 23:59(한국 시간)까지 내야 해요. 표에 적힌 보증료는 첫 납입금과 함께 한 번만 내요.',
      ],
      [
        '연체',
        '내지 않은 납입금에는 하루 0.05%의 연체 이자가 붙어요. 지급일까지 모자란 금액은 보증 기금이 대신 내고, 회원은 그 금액을 기금에 갚아야 해요. 미납금이 있는 동안에는 목돈 지급이 보류되고, 새 순번에 참여할 수 없으며, 지갑에서 미납금만큼은 출금하거나 쓸 수 없어요. 스테이지가 끝날 때까지 보류된 목돈은 미납금과 상계돼요.',
      ],
      [
        '목돈 지급',
        '목돈은 그달 납입일로부터 3영업일째에 지갑으로 들어와요. 본인 명의 계좌로 출금할 수 있어요.',
      ],
      [
        '포인트와 쇼핑',
        '1포인트는 쇼핑과 상품권 교환에서 1원으로 쓰이며 출금할 수 없어요. 배송비는 무료예요. 결제한 주문은 발송 전까지 취소할 수 있어요.',
      ],
      [
        '커뮤니티',
        '게시글의 책임은 작성자에게 있어요. 회원 5명이 신고하거나 운영자가 숨긴 글은 보이지 않아요.',
      ],
      [
        '개인정보',
        '서비스 운영을 위해 연락처, 이름, 생년월일, 계좌, 배송지를 보관하고, 은행과 결제사에는 필요한 정보만 전달해요. 다른 회원에게는 닉네임과 제때 납입한 기록, 같은 스테이지에서의 납입 여부만 보여요. 탈퇴하면 개인정보는 지워지고 거래 기록은 보관돼요. 이벤트 중복 참여를 막기 위한 복원할 수 없는 식별값도 남아요.',
      ],
    ],
  },
};

export function termsPage(language: Language): string {
  const { title, sections } = TERMS[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>
  body { font: 1rem/1.6 system-ui, sans-serif; max-width: 40rem; margin: auto; padding: 1rem; word-break: keep-all }
  h1 { font-size: 1.5rem } h2 { font-size: 1.1rem; margin: 1.5rem 0 0 } p { margin: 0.25rem 0 }
</style>
<main>
<h1>${title}</h1>
${sections.map(([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`).join('\n')}
</main>
</html>`;
}
