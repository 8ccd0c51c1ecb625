import { date, pgTable } from 'drizzle-orm/pg-core';

export const holidays = pgTable('holidays', { day: date().primaryKey() });
