import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe, useService } from '@/hooks';
import type { Tone } from '@/theme/tones';
import { GROUND_CLASS } from '@/theme/tones';

import type { Action } from './Button';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  action?: Action;
}

export function Note({
  tone = 'brand',
  icon = tone === 'late' ? 'alert-circle-outline' : 'information-outline',
  title,
  action,
  children,
}: Props): ReactNode {
  return (
    <View
      role={tone === 'late' ? 'alert' : undefined}
      className={`gap-3 rounded-2xl px-4 py-3 ${GROUND_CLASS[tone]}`}>
      <View className="flex-row gap-2">
        <Icon name={icon} tone={tone} size={20} />
        <View className="flex-1 gap-1">
          {title ? (
            <Text bold variant="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          {children ? (
            <Text variant="label" tone={title ? 'ink' : tone}>
              {children}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <Button compact variant="outlined" {...action} />}
    </View>
  );
}

/** Draws nothing once real partners are connected. */
export function SandboxNote(): ReactNode {
  const { t } = useTranslation();
  if (!useService()?.sandbox) return null;
  return (
    <Note tone="subtle" icon="flask-outline">
      {t('common.sandbox')}
    </Note>
  );
}

/** Shows its children to members. Others get the way to the identity check, which returns here. */
export function VerifyFirst({
  reason,
  children,
}: PropsWithChildren<{ reason?: string }>): ReactNode {
  const { t } = useTranslation();
  if (useMe().data?.verified !== false) return children;
  return (
    <Note
      icon="shield-lock-outline"
      title={t('common.verifyFirst.title')}
      action={{ label: t('common.verifyFirst.action'), onPress: () => router.push('/identity') }}>
      {reason ?? t('common.verifyFirst.body')}
    </Note>
  );
}
