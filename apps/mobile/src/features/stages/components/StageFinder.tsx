import { AUDIENCES, MAX_STAGE_NAME_LENGTH, wonText } from '@group-savings/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, Chip, EmptyState, PagedList, Screen, SearchPill, Text } from '@/components';
import { useDebounced, usePaged, useToday } from '@/hooks';

import type { Filters } from '../filters';
import { countFilters, filterQuery } from '../filters';
import { usePayoutDayText } from '../hooks/useHolidays';

import { AudienceTabs } from './AudienceTabs';
import { FilterSheet } from './FilterSheet';
import { StageOffer } from './StageOffer';

// One tap sets the filter that an audience thinks in.
const BY_NEED = { name: 'minPayout', amounts: [1_000_000, 3_000_000, 5_000_000] } as const;
const BY_BUDGET = {
  name: 'maxMonthlyDeposit',
  amounts: [100_000, 200_000, 300_000, 500_000],
} as const;

export function StageFinder(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const payoutDayText = usePayoutDayText(today);
  const params = useLocalSearchParams<{ audience?: string }>();
  const audience = AUDIENCES.find((known) => known === params.audience);
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [filtering, setFiltering] = useState(false);

  const search = useDebounced(typed.trim().slice(0, MAX_STAGE_NAME_LENGTH)) || undefined;
  const stages = usePaged('listStages', { query: { audience, search, ...filterQuery(filters) } });
  const shortcut = audience === 'quick' ? BY_NEED : BY_BUDGET;
  const number = countFilters(filters);
  const narrowed = number > 0 || search !== undefined;
  const create = { label: t('stages.create.title'), onPress: () => router.push('/stages/new') };

  function clear(): void {
    setTyped('');
    setFilters({});
  }

  const header = (
    <View className="-mb-3 gap-2">
      <AudienceTabs value={audience} onChange={(next) => router.setParams({ audience: next })} />
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow basis-[12rem]">
          <SearchPill value={typed} onChange={setTyped} label={t('stages.list.search')} />
        </View>
        <Button
          compact
          variant={number > 0 ? 'filled' : 'tonal'}
          icon="tune-variant"
          label={t(number > 0 ? 'stages.filters.counted' : 'stages.filters.title', { number })}
          onPress={() => setFiltering(true)}
        />
      </View>
      <View className="-mx-4">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled">
          <View className="flex-row items-center gap-2 px-4">
            <Text variant="label" tone="subtle">
              {t(`stages.filters.${shortcut.name}`)}
            </Text>
            {shortcut.amounts.map((amount) => {
              const selected = filters[shortcut.name] === amount;
              return (
                <Chip
                  key={amount}
                  label={wonText(amount)}
                  selected={selected}
                  onPress={() =>
                    setFilters({ ...filters, [shortcut.name]: selected ? undefined : amount })
                  }
                />
              );
            })}
          </View>
        </ScrollView>
      </View>
      <View className="-mr-3 -mt-1 flex-row flex-wrap items-center justify-between">
        <Text bold role="heading" aria-level={2}>
          {t(`stages.audience.${audience ?? 'all'}.order`)}
        </Text>
        <Button
          compact
          variant="text"
          label={t('stages.mine')}
          onPress={() => router.push('/stages/mine')}
        />
      </View>
    </View>
  );

  return (
    <Screen
      root
      scroll={false}
      title={t('common.tabs.stages')}
      action={{ icon: 'plus', ...create }}>
      <PagedList
        query={stages}
        header={header}
        renderItem={(stage) => (
          <StageOffer stage={stage} today={today} payoutDayText={payoutDayText} />
        )}
        empty={
          <>
            <EmptyState
              icon="account-group-outline"
              title={t('stages.list.empty')}
              body={narrowed ? t('stages.list.emptyFiltered') : undefined}
              action={create}
            />
            {narrowed && (
              <Button variant="text" label={t('stages.filters.clear')} onPress={clear} />
            )}
          </>
        }
      />
      {filtering && (
        <FilterSheet filters={filters} onApply={setFilters} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}
