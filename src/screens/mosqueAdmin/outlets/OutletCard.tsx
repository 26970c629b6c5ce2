import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { Column, Row } from '../../../components/layout/Flex';
import type { IconName } from '../../../constants/icons';
import { RADII, type AppTheme, type Tone } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import { useSharing } from '../../../hooks/useSharing';

interface OutletCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  previewUrl?: string;
  children: ReactNode;
}

export function OutletCard({
  icon,
  tone,
  title,
  description,
  previewUrl,
  children,
}: OutletCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessibilityLabel={title}>
      <Row gap={12} align="flex-start">
        <IconTile icon={icon} tone={tone} size={44} />
        <Column isExpanded gap={0}>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        </Column>
        {previewUrl ? (
          <IconButton
            icon="open-in-new"
            label={t('outlets.open', { title })}
            onPress={() => Linking.openURL(previewUrl)}
          />
        ) : null}
      </Row>
      {children}
    </Card>
  );
}

export function CopyRow({
  text,
  label,
  variant = 'tinted',
}: { text: string } & Pick<ButtonProps, 'label' | 'variant'>): ReactNode {
  const styles = useStyles(createStyles);
  const { copyText } = useSharing();
  return (
    <Row isWrapping>
      <Column justify="center" style={styles.textBox}>
        <AppText selectable variant="caption" style={styles.text}>
          {text}
        </AppText>
      </Column>
      <Button
        isCompact
        isExpanded
        icon="content-copy"
        variant={variant}
        label={label}
        onPress={() => copyText(text)}
      />
    </Row>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    // The large flexGrow leaves the button at its own width until it wraps onto a line by itself.
    textBox: {
      flexGrow: 100,
      flexShrink: 1,
      flexBasis: 280,
      padding: 12,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    text: { writingDirection: 'ltr' },
  });
}
