import Big from 'big.js';

import { getNationalNumber } from '../../domain/phone';

const MINUS_SIGN = '−';

/** Groups digits the Indian way, as in 1,23,456.50. Without `decimalPlaces`, trailing zeros are dropped. */
export function formatNumber(value: Big.BigSource, decimalPlaces?: number): string {
  const number = new Big(value);
  const [integerPart = '', fractionPart] = number.abs().toFixed(decimalPlaces).split('.');
  const groupedPart = integerPart.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return `${number.lt(0) ? MINUS_SIGN : ''}${groupedPart}${fractionPart ? `.${fractionPart}` : ''}`;
}

export function formatRupees(value: Big.BigSource, decimalPlaces = 2): string {
  return formatNumber(value, decimalPlaces).replace(/\d/, '₹$&');
}

/** Formats an E.164 number as +91 98220 12345. */
export function formatPhoneNumber(phoneNumber: string): string {
  return `+91 ${getNationalNumber(phoneNumber).replace(/^\d{5}/, '$& ')}`;
}

/** Formats a stored decimal as the text of an input field: without grouping or trailing zeros, and '' for none. */
export function formatInputNumber(value: string | null | undefined): string {
  return value ? new Big(value).toFixed() : '';
}
