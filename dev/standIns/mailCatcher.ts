import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Ports } from '../ports';
import { listen } from './loggers/standInLogger';

interface MailCatcher {
  smtpUrl: string;
  inboxUrl: string;
  stop(): void;
}

const HOST = '127.0.0.1';

/** Takes the server's mail over SMTP, sends none of it on, and shows it as a page of plain text. */
export async function startMailCatcher(ports: Ports): Promise<MailCatcher> {
  const newestFirst: string[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text }) => {
        newestFirst.unshift(`To: ${envelope.rcptTo[0].address}\nSubject: ${subject}\n\n${text}`);
        console.log(`\nCaught a mail.\n${newestFirst[0]}`);
        done();
      }, done);
    },
  });

  const inbox = createServer((_, response) => {
    response.setHeader('Content-Type', 'text/plain; charset=utf-8');
    response.end(newestFirst.join('\n----------\n\n') || 'No mail yet.');
  });

  return {
    smtpUrl: `smtp://${HOST}:${await listen(smtp.server, HOST, ports.smtp)}`,
    inboxUrl: `http://${HOST}:${await listen(inbox, HOST, ports.inbox)}`,
    stop() {
      smtp.close();
      inbox.close();
    },
  };
}
