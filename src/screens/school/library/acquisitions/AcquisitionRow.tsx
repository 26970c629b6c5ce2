import type { AcquisitionSource, LibraryAcquisition } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import type { IconName } from '../../../../constants/icons';
import type { Tone } from '../../../../constants/theme';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSchoolMoney } from '../../shared/useSchoolMoney';

const SOURCE_APPEARANCES: Record<AcquisitionSource, { icon: IconName; tone: Tone }> = {
  purchase: { icon: 'package-variant', tone: 'info' },
  donation: { icon: 'gift-outline', tone: 'success' },
};

interface AcquisitionRowProps {
  organizationId: string;
  acquisition: LibraryAcquisition;
  /** For a list of several items' acquisitions. */
  isItemNamed?: boolean;
  onPress: () => void;
}

export function AcquisitionRow({
  organizationId,
  acquisition,
  isItemNamed = false,
  onPress,
}: AcquisitionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatAmount } = useSchoolMoney(organizationId);
  const { title, acquiredOn, copyCount, source, supplier, cost } = acquisition;
  const copiesText = t('library.copyCount', { count: copyCount });
  return (
    <ListRow
      {...SOURCE_APPEARANCES[source]}
      title={isItemNamed ? title : copiesText}
      subtitle={joinDetails(
        formatDate(acquiredOn, 'dayMonthYear'),
        isItemNamed ? copiesText : supplier,
      )}
      trailing={
        cost === null ? (
          <StatusLabel label={t(`library.acquisition.sources.${source}`)} />
        ) : (
          <AppText isNumeric weight="bold">
            {formatAmount(cost)}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}
