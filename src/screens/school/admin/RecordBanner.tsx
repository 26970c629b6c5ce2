import type { ReactNode } from 'react';
import { BrandGradient } from '../../../components/artwork/BrandGradient';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/layout/Flex';

interface RecordBannerProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** StatusLabels, below the subtitle. */
  children?: ReactNode;
}

/** Heads the details of a student, a class or an application. */
export function RecordBanner({
  title,
  subtitle,
  leading,
  trailing,
  children,
}: RecordBannerProps): ReactNode {
  return (
    <Card padding={20} style={{ borderWidth: 0 }}>
      <BrandGradient />
      <Row gap={16}>
        {leading}
        <Column isExpanded gap={4}>
          <AppText
            role="heading"
            aria-level={2}
            variant="subtitle"
            weight="extrabold"
            color="onSky"
          >
            {title}
          </AppText>
          <AppText color="onSky">{subtitle}</AppText>
          {children ? (
            <Row isWrapping gap={4}>
              {children}
            </Row>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}
