import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Grid } from '../../../../components/layout/Grid';
import { Section } from '../../../../components/layout/Section';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useWrite } from '../../../../hooks/useWrite';
import { removeWaiver } from '../../../../services/feesApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { AmountBanner } from '../AmountBanner';
import { ChargeStatusLabel } from '../ChargeStatusLabel';
import { useChargeTexts } from '../useChargeTexts';
import type { ChargeDetailProps } from './chargeDetailProps';
import { OtherOwedChargesSection } from './OtherOwedChargesSection';
import { PaymentsSection } from './PaymentsSection';

function ChargeNotice({ organizationId, charge, isAdmin }: ChargeDetailProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecordDate } = useFormatters();
  const sendWrite = useWrite();
  if (charge.status === 'cancelled') {
    return <Notice message={t('fees.charge.cancelled')} />;
  }
  if (charge.waivedOn !== null) {
    const undoAction = {
      label: t('common.undo'),
      onPress: () => sendWrite(removeWaiver(organizationId, charge), t('fees.waiver.removed')),
    };
    return (
      <Notice
        icon="hand-heart-outline"
        message={t('fees.waiver.notice', {
          date: formatRecordDate(charge.waivedOn),
          reason: charge.waiverReason,
        })}
        action={isAdmin ? undoAction : undefined}
      />
    );
  }
  return !isAdmin && charge.balance > 0 && <Notice message={t('fees.family.howToPay')} />;
}

export function ChargeDetails(props: ChargeDetailProps): ReactNode {
  const { organizationId, charge, isAdmin } = props;
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(organizationId);
  const { describeDueDate } = useChargeTexts();
  const { studentId, studentName } = charge;

  return (
    <>
      <AmountBanner
        label={t('fees.charge.balance')}
        amountText={formatAmount(charge.balance)}
        badge={<ChargeStatusLabel organizationId={organizationId} charge={charge} />}
        figures={[
          { label: t('fees.charge.charged'), amountText: formatAmount(charge.amount) },
          { label: t('fees.charge.paid'), amountText: formatAmount(charge.paidAmount) },
        ]}
      />
      <ChargeNotice {...props} />
      <Grid wideColumnCount={2}>
        <Section title={t('fees.charge.details')}>
          <RowGroup>
            <ListRow
              leading={<Avatar name={studentName} />}
              title={studentName}
              subtitle={charge.className}
              to={
                isAdmin ? { screen: 'Student', params: { organizationId, studentId } } : undefined
              }
            />
            <ListRow
              icon="calendar-clock-outline"
              tone={charge.status === 'overdue' ? 'danger' : 'primary'}
              title={describeDueDate(charge)}
              subtitle={joinDetails(charge.feeName, t(`fees.frequencies.${charge.frequency}`))}
            />
          </RowGroup>
        </Section>
        <PaymentsSection {...props} />
        {isAdmin && <OtherOwedChargesSection {...props} />}
      </Grid>
    </>
  );
}
