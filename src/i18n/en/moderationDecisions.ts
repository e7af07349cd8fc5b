export const decisions = {
  confirm_payment: {
    title: 'Confirm %{amount}?',
    message: 'We ask the card processor now, and confirm only if it has captured the money.',
    submit: 'Confirm payment',
    firstReason: 'Customer sent a receipt',
    secondReason: 'Routine check',
  },
  fail_payment: {
    title: 'Fail this payment?',
    message:
      'The purchase by %{name} is cancelled. If the bank still takes %{amount}, it’s refunded automatically.',
    submit: 'Fail payment',
    firstReason: 'Customer asked to cancel',
    secondReason: 'Suspected fraud',
  },
  retry_refund: {
    title: 'Retry the refund?',
    message: 'We try again to send %{amount} back to the card. It’s never refunded twice.',
    submit: 'Retry refund',
    firstReason: 'Processor is working again',
    secondReason: 'Customer asked',
  },
  refund_to_wallet: {
    title: 'Refund to the wallet?',
    message: '%{name} gets %{amount} in their wallet now, unless it has already reached the card.',
    submit: 'Refund to wallet',
    firstReason: 'Card is closed',
    secondReason: 'Customer agreed',
  },
  reject_withdrawal: {
    title: 'Reject this withdrawal?',
    message:
      'Only if nothing was sent. %{amount} stays in the wallet, and %{name} will read your reason.',
    submit: 'Reject withdrawal',
    firstReason: 'Name doesn’t match the IBAN',
    secondReason: 'Bank refused the transfer',
  },
  release_withdrawal: {
    title: 'Release this transfer?',
    message: 'Only if you sent nothing: another moderator will then send %{amount}.',
    submit: 'Release transfer',
    firstReason: 'Not sent: my shift ended',
    secondReason: 'Not sent: the bank is unavailable',
  },
  take_over_withdrawal: {
    title: 'Take over from %{name}?',
    message:
      'They may have sent %{amount} already. Check the bank statement first. If it’s there, record its reference and send nothing.',
    submit: 'Take over transfer',
    firstReason: 'Statement shows no transfer',
    secondReason: 'Sent, but not recorded',
  },
  refund_dispute: {
    title: 'Refund %{amount}?',
    message:
      '%{name} gets everything back, and the provider loses this earning. Both will read your reason.',
    submit: 'Refund customer',
    firstReason: 'Provider agreed',
    secondReason: 'Evidence supports the report',
  },
  reject_dispute: {
    title: 'Reject this dispute?',
    message:
      '%{name} gets no refund, and the provider keeps the earning. Both will read your reason.',
    submit: 'Reject dispute',
    firstReason: 'Provided as described',
    secondReason: 'Settled with the provider',
  },
  assign_trip: {
    title: 'Assign to %{name}?',
    message: 'They are notified now, and see the addresses and phone numbers.',
    submit: 'Assign trip',
    firstReason: 'Agreed by phone',
    secondReason: 'Nearest free courier',
  },
  cancel_trip: {
    title: 'Cancel and refund?',
    message:
      'The order or booking is cancelled, and %{name} gets a full refund. They will read your reason.',
    submit: 'Cancel and refund',
    firstReason: 'No courier is available',
    secondReason: 'We couldn’t reach the customer',
  },
  verify_listing: {
    title: 'Verify %{name}?',
    message: 'Pet owners will see the verified mark beside the name.',
    submit: 'Verify listing',
    firstReason: 'Commercial registration checked',
    secondReason: 'Visited the premises',
  },
  unverify_listing: {
    title: 'Remove the verified mark?',
    message: '%{name} stays in search without the mark, and will read your reason.',
    submit: 'Remove mark',
    firstReason: 'Licence expired',
    secondReason: 'Ownership changed',
  },
  suspend_listing: {
    title: 'Suspend %{name}?',
    message:
      'It leaves search, and its upcoming bookings (%{bookings}) and orders (%{orders}) are cancelled and refunded for good. Only the provider reads your reason.',
    submit: 'Suspend listing',
    firstReason: 'Pet safety complaint',
    secondReason: 'Misleading listing',
  },
  restore_listing: {
    title: 'Restore %{name}?',
    message: 'It returns to search. Cancelled bookings and orders stay cancelled.',
    submit: 'Restore listing',
    firstReason: 'Problem resolved',
    secondReason: 'Suspended by mistake',
  },
  suspend_account: {
    title: 'Suspend %{name}?',
    message:
      'They are signed out and can’t sign in. A provider’s listing is suspended too, which refunds its upcoming bookings and orders. A courier’s trips return to the queue.',
    submit: 'Suspend account',
    firstReason: 'Abusive behaviour',
    secondReason: 'Suspected fraud',
  },
  restore_account: {
    title: 'Restore %{name}?',
    message: 'They can sign in again. A suspended listing stays hidden until you restore it too.',
    submit: 'Restore account',
    firstReason: 'Appeal accepted',
    secondReason: 'Suspended by mistake',
  },
};
