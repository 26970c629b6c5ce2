import { buildPath, MODERATION_PATHS, type PostReport, type ReportedPost } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { StatusLabel } from '../../components/common/StatusLabel';
import { Column, Row } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { TextBlock } from '../../components/layout/TextBlock';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useConfirmedWrite } from '../../hooks/useConfirmedWrite';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWritePending, useWrite } from '../../hooks/useWrite';
import { dismissReports, removePost } from '../../services/moderationApi';
import { joinDetails } from '../../utils/joinDetails';

function ReportRow({
  report,
  currentText,
}: {
  report: PostReport;
  currentText: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Icon name="flag-outline" size={18} color="danger" />
      <Column isExpanded gap={2}>
        <AppText variant="caption" weight="bold">
          {joinDetails(t(`moderation.reasons.${report.reason}`), report.reporterName)}
        </AppText>
        {report.note ? (
          <AppText variant="caption" color="secondary">
            {report.note}
          </AppText>
        ) : null}
        {report.reportedText !== currentText && (
          <AppText variant="caption" color="warning">
            {t('moderation.queue.reportedText', { text: report.reportedText })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function ReportedPostCard({ post }: { post: ReportedPost }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const styles = useStyles(createStyles);
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const isWaiting = useIsWritePending(buildPath(MODERATION_PATHS.post, post));

  function requestRemoval(): Promise<void> {
    return sendConfirmedWrite({
      title: t('moderation.queue.removeTitle'),
      message: t('moderation.queue.removeMessage'),
      confirmLabel: t('common.remove'),
      write: removePost(post),
      savedMessage: t('moderation.queue.removed'),
    });
  }

  return (
    <Card accessibilityLabel={post.authorName}>
      <Grid wideColumnCount={2} gap={20}>
        <Column>
          <Row>
            <Avatar name={post.authorName} />
            <TextBlock
              trailing={
                <StatusLabel
                  tone="danger"
                  label={t('moderation.queue.reportCount', { count: post.reportCount })}
                />
              }
            >
              <AppText weight="bold">{post.authorName}</AppText>
              <AppText variant="caption" color="secondary">
                {joinDetails(
                  t(`moderation.postTypes.${post.postType}`),
                  formatElapsedTime(post.firstReportedAt),
                )}
              </AppText>
            </TextBlock>
          </Row>
          <View style={styles.quotation}>
            <AppText selectable>{post.text || t('moderation.queue.noText')}</AppText>
          </View>
        </Column>
        <Column justify="space-between" style={styles.reports}>
          <Column>
            {post.reports.map(report => (
              <ReportRow key={report.reporterId} report={report} currentText={post.text} />
            ))}
          </Column>
          <Row>
            <Button
              isCompact
              isExpanded
              variant="secondary"
              label={t('moderation.queue.keep')}
              isDisabled={isWaiting}
              onPress={() => sendWrite(dismissReports(post), t('moderation.queue.kept'))}
            />
            <Button
              isCompact
              isExpanded
              variant="danger"
              label={t('moderation.queue.remove')}
              isDisabled={isWaiting}
              onPress={requestRemoval}
            />
          </Row>
        </Column>
      </Grid>
    </Card>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    quotation: { padding: 12, borderRadius: RADII.tile, backgroundColor: colors.muted },
    reports: { flexGrow: 1 },
  });
}
