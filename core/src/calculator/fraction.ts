import Big from 'big.js';

/** An exact value. Division waits until the end, so that 100 ÷ 3 × 3 is 100. */
export interface Fraction {
  top: Big;
  bottom: Big;
}

export function fraction(top: Big | number, bottom = 1): Fraction {
  return { top: Big(top), bottom: Big(bottom) };
}

export function add(a: Fraction, b: Fraction): Fraction {
  const top = a.top.times(b.bottom).plus(b.top.times(a.bottom));
  return { top, bottom: a.bottom.times(b.bottom) };
}

export function negate({ top, bottom }: Fraction): Fraction {
  return { top: top.neg(), bottom };
}

export function absolute({ top, bottom }: Fraction): Fraction {
  return { top: top.abs(), bottom: bottom.abs() };
}

export function multiply(a: Fraction, b: Fraction): Fraction {
  return { top: a.top.times(b.top), bottom: a.bottom.times(b.bottom) };
}

export function divide(a: Fraction, b: Fraction): Fraction {
  return multiply(a, { top: b.bottom, bottom: b.top });
}

/** Its division cuts digits off, so that the only rounding is the one asked for. */
const Cutting = Big();
Cutting.RM = Big.roundDown;

/** Rounds half up, and tells whether that changed the value. */
export function round({ top, bottom }: Fraction, places: number) {
  const number = Cutting(top).div(bottom).round(places, Big.roundHalfUp);
  return { number, isRounded: !number.times(bottom).eq(top) };
}

export const SHOWN_DECIMALS = 8;

/** A value as the calculator's display has it. */
export function shown(value: Fraction) {
  return round(value, SHOWN_DECIMALS);
}
