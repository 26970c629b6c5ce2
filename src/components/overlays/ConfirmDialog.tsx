import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { RADII } from '../../constants/theme';
import { useAppServices } from '../../platform/appServices';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../layout/Flex';
import type { Confirmation } from './overlayState';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onDecide,
}: Confirmation): ReactNode {
  const { t } = useTranslation();
  const { ModalContainer } = useAppServices();
  return (
    <ModalContainer
      placement="center"
      accessibilityLabel={title}
      onRequestClose={() => onDecide(false)}
    >
      <Card padding={24} gap={8} style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.text}
        >
          <AppText role="heading" aria-level={2} variant="subtitle">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
        </ScrollView>
        <Row isWrapping style={{ marginTop: 12 }}>
          <Button
            isExpanded
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onDecide(false)}
          />
          <Button
            isExpanded
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onDecide(true)}
          />
        </Row>
      </Card>
    </ModalContainer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: RADII.sheet,
  },
  scroll: { flexGrow: 0 },
  text: { gap: 8 },
});
