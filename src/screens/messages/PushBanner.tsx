import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EntranceTransition } from '../../components/animations/EntranceTransition';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { FLOATING_SHADOW, GUTTER } from '../../constants/theme';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useAppServices } from '../../platform/appServices';
import type { ReceivedPush } from '../../platform/pushGateway';
import { markPushedMessageRead, refreshInboxIfChanged } from '../../services/inboxApi';
import { useAppDispatch } from '../../store/storeHooks';

const BANNER_DURATION_MS = 8000;

/** Shows a push that arrives while the app is open, and opens the subject of a tapped one. */
export function PushBanner(): ReactNode {
  const { t } = useTranslation();
  const { pushGateway } = useAppServices();
  const dispatch = useAppDispatch();
  const openPath = useLinkTo();
  const insets = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const [visiblePush, setVisiblePush] = useState<ReceivedPush | null>(null);

  function openPush(push: ReceivedPush): Promise<unknown> {
    setVisiblePush(null);
    openPath(push.data.linkPath ?? `/messages/${push.data.messageId}`);
    return dispatch(markPushedMessageRead(push));
  }

  const handlePush = useEffectEvent((push: ReceivedPush) => {
    if (push.wasOpened) {
      openPush(push).catch(console.error);
    } else {
      setVisiblePush(push);
      dispatch(refreshInboxIfChanged()).catch(console.error);
    }
  });

  useEffect(
    () => (isSignedIn ? pushGateway?.onReceive(push => handlePush(push)) : undefined),
    [pushGateway, isSignedIn],
  );

  useEffect(() => {
    if (!visiblePush) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(visiblePush.title);
    const timer = setTimeout(() => setVisiblePush(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visiblePush]);

  if (!visiblePush || !isSignedIn) {
    return null;
  }
  return (
    <EntranceTransition style={[styles.anchor, { top: insets.top + 12 }]}>
      <Card padding={0} accessibilityLabel={t('messages.newMessage')} style={styles.banner}>
        <ListRow
          icon="bell-ring-outline"
          title={visiblePush.title}
          subtitle={visiblePush.body.replace(/\s+/g, ' ')}
          onPress={() => openPush(visiblePush)}
          actions={
            <IconButton
              variant="plain"
              icon="close"
              label={t('common.close')}
              onPress={() => setVisiblePush(null)}
            />
          }
        />
      </Card>
    </EntranceTransition>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: 440, boxShadow: FLOATING_SHADOW },
});
