import type { ApplicationDecision, ReceivedApplication } from '@riwaq/core';

export interface ApplicationProps {
  application: ReceivedApplication;
  onDecide: (application: ReceivedApplication, status: ApplicationDecision['status']) => void;
}
