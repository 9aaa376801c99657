import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { listenOnLoopback, LOOPBACK_HOST } from './ports';

export interface CodeMessage {
  recipient: string;
  code: string;
}

/** A local SMTP server that keeps the sign-in codes that it receives. */
export class SmtpInbox {
  readonly messages: CodeMessage[] = [];
  onMessage: (message: CodeMessage) => void = () => undefined;

  private readonly server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) => {
      text(stream).then((source) => {
        const message = {
          recipient: envelope.rcptTo[0]?.address ?? '',
          code: /^(\d{6}) /m.exec(source)?.[1] ?? '',
        };
        this.messages.push(message);
        this.onMessage(message);
        callback();
      }, callback);
    },
  });

  /** Returns the inbox's address, for SMTP_URL. */
  async start(): Promise<string> {
    return `smtp://${LOOPBACK_HOST}:${await listenOnLoopback(this.server.server, 0)}`;
  }

  getLatestCode(recipient: string): string {
    const message = this.messages.findLast((candidate) => candidate.recipient === recipient);
    if (!message) throw new Error(`The inbox has no message for ${recipient}`);
    return message.code;
  }

  async stop(): Promise<void> {
    await once(this.server.server.close(), 'close');
  }
}
