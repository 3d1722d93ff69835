import type { PdfFile, Pdfs } from '@/device/devices';
import type { Wording } from '@/i18n/wording';

import { fileNameOf } from './file-name';
import type { Paper } from './pager';
import { renderPaper } from './render';

export async function createPdf(
  pdfs: Pdfs,
  wording: Wording,
  paper: Paper,
  madeAt: number,
): Promise<PdfFile> {
  return pdfs.create(renderPaper(wording, paper, await pdfs.fonts(), madeAt), fileNameOf(paper));
}
