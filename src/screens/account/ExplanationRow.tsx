import type { ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { Column, Row } from '../../components/layout/Flex';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';

interface ExplanationRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** A row for a RowGroup. Unlike a ListRow's subtitle, `text` is never truncated. */
export function ExplanationRow({ icon, tone, title, text }: ExplanationRowProps): ReactNode {
  return (
    <Row gap={12} align="flex-start" style={{ paddingHorizontal: 14, paddingVertical: 12 }}>
      <IconTile icon={icon} tone={tone} />
      <Column isExpanded gap={2}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {text}
        </AppText>
      </Column>
    </Row>
  );
}
