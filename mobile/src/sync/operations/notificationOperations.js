import {patchLocalRecord} from './localChanges';

export const notificationOperations = {
  markNotificationsRead: {
    recordType: 'notifications',
    label: 'Notifications marked as read',
    buildRequest: entry => ({method: 'post', url: '/notifications/read', data: entry.fields}),
    getLocalChanges: entry =>
      entry.fields.ids.map(id => patchLocalRecord('notifications', id, () => ({read: true}))),
    readResult: ({items}) => ({
      relatedRecords: items.map(record => ({type: 'notifications', record})),
    }),
  },
};
