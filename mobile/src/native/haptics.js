import {trigger} from 'react-native-haptic-feedback';

const FEEDBACK_TYPE_BY_KIND = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export const haptics = {
  trigger: kind => trigger(FEEDBACK_TYPE_BY_KIND[kind]),
};
