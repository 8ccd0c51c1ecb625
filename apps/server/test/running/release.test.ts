import { generateDrizzleJson } from 'drizzle-kit/api';
import { expect, test } from 'vitest';

import shipped from '../../../../package.json';
import server from '../../package.json';

const tableFiles = import.meta.glob('../../src/**/tables.ts', { eager: true });
const snapshots = import.meta.glob('../../migrations/meta/*_snapshot.json', { eager: true });

const definitions = ({ tables, enums, sequences, views }) =>
  JSON.parse(JSON.stringify({ tables, enums, sequences, views }));

test('the migrations match the tables (`npm run migration` writes the next one)', () => {
  const declared = Object.values(tableFiles).flatMap((file) => Object.values(file));
  const wanted = generateDrizzleJson({ ...declared }, undefined, undefined, 'snake_case');
  const latest = Object.keys(snapshots).sort().at(-1)!;
  expect(definitions(snapshots[latest])).toEqual(definitions(wanted));
});

test('the package installs the library versions that the server is tested with', () => {
  expect(server.dependencies).toMatchObject(shipped.dependencies);
});
