import { koreanDay } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Action,
  Badge,
  Chips,
  Loaded,
  Table,
  TextField,
  useAddressParam,
  useDates,
  useRead,
} from '../../kit';

const yearOf = (day: string): string => day.slice(0, 4);

function HolidayYears({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [year = yearOf(today), chooseYear] = useAddressParam('year');
  return (
    <Loaded query={useRead('getHolidays')}>
      {({ days, provisionalFrom }) => (
        <>
          <div className="row spread">
            <Chips
              label={t('money.holidays.year')}
              choices={[...new Set(days.map(yearOf))]}
              labelOf={String}
              value={year}
              onChange={chooseYear}
            />
            <div className="row">
              {year >= yearOf(provisionalFrom) && (
                <Action
                  route="finalizeHolidays"
                  initial={{ year: Number(year) }}
                  label={t('money.holidays.finalize')}>
                  <p>{t('money.holidays.finalizeHint', { year })}</p>
                </Action>
              )}
              <Action route="addHoliday" variant="filled" label={t('money.holidays.add')}>
                <TextField
                  name="day"
                  type="date"
                  label={t('common.date')}
                  hint={t('money.holidays.hint')}
                />
              </Action>
            </div>
          </div>
          <Table
            rows={days.filter((day) => yearOf(day) === year).map((day) => ({ day }))}
            keyOf={({ day }) => day}
            empty={t('money.holidays.none')}
            columns={[
              { title: t('common.date'), cell: ({ day }) => dates.dayWithWeekday(day) },
              {
                title: t('common.status'),
                cell: ({ day }) =>
                  day < provisionalFrom ? (
                    <Badge label={t('money.holidays.final')} />
                  ) : (
                    <Badge tone="owed" label={t('money.holidays.expected')} />
                  ),
              },
            ]}
            actions={({ day }) =>
              day > today && (
                <Action
                  route="removeHoliday"
                  params={{ day }}
                  variant="danger"
                  label={t('common.delete')}
                  title={dates.fullDay(day)}>
                  <p>{t('money.holidays.hint')}</p>
                </Action>
              )
            }
          />
        </>
      )}
    </Loaded>
  );
}

export function Holidays(): ReactNode {
  return (
    <Loaded query={useRead('getService')}>
      {({ now }) => <HolidayYears today={koreanDay(now)} />}
    </Loaded>
  );
}
