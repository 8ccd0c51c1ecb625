import type { Audience } from '@group-savings/core';
import { AUDIENCES } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, Icon, Text } from '@/components';

import { AUDIENCE_LOOK } from '../audiences';

interface Props {
  value: Audience | undefined;
  onChange: (audience: Audience | undefined) => void;
}

export function AudienceTabs({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card flush className="p-1">
      <View role="radiogroup" aria-label={t('stages.list.goal')} className="flex-row flex-wrap">
        {[undefined, ...AUDIENCES].map((audience) => {
          const key = audience ?? 'all';
          const chosen = audience === value;
          return (
            <Pressable
              key={key}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(audience)}
              className={`min-w-[22%] grow items-center gap-0.5 rounded-xl px-1 py-2 active:opacity-70 ${chosen ? 'bg-brand' : ''}`}>
              <Icon
                name={AUDIENCE_LOOK[key].icon}
                tone={chosen ? 'on-brand' : AUDIENCE_LOOK[key].tone}
              />
              <Text bold variant="caption" tone={chosen ? 'on-brand' : 'ink'}>
                {t(`stages.audience.${key}.name`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Text variant="label" tone="subtle" className="px-3 py-2">
        {t(`stages.audience.${value ?? 'all'}.suits`)}
      </Text>
    </Card>
  );
}
