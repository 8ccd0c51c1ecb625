import { messageInput, MINUTE_MS } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Card, Composer, ListRow, Note, Screen } from '@/components';
import { useDates, usePaged, useRead, useService, useShapeForm } from '@/hooks';
import { copyText } from '@/services/share';

import { enqueue, useOutbox } from '../outbox';

import { Conversation } from './Conversation';

/** A tablet cannot dial, so it copies the number. */
function dial(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => copyText(phone));
}

function ClosedNotice(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const hours = useRead('getSupportHours', {}, { refetchInterval: MINUTE_MS }).data;
  if (hours?.chatOpen !== false) return null;
  const { chatOpensAt } = hours;
  return (
    <View className="px-4 py-2">
      <Note icon="clock-outline" title={t('support.closed.title')}>
        {t('support.closed.body', {
          day: dates.dayWithWeekday(chatOpensAt),
          time: dates.time(chatOpensAt),
        })}
      </Note>
    </View>
  );
}

export function SupportChat(): ReactNode {
  const { t } = useTranslation();
  const phone = useService()?.supportPhone;
  const history = usePaged('listMyMessages');
  const queue = useOutbox((outbox) => outbox.queue);
  const form = useShapeForm(messageInput, { body: '' });
  const call = phone ? () => dial(phone) : undefined;

  function send({ body }: { body: string }): void {
    enqueue(body);
    form.reset();
  }

  return (
    <Screen
      scroll={false}
      title={t('account.settings.chat')}
      unsaved={form.formState.isDirty}
      action={call && { icon: 'phone-outline', label: t('support.call', { phone }), onPress: call }}
      footer={<Composer form={form} label={t('support.message')} onSend={send} />}>
      <ClosedNotice />
      <Conversation
        history={history}
        queue={queue}
        otherName={t('support.name')}
        opening={
          <Card flush>
            <ListRow
              icon="chat-outline"
              title={t('support.greeting')}
              subtitle={t('support.chatHours')}
            />
            <ListRow
              icon="phone-outline"
              title={phone ? t('support.phone', { phone }) : t('support.noPhone')}
              subtitle={t('support.phoneHours')}
              onPress={call}
            />
          </Card>
        }
      />
    </Screen>
  );
}
