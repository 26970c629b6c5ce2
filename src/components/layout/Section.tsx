import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { TextButton, type TextButtonProps } from '../common/TextButton';
import { Column, Row } from './Flex';
import { TextBlock } from './TextBlock';

interface SectionProps {
  title: string;
  action?: TextButtonProps;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap={0}>
      <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <TextBlock trailing={action && <TextButton {...action} />}>
          <AppText role="heading" aria-level={2} variant="heading" style={{ paddingVertical: 8 }}>
            {title}
          </AppText>
        </TextBlock>
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}
