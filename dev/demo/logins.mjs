const ACCOUNTS = [
  { role: 'admin', login: 'admin', displayName: 'Station office' },
  { role: 'commander', login: 'commander', displayName: 'Duty commander' },
  { role: 'member', login: 'member', displayName: 'Engine 1 crew' },
];

export const DEMO_LOGINS = ACCOUNTS.map((account) => ({ ...account, password: 'cordon-demo' }));
