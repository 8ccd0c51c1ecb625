import type { HintTable, RefusalTable } from '../wording';

export const accountRefusals = {
  wrong_credentials: {
    status: 401,
    en: 'The phone number, e-mail or password is not right.',
    ko: '휴대폰 번호, 이메일 또는 비밀번호가 맞지 않아요.',
  },
  account_suspended: {
    status: 403,
    en: 'This account is suspended. Please contact support.',
    ko: '이용이 정지된 계정이에요. 고객센터로 문의해 주세요.',
  },
  wrong_password: { status: 403, en: 'That is not your password.', ko: '비밀번호가 맞지 않아요.' },
  contact_taken: {
    status: 409,
    en: 'An account already uses this phone number or e-mail. Sign in instead.',
    ko: '이미 가입된 휴대폰 번호 또는 이메일이에요. 로그인해 주세요.',
  },
  already_verified: {
    status: 409,
    en: 'Your identity is already verified.',
    ko: '이미 본인 인증을 마쳤어요.',
  },
  under_age: {
    status: 409,
    en: 'Members must be 19 or older.',
    ko: '만 19세 이상만 회원이 될 수 있어요.',
  },
  identity_failed: {
    status: 409,
    en: 'The bank could not match this name, birth date and account. Check them and try again.',
    ko: '이름, 생년월일, 계좌가 은행 정보와 달라요. 확인하고 다시 시도해 주세요.',
  },
  identity_taken: {
    status: 409,
    en: 'This person already has an account. Sign in to it, or reset its password.',
    ko: '이미 인증된 계정이 있어요. 그 계정으로 로그인하거나 비밀번호를 재설정해 주세요.',
  },
  reset_failed: {
    status: 409,
    en: 'The code is wrong or has expired. Check your bank statement, or start again.',
    ko: '코드가 틀렸거나 만료됐어요. 입금 내역을 확인하거나 처음부터 다시 해 주세요.',
  },
  deletion_refused: {
    status: 409,
    en: 'The account cannot be deleted while it has money, debts or business under way.',
    ko: '잔액, 미납금 또는 진행 중인 거래가 있어 탈퇴할 수 없어요.',
  },
  own_account: {
    status: 409,
    en: 'You cannot suspend your own account.',
    ko: '자기 계정은 정지할 수 없어요.',
  },
  clock_backwards: {
    status: 409,
    en: 'The clock only moves forward.',
    ko: '시계는 앞으로만 옮길 수 있어요.',
  },
  clock_too_far: {
    status: 400,
    en: 'The clock moves at most {{days}} days at a time.',
    ko: '시계는 한 번에 {{days}}일까지만 옮길 수 있어요.',
  },
} satisfies RefusalTable;

export const accountHints = {
  contact: {
    en: 'Enter a phone number or an e-mail address.',
    ko: '휴대폰 번호나 이메일을 입력해 주세요.',
  },
  email: {
    en: 'Enter an e-mail address, such as name@example.com.',
    ko: 'name@example.com처럼 입력해 주세요.',
  },
  phone: {
    en: 'Enter a Korean mobile number, such as 010-1234-5678.',
    ko: '010-1234-5678처럼 입력해 주세요.',
  },
  password: { en: 'Use 8 to 128 characters.', ko: '8~128자로 입력해 주세요.' },
  nickname: { en: 'Use 2 to 12 characters.', ko: '2~12자로 입력해 주세요.' },
  terms: { en: 'Accept the terms to go on.', ko: '약관에 동의해 주세요.' },
  bank: { en: 'Choose a bank (its three-digit code).', ko: '은행을 선택해 주세요.' },
  account_number: {
    en: 'An account number has 10 to 14 digits.',
    ko: '계좌번호는 숫자 10~14자리예요.',
  },
  reset_code: { en: 'The code has six digits.', ko: '코드는 숫자 6자리예요.' },
} satisfies HintTable;
