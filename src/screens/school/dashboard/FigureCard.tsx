import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Column, Row } from '../../../components/layout/Flex';
import type { IconName } from '../../../constants/icons';
import type { Destination } from '../../../navigation/routeTypes';

interface FigureCardProps {
  label: string;
  value: string;
  /** Beside the value: a StatusLabel. */
  badge?: ReactNode;
  to: Destination;
  children: ReactNode;
}

/** A headline figure above its chart, linked to its list. */
export function FigureCard({ label, value, badge, to, children }: FigureCardProps): ReactNode {
  return (
    <Card to={to} gap={8} style={styles.card}>
      <Row justify="space-between" isWrapping>
        <Column gap={0} style={styles.headline}>
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
          <AppText variant="title">{value}</AppText>
        </Column>
        {badge}
      </Row>
      <Column justify="center" style={styles.card}>
        {children}
      </Column>
    </Card>
  );
}

export function EmptyChart({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <Column align="center" gap={8} style={styles.emptyChart}>
      <IconTile icon={icon} tone="neutral" />
      <AppText variant="caption" color="secondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  headline: { flexShrink: 1 },
  emptyChart: { paddingBottom: 12 },
});
