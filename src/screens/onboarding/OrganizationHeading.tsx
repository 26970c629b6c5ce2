import type { OrganizationListing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkyTile } from '../../components/artwork/SkyTile';
import { AppText } from '../../components/common/AppText';
import { Column, Row } from '../../components/layout/Flex';
import { joinDetails } from '../../utils/joinDetails';

interface OrganizationHeadingProps {
  organization: Pick<OrganizationListing, 'id' | 'type' | 'name' | 'address'>;
  /** Status labels. */
  children?: ReactNode;
}

export function OrganizationHeading({
  organization,
  children,
}: OrganizationHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12}>
      <SkyTile organizationId={organization.id} width={56} />
      <Column isExpanded gap={4}>
        <AppText variant="heading">{organization.name}</AppText>
        <AppText variant="caption" color="secondary">
          {joinDetails(t(`common.organizationTypes.${organization.type}`), organization.address)}
        </AppText>
        {children ? <Row isWrapping>{children}</Row> : null}
      </Column>
    </Row>
  );
}
