import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Row } from '../../../../components/layout/Flex';
import type { AppTheme } from '../../../../constants/theme';
import { useStyles } from '../../../../hooks/useAppTheme';

const EXAMPLE_FIELDS = ['name', 'className', 'guardianName'] as const;
const EXAMPLE_ROWS = ['header', 'first', 'second'] as const;

/** A picture of a spreadsheet that the import reads. */
export function RosterExample(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden>
      <RowGroup>
        {EXAMPLE_ROWS.map(rowName => (
          <Row key={rowName} style={[styles.row, rowName === 'header' && styles.headerRow]}>
            {EXAMPLE_FIELDS.map(field => (
              <AppText
                key={field}
                variant={rowName === 'header' ? 'label' : 'caption'}
                color={rowName === 'header' ? 'success' : 'secondary'}
                style={styles.cell}
              >
                {t(`students.import.example.${rowName}.${field}`)}
              </AppText>
            ))}
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    row: { paddingHorizontal: 14, paddingVertical: 10 },
    headerRow: { backgroundColor: colors.successTint },
    cell: { flex: 1 },
  });
}
