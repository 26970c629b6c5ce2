import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Row } from '../../../components/layout/Flex';

/** A name with its avatar, for a DataTable column. */
export function PersonCell({ name }: { name: string }): ReactNode {
  return (
    <Row isExpanded gap={12}>
      <Avatar name={name} size={36} />
      <AppText weight="bold" numberOfLines={2} style={{ flexShrink: 1 }}>
        {name}
      </AppText>
    </Row>
  );
}
