import type { ReactNode } from 'react';
import { TodayEventsSection } from '../events/TodayEventsSection';
import { UnreadMessagesSection } from '../messages/UnreadMessagesSection';
import { FollowingSection } from './FollowingSection';
import { OwnOrganizationsSection } from './OwnOrganizationsSection';

export function CommunitySections(): ReactNode {
  return (
    <>
      <TodayEventsSection />
      <UnreadMessagesSection />
      <OwnOrganizationsSection />
      <FollowingSection />
    </>
  );
}
