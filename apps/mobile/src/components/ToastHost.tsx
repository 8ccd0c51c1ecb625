import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastConfigParams } from 'react-native-toast-message';
import Toast from 'react-native-toast-message';

import { toast } from '@/services/toast';

import { Button } from './Button';
import { Icon, IconButton } from './Icon';
import { Text } from './Text';

type Params = ToastConfigParams<{ retry?: () => void }>;

const SHADOW = { boxShadow: '0 6px 24px rgba(15, 23, 42, 0.3)' };

function Message({ type, text1 = '', props: { retry }, hide }: Params): ReactNode {
  const { t } = useTranslation();
  const failed = type === 'error';
  useEffect(() => AccessibilityInfo.announceForAccessibility(text1), [text1]);
  return (
    // A success is narrow, so that the header's buttons stay within reach.
    <View
      role="alert"
      style={SHADOW}
      className={`min-h-12 flex-row items-center gap-2 rounded-2xl border border-line bg-card py-1 pl-4 ${failed ? 'w-[92%] max-w-lg pr-1' : 'max-w-[68%] pr-4'}`}>
      <Icon name={failed ? 'alert-circle' : 'check-circle'} tone={failed ? 'late' : 'gain'} />
      <Text variant="label" className="shrink grow py-2">
        {text1}
      </Text>
      {retry && (
        <Button
          compact
          variant="tonal"
          label={t('common.retry')}
          onPress={() => {
            hide();
            retry();
          }}
        />
      )}
      {failed && <IconButton icon="close" tone="subtle" label={t('common.close')} onPress={hide} />}
    </View>
  );
}

const draw = (params: Params): ReactNode => params.isVisible && <Message {...params} />;
const CONFIG = { success: draw, error: draw };

/** One stands at the root, and one in each open sheet, which would cover the root's. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  useEffect(() => toast.carryOver, []);
  return <Toast config={CONFIG} topOffset={top + 8} />;
}
