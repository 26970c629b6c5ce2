import { IDEA_LIST_NAMES, IDEA_STATUSES, type Idea, type IdeaListName } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SearchField } from '../../components/common/SearchField';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Column, Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import type { HeaderAction } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { PagedList } from '../../components/lists/PagedList';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchesState } from '../../components/states/NoMatchesState';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsWide } from '../../hooks/useIsWide';
import { useWrite } from '../../hooks/useWrite';
import { setIdeaStatus, useListIdeasInfiniteQuery } from '../../services/ideasApi';
import { IDEA_APPEARANCES } from './ideaAppearances';
import { IdeaCard } from './IdeaCard';
import { IdeaSheet } from './IdeaSheet';

type OpenSheet = { name: 'text'; idea?: Idea } | { name: 'status'; idea: Idea };

function IdeaStatusGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.guide}>
      <Section title={t('ideas.guide')}>
        <RowGroup>
          {IDEA_STATUSES.map(status => (
            <ListRow
              key={status}
              {...IDEA_APPEARANCES[status]}
              title={t(`ideas.${status}.label`)}
              subtitle={t(`ideas.${status}.description`)}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

export function IdeasScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const sendWrite = useWrite();
  const [listName, setListName] = useState<IdeaListName>('open');
  const [typedText, setTypedText] = useState('');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const searchText = useDebouncedValue(typedText.trim());
  const query = useListIdeasInfiniteQuery(
    { listName, searchText },
    { refetchOnMountOrArgChange: true },
  );

  /** A new idea has no votes, so among the open ones it would be out of sight. */
  function showOwnIdeas(): void {
    setSheet(null);
    setTypedText('');
    setListName('own');
  }

  const statusOptions = IDEA_STATUSES.map(value => ({ value, label: t(`ideas.${value}.label`) }));
  const addAction: HeaderAction = {
    icon: 'plus',
    label: t('ideas.add'),
    onPress: () => setSheet({ name: 'text' }),
  };
  const emptyState = searchText ? (
    <NoMatchesState />
  ) : (
    <EmptyState
      {...IDEA_APPEARANCES[listName]}
      title={t(`ideas.${listName}.emptyTitle`)}
      message={t(`ideas.${listName}.description`)}
      action={addAction}
    />
  );

  return (
    <Screen
      isScrollable={false}
      title={t('ideas.title')}
      subtitle={t('ideas.subtitle')}
      actions={[{ ...addAction, isPrimary: true }]}
    >
      <Row isExpanded align="stretch" gap={24}>
        <Column isExpanded>
          <SegmentedControl
            accessibilityLabel={t('ideas.title')}
            options={IDEA_LIST_NAMES.map(value => ({ value, label: t(`ideas.${value}.label`) }))}
            value={listName}
            onChange={setListName}
          />
          <SearchField value={typedText} onChange={setTypedText} placeholder={t('ideas.search')} />
          <PagedList
            query={query}
            appearance="cards"
            getKey={idea => idea.id}
            renderItem={idea => (
              <IdeaCard
                idea={idea}
                onEdit={() => setSheet({ name: 'text', idea })}
                onChangeStatus={() => setSheet({ name: 'status', idea })}
              />
            )}
            emptyState={emptyState}
          />
        </Column>
        {isWide && <IdeaStatusGuide />}
      </Row>
      {sheet?.name === 'text' && (
        <IdeaSheet idea={sheet.idea} onSaved={showOwnIdeas} onClose={() => setSheet(null)} />
      )}
      {sheet?.name === 'status' && (
        <OptionSheet
          title={t('ideas.changeStatus')}
          options={statusOptions}
          value={sheet.idea.status}
          onSelect={value =>
            sendWrite(
              setIdeaStatus(sheet.idea, value),
              t('ideas.moved', { status: t(`ideas.${value}.label`) }),
            )
          }
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ guide: { width: '34%' } });
