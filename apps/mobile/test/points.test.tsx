import { screen } from '@testing-library/react-native';

import { BoxInvitation } from '@/features/points/components/BoxInvitation';
import { BoxShelf } from '@/features/points/components/BoxShelf';
import { PointsOverview } from '@/features/points/components/PointsOverview';
import { Vouchers } from '@/features/points/components/Vouchers';

import { member, press, refusal, renderScreen } from './support';

const at = '2027-01-11T01:00:00Z';
const page = (...items) => ({ items, nextCursor: null });

test('points show their history, with a refund named as one', async () => {
  const refund = { id: '2', type: 'shop', delta: 1200, balanceAfter: 1210, at };
  await renderScreen(<PointsOverview />, {
    answers: { listPointEntries: page(refund), getAttendance: { dates: [] } },
  });
  expect(await screen.findByText('Shop order, returned')).toBeTruthy();
  expect(screen.getByText('+1,200P')).toBeTruthy();
});

test('a voucher that costs too much says what is missing', async () => {
  const listVouchers = page({ id: 'coffee', name: 'Coffee', pointCost: 4500 });
  await renderScreen(<Vouchers />, {
    answers: { listVouchers, getMe: { ...member, pointBalance: 4000 } },
  });
  await press(/Coffee/);
  expect(await screen.findByText('You need 500P more.')).toBeTruthy();
  expect(screen.queryByText('Redeem')).toBeNull();
});

test('a friend’s box opens to the server’s prize and cannot be shared', async () => {
  const box = {
    id: 'gift',
    prizePoints: null,
    shareCode: null,
    sharedFromId: 'source',
    createdAt: at,
  };
  await renderScreen(<BoxShelf />, {
    answers: { listBoxes: page(box), openBox: { ...box, prizePoints: 30 } },
  });
  await press('Open');
  expect(await screen.findByText('You won 30P')).toBeTruthy();
  expect(screen.queryByText('Share')).toBeNull();
});

test('a link that someone else has used says so', async () => {
  await renderScreen(<BoxInvitation shareCode="abc" />, {
    answers: { claimBox: refusal('box_claimed') },
  });
  await press('Open the box');
  expect(await screen.findByText(/Someone else has taken this box/)).toBeTruthy();
});
