import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ReportsScreen } from './ReportsScreen';

export type Params = {
  BlockedUsers: undefined;
};

export const stackScreens = { BlockedUsers: BlockedUsersScreen };
export const tabScreens = { Reports: ReportsScreen };
