import { once } from 'node:events';
import PostalMime from 'postal-mime';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Give its `settings` to the server under test. */
export const startMailbox = async onMail => {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, accept) => {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      mails.push({ to: envelope.rcptTo[0].address, subject, text });
      onMail?.(mails.at(-1));
      accept();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    mails,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Streamside <streamside@example.com>',
    },
    lastCode: () => /\d{6}/.exec(mails.at(-1).text)?.[0],
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
};
