import {DEMO_LOGINS, DEMO_PASSWORD} from '../../../dev/demo/logins.js';
import {Organization} from '../../../server/src/models/index.js';
import {createUser, TEST_PASSWORD} from '../../../server/test/index.js';
import {openMoreRow} from '../../support/administrationActions.js';

async function openSignIn(app) {
  await app.press('Sign in');
  await app.waitForText('For team members and partners');
}

async function submitSignIn(app, {email, password = DEMO_PASSWORD}) {
  await openSignIn(app);
  await app.fill('Email', email);
  await app.fill('Password', password);
  await app.press('Sign in');
}

async function openSetPassword(app) {
  await openSignIn(app);
  await app.press('Set or reset your password');
  await app.waitForText('New password');
}

async function openSettings(app) {
  await openMoreRow(app, 'Settings');
  await app.waitForText('Deal updates');
}

async function openPasswordForm(app) {
  await openSettings(app);
  await app.press('Change password');
  await app.waitForText('Current password');
}

/** The fakes work at each launch, so the launch states are set in the store. */
function dispatchAction(app, type) {
  return app.page.evaluate(action => window.sunward.getStore().dispatch(action), {type});
}

export const scenarios = [
  {name: 'launch', login: 'newRep', run: app => dispatchAction(app, 'session/launchStarted')},
  {name: 'launch-failed', login: 'newRep', run: app => dispatchAction(app, 'session/launchFailed')},
  {name: 'sign-in', run: openSignIn},
  {
    name: 'sign-in-error',
    async run(app) {
      await submitSignIn(app, {email: DEMO_LOGINS.rep.email, password: 'not-the-password'});
      await app.waitForText('Wrong email or password');
    },
  },
  {
    name: 'sign-in-inactive',
    async run(app) {
      await submitSignIn(app, {email: DEMO_LOGINS.inactive.email});
      await app.waitForText(/^Account inactive/);
    },
  },
  {name: 'set-password', run: openSetPassword},
  {
    name: 'set-password-errors',
    async run(app) {
      await openSetPassword(app);
      await app.press('Save and sign in');
      await app.waitForText('Enter your email');
    },
  },
  {name: 'more', login: 'manager', run: app => app.openTab('More')},
  {
    name: 'more-long-names-offline',
    async run(app) {
      const name = 'Northern Rivers and Tablelands Renewable Energy Cooperative';
      await Organization.update({name}, {where: {}});
      const {email} = await createUser({
        name: 'Maximiliana Featherstonehaugh-Cholmondeley',
        email: 'maximiliana.featherstonehaugh@northern-rivers.example',
        isAdmin: true,
      });
      await app.startSession({email, password: TEST_PASSWORD});
      await app.setOffline(true);
      await app.openTab('More');
    },
  },
  {
    name: 'sign-out',
    login: 'rep',
    async run(app) {
      await app.openTab('More');
      await app.press('Sign out');
      await app.waitForText('Sign out?');
    },
  },
  {name: 'settings', login: 'manager', run: openSettings},
  {
    name: 'settings-android-inexact-alarms',
    login: 'rep',
    deviceOptions: {platform: 'android'},
    async run(app) {
      await app.withAdapters(({localNotifications}) =>
        localNotifications.setCanScheduleExactAlarms(false),
      );
      await openSettings(app);
    },
  },
  {
    name: 'settings-about',
    login: 'rep',
    async run(app) {
      await openSettings(app);
      await app.getByText('Version').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'change-password-offline',
    login: 'rep',
    async run(app) {
      await app.setOffline(true);
      await openPasswordForm(app);
    },
  },
  {
    name: 'change-password-refused',
    login: 'rep',
    async run(app) {
      await openPasswordForm(app);
      await app.fill('Current password', 'not-my-password');
      await app.fill('New password', 'another-password-2');
      await app.press('Save password');
      await app.waitForText('This is not your current password');
    },
  },
];
