import { addDays, addMonths, daysBetween, monthOf, weekday } from '@group-savings/core';
import type { Day } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Loaded, Text } from '@/components';
import { useDates, useRead, useToday } from '@/hooks';

import { CheckIn } from './CheckIn';

const COLUMN = 'w-[14.28%] items-center py-0.5';

function DayCell({
  day,
  attended,
  isToday,
}: {
  day: Day;
  attended: boolean;
  isToday: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const stamp = {
    role: 'img',
    'aria-label': t('points.attendance.attended', { day: dates.day(day) }),
  } as const;
  const look = `${attended ? 'bg-brand' : ''} ${isToday ? 'border border-brand' : ''}`;
  return (
    <View className={COLUMN} {...(attended && stamp)}>
      <View className={`min-h-8 min-w-8 items-center justify-center rounded-full ${look}`}>
        <Text variant="label" bold={attended || isToday} tone={attended ? 'on-brand' : 'ink'}>
          {Number(day.slice(8))}
        </Text>
      </View>
    </View>
  );
}

function MonthGrid({
  month,
  today,
  attended,
}: {
  month: Day;
  today: Day;
  attended: Day[];
}): ReactNode {
  const { t } = useTranslation();
  const length = daysBetween(month, addMonths(month, 1));
  const days = Array.from({ length }, (_, index) => addDays(month, index));
  const headings = [
    ...t('points.attendance.weekdays').split(' '),
    ...Array<string>(weekday(month)).fill(''),
  ];
  return (
    <>
      <View className="flex-row flex-wrap">
        {headings.map((heading, index) => (
          <View key={index} aria-hidden className={COLUMN}>
            <Text variant="caption" tone="subtle">
              {heading}
            </Text>
          </View>
        ))}
        {days.map((day) => (
          <DayCell key={day} day={day} attended={attended.includes(day)} isToday={day === today} />
        ))}
      </View>
      <Text variant="label" tone="subtle" className="text-center">
        {t('points.attendance.days', { count: attended.length })}
      </Text>
    </>
  );
}

export function AttendanceCalendar(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const [monthsBack, setMonthsBack] = useState(0);
  const month = addMonths(today, -monthsBack);
  const shown = useRead('getAttendance', { query: { month } });
  const current = useRead('getAttendance', { query: { month: monthOf(today) } });

  return (
    <Card>
      <CheckIn checkedIn={current.data?.dates.includes(today) ?? false} />
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('points.attendance.earlier')}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Text variant="heading" className="flex-1 text-center">
          {dates.month(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('points.attendance.later')}
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </View>
      <Loaded query={shown}>
        {(read) => <MonthGrid month={month} today={today} attended={read.dates} />}
      </Loaded>
    </Card>
  );
}
