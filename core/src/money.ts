import Big from 'big.js';

/** What an entry adds to its contact's balance. A positive balance means "owes you". */
export function signedPaisa(entry: { type: 'credit' | 'payment'; amountPaisa: number }): number {
  return entry.type === 'credit' ? entry.amountPaisa : -entry.amountPaisa;
}

/** Quantity × unit amount, rounded once, half up, to the paisa. */
export function linePaisa(qty: number, unitPaisa: number): number {
  return Big(qty).times(unitPaisa).round(0, Big.roundHalfUp).toNumber();
}

/** Quantities have three decimals, and are added up as whole thousandths. */
export function toThousandths(quantity: number): number {
  return Math.round(quantity * 1000);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / 1000;
}
