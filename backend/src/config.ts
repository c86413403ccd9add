import fs from 'node:fs';
import path from 'node:path';

import { emailAddress, newPassword } from '../../domain/accountRules';
import { Problem } from '../../domain/problem';
import { integer, oneOf, type Rule } from '../../domain/rules';
import { OperatorError } from './operatorError';

export type Config = ReturnType<typeof readConfig>;

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const positive: Rule<number> = (input) => {
  const value = Number(String(input).replace(',', '.'));
  if (!(value > 0 && value < Infinity)) throw new Problem('invalid');
  return value;
};

function address(input: unknown, protocols?: string[]) {
  const url = URL.parse(String(input).trim());
  if (!url || (protocols && !protocols.includes(url.protocol))) throw new Problem('invalid');
  return url;
}

/** The service can't live under a path, so one is refused and not dropped. */
function origin(input: unknown) {
  const url = address(input, ['http:', 'https:']);
  if (url.href !== `${url.origin}/`) throw new Problem('invalid');
  return url.origin;
}

function siteFolder(input: unknown) {
  if (!fs.existsSync(path.join(String(input), 'index.html'))) throw new Problem('invalid');
  return path.resolve(String(input));
}

const postgresUrl = (input: unknown) => address(input, ['postgres:', 'postgresql:']).href;
const commaList =
  <T>(rule: Rule<T>): Rule<T[]> =>
  (input) =>
    String(input).split(',').map(rule);

/** Reads every setting, and names all the wrong ones at once. Values are never echoed: some are secret. */
export function readConfig(env: Record<string, string | undefined>) {
  const faults: string[] = [];
  function setting<T>(name: string, rule: Rule<T>, expected: string): T | undefined {
    try {
      return env[name]?.trim() ? rule(env[name]) : undefined;
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      faults.push(`${name} must be ${expected}.`);
    }
  }

  // The source and its bundle both sit two folders below the package's root.
  const dist = path.resolve(import.meta.dirname, '../../dist');
  const config = {
    host: env.HOST?.trim() || '127.0.0.1',
    port: setting('PORT', integer(0, 65535), 'a port number, up to 65535') ?? 3000,
    dataDir: path.resolve(env.DATA_DIR || 'data'),
    databaseUrl: setting('DATABASE_URL', postgresUrl, 'like postgres://user:password@host/database'),
    webDir: setting('WEB_DIR', siteFolder, 'a folder with an index.html') ?? path.join(dist, 'web'),
    consoleDir:
      setting('CONSOLE_DIR', siteFolder, 'a folder with an index.html') ?? path.join(dist, 'console'),
    reviewerEmail: setting('REVIEWER_EMAIL', emailAddress, 'an email address') ?? 'reviewer@example.com',
    reviewerPassword: setting('REVIEWER_PASSWORD', newPassword, '8 to 200 characters long'),
    rateLimitFactor: setting('RATE_LIMIT_FACTOR', positive, 'a number above 0') ?? 1,
    publicUrl: setting('PUBLIC_URL', origin, 'like https://jobs.example.com, with no path'),
    trustedProxies: setting('TRUST_PROXY', integer(0, 10), 'the number of proxies in front, 0 to 10') ?? 0,
    corsOrigins:
      setting('CORS_ORIGINS', commaList(origin), 'origins like https://example.com, separated by commas') ??
      [],
    authRedirects: setting(
      'AUTH_REDIRECTS',
      commaList((input) => address(input).href),
      'full addresses, separated by commas',
    ) ?? ['studentparttimejob://auth'],
    accessTokenSeconds: setting('ACCESS_TOKEN_SECONDS', integer(1, 3600), 'from 1 to 3600') ?? 15 * 60,
    documentRetentionDays: setting('DOCUMENT_RETENTION_DAYS', integer(0, 3650), 'from 0 to 3650') ?? 30,
    referencePayPerHour: setting('REFERENCE_PAY_PER_HOUR', positive, 'euros, like 9.55') ?? 9.55,
    operatorContact: env.OPERATOR_CONTACT?.trim() || null,
    logLevel: setting('LOG_LEVEL', oneOf(LOG_LEVELS), `one of ${LOG_LEVELS.join(', ')}`) ?? 'info',
  };
  if (faults.length > 0) throw new OperatorError(faults.join('\n'));
  return config;
}

export const urlOf = ({ host, port }: Pick<Config, 'host' | 'port'>) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
