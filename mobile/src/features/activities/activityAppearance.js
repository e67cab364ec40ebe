import {MailIcon, PhoneIcon, StickyNoteIcon, UsersIcon} from '../../design-system/icons';

export const ACTIVITY_APPEARANCE = {
  call: {icon: PhoneIcon, tone: 'success'},
  email: {icon: MailIcon, tone: 'primary'},
  meeting: {icon: UsersIcon, tone: 'info'},
  note: {icon: StickyNoteIcon, tone: 'warning'},
};
