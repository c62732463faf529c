import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

import { MailDev } from "maildev";

import { findFreePort } from "../../dev/ports.ts";

/** Starts an SMTP server on a free loopback port. */
export async function startInbox() {
  const port = await findFreePort();
  const mailDirectory = await mkdtemp(join(tmpdir(), "passus-inbox-"));
  const mailDev = new MailDev({
    smtp: port,
    ip: "127.0.0.1",
    disableWeb: true,
    silent: true,
    mailDirectory,
  });
  const { smtp } = await mailDev.start();

  /** Waits for a mail to `email` and removes it from the inbox. */
  async function takeMail(email: string) {
    for (let attempt = 0; attempt < 400; attempt++) {
      const mail = (await smtp.getAllEmails()).find(({ to }) => to[0].address === email);
      if (mail) {
        await smtp.deleteEmail(mail.id);
        return { subject: mail.subject, code: mail.text?.match(/\d{8}/)?.[0] };
      }
      await setTimeout(25);
    }
    throw new Error(`No mail to ${email} arrived`);
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    takeMail,
    async stop() {
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
