import type { ServerModule } from '../module';

import { readAuditTrail } from './auditTrail';
import { ledgerCsv } from './ledgerCsv';
import { noteWalletPointCost, readToday } from './today';

export const operationsModule: ServerModule = {
  register(api, { db, clock }) {
    api.handle('getToday', () => readToday(db, clock.today()));
    api.handle('listAuditEntries', ({ query }) => readAuditTrail(db, query));
    api.handle('exportLedger', async ({ query: { firstDay, lastDay }, reply }) => {
      const csv = await ledgerCsv(db, firstDay, lastDay);
      reply.header(
        'content-disposition',
        `attachment; filename="ledger_${firstDay}_${lastDay}.csv"`
      );
      return csv;
    });
  },
  daily: { afterwards: noteWalletPointCost },
};
