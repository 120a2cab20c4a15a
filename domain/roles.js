/** Each role has the rights of those before it. */
export const ROLES = ['member', 'commander', 'admin'];

export const hasRole = (user, role) => ROLES.indexOf(user?.role) >= ROLES.indexOf(role);
