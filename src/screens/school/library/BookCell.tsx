import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Row } from '../../../components/layout/Flex';
import { BookCover } from './BookCover';

/** A title with its cover, for a DataTable column. */
export function BookCell({ title }: { title: string }): ReactNode {
  return (
    <Row isExpanded gap={12}>
      <BookCover title={title} width={27} />
      <AppText weight="bold" numberOfLines={2} style={{ flexShrink: 1 }}>
        {title}
      </AppText>
    </Row>
  );
}
