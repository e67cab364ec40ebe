import * as deviceService from '../services/alerts/deviceService.js';
import * as notificationService from '../services/alerts/notificationService.js';

export async function registerDevice({context, body}, response) {
  response.status(201).json(await deviceService.registerDevice(context, body));
}

export async function listNotifications({context, query}, response) {
  response.json(await notificationService.listNotifications(context, query));
}

export async function updateNotification({context, params, body}, response) {
  response.json(await notificationService.updateNotification(context, params.id, body));
}

export async function markNotificationsRead({context, body}, response) {
  response.json(await notificationService.markNotificationsRead(context, body));
}
