import type { Screens } from '../navigation/params';
import { DeleteDataScreen } from './delete-data/DeleteDataScreen';
import { InboxScreen } from './inbox/InboxScreen';
import { NotificationSettingsScreen } from './notification-settings/NotificationSettingsScreen';
import type { AccountParams } from './params';
import { ChangeContactScreen } from './proof/ChangeContactScreen';
import { CodeScreen } from './proof/CodeScreen';
import { LinkSentScreen } from './proof/LinkSentScreen';

export const accountScreens: Screens<AccountParams> = {
  Inbox: InboxScreen,
  ChangeContact: ChangeContactScreen,
  Code: CodeScreen,
  LinkSent: LinkSentScreen,
  NotificationSettings: NotificationSettingsScreen,
  DeleteData: DeleteDataScreen,
};
