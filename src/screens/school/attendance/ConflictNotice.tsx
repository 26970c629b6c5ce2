import { buildRegisterPath } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Column, Row } from '../../../components/layout/Flex';
import { RADII } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useLanguage } from '../../../hooks/useLanguage';
import { conflictsDismissed } from '../../../store/attendanceSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import { describeRegister } from './attendanceAppearance';

/** Lists the rows for which the server kept its own status, until the user dismisses it. */
export function ConflictNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { colors } = useAppTheme();
  const conflicts = useAppSelector(state => state.attendance.conflicts);

  if (conflicts.length === 0) {
    return null;
  }
  return (
    <View role="alert">
      <Card style={{ borderColor: colors.warning }}>
        <Row gap={12}>
          <IconTile icon="sync-alert" tone="warning" />
          <Column isExpanded gap={0}>
            <AppText weight="bold">{t('attendance.conflict.title')}</AppText>
            <AppText variant="caption" color="secondary">
              {t('attendance.conflict.message')}
            </AppText>
          </Column>
        </Row>
        {conflicts.map(conflict => (
          <Column
            key={buildRegisterPath(conflict) + conflict.studentId}
            gap={2}
            style={[styles.conflict, { backgroundColor: colors.warningTint }]}
          >
            <AppText weight="semibold">
              {t('attendance.conflict.row', {
                name: conflict.studentName,
                submitted: t(`attendance.statuses.${conflict.submittedStatus}`),
                stored: t(`attendance.statuses.${conflict.storedStatus}`),
              })}
            </AppText>
            <AppText variant="caption" color="warning">
              {describeRegister(conflict, language)}
            </AppText>
          </Column>
        ))}
        <Row justify="flex-end">
          <Button
            isCompact
            variant="secondary"
            label={t('attendance.conflict.dismiss')}
            onPress={() => dispatch(conflictsDismissed())}
          />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  conflict: { padding: 12, borderRadius: RADII.tile },
});
