import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { Column } from '../../../components/layout/Flex';
import { joinDetails } from '../../../utils/joinDetails';
import { useSchoolMoney } from '../shared/useSchoolMoney';
import { CHARGE_APPEARANCES } from './chargeAppearance';
import { ChargeStatusLabel, type ChargeProps } from './ChargeStatusLabel';
import { useChargeTexts } from './useChargeTexts';

interface ChargeRowProps extends ChargeProps {
  /** For a list of several students' charges. */
  isStudentNamed?: boolean;
}

export function ChargeRow({
  organizationId,
  charge,
  isStudentNamed = false,
}: ChargeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(organizationId);
  const { getTitle, describeDueDate } = useChargeTexts();
  const { amount, paidAmount, balance } = charge;
  const partPaymentText =
    balance > 0 &&
    paidAmount > 0 &&
    t('fees.charge.partPaid', { amount: formatAmount(paidAmount) });
  const content = isStudentNamed
    ? {
        leading: <Avatar name={charge.studentName} />,
        title: charge.studentName,
        subtitle: getTitle(charge),
      }
    : {
        ...CHARGE_APPEARANCES[charge.status],
        title: getTitle(charge),
        subtitle: joinDetails(describeDueDate(charge), partPaymentText),
      };

  return (
    <ListRow
      {...content}
      to={{ screen: 'Charge', params: { organizationId, chargeId: charge.id } }}
      trailing={
        <Column align="flex-end" gap={2}>
          <AppText isNumeric weight="bold">
            {formatAmount(balance > 0 ? balance : amount)}
          </AppText>
          <ChargeStatusLabel organizationId={organizationId} charge={charge} />
        </Column>
      }
    />
  );
}
