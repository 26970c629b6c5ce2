import { parseMixlrUsername, parseYoutubeChannelId } from './mediaLinks';

describe('parseYoutubeChannelId', () => {
  it.each([
    'UCabcdefghij-klmnopqr_12',
    'https://www.youtube.com/channel/UCabcdefghij-klmnopqr_12',
    'm.youtube.com/channel/UCabcdefghij-klmnopqr_12/live?si=x',
    'https://studio.youtube.com/channel/UCabcdefghij-klmnopqr_12/videos',
    'https://www.youtube.com/embed/live_stream?channel=UCabcdefghij-klmnopqr_12',
    'https://www.youtube.com/playlist?list=UUabcdefghij-klmnopqr_12',
  ])('reads %s', text => {
    expect(parseYoutubeChannelId(text)).toBe('UCabcdefghij-klmnopqr_12');
  });

  it.each([
    'https://www.youtube.com/@masjidannoor',
    'https://youtu.be/abcdefghijk',
    'https://www.youtube.com/channel/UCtooshort',
    'https://example.org/channel/UCabcdefghij-klmnopqr_12',
  ])('returns null for %s', text => {
    expect(parseYoutubeChannelId(text)).toBeNull();
  });
});

describe('parseMixlrUsername', () => {
  it.each([
    'an-noor',
    'https://an-noor.mixlr.com',
    'An-Noor.mixlr.com/events/123',
    'https://mixlr.com/an-noor/',
    'www.mixlr.com/an-noor?ref=share',
  ])('reads %s', text => {
    expect(parseMixlrUsername(text)).toBe('an-noor');
  });

  it.each([
    'https://www.mixlr.com',
    'https://mixlr.com/users/123/embed',
    'https://an-noor.mixlr.com.example.org',
    'Masjid an-Noor',
  ])('returns null for %s', text => {
    expect(parseMixlrUsername(text)).toBeNull();
  });
});
