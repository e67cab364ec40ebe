import {DEMO_LOGINS, DEMO_PASSWORD} from '../../../dev/demo/logins.js';
import {createNotification} from '../../../server/test/index.js';
import {openMoreRow} from '../../support/administrationActions.js';

const UNKNOWN_LEAD = {recordType: 'lead', recordId: '00000000-0000-4000-8000-000000000000'};

async function openNotifications(app) {
  await openMoreRow(app, 'Notifications');
  await app.waitForText('Today');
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
    name: 'notifications-long-names',
    login: 'rep',
    async run(app, {users}) {
      await createNotification({
        user: users.rep,
        title: 'New lead: Maximiliana Featherstonehaugh-Cholmondeley',
        body: 'Northern Rivers and Tablelands Macadamia Growers Cooperative · Assigned by Daniel',
        phone: '+61491570156',
      });
      await openNotifications(app);
      await app.waitForText(/Featherstonehaugh/);
    },
  },
  {
    name: 'notifications-empty',
    login: 'newRep',
    async run(app) {
      await openMoreRow(app, 'Notifications');
      await app.waitForText('No notifications yet');
    },
  },
  {
    name: 'notifications-loading',
    async run(app) {
      app.proxy.addRule({fault: 'holdRequest', method: 'GET', path: '/sync'});
      await app.signIn({email: DEMO_LOGINS.rep.email, password: DEMO_PASSWORD});
      await openMoreRow(app, 'Notifications');
    },
  },
  {
    name: 'notifications-not-loaded',
    async run(app) {
      app.proxy.addRule({fault: 'dropRequest', method: 'GET', path: '/sync'});
      await app.signIn({email: DEMO_LOGINS.rep.email, password: DEMO_PASSWORD});
      await openMoreRow(app, 'Notifications');
      await app.waitForText('Your records have not loaded yet');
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
];
