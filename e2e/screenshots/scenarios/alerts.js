import {DEMO_LOGINS, DEMO_PASSWORD} from '../../../dev/demo/logins.js';

const UNKNOWN_LEAD = {recordType: 'lead', recordId: '00000000-0000-4000-8000-000000000000'};

async function openFromMore(app, title) {
  await app.openTab('More');
  await app.getByText(title).click();
}

async function openNotifications(app) {
  await openFromMore(app, 'Notifications');
  await app.waitForText('Today');
}

async function openSettings(app) {
  await openFromMore(app, 'Settings');
  await app.waitForText('Deal updates');
}

async function openPasswordForm(app) {
  await openSettings(app);
  await app.press('Change password');
  await app.waitForText('Current password');
}

function openUnknownLead(app) {
  return app.withAdapters(({pushService}, payload) => pushService.emitOpen(payload), UNKNOWN_LEAD);
}

async function returnFromCall(app) {
  await app.getByText('Tom Whelan').click();
  await app.press('Call');
  await app.page.waitForFunction(
    () => window.sunward.getStore().getState().storedValues.user.pendingCall,
  );
  await app.setActive(false);
  await app.setActive(true);
  await app.waitForText('How did the call go?');
}

export const scenarios = [
  {name: 'notifications', login: 'rep', run: openNotifications},
  {name: 'notifications-manager', login: 'manager', run: openNotifications},
  {
    name: 'notifications-empty',
    login: 'newRep',
    async run(app) {
      await openFromMore(app, 'Notifications');
      await app.waitForText('No notifications yet');
    },
  },
  {
    name: 'notifications-loading',
    async run(app) {
      app.proxy.addRule({fault: 'holdRequest', method: 'GET', path: '/sync'});
      await app.signIn({email: DEMO_LOGINS.rep.email, password: DEMO_PASSWORD});
      await openFromMore(app, 'Notifications');
    },
  },
  {
    name: 'notifications-all-read-offline',
    login: 'rep',
    async run(app) {
      await app.setOffline(true);
      await openNotifications(app);
      await app.press('Mark all as read');
      await app.getByRole('tab', {name: 'Unread'}).click();
      await app.waitForText('You are all caught up');
    },
  },
  {
    name: 'notifications-permission-denied',
    login: 'rep',
    async run(app) {
      await app.withAdapters(({localNotifications}) =>
        localNotifications.setPermissionStatus('denied'),
      );
      await openNotifications(app);
      await app.waitForText('Notifications are off');
    },
  },
  {
    name: 'alert-record-loading',
    login: 'rep',
    async run(app) {
      const rule = app.proxy.addRule({fault: 'holdRequest', method: 'GET', path: '/sync'});
      await openUnknownLead(app);
      await rule.waitUntilApplied();
    },
  },
  {
    name: 'alert-record-not-available',
    login: 'rep',
    async run(app) {
      await openUnknownLead(app);
      await app.waitForText('Record not available');
    },
  },
  {
    name: 'alert-record-offline',
    login: 'rep',
    async run(app) {
      await app.setOffline(true);
      await openUnknownLead(app);
      await app.waitForText('This lead has not loaded yet');
    },
  },
  {name: 'call-outcome', login: 'rep', run: returnFromCall},
  {
    name: 'call-outcome-filled',
    login: 'rep',
    async run(app) {
      await returnFromCall(app);
      await app.getByRole('radio', {name: 'Reached'}).click();
      await app.fill('Note (optional)', 'Wants the shed roof quoted with a battery.');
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
  {name: 'change-password', login: 'rep', run: openPasswordForm},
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
