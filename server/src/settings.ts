import * as v from 'valibot';
import {email} from '@vairolar/core/fields/email';

const whole = (min: number, max: number, fallback: number) => {
  const problem = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.optional(v.string(), String(fallback)),
    v.digits(problem),
    v.transform(Number),
    v.minValue(min, problem),
    v.maxValue(max, problem),
  );
};

const address = (schemes: RegExp, example: string) => {
  const problem = `must be an address such as ${example}`;
  return v.pipe(v.string(), v.url(problem), v.regex(schemes, problem));
};

const commaList = v.pipe(
  v.optional(v.string(), ''),
  v.transform(text => text.split(/[\s,]+/).filter(Boolean)),
);

const SETTINGS = v.object(
  {
    DATABASE_URL: address(
      /^postgres(ql)?:/,
      'postgres://user:password@host/vairolar',
    ),
    DATABASE_POOL_SIZE: whole(4, 200, 12),
    PUBLIC_URL: v.pipe(
      address(/^https?:\/\/[^/]+\/?$/, 'https://api.example.com'),
      v.transform(url => new URL(url).origin),
    ),
    HOST: v.optional(v.string(), '0.0.0.0'),
    PORT: whole(0, 65_535, 3000),
    SECRET_KEY: v.pipe(
      v.string(),
      v.minLength(32, 'must be at least 32 characters'),
    ),
    SMTP_URL: address(/^smtps?:/, 'smtps://user:password@host:465'),
    MAIL_FROM: email,
    COMPANY_NAME: v.string(),
    COMPANY_CONTACT: email,
    OPERATOR_EMAILS: v.pipe(commaList, v.array(email)),
    PROVIDER_ADAPTER: v.optional(v.string()),
    TRUSTED_PROXIES: whole(0, 10, 0),
    ADDRESS_RATE_LIMIT: whole(1, 1e9, 600),
    ACCOUNT_RATE_LIMIT: whole(1, 1e9, 600),
    METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
    /** 0 turns metrics off. */
    METRICS_PORT: whole(0, 65_535, 0),
    LOG_LEVEL: v.optional(
      v.picklist(
        ['silent', 'error', 'warn', 'info', 'debug'],
        'must be silent, error, warn, info or debug',
      ),
      'info',
    ),
  },
  'is not set',
);

export type Settings = v.InferOutput<typeof SETTINGS>;

export class BadSettings extends Error {}

/** Throws one line for each missing or bad setting, naming it but not its value. */
export const readSettings = (env: Record<string, string | undefined>) => {
  const given = Object.fromEntries(
    Object.entries(env).filter(([, value]) => value),
  );
  const result = v.safeParse(SETTINGS, given, {
    lang: 'en',
    abortPipeEarly: true,
  });
  if (!result.success) {
    throw new BadSettings(
      result.issues
        .map(issue => `${issue.path?.[0].key}: ${issue.message}`)
        .join('\n'),
    );
  }
  return result.output;
};
