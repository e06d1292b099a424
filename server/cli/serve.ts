import { openFolder } from '../database/embedded.ts';
import { openPostgres } from '../database/postgres.ts';
import { smsHookSender, smtpSender } from '../features/signIn/senders.ts';
import { createServer } from '../server.ts';
import { StartupError } from '../startupError.ts';
import { listen, webRoot } from './listen.ts';
import { allSettings, readSettings } from './settings.ts';

export async function serve(): Promise<void> {
  const settings = readSettings(allSettings);
  const { CONCIERGE_SMTP_URL: smtpUrl, CONCIERGE_SMS_URL: smsUrl, DATABASE_URL: databaseUrl } = settings;
  if (!smtpUrl && !smsUrl)
    throw new StartupError(
      'CONCIERGE_SMTP_URL, CONCIERGE_SMS_URL: set at least one, so that codes can be sent.',
    );
  const server = await createServer({
    database: databaseUrl ? openPostgres(databaseUrl) : await openFolder(settings.CONCIERGE_DATA_DIR),
    providerKey: settings.CONCIERGE_PROVIDER_KEY,
    senders: {
      email: smtpUrl ? smtpSender(smtpUrl, settings.CONCIERGE_MAIL_FROM) : undefined,
      sms: smsUrl ? smsHookSender(smsUrl) : undefined,
    },
    webRoot,
  });
  console.log(`Listening on ${await listen(server, settings.HOST, settings.PORT)}`);
}
