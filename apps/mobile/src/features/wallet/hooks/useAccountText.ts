import type { Withdrawal } from '@group-savings/core';
import { bankName } from '@group-savings/core';

import { useLanguage } from '@/hooks';

export function useAccountText(): (account: Withdrawal['bankAccount'] | undefined) => string {
  const language = useLanguage();
  return (account) => (account ? `${bankName(account.bank, language)} ${account.number}` : '');
}
