import { buildPhoneUrl } from './buildPhoneUrl';

it.each([
  ['+44 (20) 7946-0123', 'tel:+442079460123'],
  ['07700 900123 / 07700 900456', 'tel:07700900123'],
  ['٠٥٠١٢٣٤٥٦٧', 'tel:0501234567'],
])('links %s to %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});
