import type { ReactNode } from 'react';
import { EMBED_PERMISSIONS, EMBED_REFERRER_POLICY, type MediaEmbedProps } from '../mediaEmbed';

export function WebMediaEmbed({ url, title }: MediaEmbedProps): ReactNode {
  return (
    <iframe
      src={url}
      title={title}
      allow={EMBED_PERMISSIONS}
      referrerPolicy={EMBED_REFERRER_POLICY}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
