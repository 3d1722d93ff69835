import type { Wording } from '@/i18n/wording';

import type { PaperWidth, Receipt } from './receipt';

/** Reaches both edges of the paper, so that a wrong width shows. */
export function testPage({ t }: Wording, shopName: string, width: PaperWidth): Receipt {
  return [
    { kind: 'centre', text: shopName, bold: true, large: true },
    { kind: 'centre', text: `${t('printer.testPrint')}, ${t('printer.millimetres', { width })}` },
    { kind: 'rule' },
    { kind: 'pair', left: t('printer.left'), right: t('printer.right'), bold: true },
    { kind: 'rule' },
    { kind: 'centre', text: t('printer.testLine') },
  ];
}
