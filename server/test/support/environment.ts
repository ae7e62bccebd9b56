/** The least that parses, for tests that open no database. */
export const MINIMAL_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/unused',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@shiftlark.test',
  PUBLIC_URL: 'http://localhost:3000',
  APP_SECRET: 'x'.repeat(32),
};
