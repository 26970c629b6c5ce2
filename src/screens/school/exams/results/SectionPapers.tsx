import { formatSectionName, type ExamOverview, type SectionName } from '@riwaq/core';
import type { ReactNode } from 'react';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { PaperRow } from './PaperRow';

interface SectionPapersProps {
  organizationId: string;
  overview: ExamOverview;
  section: SectionName & { sectionId: string };
}

/** Each subject of one section, with how much is entered and the average so far. */
export function SectionPapers({
  organizationId,
  overview,
  section,
}: SectionPapersProps): ReactNode {
  const papers = overview.papers.filter(paper => paper.sectionId === section.sectionId);
  return (
    <Section title={formatSectionName(section)}>
      <RowGroup>
        {papers.map(paper => (
          <PaperRow
            key={paper.subjectId}
            organizationId={organizationId}
            overview={overview}
            paper={paper}
            title={paper.subjectName}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
