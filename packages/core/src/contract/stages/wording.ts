import type { HintTable, RefusalTable } from '../wording';

export const stageRefusals = {
  in_arrears: {
    status: 409,
    en: 'You cannot take a position while in arrears. Repay them, and join once the repayment is confirmed.',
    ko: '미납금이 있으면 참여할 수 없어요. 미납금을 갚고 입금이 확인된 뒤에 참여해 주세요.',
  },
  already_joined: {
    status: 409,
    en: 'You already hold a position in this stage. To change it, leave first.',
    ko: '이미 참여한 스테이지예요. 순번을 바꾸려면 먼저 참여를 취소해 주세요.',
  },
  position_limit: {
    status: 409,
    en: 'You have reached the limit of 3 active positions. Leave a stage that has not started, or wait for one to end.',
    ko: '순번은 동시에 3개까지만 가질 수 있어요. 시작 전인 스테이지에서 나오거나 하나가 끝난 뒤에 참여해 주세요.',
  },
  position_taken: {
    status: 409,
    en: 'Someone else took that position first. Choose another.',
    ko: '다른 회원이 먼저 그 순번에 참여했어요. 다른 순번을 골라 주세요.',
  },
  not_recruiting: {
    status: 409,
    en: 'This stage is not recruiting. Choose one from the list of open stages.',
    ko: '모집 중인 스테이지가 아니에요. 목록에서 다른 스테이지를 골라 주세요.',
  },
  exposure_limit: {
    status: 409,
    en: 'Your payouts would run {{exposure}} ahead of your deposits, and the limit is {{limit}}. Choose a later position or a smaller stage.',
    ko: '낸 돈보다 먼저 받는 금액({{exposure}})이 한도({{limit}})를 넘어요. 더 뒤 순번이나 더 작은 스테이지를 골라 주세요.',
  },
  not_joined: {
    status: 409,
    en: 'You hold no position in this stage.',
    ko: '참여하지 않은 스테이지예요.',
  },
  stage_started: {
    status: 409,
    en: 'This stage has started, so its members stay to the end. If paying is hard, write to support.',
    ko: '이미 시작한 스테이지는 끝까지 함께해야 해요. 납입이 어렵다면 고객센터로 문의해 주세요.',
  },
  stage_has_members: {
    status: 409,
    en: 'Others have joined, so the stage stays open. You can still give up your own position.',
    ko: '다른 회원이 참여해서 스테이지를 취소할 수 없어요. 내 참여만 취소할 수 있어요.',
  },
  not_under_review: {
    status: 409,
    en: 'This stage is no longer waiting for review.',
    ko: '심사 대기 중인 스테이지가 아니에요.',
  },
} satisfies RefusalTable;

export const stageHints = {
  stage_months: { en: 'Choose 3 to 24 months.', ko: '3~24개월 중에서 골라 주세요.' },
  stage_payout: {
    en: 'Enter ₩100,000 to ₩10,000,000, in steps of ₩10,000.',
    ko: '10만 원부터 1,000만 원까지 1만 원 단위로 입력해 주세요.',
  },
  payout_range: {
    en: 'This is below the lowest payout that you asked for.',
    ko: '최소 목돈보다 작은 금액이에요.',
  },
  stage_rate: {
    en: 'Give the rate as a fraction from 0 to 0.15, in steps of 0.0001. 6% is 0.06.',
    ko: '이율은 0~0.15 사이에서 0.0001 단위로 입력해 주세요. 6%는 0.06이에요.',
  },
  stage_position: {
    en: 'Choose a position from 1 to the number of months.',
    ko: '1번부터 개월 수까지의 순번 중에서 골라 주세요.',
  },
  stage_consent: { en: 'Agree to the terms to join.', ko: '참여하려면 조건에 동의해 주세요.' },
  due_day: { en: 'Choose a day from 1 to 28.', ko: '1~28일 중에서 골라 주세요.' },
  start_month: {
    en: 'Give a month by its first day, such as 2027-03-01.',
    ko: '2027-03-01처럼 그 달의 1일로 입력해 주세요.',
  },
  start_month_closed: {
    en: 'Recruiting for that month has closed. Choose a later one.',
    ko: '모집 기간이 끝난 달이에요. 더 뒤의 달을 골라 주세요.',
  },
  start_month_far: {
    en: 'Choose a month at most twelve months away.',
    ko: '12개월 이내의 달을 골라 주세요.',
  },
} satisfies HintTable;
