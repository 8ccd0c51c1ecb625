export const members = {
  search: {
    en: 'Nickname, name, e-mail, phone or virtual account',
    ko: '닉네임, 이름, 이메일, 휴대폰, 가상계좌',
  },
  none: {
    en: 'No one matches. Try the start of a name, or a whole number.',
    ko: '일치하는 회원이 없어요. 이름의 앞부분이나 번호 전체로 찾아보세요.',
  },
  all: { en: 'All members', ko: '전체 회원' },
  nickname: { en: 'Nickname', ko: '닉네임' },
  contact: { en: 'Contact', ko: '연락처' },
  phone: { en: 'Phone', ko: '휴대폰' },
  birthDate: { en: 'Birth date', ko: '생년월일' },
  joined: { en: 'Signed up', ko: '가입일' },
  balances: { en: 'Balances and accounts', ko: '잔액과 계좌' },
  wallet: { en: 'Wallet', ko: '지갑' },
  prepaid: { en: 'Prepaid credit', ko: '선납금' },
  virtualAccount: { en: 'Virtual account', ko: '가상계좌' },
  bankAccount: { en: 'Bank account', ko: '출금 계좌' },
  standing: {
    verified: { en: 'Verified', ko: '인증 완료' },
    unverified: { en: 'Unverified', ko: '미인증' },
    operator: { en: 'Operator', ko: '운영자' },
    suspended: { en: 'Suspended', ko: '정지됨' },
    deleted: { en: 'Deleted', ko: '탈퇴' },
  },
  suspend: { en: 'Suspend', ko: '이용 정지' },
  suspendHint: {
    en: 'They are signed out at once and cannot sign in. Their deposits still fall due.',
    ko: '바로 로그아웃되고 다시 로그인할 수 없어요. 납입 일정은 그대로예요.',
  },
  restore: { en: 'Restore', ko: '정지 해제' },
  addOperator: { en: 'Add an operator', ko: '운영자 추가' },
  addOperatorHint: {
    en: 'An operator can do all that you can.',
    ko: '새 운영자도 같은 권한을 가져요.',
  },
};
