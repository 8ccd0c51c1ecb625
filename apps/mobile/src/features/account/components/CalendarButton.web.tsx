import type { ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';

import type { CalendarProps } from '../calendar';

/** The browser's own date picker. */
export function CalendarButton({ day, onPick }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <input
        ref={input}
        type="date"
        value={day}
        onChange={({ target }) => onPick(target.value)}
        style={{ position: 'absolute', right: 0, visibility: 'hidden' }}
      />
      <IconButton
        icon="calendar-month-outline"
        tone="subtle"
        label={t('account.fields.calendar')}
        onPress={() => input.current?.showPicker()}
      />
    </>
  );
}
