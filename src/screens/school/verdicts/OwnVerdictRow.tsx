import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { useGetOwnVerdictQuery, type VerdictKey } from '../../../services/verdictsApi';
import { VERDICT_TONES } from './verdictTones';

/** For the home of a student whose status is `alumni`. */
export function OwnVerdictRow({ organizationId, studentId }: VerdictKey): ReactNode {
  const { t } = useTranslation();
  const status = useGetOwnVerdictQuery({ organizationId, studentId }).currentData?.verdict?.status;
  return (
    <ListRow
      icon="comment-quote-outline"
      tone="warning"
      title={t('verdicts.own.title')}
      subtitle={t('verdicts.own.prompt')}
      trailing={
        status && (
          <StatusLabel tone={VERDICT_TONES[status]} label={t(`verdicts.statuses.${status}`)} />
        )
      }
      to={{ screen: 'OwnVerdict', params: { organizationId } }}
    />
  );
}
