import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

const CLEAN = ['/src/device/expo/index.ts', '/node_modules/library/test/helper.js'];

function check(iosSources) {
  const folder = mkdtempSync(`${tmpdir()}/bundles-`);
  const write = (name, value) => writeFileSync(`${folder}/${name}`, JSON.stringify(value));
  write('metadata.json', { fileMetadata: { android: { bundle: 'a' }, ios: { bundle: 'i' } } });
  write('a.map', { sources: CLEAN });
  write('i.map', { sources: iosSources });
  const script = ['--import', 'tsx', 'scripts/check-phone-bundles.ts', folder];
  const { status, stderr } = spawnSync(process.execPath, script, { encoding: 'utf8' });
  rmSync(folder, { recursive: true });
  return { status, stderr };
}

test('clean bundles pass', () => {
  expect(check(CLEAN).status).toBe(0);
});

test.each([
  ['holds /dev/tray/store.ts', [...CLEAN, '/dev/tray/store.ts']],
  ['lacks /src/device/expo/index.ts', []],
])('a bundle that %s fails', (problem, sources) => {
  expect(check(sources)).toEqual({ status: 1, stderr: expect.stringContaining(problem) });
});
