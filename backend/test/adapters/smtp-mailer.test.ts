import { createTransport } from 'nodemailer';

import { createSmtpMailer } from '../../src/adapters/smtp-mailer';

jest.mock('nodemailer', () => ({ createTransport: jest.fn() }));

const url = 'smtps://user:password@smtp.example.test';
const message = { to: 'mina@example.test', subject: 'Code', text: 'K7QM4XPD' };
const mailer = createSmtpMailer(() => ({ url, from: 'sign-in@example.test' }));

test('sends plain text through the configured server, from the configured address', async () => {
  const sendMail = jest.fn();
  createTransport.mockReturnValue({ sendMail });

  await mailer.sendMail(message);

  expect(createTransport).toHaveBeenCalledWith(expect.objectContaining({ url }));
  expect(sendMail).toHaveBeenCalledWith({
    ...message,
    from: { name: 'Nofri', address: 'sign-in@example.test' },
  });
});

test('rejects when the server refuses the message', async () => {
  createTransport.mockReturnValue({ sendMail: () => Promise.reject(new Error('Invalid login')) });
  await expect(mailer.sendMail(message)).rejects.toThrow('Invalid login');
});
