import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Column, Row } from '../../../components/layout/Flex';

interface PersonSummaryProps {
  name: string;
  description: string;
}

/** An avatar with a name and one line below it, for use inside a Card. */
export function PersonSummary({ name, description }: PersonSummaryProps): ReactNode {
  return (
    <Row gap={12}>
      <Avatar name={name} size={48} />
      <Column isExpanded gap={0}>
        <AppText weight="bold">{name}</AppText>
        <AppText variant="caption" color="secondary">
          {description}
        </AppText>
      </Column>
    </Row>
  );
}
