import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import groupBy from 'lodash/groupBy';

const MODULE = /(\.(android|ios|native|web))?\.([cm]?[jt]sx?|json)$/;

const filesIn = folder => readdirSync(folder, { recursive: true }).map(file => join(folder, file));

// Metro tries .json before .ts, where Jest, Vite and tsc take the .ts.
test('no two modules differ only by extension', () => {
  const files = [...readdirSync('.'), ...['src', 'preview', 'tools'].flatMap(filesIn)];
  const modules = files.filter(file => MODULE.test(file));
  const byImportPath = groupBy(modules, file => file.replace(MODULE, ''));
  expect(modules).toContain('App.tsx');
  expect(Object.values(byImportPath).filter(alike => alike.length > 1)).toEqual([]);
});
