import { DecisionSheet } from './DecisionSheet';

interface AccountSuspensionSheetProps {
  userId: string;
  name: string;
  onClose: () => void;
}

export function AccountSuspensionSheet({ userId, name, onClose }: AccountSuspensionSheetProps) {
  return (
    <DecisionSheet
      request={{ action: 'suspend_account', id: userId, values: { name } }}
      onClose={onClose}
    />
  );
}
