import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EntranceTransition } from '../../components/animations/EntranceTransition';
import { Column, Row } from '../../components/layout/Flex';
import { SyncBanner } from '../../components/states/SyncBanner';
import { VerifyEmailNotice } from '../../components/states/VerifyEmailNotice';
import { GUTTER, WIDE_GUTTER } from '../../constants/theme';
import { useHomeMosque } from '../../hooks/useCurrentUser';
import { useIsWide } from '../../hooks/useIsWide';
import { CommunitySections } from './CommunitySections';
import { HomeShortcuts } from './HomeShortcuts';

/** What follows the hero: `children` first, and the community sections below or beside them. */
export function HomeBody({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const homeMosque = useHomeMosque();
  return (
    <EntranceTransition
      index={1}
      style={{
        gap: 12,
        paddingTop: isWide ? 8 : 4,
        paddingHorizontal: isWide ? WIDE_GUTTER : GUTTER,
      }}
    >
      <SyncBanner />
      <VerifyEmailNotice />
      {isWide ? (
        <Row isWrapping gap={20} align="flex-start">
          <Column style={styles.wideColumn}>{children}</Column>
          <Column gap={8} style={styles.wideColumn}>
            {!homeMosque && <HomeShortcuts />}
            <CommunitySections />
          </Column>
        </Row>
      ) : (
        <>
          {children}
          <HomeShortcuts />
          <CommunitySections />
        </>
      )}
    </EntranceTransition>
  );
}

const styles = StyleSheet.create({
  wideColumn: { flexGrow: 1, flexBasis: 340 },
});
