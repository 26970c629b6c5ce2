import type { Recognition } from '@riwaq/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandGradient } from '../../../../components/artwork/BrandGradient';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { Column } from '../../../../components/layout/Flex';
import { RADII, type AppTheme } from '../../../../constants/theme';
import { useStyles } from '../../../../hooks/useAppTheme';

export function RecognitionCertificate({ recognition }: { recognition: Recognition }): ReactNode {
  const styles = useStyles(createStyles);
  const { title, period, note, studentName } = recognition;
  return (
    <Card padding={8} style={styles.card}>
      <BrandGradient />
      <Column align="center" justify="center" gap={8} style={styles.frame}>
        <View style={styles.medal}>
          <Icon name="trophy-outline" size={34} color="gold" />
        </View>
        <AppText variant="label" color="onSky" align="center">
          {period.toUpperCase()}
        </AppText>
        <AppText role="heading" aria-level={2} variant="title" color="gold" align="center">
          {title}
        </AppText>
        <AppText variant="heading" color="onSky" align="center">
          {studentName}
        </AppText>
        {note ? (
          <AppText color="onSky" align="center">
            {note}
          </AppText>
        ) : null}
      </Column>
    </Card>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    card: { flexGrow: 1, borderWidth: 0 },
    frame: {
      flexGrow: 1,
      padding: 24,
      borderWidth: 1,
      borderRadius: RADII.tile,
      borderColor: colors.onSkyTint,
    },
    medal: { padding: 16, borderRadius: RADII.pill, backgroundColor: colors.onSkyTint },
  });
}
