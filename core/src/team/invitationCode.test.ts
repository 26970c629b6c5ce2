import { formatInvitationCode, normalizeInvitationCode } from './invitationCode';

it.each([
  'abcde-23456',
  ' ABCDE 23456 ',
  '\u2068ABCDE-٢٣٤٥٦\u2069',
  'https://riwaq.test/join?code=ABCDE23456',
])('reads the code in "%s"', text => {
  expect(normalizeInvitationCode(text)).toBe('ABCDE23456');
});

it('formats a code in two groups', () => {
  expect(formatInvitationCode('ABCDE23456')).toBe('ABCDE-23456');
});
