export const moderation = {
  reason: 'Reason',
  account: {
    suspend: {
      label: 'Suspend account',
      title: 'Suspend %{name}?',
      message: 'They are signed out everywhere and can’t sign in until you restore the account.',
      done: 'Account suspended',
    },
    restore: {
      label: 'Restore account',
      title: 'Restore %{name}?',
      message: 'They can sign in again straight away.',
      done: 'Account restored',
    },
  },
};
