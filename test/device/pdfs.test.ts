import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { pdfs } from '@/device/expo/pdfs';

import { files } from './memory-files';

jest.mock('expo-file-system', () => jest.requireActual('./memory-files'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/device/expo/fonts', () => ({}));

const file = { uri: 'file:///cache/pdfs/a.pdf', fileName: 'a.pdf' };

printToFileAsync.mockImplementation(async ({ html }) => {
  files.set('file:///cache/random.pdf', html);
  return { uri: 'file:///cache/random.pdf' };
});

test('a PDF is A4 at a fixed text size, takes its name, and replaces only its namesake', async () => {
  await pdfs.create('old', 'রহিম.pdf');
  await pdfs.create('other', 'করিম [বাজার].pdf');
  const { uri } = await pdfs.create('new', 'রহিম.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'new',
    width: 595,
    height: 842,
    textZoom: 100,
  });
  expect(uri).toBe('file:///cache/pdfs/রহিম.pdf');
  expect([...files.values()]).toEqual(['new', 'other']);
});

test('sharing ends though the sheet never answers, and reports a sheet that cannot open', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  await pdfs.share(file);
  expect(shareAsync.mock.lastCall).toMatchObject([file.uri, { mimeType: 'application/pdf' }]);

  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(pdfs.share(file)).rejects.toThrow('Failed to share');
});

test('closing the print dialog is no error, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(pdfs.print(file)).resolves.toBeUndefined();

  printAsync.mockRejectedValueOnce(new Error('Printing job encountered an error'));
  await expect(pdfs.print(file)).rejects.toThrow('Printing job');
});
