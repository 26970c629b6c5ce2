import { buildPhoneUrl, type OrganizationDetail } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { MarkdownText } from '../../components/common/MarkdownText';
import { RowGroup } from '../../components/common/RowGroup';
import { openDirections } from '../../utils/openDirections';
import { SchoolPrograms } from '../school/applicant/SchoolPrograms';
import { SchoolVerdicts } from '../school/verdicts/SchoolVerdicts';

export function AboutSection({ organization }: { organization: OrganizationDetail }): ReactNode {
  const { t } = useTranslation();
  const { about, address, phone, website } = organization;
  return (
    <>
      {about ? (
        <Card>
          <MarkdownText markdown={about} />
        </Card>
      ) : null}
      {organization.type === 'school' && (
        <>
          <SchoolPrograms organizationId={organization.id} />
          <SchoolVerdicts organizationId={organization.id} />
        </>
      )}
      <RowGroup>
        <ListRow
          icon="map-marker-outline"
          title={t('finder.detail.openInMaps')}
          subtitle={address}
          onPress={() => openDirections(organization)}
        />
        {organization.type === 'mosque' && (
          <ListRow
            icon="car-outline"
            tone="warning"
            title={t('finder.detail.carpool.title')}
            subtitle={t('finder.detail.carpool.message')}
            to={{ screen: 'Carpool', params: { organizationId: organization.id } }}
          />
        )}
        {phone ? (
          <ListRow
            icon="phone-outline"
            tone="success"
            title={t('finder.detail.call')}
            subtitle={phone}
            onPress={() => Linking.openURL(buildPhoneUrl(phone))}
          />
        ) : null}
        {website ? (
          <ListRow
            icon="web"
            tone="info"
            title={t('finder.detail.website')}
            subtitle={website.replace(/^https?:\/\/|\/$/g, '')}
            onPress={() => Linking.openURL(website)}
          />
        ) : null}
      </RowGroup>
    </>
  );
}
