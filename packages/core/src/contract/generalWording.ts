import type { HintTable, RefusalTable } from './wording';

export const generalRefusals = {
  bad_input: { status: 400, en: 'Check what you entered.', ko: '입력한 내용을 확인해 주세요.' },
  unauthorized: { status: 401, en: 'Please sign in.', ko: '로그인해 주세요.' },
  forbidden: { status: 403, en: 'This account may not do that.', ko: '이 계정에는 권한이 없어요.' },
  not_found: { status: 404, en: 'We could not find that.', ko: '찾을 수 없어요.' },
  not_verified: {
    status: 409,
    en: 'This is for verified members. Finish the identity check first.',
    ko: '본인 인증을 마친 회원만 이용할 수 있어요. 먼저 본인 인증을 해 주세요.',
  },
  idempotency_conflict: {
    status: 409,
    en: 'This request key was already used with different details.',
    ko: '같은 요청 키가 다른 내용으로 이미 사용됐어요.',
  },
  insufficient_balance: {
    status: 409,
    en: 'The balance is too low for this.',
    ko: '잔액이 부족해요.',
  },
  insufficient_points: {
    status: 409,
    en: 'You do not have enough points.',
    ko: '포인트가 부족해요.',
  },
  too_large: { status: 413, en: 'That is too large to send.', ko: '보내기에는 너무 커요.' },
  rate_limited: {
    status: 429,
    en: 'Too many tries. Wait a little and try again.',
    ko: '시도가 너무 많아요. 잠시 기다린 뒤 다시 해 주세요.',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    ko: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
  },
  partner_unreachable: { status: 503, en: 'Try again later', ko: '잠시 후 다시 시도해 주세요' },
} satisfies RefusalTable;

export const generalHints = {
  invalid: { en: 'Check this value.', ko: '값을 확인해 주세요.' },
  json: { en: 'Send valid JSON.', ko: '올바른 JSON을 보내 주세요.' },
  encoding: { en: 'Send the text as UTF-8.', ko: 'UTF-8 인코딩으로 보내 주세요.' },
  required: { en: 'Fill this in.', ko: '입력해 주세요.' },
  too_long: { en: 'This is too long.', ko: '너무 길어요.' },
  too_large: { en: 'This is too large.', ko: '너무 큰 값이에요.' },
  amount: { en: 'Enter a whole amount, such as 10,000.', ko: '10,000처럼 정수로 입력해 주세요.' },
  date: {
    en: 'Enter a real date with the four-digit year first, such as 1990-03-05.',
    ko: '1990-03-05처럼 네 자리 연도부터 입력해 주세요.',
  },
  instant: {
    en: 'Give a date and time with its offset, such as 2027-03-05T23:40:00+09:00.',
    ko: '2027-03-05T23:40:00+09:00처럼 날짜, 시각, 시간대를 함께 입력해 주세요.',
  },
} satisfies HintTable;
