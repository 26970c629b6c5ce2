import { isIdeaEditable, type Idea } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { StatusLabel } from '../../components/common/StatusLabel';
import { Column, Row } from '../../components/layout/Flex';
import { useConfirmedWrite } from '../../hooks/useConfirmedWrite';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { deleteIdea } from '../../services/ideasApi';
import { joinDetails } from '../../utils/joinDetails';
import { PostSafetyButton } from '../moderation/PostSafetyButton';
import { IDEA_APPEARANCES } from './ideaAppearances';
import { VoteButton } from './VoteButton';

interface IdeaCardProps {
  idea: Idea;
  onEdit: () => void;
  onChangeStatus: () => void;
}

function AuthorButtons({ idea, onEdit }: Omit<IdeaCardProps, 'onChangeStatus'>): ReactNode {
  const { t } = useTranslation();
  const sendConfirmedWrite = useConfirmedWrite();

  function requestDeletion(): Promise<void> {
    return sendConfirmedWrite({
      title: t('ideas.delete.title'),
      message: t('ideas.delete.message'),
      confirmLabel: t('common.delete'),
      write: deleteIdea(idea),
      savedMessage: t('ideas.delete.done'),
    });
  }

  return (
    <>
      {isIdeaEditable(idea) && (
        <IconButton
          variant="plain"
          icon="pencil-outline"
          label={t('ideas.edit')}
          onPress={onEdit}
        />
      )}
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        label={t('ideas.delete.label')}
        onPress={requestDeletion}
      />
    </>
  );
}

export function IdeaCard({ idea, onEdit, onChangeStatus }: IdeaCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const user = useCurrentUser();
  const { id: postId, authorId, authorName, status } = idea;
  const isAuthor = user?.id === authorId;

  return (
    <Card padding={0}>
      <Row align="flex-start" gap={12} style={styles.content}>
        <VoteButton idea={idea} />
        <Column isExpanded gap={0}>
          <AppText weight="semibold" style={styles.text}>
            {idea.text}
          </AppText>
          <Row gap={0}>
            <Row isExpanded isWrapping style={styles.details}>
              {status !== 'open' && (
                <StatusLabel {...IDEA_APPEARANCES[status]} label={t(`ideas.${status}.label`)} />
              )}
              <AppText variant="caption" color="secondary" style={styles.byline}>
                {joinDetails(
                  isAuthor ? t('ideas.you') : authorName,
                  formatElapsedTime(idea.createdAt),
                )}
              </AppText>
            </Row>
            {user?.isOperator && (
              <IconButton
                variant="plain"
                icon="tag-outline"
                color="primary"
                label={t('ideas.changeStatus')}
                onPress={onChangeStatus}
              />
            )}
            {isAuthor ? (
              <AuthorButtons idea={idea} onEdit={onEdit} />
            ) : (
              <PostSafetyButton post={{ postType: 'idea', postId, authorId, authorName }} />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 90, paddingTop: 14, paddingStart: 14, paddingEnd: 4 },
  text: { paddingEnd: 10 },
  details: { rowGap: 4, paddingVertical: 10 },
  byline: { flexShrink: 1 },
});
