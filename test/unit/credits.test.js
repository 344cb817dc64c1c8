import fs from 'node:fs';
import credits from '../../src/constants/credits.json';

test("the app credits every source of Lark's training audio", () => {
  const sources = fs
    .readFileSync('models/lark/MODEL.md', 'utf8')
    .split('\n')
    .filter(line => line.startsWith('| ') && !line.endsWith('| Licence |'))
    .map(line => line.slice(2, -2).replace('*', '').split(' | '));
  expect(sources).not.toEqual([]);
  expect(Object.values(credits).flat()).toEqual(
    expect.arrayContaining(sources),
  );
});
