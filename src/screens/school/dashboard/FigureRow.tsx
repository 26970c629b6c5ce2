import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import type { IconName } from '../../../constants/icons';
import type { Tone } from '../../../constants/theme';
import type { Destination } from '../../../navigation/routeTypes';

interface FigureRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  value: string;
  to: Destination;
}

export function FigureRow({ value, ...rowProps }: FigureRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <AppText variant="heading" isNumeric>
          {value}
        </AppText>
      }
    />
  );
}
