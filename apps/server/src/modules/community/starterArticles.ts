import type { Wording } from '@group-savings/core';

/** The last one is published last, so it heads the feed. */
export const STARTER_ARTICLES: { title: Wording; bodyHtml: Wording }[] = [
  {
    title: { en: 'Three checks before you send money', ko: '돈을 보내기 전에 확인할 세 가지' },
    bodyHtml: {
      en: `<p>Transfer scams work by hurrying you. A minute of checking stops most of them.</p>
<ol><li><strong>Take the account number from the app.</strong> Deposits go only to your own virtual account. Ignore any message which says that the account has changed.</li>
<li><strong>Never pay another member directly.</strong> Money sent to a person does not count as a deposit, and the assurance fund does not cover it.</li>
<li><strong>Keep passwords and codes to yourself.</strong> Support never asks for them, or for you to install another app.</li></ol>
<h2>If you have already sent it</h2>
<p>Call the police on <strong>112</strong>, or your bank, at once and ask them to freeze the receiving account. Keep the messages and the transfer receipt. The Financial Supervisory Service gives advice on <strong>1332</strong>.</p>`,
      ko: `<p>송금 사기는 서두르게 만드는 데서 시작해요. 1분만 확인해도 대부분 막을 수 있어요.</p>
<ol><li><strong>계좌번호는 앱에서 복사하세요.</strong> 납입금은 내 가상계좌로만 보내요. 계좌가 바뀌었다는 문자는 믿지 마세요.</li>
<li><strong>다른 회원에게 직접 보내지 마세요.</strong> 개인에게 보낸 돈은 납입으로 인정되지 않고, 보증 기금의 보호도 받지 못해요.</li>
<li><strong>비밀번호와 인증번호는 알려 주지 마세요.</strong> 고객센터는 이런 정보를 묻거나 다른 앱을 설치하라고 하지 않아요.</li></ol>
<h2>이미 보냈다면</h2>
<p>바로 <strong>112</strong>나 거래 은행에 전화해 지급정지를 요청하세요. 대화 내용과 이체 확인증은 지우지 말고 보관하세요. 금융감독원 <strong>1332</strong>에서 상담도 받을 수 있어요.</p>`,
    },
  },
  {
    title: { en: 'Build an emergency fund first', ko: '목돈보다 비상금이 먼저예요' },
    bodyHtml: {
      en: `<p>You cannot leave a stage once it runs, so keep some money that you can reach the same day. A common guide is <strong>three to six months of essential spending</strong>.</p>
<h2>Work out your figure</h2>
<ol><li>Add up a month of rent, food, transport, insurance and loan payments.</li>
<li>Multiply by three, or by six if your income varies. ₩1,500,000 a month gives ₩4,500,000 to ₩9,000,000.</li>
<li>Keep it in a separate instant-access account, and add to it on payday.</li></ol>
<h2>Then choose a deposit</h2>
<p>Pick an amount that you could still pay in your worst month, with a due day shortly after payday. The monthly budget filter in Stages shows only the positions that fit.</p>`,
      ko: `<p>스테이지는 시작되면 중간에 나갈 수 없어요. 그래서 바로 꺼내 쓸 돈을 따로 두는 게 좋아요. 흔히 <strong>필수 생활비의 3~6개월 치</strong>를 권해요.</p>
<h2>내 비상금 계산하기</h2>
<ol><li>한 달 주거비, 식비, 교통비, 보험료, 대출 상환액을 더해요.</li>
<li>3을 곱하고, 소득이 일정하지 않다면 6을 곱해요. 한 달 150만 원이면 450만~900만 원이에요.</li>
<li>입출금이 자유로운 별도 통장에 두고 월급날마다 채워요.</li></ol>
<h2>그다음에 납입금 정하기</h2>
<p>가장 빠듯한 달에도 낼 수 있는 금액을 고르고, 납입일은 월급날 직후로 잡으세요. 스테이지 탭에서 월 예산을 정하면 맞는 순번만 볼 수 있어요.</p>`,
    },
  },
  {
    title: {
      en: 'Why a 4% savings plan pays about 2%',
      ko: '연 4% 적금인데 이자는 왜 2%쯤일까요?',
    },
    bodyHtml: {
      en: `<p>Save ₩100,000 a month for a year at 4% and you might expect ₩48,000 of interest. You get <strong>₩26,000</strong> before tax.</p>
<h2>Each payment earns only while it is there</h2>
<ul><li>The first stays twelve months and earns ₩4,000.</li>
<li>The last stays one month and earns about ₩333.</li>
<li>On average the money stays six and a half months, so simple interest comes to about 2.2% of the ₩1,200,000 paid in.</li></ul>
<p>Banks in Korea normally withhold 15.4% of interest as tax, which leaves about ₩22,000.</p>
<h2>Compare in won</h2>
<p>For the same monthly amount and length, ask what you get back less all that you pay. In a stage, that figure is the <strong>net result</strong>. Weigh the risk too: a stage is not a bank deposit, and it is backed by the assurance fund, not by deposit insurance.</p>`,
      ko: `<p>연 4% 적금에 매달 10만 원씩 1년을 넣으면 이자가 48,000원일 것 같지만, 실제로는 세전 <strong>26,000원</strong>이에요.</p>
<h2>이자는 맡긴 기간만큼만 붙어요</h2>
<ul><li>첫 달에 넣은 돈은 12개월 동안 4,000원이 붙어요.</li>
<li>마지막 달에 넣은 돈은 1개월 동안 약 333원이 붙어요.</li>
<li>평균 6.5개월을 맡기는 셈이라, 단리 이자는 원금 120만 원의 약 2.2%예요.</li></ul>
<p>일반 과세라면 이자의 15.4%를 세금으로 떼고 약 22,000원이 남아요.</p>
<h2>금리보다 금액으로 비교하세요</h2>
<p>월 납입금과 기간이 같을 때, 받는 돈에서 내는 돈을 모두 뺀 금액을 비교해 보세요. 스테이지에서는 <strong>순손익</strong>이 그 금액이에요. 위험도 함께 보세요. 스테이지는 은행 예금이 아니어서 예금자 보호가 아닌 보증 기금으로 보호돼요.</p>`,
    },
  },
  {
    title: {
      en: 'Early, middle or late: which position suits you?',
      ko: '앞 순번과 뒤 순번, 나에게 맞는 자리는?',
    },
    bodyHtml: {
      en: `<p>Everyone in a stage receives the same payout. Your position decides when you get it and what you pay for it.</p>
<h2>₩1,000,000 over 10 months at 6%</h2>
<ul><li><strong>Position 1</strong> pays ₩102,250 a month and is paid in the first month. With the ₩10,000 fee, that costs ₩32,500.</li>
<li><strong>Position 7</strong> pays ₩99,250 a month. It costs ₩2,500 in all.</li>
<li><strong>Position 10</strong> pays ₩97,750 a month and ends ₩12,500 ahead.</li></ul>
<h2>Look at the true yearly rate</h2>
<p>With the fee, position 1 is like borrowing at 8.7% a year, and position 10 like saving at 3.3%. Set these beside what your bank offers. In a short or low-rate stage the fee can exceed every gain, so check the net result before you join.</p>`,
      ko: `<p>한 스테이지에서 받는 목돈은 모두 같아요. 언제 받고 얼마를 내는지는 순번이 정해요.</p>
<h2>100만 원, 10개월, 연 6%라면</h2>
<ul><li><strong>1번</strong>은 매달 102,250원을 내고 첫 달에 받아요. 보증료 10,000원을 합친 비용은 32,500원이에요.</li>
<li><strong>7번</strong>은 매달 99,250원을 내요. 비용은 모두 2,500원이에요.</li>
<li><strong>10번</strong>은 매달 97,750원을 내고 12,500원을 더 받아요.</li></ul>
<h2>실질 연이율을 보세요</h2>
<p>보증료까지 넣으면 1번은 연 8.7%로 빌리는 것과 같고, 10번은 연 3.3%로 모으는 것과 같아요. 거래 은행의 금리와 비교해 보세요. 기간이 짧거나 이율이 낮으면 보증료가 이익보다 클 수 있으니, 참여하기 전에 순손익을 꼭 확인하세요.</p>`,
    },
  },
];
