import * as z from 'zod';

import type { RouteTable } from '../route';
import { idParams, operatorReason, requiredText } from '../shapes';

import { FAQ_TOPICS, faqEntryShape } from '.';

const faqWrite = {
  access: 'operator',
  body: z.object({
    topic: z.enum(FAQ_TOPICS, 'required'),
    question: z.object({ ko: requiredText(200), en: requiredText(200) }),
    answer: z.object({ ko: requiredText(2000), en: requiredText(2000) }),
  }),
  response: faqEntryShape,
} as const;

export const supportOperatorRoutes = {
  addFaqEntry: {
    ...faqWrite,
    method: 'POST',
    path: '/admin/faq',
    summary: 'Add a question',
    idempotent: true,
  },
  reviseFaqEntry: {
    ...faqWrite,
    method: 'PUT',
    path: '/admin/faq/:id',
    summary: 'Change a question or its answer',
    params: idParams,
  },
  removeFaqEntry: {
    method: 'POST',
    path: '/admin/faq/:id/remove',
    summary: 'Remove a question',
    access: 'operator',
    params: idParams,
    body: z.object({ reason: operatorReason }),
  },
} as const satisfies RouteTable;
