import type { User } from '@group-savings/core';
import { mobileNumberText } from '@group-savings/core';

export function contactText({ phone, email }: User): string {
  return phone ? mobileNumberText(phone) : (email ?? '');
}
