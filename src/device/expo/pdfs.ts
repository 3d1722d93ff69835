import { once } from 'es-toolkit/function';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Pdfs } from '../devices';
import { loadFonts } from './fonts';
import { hasCode } from './has-code';
import { untilOpened } from './until-opened';

const A4_POINTS = { width: 595, height: 842 };

/** Emptied once a run, because another app may read a shared PDF after the sheet has closed. */
const pdfFolder = once(() => {
  const folder = new Directory(Paths.cache, 'pdfs');
  if (folder.exists) folder.delete();
  return folder;
});

export const pdfs: Pdfs = {
  fonts: () => loadFonts((uri) => new File(uri).base64()),

  async create(html, fileName) {
    // Android otherwise applies the phone's text size, and the rows overflow their pages.
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
    const folder = pdfFolder();
    folder.create({ idempotent: true });
    // expo-file-system leaves these unescaped in the file's address, which Android then refuses.
    const named = new File(folder, fileName.replace(/[[\]|^]/g, '-'));
    await new File(uri).move(named, { overwrite: true });
    return { uri: named.uri, fileName };
  },

  share: ({ uri, fileName }) =>
    untilOpened(
      shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName }),
    ),

  async print({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // This is how iOS says that the dialog was closed.
      if (!hasCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
