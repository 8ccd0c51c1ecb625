import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';

import { PagedList, Screen, Sheet, Text } from '@/components';
import { usePaged } from '@/hooks';
import { serverAddress } from '@/services/address';

import { pass, renderScreen } from './support';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'groupsavings' } },
}));

const HEIGHT = 800;
const SYSTEM_BARS = 72;

function moveKeyboard(move, screenY) {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  return act(async () => {
    for (const phase of phases)
      DeviceEventEmitter.emit(`keyboard${phase}${move}`, { endCoordinates: { screenY } });
  });
}

function layOut(type, height) {
  const host = screen.UNSAFE_getByType(type).find((node) => typeof node.type === 'string');
  fireEvent(host, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height } } });
  return host;
}

afterEach(() => jest.restoreAllMocks());

test('a screen makes room for the keyboard, shows the field in use, and takes all the room back', async () => {
  await renderScreen(<Screen title="Form" />);
  const frame = layOut(KeyboardAvoidingView, HEIGHT);
  layOut(ScrollView, 300);
  const field = { top: 500, height: 56 };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_within, report) => report(0, field.top, 360, field.height),
  });

  await moveKeyboard('Show', HEIGHT - 320);
  expect(frame).toHaveStyle({ paddingBottom: 320 });
  const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(y).toBeLessThanOrEqual(field.top);
  expect(y + 300).toBeGreaterThan(field.top + field.height);

  await moveKeyboard('Hide', HEIGHT - SYSTEM_BARS);
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});

test("the phone's back button closes a sheet", async () => {
  const onClose = jest.fn();
  await renderScreen(<Sheet open title="Task" onClose={onClose} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [{ hostUri: '192.168.0.10:8081' }, 'http://192.168.0.10:4000/me'],
  [
    { hostUri: '192.168.0.10:8081', extra: { serverUrl: 'https://savings.example' } },
    'https://savings.example/me',
  ],
])('with %j, the server is at %s', (config, address) => {
  jest.replaceProperty(Constants, 'expoConfig', config);
  expect(serverAddress('/me')).toBe(address);
});

test('a list of 1,000 rows mounts only those near the screen', async () => {
  function Rows() {
    const query = usePaged('listEvents');
    return <PagedList query={query} empty={null} renderItem={({ id }) => <Text>Row {id}</Text>} />;
  }
  const items = Array.from({ length: 1000 }, (_, id) => ({ id }));
  await renderScreen(<Rows />, { answers: { listEvents: { items, nextCursor: null } } });

  fireEvent.scroll(await screen.findByText('Row 0'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 40_000 },
      contentSize: { width: 360, height: 80_000 },
      layoutMeasurement: { width: 360, height: HEIGHT },
    },
  });
  await pass(1000);
  expect(screen.queryByText('Row 0')).toBeNull();
  expect(screen.getAllByText(/^Row/).length).toBeLessThan(40);
});
