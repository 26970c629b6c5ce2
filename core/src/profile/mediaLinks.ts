const YOUTUBE_HOST_PATTERN = /^(https?:\/\/)?([\w-]+\.)?(youtube\.com|youtu\.be)\//i;
const CHANNEL_ID_PATTERN = /^UC[\w-]{22}$/;
const CHANNEL_ID_IN_URL_PATTERN = /(?:\/channel\/|[?&]channel(?:_id)?=)(UC[\w-]{22})(?![\w-])/;
// A channel's uploads playlist has the channel's id with the prefix UU.
const UPLOADS_PLAYLIST_PATTERN = /[?&]list=UU([\w-]{22})(?![\w-])/;

const MIXLR_USERNAME_PATTERNS = [
  /^(?:https?:\/\/)?(?:www\.)?mixlr\.com\/([a-z0-9-]{1,63})(?:[/?#]|$)/,
  /^(?:https?:\/\/)?([a-z0-9-]{1,63})\.mixlr\.com(?:[/?#]|$)/,
  /^([a-z0-9-]{1,63})$/,
];
const MIXLR_RESERVED_NAMES = ['www', 'api', 'creators', 'support', 'users', 'embed', 'settings'];

/** Null for a handle (`@name`) or a video URL, which only YouTube's API could resolve. */
export function parseYoutubeChannelId(text: string): string | null {
  if (CHANNEL_ID_PATTERN.test(text)) {
    return text;
  }
  if (!YOUTUBE_HOST_PATTERN.test(text)) {
    return null;
  }
  const playlistSuffix = UPLOADS_PLAYLIST_PATTERN.exec(text)?.[1];
  return playlistSuffix
    ? `UC${playlistSuffix}`
    : (CHANNEL_ID_IN_URL_PATTERN.exec(text)?.[1] ?? null);
}

export function parseMixlrUsername(text: string): string | null {
  const lowerCaseText = text.toLowerCase();
  const username = MIXLR_USERNAME_PATTERNS.map(pattern => pattern.exec(lowerCaseText)?.[1]).find(
    Boolean,
  );
  return username && !MIXLR_RESERVED_NAMES.includes(username) ? username : null;
}

export function buildYoutubeChannelUrl(channelId: string): string {
  return `https://www.youtube.com/channel/${channelId}`;
}

export function buildMixlrUrl(username: string): string {
  return `https://${username}.mixlr.com`;
}
