import { messageInput } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer, Screen } from '@/components';
import { usePaged, useShapeForm, useWrite } from '@/hooks';

import { Conversation } from './Conversation';

export function AnswerChat({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const history = usePaged('listChatMessages', { params: { id }, query: {} });
  const form = useShapeForm(messageInput, { body: '' });
  const answer = useWrite('answerChat', {
    form,
    refreshes: ['listChatMessages'],
    onSuccess: () => form.reset(),
  });
  const thread = history.firstPage?.thread;
  const title = thread?.nickname ?? t('support.desk.title');

  return (
    <Screen
      scroll={false}
      title={title}
      unsaved={form.formState.isDirty}
      footer={
        thread && (
          <Composer
            form={form}
            label={t('support.desk.reply')}
            write={answer}
            onSend={(body) => answer.send({ params: { id }, body })}
          />
        )
      }>
      <Conversation asOperator history={history} otherName={title} />
    </Screen>
  );
}
