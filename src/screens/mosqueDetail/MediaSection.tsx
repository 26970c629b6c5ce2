import { useFocusEffect } from '@react-navigation/native';
import { buildMixlrUrl, buildYoutubeChannelUrl, type OrganizationDetail } from '@riwaq/core';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { SkyBackground } from '../../components/artwork/SkyBackground';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { useAppServices } from '../../platform/appServices';

const PROVIDER_APPEARANCES = {
  youtube: { icon: 'youtube', tone: 'danger', skyPeriod: 'dusk' },
  mixlr: { icon: 'radio-tower', tone: 'info', skyPeriod: 'night' },
} as const;

interface MediaCardProps {
  provider: keyof typeof PROVIDER_APPEARANCES;
  embedUrl: string;
  pageUrl: string;
}

/** The provider is not contacted until the user presses play. */
function MediaCard({ provider, embedUrl, pageUrl }: MediaCardProps): ReactNode {
  const { t } = useTranslation();
  const { MediaEmbed } = useAppServices();
  const [isPlaying, setIsPlaying] = useState(false);
  const { icon, tone, skyPeriod } = PROVIDER_APPEARANCES[provider];
  const title = t(`finder.media.${provider}.title`);

  // A screen lower in the stack stays mounted, and would keep playing.
  useFocusEffect(useCallback(() => () => setIsPlaying(false), []));

  return (
    <Card padding={0} gap={0}>
      <View style={styles[provider]}>
        {isPlaying ? (
          <MediaEmbed url={embedUrl} title={title} />
        ) : (
          <AnimatedPressable
            aria-label={t(`finder.media.${provider}.play`)}
            pressedScale={1}
            onPress={() => setIsPlaying(true)}
            style={styles.poster}
          >
            <SkyBackground period={skyPeriod} maxSkylineScale={0.7} />
            <Icon name="play-circle" size={64} color="onSky" />
          </AnimatedPressable>
        )}
      </View>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={t(`finder.media.${provider}.note`)}
        actions={
          <IconButton
            variant="plain"
            icon="open-in-new"
            label={t(`finder.media.${provider}.open`)}
            onPress={() => Linking.openURL(pageUrl)}
          />
        }
      />
    </Card>
  );
}

export function MediaSection({
  organization: { youtubeChannelId, mixlrUsername },
}: {
  organization: OrganizationDetail;
}): ReactNode {
  // A channel's uploads playlist has the channel's id with the prefix UU.
  const playlistId = youtubeChannelId?.replace(/^UC/, 'UU');
  return (
    <>
      {youtubeChannelId ? (
        <MediaCard
          provider="youtube"
          embedUrl={`https://www.youtube-nocookie.com/embed/videoseries?list=${playlistId}&autoplay=1&playsinline=1`}
          pageUrl={buildYoutubeChannelUrl(youtubeChannelId)}
        />
      ) : null}
      {mixlrUsername ? (
        <MediaCard
          provider="mixlr"
          embedUrl={`${buildMixlrUrl(mixlrUsername)}/embed`}
          pageUrl={buildMixlrUrl(mixlrUsername)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  youtube: { aspectRatio: 16 / 9 },
  mixlr: { height: 200 },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center', outlineOffset: -3 },
});
