import { renderEmail } from './renderEmail';

it('escapes markup in the body', () => {
  const email = renderEmail({ language: 'en', subject: 'Notice', body: '<img src=x>', footer: '' });

  expect(email.html).toContain('&lt;img src=x&gt;');
});

it('puts the action URL in the text part', () => {
  const action = { label: 'Open', url: 'https://riwaq.test/messages' };

  const email = renderEmail({
    language: 'en',
    subject: 'Notice',
    body: 'Salam',
    action,
    footer: '',
  });

  expect(email.text).toBe('Salam\n\nOpen: https://riwaq.test/messages');
});
