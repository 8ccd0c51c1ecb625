import { and, eq, gt, ilike, sql } from 'drizzle-orm';
import * as z from 'zod';

import { found, literalPattern, onlyRow, readCursor, toPage } from '../../platform';
import type { Api } from '../../platform';
import type { Services } from '../module';

import { faqEntries } from './tables';

const allText = sql`concat_ws(' ', question ->> 'ko', question ->> 'en', answer ->> 'ko', answer ->> 'en')`;

export function registerFaqRoutes(api: Api, { db }: Services): void {
  api.handle('listFaq', async ({ query }) => {
    const words = query.search?.split(/\s+/) ?? [];
    const rows = await db
      .select()
      .from(faqEntries)
      .where(
        and(
          gt(faqEntries.serial, readCursor(query, z.int()) ?? 0),
          query.topic && eq(faqEntries.topic, query.topic),
          // Korean spacing varies: 연체이자 must find 연체 이자.
          ...words.map((word) =>
            ilike(sql`replace(${allText}, ' ', '')`, `%${literalPattern(word)}%`)
          )
        )
      )
      .orderBy(faqEntries.serial)
      .limit(query.limit + 1);
    return toPage(rows, query, ({ serial }) => serial);
  });

  api.handle('addFaqEntry', ({ body, commit }) =>
    commit(async (tx) => onlyRow(await tx.insert(faqEntries).values(body).returning()))
  );

  api.handle('reviseFaqEntry', ({ params, body, commit }) =>
    commit(async (tx) =>
      found(await tx.update(faqEntries).set(body).where(eq(faqEntries.id, params.id)).returning())
    )
  );

  api.handle('removeFaqEntry', ({ params, commit }) =>
    commit(async (tx) => {
      found(await tx.delete(faqEntries).where(eq(faqEntries.id, params.id)).returning());
    })
  );
}
