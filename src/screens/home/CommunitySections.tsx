import type { ReactNode } from 'react';
import { FollowingSection } from './FollowingSection';

export function CommunitySections(): ReactNode {
  return <FollowingSection />;
}
