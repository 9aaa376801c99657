import { normalizePhoneNumber } from './phone';

it.each([
  '+91 98220-12345',
  '098220 12345',
  '9822012345',
  '919822012345',
  '९८२२०१२३४५',
  '\u202a+91 98220 12345\u202c',
])('normalises "%s"', (text) => {
  expect(normalizePhoneNumber(text)).toBe('+919822012345');
});

it.each(['982201234', '98220123456', '1234567890', '+1 415 555 2671', 'call 9822012345', ''])(
  'refuses "%s"',
  (text) => {
    expect(normalizePhoneNumber(text)).toBeNull();
  },
);
