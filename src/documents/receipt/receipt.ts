/** The paper's width in millimetres. */
export type PaperWidth = 58 | 80;

export interface TextStyle {
  bold?: boolean;
  large?: boolean;
}

/** Text wraps at words, and a line break in it starts a new line. */
export type ReceiptLine =
  | ({ kind: 'left' | 'centre'; text: string } & TextStyle)
  | ({ kind: 'pair'; left: string; right: string } & TextStyle)
  | { kind: 'rule' };

/** What a thermal printer prints, from top to bottom. */
export type Receipt = ReceiptLine[];
