const STATUSES = [
  [/^(unauthorized|sign_in_failed)$/, 401],
  [/^(forbidden|account_inactive)$/, 403],
  [/not_found$/, 404],
  [/_taken$|^last_admin$/, 409],
  [/too_large$/, 413],
  [/unsupported/, 415],
  [/^too_many_attempts$/, 429],
  [/^server_error$/, 500],
  [/unavailable$/, 503],
];

/** The HTTP status that carries a Problem. */
export const statusOf = ({ code, details }) =>
  details.status ?? STATUSES.find(([codes]) => codes.test(code))?.[1] ?? 400;
