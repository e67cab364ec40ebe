async function openSignIn(app) {
  await app.press('Sign in');
  await app.waitForText('For team members and partners');
}

export const scenarios = [
  {name: 'sign-in', run: openSignIn},
  {
    name: 'sign-in-error',
    async run(app) {
      await openSignIn(app);
      await app.fill('Email', 'mia@example.com');
      await app.fill('Password', 'not-the-password');
      await app.press('Sign in');
      await app.waitForText('Wrong email or password');
    },
  },
  {name: 'more', login: 'manager', run: app => app.openTab('More')},
  {
    name: 'sign-out',
    login: 'rep',
    async run(app) {
      await app.openTab('More');
      await app.press('Sign out');
      await app.waitForText('Sign out?');
    },
  },
];
