import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoint } from './endpoint';
import { emailField, newPasswordField, optionalText, passwordField, requiredText } from './fields';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().describe('Empty until the profile is set up'),
  organisation: z.string().nullable(),
  operatorRegNo: z.string().nullable(),
  sharesLocation: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const signInSchema = z.object({
  email: emailField,
  password: passwordField,
  createAccount: z.boolean().optional(),
});

/** Checked only when an account is being created. */
export const newAccountSchema = signInSchema.extend({ password: newPasswordField });

export const profileSchema = z.object({
  displayName: requiredText(limits.displayName),
  organisation: optionalText(limits.shortText),
  operatorRegNo: optionalText(limits.shortText),
});

export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});

const userReply = z.object({ user: userSchema });

export const accountEndpoints = {
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    access: 'public',
    summary: 'Sign in. An unknown address is refused unless createAccount is true.',
    body: signInSchema,
    reply: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: { method: 'POST', path: '/auth/signout', access: 'signed_in', summary: 'Revoke this token.' },
  readProfile: {
    method: 'GET',
    path: '/me',
    access: 'signed_in',
    summary: 'Your profile.',
    reply: userReply,
  },
  editProfile: {
    method: 'PATCH',
    path: '/me',
    access: 'signed_in',
    summary: 'Change your profile. Turning sharesLocation off deletes your positions.',
    body: profileSchema.extend({ sharesLocation: z.boolean() }).partial(),
    reply: userReply,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    access: 'signed_in',
    summary: 'Change your password and revoke your other tokens. Sending it again succeeds again.',
    body: passwordChangeSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'signed_in',
    summary:
      'Delete your account and the projects you own, and anonymise your entries elsewhere. Its tokens then get 401 with accountDeleted beside the error.',
  },
} as const satisfies Record<string, Endpoint>;
