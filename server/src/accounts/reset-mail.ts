import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailSettings {
  smtpUrl: string;
  from: string;
  publicUrl: string;
}

export type SendResetMail = (to: string, token: string) => Promise<void>;

export function createResetMailer({ smtpUrl, from, publicUrl }: MailSettings): SendResetMail {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async (to, token) => {
    await transport.sendMail({
      from,
      to,
      subject: 'Reset your Keto Recipe password',
      text: [
        'To choose a new password for Keto Recipe, open this link within an hour:',
        // Never from the request's Host, which its sender chooses.
        `${publicUrl}/reset-password?token=${encodeURIComponent(token)}`,
        'If you did not ask for this, ignore it. Your password stays as it is.',
      ].join('\n\n'),
    });
  };
}
