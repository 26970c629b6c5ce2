import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EntranceTransition } from '../../../components/animations/EntranceTransition';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { useIsExtraWide } from '../../../hooks/useIsExtraWide';
import { AttendanceCard } from './AttendanceCard';
import { AttentionSection } from './AttentionSection';
import type { SchoolDashboardProps } from './dashboardProps';
import { HeadlineTiles } from './HeadlineTiles';
import { FeeFigures, LibraryFigures } from './OfficeFigures';
import { ResultsSection } from './ResultsSection';
import { SectionRatesSection } from './SectionRatesSection';
import { StudentFigures } from './StudentFigures';

/** What fills the first screen. */
export function DashboardSummary(props: SchoolDashboardProps): ReactNode {
  const isExtraWide = useIsExtraWide();
  return (
    <>
      <EntranceTransition>
        <HeadlineTiles {...props} />
      </EntranceTransition>
      <Column style={isExtraWide && styles.columns}>
        <EntranceTransition index={1} style={isExtraWide && styles.mainColumn}>
          <AttendanceCard {...props} />
        </EntranceTransition>
        <EntranceTransition index={2} style={isExtraWide && styles.sideColumn}>
          <AttentionSection {...props} />
        </EntranceTransition>
      </Column>
    </>
  );
}

export function DashboardDetails(props: SchoolDashboardProps): ReactNode {
  return (
    <>
      <ResultsSection {...props} />
      <Grid wideColumnCount={2}>
        <SectionRatesSection {...props} />
        <StudentFigures {...props} />
        <FeeFigures {...props} />
        <LibraryFigures {...props} />
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  mainColumn: { flex: 5 },
  sideColumn: { flex: 3 },
});
