import { selectInbox } from '../../src/services/inboxApi';
import type { AppStore } from '../../src/store/storeTypes';
import type { FakeDevicePush } from '../standIn/fakeDevicePush';

/** Does nothing for a guest or an empty inbox, who would get no push. */
export function fireLatestMessagePush(pushGateway: FakeDevicePush, store: AppStore): void {
  const message = selectInbox(store.getState())?.recentMessages[0];
  if (message) {
    pushGateway.firePush({
      title: message.subject,
      body: message.body,
      data: { messageId: message.id, linkPath: message.linkPath },
      wasOpened: false,
    });
  }
}
