import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { AnswerChat } from '@/features/support/components/AnswerChat';
import { ChatDesk } from '@/features/support/components/ChatDesk';
import { Faq } from '@/features/support/components/Faq';
import { SupportChat } from '@/features/support/components/SupportChat';
import { useChatDelivery } from '@/features/support/hooks/useChatDelivery';
import { keepSocketOpen } from '@/services/socket';

import { fakeSockets, fill, pass, press, renderScreen, service } from './support';

const page = (...items) => ({ items, nextCursor: null });
const message = {
  id: 'm1',
  clientId: 'c1',
  fromOperator: false,
  body: 'Hello',
  createdAt: '2027-01-16T02:00:00Z',
};
const thread = { id: 'chat', nickname: '모으미', waiting: true, lastMessage: message };

function LiveChat() {
  useEffect(() => keepSocketOpen(), []);
  useChatDelivery();
  return <SupportChat />;
}

test('the queue goes one message at a time, resends what fails and steps over what is refused', async () => {
  const sockets = fakeSockets();
  await renderScreen(<LiveChat />, { answers: { listMyMessages: page() } });
  for (const text of ['one', 'two', 'three']) {
    await fill('Write a message', text);
    await press('Send');
  }
  expect(screen.getAllByText('Waiting to send')).toHaveLength(3);
  const socket = sockets.at(-1);
  const sent = () => socket.sent.map(({ data }) => data);
  expect(sent()).toEqual([]);

  await socket.receive('ready');
  const [first] = sent();
  await socket.receive('error', { code: 'server_error', clientId: first.clientId });
  await pass(5000);
  expect(sent()).toEqual([first, first]);

  await socket.receive('message:new', { ...message, ...first });
  await socket.receive('error', { code: 'bad_input', clientId: sent()[2].clientId });
  expect(sent().map(({ body }) => body)).toEqual(['one', 'one', 'two', 'three']);
  await press('Delete');
  expect(screen.queryByText('two')).toBeNull();
});

test('out of hours, chat says when it opens and offers the phone number', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(<SupportChat />, {
    answers: {
      listMyMessages: page(message),
      getService: { ...service, supportPhone: '02-000-0000' },
      getSupportHours: { chatOpen: false, chatOpensAt: '2027-01-18T04:00:00Z' },
    },
  });
  expect(await screen.findByText(/back on Mon 18 January at 13:00/)).toBeTruthy();
  await press('Call 02-000-0000');
  expect(openURL).toHaveBeenCalledWith('tel:020000000');
});

test('an operator opens a waiting chat', async () => {
  const app = await renderScreen(<ChatDesk />, { answers: { listChats: page(thread) } });
  await press(/모으미/);
  expect(app.path()).toBe('/me/chat/chat');
});

test('an operator’s reply is sent and its box emptied', async () => {
  const app = await renderScreen(<AnswerChat id="chat" />, {
    answers: { listChatMessages: { ...page(message), thread }, answerChat: message },
  });
  await fill('Write a reply', 'Good morning');
  await press('Send');
  expect(app.calls('answerChat')).toMatchObject([
    { params: { id: 'chat' }, body: { body: 'Good morning' } },
  ]);
  expect(screen.getByLabelText('Write a reply').props.value).toBe('');
});

test('a question opens to its answer in the reader’s language', async () => {
  const entry = {
    id: 'q',
    question: { ko: '보증료는요?', en: 'The fee?' },
    answer: { ko: '1%예요.', en: 'It is 1%.' },
  };
  await renderScreen(<Faq />, { answers: { listFaq: page(entry) }, language: 'ko' });
  expect(screen.queryByText('1%예요.')).toBeNull();
  await press('보증료는요?');
  expect(screen.getByText('1%예요.')).toBeTruthy();
});
