import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Chips,
  Dialog,
  Loaded,
  MemberLink,
  Page,
  PagedTable,
  refreshReads,
  RouteForm,
  TextField,
  useAddressParam,
  useChoice,
  usePaged,
  useSocketEvent,
  When,
} from '../kit';

import './social/social.css';

const VIEWS = ['waiting', 'all'] as const;

function ChatDialog({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const messages = usePaged('listChatMessages', { params: { id }, query: {} });
  const [answersSent, setAnswersSent] = useState(0);
  const [typed, setTyped] = useState(false);

  function emptyForm(): void {
    setAnswersSent(answersSent + 1);
    setTyped(false);
  }

  return (
    <Dialog
      title={messages.data?.pages[0]?.thread.nickname ?? t('common.loading')}
      onClose={() => (!typed || confirm(t('common.discard'))) && onClose()}>
      <Loaded query={messages}>
        {() => (
          <div role="log" aria-label={t('social.chats.messages')} tabIndex={0} className="messages">
            {messages.items.map((message) => (
              <div key={message.id} className={message.fromOperator ? 'ours' : undefined}>
                <p>{message.body}</p>
                <small>
                  <When time value={message.createdAt} />
                </small>
              </div>
            ))}
            {messages.hasNextPage && (
              <Button
                variant="text"
                label={t('common.more')}
                onClick={() => messages.fetchNextPage()}
              />
            )}
          </div>
        )}
      </Loaded>
      <div onInput={() => setTyped(true)}>
        <RouteForm
          key={answersSent}
          route="answerChat"
          params={{ id }}
          submitLabel={t('social.chats.send')}
          done={t('social.chats.sent')}
          onDone={emptyForm}>
          <TextField rows={3} name="body" label={t('social.chats.reply')} />
        </RouteForm>
      </div>
    </Dialog>
  );
}

export function Chats(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useChoice('view', VIEWS);
  const [openId, setOpenId] = useAddressParam('id');
  const chats = usePaged('listChats', { query: { view } });
  useSocketEvent('message:new', () => refreshReads(['listChats', 'listChatMessages']));

  return (
    <Page name="chats">
      <Chips
        label={t('common.status')}
        choices={VIEWS}
        labelOf={(choice) => t(choice === 'all' ? 'common.all' : 'social.chats.waiting')}
        value={view}
        onChange={setView}
      />
      <PagedTable
        query={chats}
        empty={t('social.chats.empty')}
        columns={[
          {
            title: t('common.member'),
            cell: (chat) => <MemberLink id={chat.userId} nickname={chat.nickname} />,
          },
          { title: t('social.chats.last'), cell: (chat) => chat.lastMessage.body },
          {
            title: t('common.date'),
            cell: (chat) => <When time value={chat.lastMessage.createdAt} />,
          },
          {
            title: t('common.status'),
            cell: ({ waiting }) => (
              <Badge
                label={t(waiting ? 'social.chats.waiting' : 'social.chats.answered')}
                tone={waiting ? 'owed' : 'gain'}
              />
            ),
          },
        ]}
        actions={(chat) => (
          <Button label={t('social.chats.answer')} onClick={() => setOpenId(chat.id)} />
        )}
      />
      {openId && <ChatDialog id={openId} onClose={() => setOpenId()} />}
    </Page>
  );
}
