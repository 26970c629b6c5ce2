import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { useAppServices } from '../appServices';
import { EMBED_PERMISSIONS, EMBED_REFERRER_POLICY, type MediaEmbedProps } from '../mediaEmbed';

function createPlayerHtml(url: string): string {
  return `<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <iframe src="${url.replaceAll('"', '%22')}" allow="${EMBED_PERMISSIONS}"
      referrerpolicy="${EMBED_REFERRER_POLICY}"
      style="position: fixed; inset: 0; width: 100%; height: 100%; border: 0"></iframe>`;
}

export function NativeMediaEmbed({ url, title }: MediaEmbedProps): ReactNode {
  const { serverUrl } = useAppServices();
  return (
    <WebView
      aria-label={title}
      // baseUrl becomes the Referer of the player's request.
      source={{ html: createPlayerHtml(url), baseUrl: serverUrl }}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onOpenWindow={({ nativeEvent }) => Linking.openURL(nativeEvent.targetUrl)}
    />
  );
}
