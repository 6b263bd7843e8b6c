import {readSettings} from '../../server/src/settings';

export const TEST_LOGINS = {
  Player: 'jogadora@example.com',
  GM: 'mestre@example.com',
  'Founding GM': 'fundadora@example.com',
  Operator: 'operador@example.com',
};

/** Everything production insists on, filled in for a developer's machine. */
export const devSettings = (env: Record<string, string | undefined>) =>
  readSettings({
    HOST: '127.0.0.1',
    PUBLIC_URL: 'http://localhost',
    SECRET_KEY: 'for development only, and no secret at all',
    SMTP_URL: 'smtp://127.0.0.1:1025',
    MAIL_FROM: 'avisos@example.com',
    COMPANY_NAME: 'Vai Rolar Jogos Ltda.',
    COMPANY_CONTACT: 'contato@example.com',
    OPERATOR_EMAILS: TEST_LOGINS.Operator,
    ADDRESS_RATE_LIMIT: '1000000',
    LOG_LEVEL: 'warn',
    ...env,
  });
