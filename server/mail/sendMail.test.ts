import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { startSmtp } from '../../e2e/support/smtp';
import { readConfig } from '../config';
import { createLog } from '../log';
import { sendMail } from './sendMail';

const MAIL = { to: 'doctor@example.com', subject: 'Report', text: 'Hello' };

let smtp, logged;
beforeEach(async () => {
  smtp = await startSmtp();
  logged = [];
});
afterEach(() => smtp.stop());

function send(mail, { env, deadlineMs } = {}) {
  const config = readConfig({ SMTP_URL: smtp.url, PUBLIC_URL: 'https://diary.example.com', ...env });
  return sendMail({ config, log: createLog(config, { write: (line) => logged.push(line) }) }, mail, deadlineMs);
}

test('a PDF arrives whole, with its name and a reply address', async () => {
  const bytes = randomBytes(300_000);
  await send({ ...MAIL, replyTo: 'parent@example.com', pdf: { name: 'Zoë “report”.pdf', bytes } });
  const [{ attachments, replyTo, from }] = smtp.mails;
  expect(attachments).toMatchObject([{ filename: 'Zoë “report”.pdf', contentType: 'application/pdf' }]);
  expect(attachments[0].content.equals(bytes)).toBe(true);
  expect([from.value[0].address, replyTo.text]).toEqual(['no-reply@diary.example.com', 'parent@example.com']);
});

test("a user's text stays text", async () => {
  await send({ ...MAIL, subject: 'Ada\r\nBcc: other@example.com', text: '<b>Hi</b>\n.\nBye' });
  expect(smtp.mails).toMatchObject([{ recipients: [MAIL.to], html: false, text: '<b>Hi</b>\n.\nBye\n' }]);
});

test('the password in SMTP_URL and MAIL_FROM are used', async () => {
  await smtp.stop();
  const onAuth = ({ username, password }, _, done) => done(null, password === 'p@ss' && { user: username });
  smtp = await startSmtp({ authOptional: false, allowInsecureAuth: true, onAuth });
  await send(MAIL, {
    env: { SMTP_URL: smtp.url.replace('//', '//diary:p%40ss@'), MAIL_FROM: 'Diary <d@example.com>' },
  });
  expect(smtp.mails[0].from.value).toEqual([{ name: 'Diary', address: 'd@example.com' }]);
});

test.each([
  ['down', 'mailFailed'],
  ['refuse', 'addressRefused'],
])('a service set to %s gives %s, and the log has no address', async (fault, code) => {
  smtp.switches[fault] = true;
  await expect(send(MAIL)).rejects.toMatchObject({ code });
  expect(logged.join()).toContain('mail not sent');
  expect(logged.join()).not.toContain(MAIL.to);
});

test('a stopped service gives mailFailed, and none gives mailNotSetUp', async () => {
  await smtp.stop();
  await expect(send(MAIL)).rejects.toMatchObject({ code: 'mailFailed' });
  await expect(send(MAIL, { env: { SMTP_URL: '' } })).rejects.toMatchObject({ code: 'mailNotSetUp' });
});

test('a service that stops answering is given up on and hung up on', async () => {
  smtp.switches.stall = true;
  await expect(send(MAIL, { deadlineMs: 500 })).rejects.toMatchObject({ code: 'mailFailed' });
  while (smtp.connections() > 0) await sleep(10);
});
