import { z } from 'zod';
import { ROLES } from '../roles.js';
import { id, name, text } from './fields.js';

export const PASSWORD_MIN = 8;
const PASSWORD_MAX = 200;
const LOGIN_MAX = 254;

export const KEY_KINDS = ['alarm', 'readings'];

const typedPassword = z.string().min(1).max(PASSWORD_MAX);
export const password = z.string().min(PASSWORD_MIN).max(PASSWORD_MAX);

const username = name(100).refine((typed) => !/[\s\p{C}]/u.test(typed), {
  params: { key: 'admin.users.noSpaces' },
});

const email = text(LOGIN_MAX)
  .refine((typed) => typed === '' || z.regexes.unicodeEmail.test(typed), {
    params: { key: 'form.email' },
  })
  .nullable()
  .transform((typed) => typed || null);

export const credentials = z.object({ login: name(LOGIN_MAX), password: typedPassword });

export const signInRequest = credentials.extend({ formerUserId: id.optional() });

/** The query of a request that sets a password. With the same random `changeId` it is safe to repeat. */
export const repeatable = z.object({ changeId: id.optional() });

export const passwordChange = z.object({ currentPassword: typedPassword, newPassword: password });

export const userProfile = z.object({
  displayName: name(100),
  username,
  email: email.optional(),
  role: z.enum(ROLES),
});

export const newUser = userProfile.extend({ password });

export const userChange = newUser
  .extend({ active: z.boolean(), endSignIns: z.boolean() })
  .partial();

export const newKey = z.object({ name: name(100), kind: z.enum(KEY_KINDS) });

export const deviceReport = z.object({
  appVersion: name(40),
  ready: z.boolean(),
  unsent: z.int32().min(0),
});

export const someUsers = z.object({ userIds: z.array(id) });

export const backupQuery = z.object({ backup: z.string().optional() });

export const backupPages = z.object({ pages: z.array(z.string()).max(500) });

/** A username or e-mail address signs in however it is capitalized. */
export const foldLogin = (login) => login.toLowerCase();

export const loginsOf = ({ username, email }) => [username, email].filter(Boolean).map(foldLogin);
