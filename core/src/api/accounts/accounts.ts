import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {instant} from '../../fields/common';
import {email, emailedCode} from '../../fields/email';
import {cityId, level, style, styles, systemId} from '../../fields/play';
import {line} from '../../fields/text';
import {LANGUAGES, problem} from '../../language';
import {SLOT_COUNT} from '../../rules/slots';
import {city, gameSystem} from '../finding/catalog';

export const MAX_PROFILE_SYSTEMS = 20;

export const NOTICE_TOPICS = [
  'reminders',
  'requests',
  'sessions',
  'payments',
  'alerts',
] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

const mutedTopics = v.pipe(
  v.array(v.picklist(NOTICE_TOPICS)),
  v.maxLength(NOTICE_TOPICS.length),
);

/** How a user is named to others. `displayName` is null once they are deleted. */
export const person = v.object({
  id: v.string(),
  displayName: v.nullable(v.string()),
  avatarUrl: v.nullable(v.string()),
  isFounder: v.boolean(),
});
export type Person = v.InferOutput<typeof person>;

export const publicProfile = v.object({
  ...person.entries,
  level: v.nullable(level),
  gameSystems: v.array(gameSystem),
  styles: v.array(style),
  createdAt: instant,
});
export type PublicProfile = v.InferOutput<typeof publicProfile>;

/** `displayName` is null until onboarding is done. */
export const me = v.object({
  ...publicProfile.entries,
  email: v.string(),
  cityId: v.nullable(v.string()),
  city: v.nullable(city),
  utcOffsetMin: v.number(),
  systems: v.array(v.string()),
  availability: v.array(v.boolean()),
  language: v.picklist(LANGUAGES),
  mutedTopics,
});
export type Me = v.InferOutput<typeof me>;

export const profileForm = v.object({
  displayName: line(2, 30),
  cityId,
  level,
  systems: v.pipe(
    v.array(systemId),
    v.minLength(
      1,
      problem('Escolha pelo menos um sistema.', 'Choose at least one system.'),
    ),
    v.maxLength(
      MAX_PROFILE_SYSTEMS,
      problem(
        `Escolha até ${MAX_PROFILE_SYSTEMS} sistemas.`,
        `Choose at most ${MAX_PROFILE_SYSTEMS} systems.`,
      ),
    ),
    v.transform(ids => [...new Set(ids)]),
  ),
  styles,
  availability: v.pipe(
    v.array(v.boolean()),
    v.length(SLOT_COUNT),
    v.includes(
      true as boolean,
      problem('Marque pelo menos um horário.', 'Mark at least one time slot.'),
    ),
  ),
});
export type ProfileForm = v.InferOutput<typeof profileForm>;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'E-mail a one-time sign-in code',
  access: 'public',
  body: v.object({email}),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Trade a code for a token',
  access: 'public',
  body: v.object({email, code: emailedCode}),
  reply: v.object({token: v.string(), firstTime: v.boolean(), user: me}),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this token, or every token of the account',
  access: 'account',
  body: v.object({everywhere: v.optional(v.boolean(), false)}),
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  access: 'account',
  reply: me,
});

export const saveProfile = endpoint({
  method: 'PUT',
  path: '/me',
  summary: 'Save the profile',
  access: 'account',
  body: profileForm,
  reply: me,
});

export const savePreferences = endpoint({
  method: 'PUT',
  path: '/me/preferences',
  summary:
    'Set the language of e-mails and which topics stay in the inbox only',
  access: 'account',
  body: v.partial(v.object({language: v.picklist(LANGUAGES), mutedTopics})),
  reply: me,
});

export const saveAvatar = endpoint({
  method: 'PUT',
  path: '/me/avatar',
  summary: 'Set the avatar: one JPEG, PNG, WebP or GIF file, as multipart',
  access: 'account',
  reply: me,
});

export const removeAvatar = endpoint({
  method: 'DELETE',
  path: '/me/avatar',
  summary: 'Remove the avatar',
  access: 'account',
  reply: me,
});
