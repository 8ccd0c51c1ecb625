import { bankName, groupDigits, koreanDay, signedWonText, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';

import { useDates, useLanguage } from '../services/language';

import type { Tone } from './layout';

interface WonProps {
  value: number;
  signed?: boolean;
  tone?: Tone;
}

export function Won({ value, signed, tone }: WonProps): ReactNode {
  return (
    <span className={`amount ${tone ?? ''}`}>{(signed ? signedWonText : wonText)(value)}</span>
  );
}

export function Points({ value }: { value: number }): ReactNode {
  return <span className="amount">{groupDigits(value)} P</span>;
}

/** A day or an instant as the calendar in Korea has it. */
export function When({ value, time }: { value?: string | null; time?: boolean }): ReactNode {
  const dates = useDates();
  if (!value) return '—';
  return (
    <time dateTime={value}>
      {koreanDay(value)}
      {time && ` ${dates.time(value)}`}
    </time>
  );
}

export function Badge({ label, tone = 'subtle' }: { label: string; tone?: Tone }): ReactNode {
  return <span className={`badge ${tone}`}>{label}</span>;
}

export function MemberLink({
  id,
  nickname,
}: {
  id: string | null;
  nickname: string | null;
}): ReactNode {
  return id ? <a href={`#/members?id=${id}`}>{nickname || id.slice(0, 8)}</a> : '—';
}

export function BankAccountText({
  bank,
  number,
}: {
  bank?: string | null;
  number?: string | null;
}): ReactNode {
  const language = useLanguage();
  return bank && number ? `${bankName(bank, language)} ${number}` : '—';
}
