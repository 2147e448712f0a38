const printer = medium => ({
  send: async ({ to, text }) => console.log(`${medium} to ${to}: ${text}`)
});

/** Mail and SMS that go to the terminal. */
export const printingSenders = { mailer: printer('Mail'), sms: printer('SMS') };
