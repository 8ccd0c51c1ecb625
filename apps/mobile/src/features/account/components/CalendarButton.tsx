import type { DateTimePickerEvent } from '@react-native-community/datetimepicker';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { Button, IconButton, Sheet } from '@/components';
import { useLanguage, useScheme } from '@/hooks';

import type { CalendarProps } from '../calendar';

/** The phone's own date picker: a dialog on Android, and wheels in a sheet on iOS. */
export function CalendarButton({ day, onPick }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const scheme = useScheme();
  const [open, setOpen] = useState(false);

  const picker = {
    display: 'spinner' as const,
    // Read and written in the device's zone, so the day is the one on the wheels.
    value: dayjs(day).hour(12).toDate(),
    onChange: ({ type }: DateTimePickerEvent, date?: Date): void => {
      if (type === 'set') onPick(dayjs(date).format('YYYY-MM-DD'));
    },
  };

  const show = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(true);
  };

  const accept = (): void => {
    onPick(day);
    setOpen(false);
  };

  return (
    <>
      <IconButton
        icon="calendar-month-outline"
        tone="subtle"
        label={t('account.fields.calendar')}
        onPress={show}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('account.fields.birthDate')}
        footer={<Button label={t('common.done')} onPress={accept} />}>
        <DateTimePicker
          {...picker}
          locale={language}
          themeVariant={scheme}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
