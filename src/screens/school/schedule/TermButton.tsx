import type { Term } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/common/TextButton';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useTermOptions } from '../shared/SchoolPickers';

/** Names the timetable's term, and changes the route's `termId`. */
export function TermButton({ terms, term }: { terms: Term[]; term: Term }): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const options = useTermOptions(terms);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton label={term.name} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('school.term')}
          options={options}
          value={term.id}
          onSelect={termId => setParams({ termId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
