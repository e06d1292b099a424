import pg from 'pg';
import { openFolder } from '../database/folder.ts';
import { type Senders, smsHookSender, smtpSender } from '../senders.ts';
import { createServer } from '../server.ts';
import { blame, StartupError } from '../startupError.ts';
import { connect } from './connect.ts';
import { listen, webRoot } from './listen.ts';
import { allSettings, readSettings, type Settings } from './settings.ts';
import { readTransport } from './tls.ts';

function readSenders(settings: Settings): Senders {
  const { CONCIERGE_SMTP_URL: smtpUrl, CONCIERGE_SMS_URL: smsUrl } = settings;
  if (!smtpUrl && !smsUrl)
    throw new StartupError(
      'CONCIERGE_SMTP_URL, CONCIERGE_SMS_URL: set at least one, so that codes can be sent.',
    );
  return {
    email: smtpUrl ? smtpSender(smtpUrl, settings.CONCIERGE_MAIL_FROM) : undefined,
    sms: smsUrl ? smsHookSender(smsUrl) : undefined,
  };
}

function readReviewer({
  CONCIERGE_REVIEWER_IDENTIFIER: identifier,
  CONCIERGE_REVIEWER_CODE: code,
}: Settings) {
  if (identifier && code) return { identifier, code };
  if (identifier || code)
    throw new StartupError('CONCIERGE_REVIEWER_IDENTIFIER, CONCIERGE_REVIEWER_CODE: set both, or neither.');
}

export async function serve(): Promise<void> {
  const settings = readSettings(allSettings);
  const options = {
    senders: readSenders(settings),
    batteryMessages: settings.CONCIERGE_BATTERY_MESSAGES,
    privacyUrl: settings.CONCIERGE_PRIVACY_URL,
    reviewer: readReviewer(settings),
    ...readTransport(settings),
  };
  const { DATABASE_URL: databaseUrl } = settings;
  const database = await (databaseUrl ? connect(databaseUrl) : openFolder(settings.CONCIERGE_DATA_DIR));
  try {
    const providerKey = settings.CONCIERGE_PROVIDER_KEY;
    const server = await createServer({
      ...options,
      database,
      providerKey,
      webRoot,
      onProgress: console.log,
    });
    console.log(`Listening on ${await listen(server, settings.HOST, settings.PORT)}`);
  } catch (error) {
    throw error instanceof pg.DatabaseError
      ? blame('DATABASE_URL: cannot set up the database', error)
      : error;
  }
}
