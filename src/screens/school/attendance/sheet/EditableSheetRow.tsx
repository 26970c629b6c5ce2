import { ATTENDANCE_STATUSES, type AttendanceEntry } from '@riwaq/core';
import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { Row } from '../../../../components/layout/Flex';
import { useIsWide } from '../../../../hooks/useIsWide';
import { StatusButton } from './StatusButton';

interface EditableSheetRowProps extends AttendanceEntry {
  name: string;
  onEdit: (entry: AttendanceEntry) => void;
}

/** Its props are primitives and a stable callback, so a tap re-renders no other row. */
export const EditableSheetRow = memo(function EditableSheetRow({
  studentId,
  name,
  status,
  baseVersion,
  onEdit,
}: EditableSheetRowProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Row isWrapping gap={isWide ? 12 : 8} style={styles.row}>
      {isWide && <Avatar name={name} />}
      <AppText weight="bold" style={styles.name}>
        {name}
      </AppText>
      <Row gap={4} role="radiogroup" aria-label={name}>
        {ATTENDANCE_STATUSES.map(option => (
          <StatusButton
            key={option}
            status={option}
            isSelected={option === status}
            onPress={() => onEdit({ studentId, status: option, baseVersion })}
          />
        ))}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 9, paddingStart: 14, paddingEnd: 10 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 96 * PixelRatio.getFontScale() },
});
