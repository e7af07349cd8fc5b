import { WalletScreen } from './WalletScreen';
import { WithdrawScreen } from './WithdrawScreen';

export type Params = {
  Wallet: undefined;
  Withdraw: undefined;
  /** Withdraws the whole balance of an account that is about to be deleted. */
  WithdrawBalance: undefined;
};

export const stackScreens = {
  Wallet: WalletScreen,
  Withdraw: WithdrawScreen,
  WithdrawBalance: WithdrawScreen,
};
export const tabScreens = { WalletTab: WalletScreen };
