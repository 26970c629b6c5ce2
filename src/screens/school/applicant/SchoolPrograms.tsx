import type { PublicProgram } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { RowGroup } from '../../../components/common/RowGroup';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Row } from '../../../components/layout/Flex';
import { Section } from '../../../components/layout/Section';
import { QueryView } from '../../../components/states/QueryView';
import { useIsSignedIn } from '../../../hooks/useCurrentUser';
import { useGetOwnApplicationsQuery } from '../../../services/applicationsApi';
import { useGetPublicProgramsQuery } from '../../../services/schoolApi';
import { ApplicationStatusLabel } from '../shared/ApplicationStatusLabel';

function ProgramCard({
  organizationId,
  program,
}: {
  organizationId: string;
  program: PublicProgram;
}): ReactNode {
  const { t } = useTranslation();
  const { id: programId, name, description, subjectNames } = program;
  return (
    <Card accessibilityLabel={name}>
      <Row gap={12}>
        <IconTile icon="book-education-outline" />
        <AppText variant="heading" style={{ flex: 1 }}>
          {name}
        </AppText>
        {program.isAcceptingApplications ? (
          <Button
            isCompact
            variant="tinted"
            label={t('students.apply.action')}
            accessibilityLabel={t('students.apply.toProgram', { name })}
            to={{ screen: 'Apply', params: { organizationId, programId } }}
          />
        ) : (
          <StatusLabel label={t('school.programs.closed')} />
        )}
      </Row>
      {description ? <AppText color="secondary">{description}</AppText> : null}
      {subjectNames.length > 0 && (
        <Row gap={4} isWrapping>
          {subjectNames.map(subjectName => (
            <StatusLabel key={subjectName} label={subjectName} />
          ))}
        </Row>
      )}
    </Card>
  );
}

function OwnApplicationRows({ organizationId }: { organizationId: string }): ReactNode {
  const { t } = useTranslation();
  const { currentData = [] } = useGetOwnApplicationsQuery(undefined, { skip: !useIsSignedIn() });
  const applications = currentData.filter(
    application => application.organizationId === organizationId,
  );
  if (applications.length === 0) {
    return null;
  }
  return (
    <Section title={t('students.own.title')}>
      <RowGroup>
        {applications.map(({ id, studentName, programName, status }) => (
          <ListRow
            key={id}
            leading={<Avatar name={studentName} />}
            title={studentName}
            subtitle={programName}
            trailing={<ApplicationStatusLabel status={status} />}
            to={{ screen: 'OwnApplications' }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** For a school's public page: its programs with their subjects, and the visitor's applications. */
export function SchoolPrograms({ organizationId }: { organizationId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <OwnApplicationRows organizationId={organizationId} />
      <Section title={t('school.records.program.listTitle')}>
        <QueryView isCompact query={useGetPublicProgramsQuery(organizationId)}>
          {programs =>
            programs.length === 0 ? (
              <Notice tone="neutral" message={t('school.programs.noneListed')} />
            ) : (
              programs.map(program => (
                <ProgramCard key={program.id} organizationId={organizationId} program={program} />
              ))
            )
          }
        </QueryView>
      </Section>
    </>
  );
}
