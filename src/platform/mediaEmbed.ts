/** A third-party player that fills its parent. Mounting it contacts the third party. */
export interface MediaEmbedProps {
  url: string;
  title: string;
}

export const EMBED_PERMISSIONS = 'autoplay; encrypted-media; fullscreen; picture-in-picture';

/** YouTube refuses to play, with error 153, unless the request has a Referer header. */
export const EMBED_REFERRER_POLICY = 'strict-origin-when-cross-origin';
