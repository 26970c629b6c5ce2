import { buildPhoneUrl, getTimeZoneCity, type ListingRequest } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { StatusLabel } from '../../components/common/StatusLabel';
import { Row } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { joinDetails } from '../../utils/joinDetails';
import { NearbyListings } from '../onboarding/NearbyListings';
import { OrganizationHeading } from '../onboarding/OrganizationHeading';

export function RequestDetails({ request }: { request: ListingRequest }): ReactNode {
  const { t } = useTranslation();
  const { kind, organization, applicant } = request;
  const { latitude, longitude, phone, website, timeZone } = organization;
  const mapUrl = `https://www.google.com/maps/search/?api=1&query=${latitude},${longitude}`;

  return (
    <>
      <OrganizationHeading organization={organization}>
        <StatusLabel
          icon="clock-outline"
          label={t('prayer.timeZoneNote', { city: getTimeZoneCity(timeZone) })}
        />
      </OrganizationHeading>
      <Row isWrapping>
        <Button
          isCompact
          variant="secondary"
          icon="map-outline"
          label={t('onboarding.operator.openMap')}
          onPress={() => Linking.openURL(mapUrl)}
        />
        {website !== '' && (
          <Button
            isCompact
            variant="secondary"
            icon="web"
            label={t('profile.website')}
            onPress={() => Linking.openURL(website)}
          />
        )}
        {phone !== '' && (
          <Button
            isCompact
            variant="secondary"
            icon="phone-outline"
            label={phone}
            onPress={() => Linking.openURL(buildPhoneUrl(phone))}
          />
        )}
      </Row>
      {kind === 'claim' && organization.isClaimed && (
        <Notice tone="warning" message={t('onboarding.errors.ALREADY_CLAIMED')} />
      )}
      <RowGroup>
        <ListRow
          leading={<Avatar name={applicant.name} />}
          title={applicant.name}
          subtitle={joinDetails(request.applicantTitle, applicant.email)}
          actions={
            <IconButton
              variant="tinted"
              icon="email-outline"
              label={t('onboarding.operator.emailApplicant', { name: applicant.name })}
              onPress={() => Linking.openURL(`mailto:${applicant.email}`)}
            />
          }
        />
        <AppText selectable style={{ padding: 16 }}>
          {request.evidence}
        </AppText>
      </RowGroup>
      {kind === 'registration' && (
        <Section title={t('onboarding.operator.duplicates')}>
          <NearbyListings position={{ latitude, longitude }} />
        </Section>
      )}
    </>
  );
}
