import type { ReactNode } from 'react';
import { TodayEventsSection } from '../events/TodayEventsSection';
import { UnreadMessagesSection } from '../messages/UnreadMessagesSection';
import { TodayClassesSection } from '../school/attendance/today/TodayClassesSection';
import { FollowingSection } from './FollowingSection';
import { OwnOrganizationsSection } from './OwnOrganizationsSection';

export function CommunitySections(): ReactNode {
  return (
    <>
      <TodayClassesSection />
      <TodayEventsSection />
      <UnreadMessagesSection />
      <OwnOrganizationsSection />
      <FollowingSection />
    </>
  );
}
