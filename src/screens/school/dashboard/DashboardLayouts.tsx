import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EntranceTransition } from '../../../components/animations/EntranceTransition';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { useIsWide } from '../../../hooks/useIsWide';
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
  const isWide = useIsWide();
  return (
    <>
      <EntranceTransition>
        <HeadlineTiles {...props} />
      </EntranceTransition>
      <Column style={isWide && styles.columns}>
        <EntranceTransition index={1} style={isWide && styles.mainColumn}>
          <AttendanceCard {...props} />
        </EntranceTransition>
        <EntranceTransition index={2} style={isWide && styles.sideColumn}>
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
