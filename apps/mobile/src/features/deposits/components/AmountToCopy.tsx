import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, IconButton } from '@/components';
import { copyText } from '@/services/share';
import type { Tone } from '@/theme/tones';

/** Copies bare digits, which is what banking apps take. */
export function AmountToCopy({ value, tone }: { value: number; tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mr-2 min-h-11 flex-row flex-wrap items-center justify-between">
      <Amount variant="hero" value={value} tone={tone} />
      {value > 0 && (
        <IconButton
          icon="content-copy"
          label={t('myStage.send.copyAmount')}
          onPress={() => copyText(String(value), t('myStage.send.amountCopied'))}
        />
      )}
    </View>
  );
}
