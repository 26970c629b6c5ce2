import type { ReceivedApplication } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Notice } from '../../../../components/common/Notice';
import { Column, Row } from '../../../../components/layout/Flex';
import { joinDetails } from '../../../../utils/joinDetails';
import { CallButton } from '../CallButton';

/** Who applied and what they wrote, with the school's reply. For use inside a Card. */
export function ApplicantMessage({ application }: { application: ReceivedApplication }): ReactNode {
  const { t } = useTranslation();
  const { applicantName, applicantEmail, relation, phone, note, decisionNote } = application;
  return (
    <>
      <Row>
        <Column isExpanded gap={0}>
          <AppText weight="bold">
            {joinDetails(applicantName, t(`students.relations.${relation}`))}
          </AppText>
          <AppText selectable variant="caption" color="secondary">
            {applicantEmail}
          </AppText>
          {phone ? (
            <AppText selectable isNumeric variant="caption" color="secondary">
              {phone}
            </AppText>
          ) : null}
        </Column>
        <CallButton name={applicantName} phone={phone} />
      </Row>
      {note ? (
        <AppText selectable>{t('students.applications.quotedNote', { note })}</AppText>
      ) : null}
      {decisionNote ? (
        <Notice tone="neutral" icon="message-reply-text-outline" message={decisionNote} />
      ) : null}
      {application.hasNamesake && application.status !== 'accepted' && (
        <Notice tone="warning" message={t('students.applications.namesake')} />
      )}
    </>
  );
}
