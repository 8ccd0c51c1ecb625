import { MAX_PICTURE_BASE64_LENGTH } from '@group-savings/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { Feed } from '@/features/community/components/Feed';
import { PostPage } from '@/features/community/components/PostPage';
import { WritePost } from '@/features/community/components/WritePost';
import { useDraft } from '@/features/community/draft';

import { fill, member, pass, press, renderScreen, unreachable } from './support';

const mockApply = jest.fn();

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));
// The editor's page needs a browser, where the browser tests run it.
jest.mock('@/features/community/editor/RichEditor', () => {
  const { View } = jest.requireActual('react-native');
  return function EditorStandIn({ ref, ...props }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ apply: mockApply }));
    return <View testID="editor" {...props} />;
  };
});

const page = (...items) => ({ items, nextCursor: null });
const post = {
  id: 'post',
  authorId: 'someone',
  nickname: '모으미',
  title: '<b>My plan</b>',
  excerpt: 'Read this',
  cover: '/pictures/one',
  likes: 2,
  commentCount: 0,
  hidden: false,
  liked: false,
  createdAt: '2027-01-11T01:00:00Z',
  layout: {
    links: ['https://example.com'],
    blocks: [
      { indent: 1, marker: '1.', spans: [{ text: 'Read ' }, { text: 'this', link: 0 }] },
      { indent: 0, spans: [], picture: { path: '/pictures/one', width: 60, height: 40 } },
    ],
  },
};
const reading = { getPost: post, listComments: page() };

test('the feed asks for articles in the reader’s language, and opens a post', async () => {
  const app = await renderScreen(<Feed />, { answers: { listPosts: page(post) }, language: 'ko' });
  await press('금융 정보', 'radio');
  expect(app.calls('listPosts').at(-1).query).toMatchObject({ kind: 'article', language: 'ko' });
  await press(/<b>My plan<\/b>/);
  expect(app.path()).toBe('/community/post');
});

test('a post opens its link, and a comment that fails stays in its box', async () => {
  const app = await renderScreen(<PostPage id="post" />, {
    answers: { ...reading, addComment: unreachable },
  });
  await press('this', 'link');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com');
  await fill('Write a comment', ' Thanks ');
  await press('Send');
  expect(app.calls('addComment')).toMatchObject([{ body: { body: 'Thanks' } }]);
  expect(screen.getByLabelText('Write a comment').props.value).toBe(' Thanks ');
});

test('an operator must say why a post is hidden', async () => {
  const app = await renderScreen(<PostPage id="post" />, {
    answers: { ...reading, getMe: { ...member, operator: true }, hidePost: null },
  });
  await press('Hide post');
  await press('Hide');
  await fill('Reason', 'An advert');
  await press('Hide');
  expect(app.calls('hidePost')).toMatchObject([{ body: { reason: 'An advert' } }]);
});

test('without photo access, the editor says how to allow it and still posts text', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const app = await renderScreen(<WritePost />, { answers: { createPost: post } });
  await fill('Title', 'Words');
  fireEvent(screen.getByTestId('editor'), 'change', '<p>Only</p>');
  await press('Add pictures');
  expect(screen.getByText(/choose Group Savings and allow Photos/)).toBeTruthy();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();

  const body = { title: 'Words', bodyHtml: '<p>Only</p>' };
  expect(useDraft.getState()).toEqual(body);
  await press('Post');
  expect(app.calls('createPost')).toMatchObject([{ body }]);
  expect(useDraft.getState()).toEqual({ title: '', bodyHtml: '' });
});

test('a photo is shrunk until it fits in 1 MB, then placed in the editor', async () => {
  let size = { width: 3000, height: 4000 };
  ImageManipulator.manipulate.mockReturnValue({
    resize: (smaller) => (size = smaller),
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async () => ({ base64: 'A'.repeat(size.width * size.height) }),
    }),
  });
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
  const app = await renderScreen(<WritePost />, {
    answers: { uploadPicture: { path: '/pictures/one' } },
  });
  await press('Add pictures');
  await pass();

  expect(size).toEqual({ width: 778, height: 1038 });
  expect(app.calls('uploadPicture')[0].body.base64.length).toBeLessThanOrEqual(
    MAX_PICTURE_BASE64_LENGTH
  );
  expect(mockApply.mock.calls).toEqual([[{ picture: '/pictures/one' }]]);
});
