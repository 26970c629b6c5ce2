import type { Application } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/layout/Flex';
import { TextBlock } from '../../../components/layout/TextBlock';
import { useConfirmedWrite } from '../../../hooks/useConfirmedWrite';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { withdrawApplication } from '../../../services/applicationsApi';
import { useGetCurrentUserQuery } from '../../../services/currentUserApi';
import { membershipSelected } from '../../../store/sessionSlice';
import { useAppDispatch } from '../../../store/storeHooks';
import { joinDetails } from '../../../utils/joinDetails';
import { ApplicationStatusLabel } from '../shared/ApplicationStatusLabel';

export function OwnApplicationCard({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { navigateTo } = useAppNavigation();
  const sendConfirmedWrite = useConfirmedWrite();
  const { refetch: refetchCurrentUser } = useGetCurrentUserQuery();
  const { id: applicationId, organizationId, studentName, status, decisionNote } = application;

  function requestWithdrawal(): Promise<void> {
    return sendConfirmedWrite({
      title: t('students.own.withdraw.title'),
      message: t('students.own.withdraw.message', { name: studentName }),
      confirmLabel: t('students.own.withdraw.action'),
      write: withdrawApplication(application),
      savedMessage: t('students.own.withdraw.done'),
    });
  }

  async function openParentPortal(): Promise<void> {
    // The acceptance granted the parent role, which the cached user may not have yet.
    await refetchCurrentUser();
    dispatch(membershipSelected({ organizationId, role: 'parent' }));
    navigateTo({ screen: 'Portal' });
  }

  return (
    <Card accessibilityLabel={studentName}>
      <Row gap={12}>
        <Avatar name={studentName} size={44} />
        <TextBlock trailing={<ApplicationStatusLabel status={status} />}>
          <AppText variant="heading">{studentName}</AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(application.programName, application.organizationName)}
          </AppText>
        </TextBlock>
      </Row>
      <AppText color="secondary">{t(`students.own.explanations.${status}`)}</AppText>
      {decisionNote ? (
        <Notice tone="neutral" icon="message-reply-text-outline" message={decisionNote} />
      ) : null}
      {status !== 'accepted' && (
        <Row>
          <Button
            isCompact
            isExpanded
            variant="secondary"
            label={t('students.own.withdraw.action')}
            onPress={requestWithdrawal}
          />
          {status === 'submitted' && (
            <Button
              isCompact
              isExpanded
              variant="tinted"
              label={t('common.edit')}
              to={{ screen: 'Apply', params: { organizationId, applicationId } }}
            />
          )}
        </Row>
      )}
      {status === 'accepted' && (
        <Button isCompact label={t('students.own.openPortal')} onPress={openParentPortal} />
      )}
    </Card>
  );
}
