import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { TextButton } from '../common/TextButton';

const INITIAL_VISIBLE_COUNT = 4;
const PAGE_SIZE = 20;

export interface RowProblem {
  rowNumber: number;
  /** What identifies the row to the user, such as its date or a name. */
  subject?: string;
  message: string;
  /** `danger` when something is left out of the import, `warning` when it only needs a look. */
  tone: 'danger' | 'warning';
}

export function RowProblemList({ problems }: { problems: RowProblem[] }): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  return (
    <RowGroup>
      {problems.slice(0, visibleCount).map(({ rowNumber, subject, message, tone }, index) => (
        <ListRow
          key={index}
          icon={tone === 'danger' ? 'alert-circle-outline' : 'alert-outline'}
          tone={tone}
          title={joinDetails(t('spreadsheets.row', { number: rowNumber }), subject)}
          subtitle={message}
        />
      ))}
      {problems.length > visibleCount && (
        <TextButton
          label={t('common.loadMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
