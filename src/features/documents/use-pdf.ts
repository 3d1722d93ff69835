import type { PdfFile } from '@/device/devices';
import { createPdf } from '@/documents/paper/create-pdf';
import type { Paper } from '@/documents/paper/pager';
import { useTask } from '@/hooks/use-task';
import type { Wording } from '@/i18n/wording';
import { useDevices, useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

/** The two things that a user does with a PDF. A failure is shown to the user. */
export function usePdfActions(getFile: () => PdfFile | Promise<PdfFile>) {
  const { pdfs } = useDevices();
  const [share, isSharing] = useTask(async () => pdfs.share(await getFile()));
  const [print, isPrinting] = useTask(async () => pdfs.print(await getFile()));
  return { share, print, isSharing, isPrinting };
}

export type PdfActions = ReturnType<typeof usePdfActions>;

/** Shares or prints a document, which is composed afresh at each tap. */
export function usePdf(compose: (wording: Wording) => Paper | Promise<Paper>): PdfActions {
  const { pdfs } = useDevices();
  const { store } = useSession();
  const wording = useWording();
  return usePdfActions(async () => createPdf(pdfs, wording, await compose(wording), store.now()));
}
