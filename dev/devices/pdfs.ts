import { fromByteArray } from 'base64-js';

import type { PdfFile, Pdfs } from '@/device/devices';
import { loadFonts } from '@/device/expo/fonts';

import { receive } from '../tray/store';
import { apiUrl } from './api-url';
import { failIfDiskFull } from './storage';

const MAX_FILE_NAME_BYTES = 255;

/** The address of each PDF's source, by the address of the PDF. */
const sources = new Map<string, string>();

async function readBase64(uri: string) {
  const response = await fetch(uri);
  return fromByteArray(new Uint8Array(await response.arrayBuffer()));
}

function hand(action: 'shared' | 'printed', { uri, fileName }: PdfFile) {
  const htmlUrl = sources.get(uri);
  if (!htmlUrl) throw new Error(`There is no PDF at ${uri}`);
  receive({ kind: 'pdf', action, fileName, url: uri, htmlUrl });
}

export const pdfs: Pdfs = {
  fonts: () => loadFonts(readBase64),

  async create(html, fileName) {
    failIfDiskFull();
    if (!/^[^/\0]+\.pdf$/.test(fileName) || new Blob([fileName]).size > MAX_FILE_NAME_BYTES) {
      throw new Error(`A phone cannot name a PDF "${fileName}"`);
    }
    // Not through the network stand-in, because a phone makes PDFs offline too.
    const body = new Blob([html], { type: 'text/plain;charset=utf-8' });
    const response = await fetch(`${apiUrl}/dev/pdf`, { method: 'POST', body });
    if (!response.ok) throw new Error(`Chromium made no PDF: ${await response.text()}`);
    const uri = URL.createObjectURL(await response.blob());
    sources.set(uri, URL.createObjectURL(body));
    return { uri, fileName };
  },

  share: async (file) => hand('shared', file),
  print: async (file) => hand('printed', file),
};
