import { PLAIN_STAGE } from '../apps/server/test/support/stages';

import { button, carryOut, expect, openConsole, rowWith, seen, test } from './support';

test('an operator rejects, approves and fills stages, and sets the exposure limit', async ({
  page,
  server,
}) => {
  const creator = await server.newMember();
  const create = (terms) => creator.call('createStage', { body: { ...PLAIN_STAGE, ...terms } });
  const dear = await create({ name: 'Dear', annualRate: 0.15 });
  await create({ name: 'Fair' });

  await openConsole(page, server.operator, `stages?id=${dear.id}`);
  await expect(page.getByRole('dialog')).toContainText(/pays 27.5% a year.*₩101,250/);
  await button(page, 'Close').click();
  await expect(rowWith(page, 'Over 20%')).toContainText('Dear');
  await carryOut(rowWith(page, 'Dear'), 'Reject', { Reason: 'Over the cap.' });
  await carryOut(rowWith(page, 'Fair'), 'Approve');

  await carryOut(page, 'Change the limit', { 'Exposure limit': '₩50,000', Reason: 'Caution' });
  await expect(seen(page, '₩50,000')).toBeVisible();
  await carryOut(page, 'Change the limit', { 'Exposure limit': '', Reason: 'Too tight' });

  await button(page, 'Recruiting').click();
  await carryOut(rowWith(page, 'Fair'), 'Fill with demo members');
  expect((await creator.call('listMyStages')).items).toMatchObject([
    { name: 'Fair', status: 'running' },
    { name: 'Dear', rejectionReason: 'Over the cap.' },
  ]);
});
