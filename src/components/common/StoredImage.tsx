import type { ImageSize } from '@riwaq/core';
import type { ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useAppServices } from '../../platform/appServices';
import { buildImageUrl } from '../../utils/buildImageUrl';

interface StoredImageProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  imageId: string;
  size?: ImageSize;
  /** Omit for a decorative image. */
  accessibilityLabel?: string;
}

export function StoredImage({
  imageId,
  size = 'thumbnail',
  accessibilityLabel,
  resizeMode,
  style,
}: StoredImageProps): ReactNode {
  const { colors } = useAppTheme();
  const uri = buildImageUrl(useAppServices().serverUrl, imageId, size);
  return (
    <Image
      source={{ uri }}
      aria-label={accessibilityLabel}
      resizeMode={resizeMode}
      style={[{ backgroundColor: colors.muted }, style]}
    />
  );
}
