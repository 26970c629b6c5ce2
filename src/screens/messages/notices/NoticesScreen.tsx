import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Column, Row } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { AppText } from '../../../components/common/AppText';
import { useMembership } from '../../../hooks/useCurrentUser';
import { useIsWide } from '../../../hooks/useIsWide';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import type { NoticeDraft } from '../../../store/noticeDraftsSlice';
import { NoticeActions } from './NoticeActions';
import { NoticeFields } from './NoticeFields';
import { NoticePreviewSheet } from './NoticePreviewSheet';
import { QueuedNotice } from './QueuedNotice';
import { SentNoticeList } from './SentNoticeList';
import { useNoticeDraft } from './useNoticeDraft';

const PANE_NAMES = ['compose', 'sent'] as const;
type PaneName = (typeof PANE_NAMES)[number];

/** Compose and the sent list: side by side when wide, and one at a time on a phone. */
export function NoticesScreen({ route }: RouteScreenProps<'Notices'>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const membership = useMembership(route.params.organizationId);
  const [activePane, setActivePane] = useState<PaneName>('compose');
  const [previewedDraft, setPreviewedDraft] = useState<NoticeDraft>();
  const { form, draft, queuedWrite } = useNoticeDraft(membership, setPreviewedDraft);

  const fields = <NoticeFields form={form} membership={membership} />;
  const actions = (
    <NoticeActions form={form} membership={membership} hasDraft={draft !== undefined} />
  );
  const editor = isWide ? (
    <Card padding={20} gap={16}>
      {fields}
      {actions}
    </Card>
  ) : (
    fields
  );
  const panes: Record<PaneName, ReactNode> = {
    compose: (
      <ScrollArea>
        {draft && queuedWrite ? <QueuedNotice draft={draft} write={queuedWrite} /> : editor}
      </ScrollArea>
    ),
    sent: <SentNoticeList membership={membership} />,
  };
  const paneSwitcher = (
    <SegmentedControl
      accessibilityLabel={t('messages.notices.title')}
      options={PANE_NAMES.map(name => ({ value: name, label: t(`messages.notices.${name}`) }))}
      value={activePane}
      onChange={setActivePane}
    />
  );

  return (
    <Screen
      isScrollable={false}
      title={t('messages.notices.title')}
      subtitle={membership.organizationName}
      toolbar={!isWide && paneSwitcher}
      footer={!isWide && activePane === 'compose' && !queuedWrite && actions}
    >
      {isWide ? (
        <Row isExpanded align="stretch" gap={24}>
          {PANE_NAMES.map(name => (
            <Column key={name} isExpanded>
              <AppText role="heading" aria-level={2} variant="heading">
                {t(`messages.notices.${name}`)}
              </AppText>
              {panes[name]}
            </Column>
          ))}
        </Row>
      ) : (
        panes[activePane]
      )}
      {previewedDraft && (
        <NoticePreviewSheet
          draft={previewedDraft}
          onSent={() => setActivePane('sent')}
          onClose={() => setPreviewedDraft(undefined)}
        />
      )}
    </Screen>
  );
}
