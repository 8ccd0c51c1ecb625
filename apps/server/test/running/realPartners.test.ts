import fastify from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';

import { issueVirtualAccount, verifyHolder } from '../../src/partners/bankIdentity';
import { allRoutes } from '../../src/platform/http/handler';
import { hasPostgres, sceneAt } from '../support';

import { newInstallation, runToEnd, startProcess } from './processes';

const REAL = {
  PARTNER_KEY: 'the key that the partner gave us',
  PARTNER_WEBHOOK_SECRET: 'the secret that signs its notices',
  SANDBOX_CLOCK: '',
};

async function withPartner() {
  const partner = fastify({ forceCloseConnections: true });
  const keysShown = new Set();
  partner.addHook('onRequest', async ({ headers }) => void keysShown.add(headers.authorization));
  partner.post(verifyHolder.path, async () => ({ personKey: 'one person' }));
  partner.post(issueVirtualAccount.path, async () => ({ bank: '020', number: '5550001112223' }));
  const PARTNER_URL = await partner.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => partner.close());
  return { real: { ...REAL, PARTNER_URL }, keysShown };
}

const refusedFor = (cause: string) => ({ code: 1, output: expect.stringContaining(cause) });

test('a real partner needs PostgreSQL', async () => {
  const env = { ...(await newInstallation()), ...(await withPartner()).real };
  expect(await runToEnd(env)).toEqual(refusedFor('PARTNER_URL also needs DATABASE_URL'));
});

describe.runIf(hasPostgres)('with a real partner', () => {
  test('there is no sandbox, no movable clock and no demo data', async () => {
    const sandbox = await newInstallation('PostgreSQL');
    const { real, keysShown } = await withPartner();
    const { url, greeting } = await startProcess({ ...sandbox, ...real }, '--demo');
    const { operator, newMember } = await sceneAt(url);
    expect(greeting).not.toMatch(/sandbox|demo/i);
    expect(await operator.call('getService')).toMatchObject({ sandbox: false, clockRuns: true });
    expect((await operator.call('findMembers')).items).toHaveLength(1);
    expect((await operator.call('listStages')).items).toEqual([]);
    expect((await operator.call('listProducts')).items).toEqual([]);

    const sandboxRoutes = Object.values(allRoutes).filter(({ path }) => path.includes('/sandbox'));
    expect(sandboxRoutes).toContain(allRoutes.moveClock);
    const { paths } = (await operator.request('GET', '/openapi.json')).body;
    expect(Object.keys(paths).join()).not.toContain('/sandbox');
    for (const { method, path } of sandboxRoutes) {
      expect((await operator.request(method, path)).status, path).toBe(404);
    }

    expect((await newMember()).user.virtualAccountNo).toBe('5550001112223');
    expect([...keysShown]).toEqual([`Bearer ${REAL.PARTNER_KEY}`]);
    expect(await runToEnd(sandbox)).toEqual(refusedFor('made with real partners'));
  });

  test("a sandbox's database is refused", async () => {
    const sandbox = await newInstallation('PostgreSQL');
    await startProcess(sandbox);
    const env = { ...sandbox, ...(await withPartner()).real };
    expect(await runToEnd(env)).toEqual(refusedFor('made with sandbox partners'));
  });
});
