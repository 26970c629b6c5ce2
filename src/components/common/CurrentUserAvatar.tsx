import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsPremium } from '../../hooks/useIsPremium';
import { Avatar } from './Avatar';
import { SupporterMark } from './SupporterMark';

export function CurrentUserAvatar({
  size = 40,
  isOnSky,
}: {
  size?: number;
  isOnSky?: boolean;
}): ReactNode {
  const user = useCurrentUser();
  const isPremium = useIsPremium();
  return (
    <View>
      <Avatar name={user?.name ?? ''} size={size} isOnSky={isOnSky} />
      {isPremium && <SupporterMark size={Math.round(size * 0.42)} style={styles.mark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', bottom: -2, end: -4 },
});
