import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandGradient } from '../../../components/artwork/BrandGradient';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/layout/Flex';
import { PRAYER_ICONS } from '../../../constants/icons';
import { useMonthTableLayout } from './useMonthTableLayout';

export function MonthTableHeader(): ReactNode {
  const { t } = useTranslation();
  const { dailyTimes, isSingleLine, dateCellStyle } = useMonthTableLayout();
  const Cell = isSingleLine ? Row : Column;
  const textProps = {
    variant: isSingleLine ? 'body' : 'label',
    weight: isSingleLine ? 'bold' : 'semibold',
    color: 'onSky',
    allowFontScaling: false,
  } as const;

  return (
    <Row gap={0} align="flex-end" style={styles.header}>
      <BrandGradient />
      <View style={dateCellStyle}>
        <AppText {...textProps}>{t('prayer.date')}</AppText>
      </View>
      {dailyTimes.map(dailyTime => (
        <Cell key={dailyTime} isExpanded align="center" justify="center" gap={isSingleLine ? 8 : 2}>
          <Icon name={PRAYER_ICONS[dailyTime]} size={20} color="gold" />
          <AppText {...textProps}>{t(`prayer.names.${dailyTime}`)}</AppText>
        </Cell>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 12, paddingEnd: 2 },
});
