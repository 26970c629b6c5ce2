import { APPLICATION_PATHS, buildPath } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Row } from '../../../../components/layout/Flex';
import { useIsWide } from '../../../../hooks/useIsWide';
import { useIsWritePending } from '../../../../hooks/useWrite';
import { WaitingLabel } from '../../shared/WaitingLabel';
import type { ApplicationProps } from './applicationProps';

export function DecisionButtons({ application, onDecide }: ApplicationProps): ReactNode {
  const { t } = useTranslation();
  const { organizationId, studentId, studentName: name, status } = application;
  const isWide = useIsWide();
  const layout = { isCompact: !isWide, isExpanded: true };
  // A phone lists several applications' buttons at once, so none of them is the primary one.
  const acceptVariant = isWide ? 'primary' : 'tinted';
  const isWaiting = useIsWritePending(
    buildPath(APPLICATION_PATHS.decision, { organizationId, applicationId: application.id }),
  );

  if (isWaiting) {
    return (
      <Row>
        <WaitingLabel />
      </Row>
    );
  }
  return (
    <Row>
      {status === 'submitted' && (
        <Button
          {...layout}
          variant="secondary"
          label={t('students.applications.rejected.action')}
          accessibilityLabel={t('students.applications.rejected.title', { name })}
          onPress={() => onDecide(application, 'rejected')}
        />
      )}
      {status !== 'accepted' && (
        <Button
          {...layout}
          icon="check"
          variant={status === 'submitted' ? acceptVariant : 'secondary'}
          label={t('students.applications.accepted.action')}
          accessibilityLabel={t('students.applications.accepted.title', { name })}
          onPress={() => onDecide(application, 'accepted')}
        />
      )}
      {studentId ? (
        <Button
          {...layout}
          variant="tinted"
          label={t('students.profile')}
          to={{ screen: 'Student', params: { organizationId, studentId } }}
        />
      ) : null}
    </Row>
  );
}
