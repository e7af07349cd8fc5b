import { CloseAccountScreen } from './CloseAccountScreen';
import { WalletScreen } from './WalletScreen';
import { WithdrawScreen } from './WithdrawScreen';

export type Params = {
  Wallet: undefined;
  Withdraw: undefined;
  /** Deletes the account by withdrawing its whole balance. */
  WithdrawBalance: undefined;
};

export const stackScreens = {
  Wallet: WalletScreen,
  Withdraw: WithdrawScreen,
  WithdrawBalance: CloseAccountScreen,
};
export const tabScreens = { WalletTab: WalletScreen };
