import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { plainCharacters } from './typing';

export const ADULT_AGE = 19;

/** A Korean mobile number as `01012345678`, however it was typed. Null for anything else. */
export function parseMobileNumber(typed: string): string | null {
  const parsed = parsePhoneNumberFromString(plainCharacters(typed), {
    defaultCountry: 'KR',
    extract: false,
  });
  const isMobile =
    parsed?.countryCallingCode === '82' && /^1(0\d|[16-9]\d?)\d{7}$/.test(parsed.nationalNumber);
  return isMobile ? `0${parsed.nationalNumber}` : null;
}

/** `010-1234-5678`. */
export function mobileNumberText(digits: string): string {
  return digits.replace(/^(\d{3})(\d+)(\d{4})$/, '$1-$2-$3');
}

// Hermes has no Intl.Segmenter: a flag, or a character with its marks, skin tones and joined parts.
const SEEN_CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

/** Counts characters as people see them. */
export function seenLength(text: string): number {
  return text.normalize('NFC').match(SEEN_CHARACTER)?.length ?? 0;
}
