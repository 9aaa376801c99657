import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { convertToAsciiDigits, normalizeText } from './text';

/** Returns the E.164 form of an Indian mobile number, or null when `text` is not one. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(convertToAsciiDigits(normalizeText(text)), {
    defaultCountry: 'IN',
    extract: false,
  });
  return phoneNumber?.country === 'IN' && phoneNumber.isValid() ? phoneNumber.number : null;
}

/** Returns the 10 digits that follow +91 in an E.164 `phoneNumber`. */
export function getNationalNumber(phoneNumber: string): string {
  return phoneNumber.slice('+91'.length);
}
