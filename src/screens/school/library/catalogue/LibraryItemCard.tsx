import type { LibraryItem } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import { useGetLibraryQuery } from '../../../../services/libraryApi';
import { BookCover } from '../BookCover';
import { LendSheet } from '../loans/LendSheet';
import { LibraryItemSheet } from './LibraryItemSheet';

interface LibraryItemCardProps {
  organizationId: string;
  item: LibraryItem;
  /** Loans in the write queue, each of which will need a copy. */
  waitingLoanCount: number;
  onRemoved: () => void;
}

export function LibraryItemCard({
  organizationId,
  item,
  waitingLoanCount,
  onRemoved,
}: LibraryItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: library } = useGetLibraryQuery(organizationId);
  const [openSheet, setOpenSheet] = useState<'lend' | 'edit' | null>(null);
  const { title, author, availableCount, copyCount } = item;
  const category = library?.categories.find(({ id }) => id === item.categoryId);
  const location = library?.locations.find(({ id }) => id === item.locationId);
  const availabilityText = t('library.item.available', { availableCount, copyCount });
  const canLend = availableCount > waitingLoanCount;
  const sheetProps = { organizationId, item, onClose: () => setOpenSheet(null) };

  return (
    <Card gap={16}>
      <Row gap={16}>
        <BookCover title={title} width={84} />
        <Column isExpanded gap={4} align="flex-start">
          <AppText role="heading" aria-level={2} variant="subtitle">
            {title}
          </AppText>
          {author !== '' && <AppText color="secondary">{author}</AppText>}
          <Row isWrapping gap={4}>
            {category && <StatusLabel tone="primary" icon="tag-outline" label={category.name} />}
            {location && <StatusLabel icon="map-marker-outline" label={location.name} />}
          </Row>
        </Column>
      </Row>
      <Column gap={8}>
        <AppText weight="bold">{availabilityText}</AppText>
        <ProgressBar
          tone="success"
          fraction={availableCount / copyCount}
          accessibilityLabel={availabilityText}
        />
      </Column>
      <Row gap={12}>
        <Button variant="secondary" label={t('common.edit')} onPress={() => setOpenSheet('edit')} />
        <Button
          isExpanded
          icon="book-arrow-right-outline"
          label={t(canLend ? 'library.loan.lendCopy' : 'library.loan.noneToLend')}
          isDisabled={!canLend}
          onPress={() => setOpenSheet('lend')}
        />
      </Row>
      {openSheet === 'lend' && <LendSheet {...sheetProps} />}
      {openSheet === 'edit' && <LibraryItemSheet {...sheetProps} onRemoved={onRemoved} />}
    </Card>
  );
}
