import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/layout/Flex';
import { moveItem } from '../../utils/moveItem';

const ARROW_ICONS = {
  vertical: { earlier: 'arrow-up', later: 'arrow-down' },
  horizontal: { earlier: 'arrow-left', later: 'arrow-right' },
} as const;

interface ReorderButtonsProps<Item> {
  items: Item[];
  index: number;
  /** Names the item for screen readers. */
  name: string;
  direction: keyof typeof ARROW_ICONS;
  onReorder: (items: Item[]) => unknown;
}

export function ReorderButtons<Item>({
  items,
  index,
  name,
  direction,
  onReorder,
}: ReorderButtonsProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={0}>
      <IconButton
        variant="plain"
        icon={ARROW_ICONS[direction].earlier}
        label={t('profile.moveEarlier', { name })}
        isDisabled={index === 0}
        onPress={() => onReorder(moveItem(items, index, index - 1))}
      />
      <IconButton
        variant="plain"
        icon={ARROW_ICONS[direction].later}
        label={t('profile.moveLater', { name })}
        isDisabled={index === items.length - 1}
        onPress={() => onReorder(moveItem(items, index, index + 1))}
      />
    </Row>
  );
}
