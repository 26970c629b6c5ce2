import type { StaffMember } from '@riwaq/core';
import type { ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/layout/Flex';

export function StaffSection({ staff }: { staff: StaffMember[] }): ReactNode {
  return staff.map(({ id, name, title, biography, imageId }) => (
    <Card key={id} accessibilityLabel={name}>
      <Row gap={12}>
        <Avatar name={name} imageId={imageId} size={52} />
        <Column isExpanded gap={0}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" weight="semibold" color="primary">
            {title}
          </AppText>
        </Column>
      </Row>
      {biography ? <AppText color="secondary">{biography}</AppText> : null}
    </Card>
  ));
}
