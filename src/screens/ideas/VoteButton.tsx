import type { Idea } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { RADII } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useWrite } from '../../hooks/useWrite';
import { setIdeaVote } from '../../services/ideasApi';
import { joinDetails } from '../../utils/joinDetails';

export function VoteButton({ idea }: { idea: Idea }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatters();
  const sendWrite = useWrite();
  const { hasVoted, voteCount, text } = idea;
  const contentColor = hasVoted ? 'onPrimary' : 'primary';

  return (
    <AnimatedPressable
      role="checkbox"
      aria-checked={hasVoted}
      aria-label={joinDetails(
        t('ideas.writes.vote', { text }),
        t('ideas.voteCount', { count: voteCount }),
      )}
      onPress={() => sendWrite(setIdeaVote(idea, !hasVoted))}
      style={[styles.button, { backgroundColor: hasVoted ? colors.primary : colors.primaryTint }]}
    >
      <Icon name={hasVoted ? 'arrow-up-bold' : 'arrow-up-bold-outline'} color={contentColor} />
      <AppText isNumeric variant="heading" weight="extrabold" color={contentColor}>
        {formatNumber(voteCount)}
      </AppText>
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', minWidth: 54, padding: 8, borderRadius: RADII.control },
});
