import {GaugeIcon, HouseIcon, PlugZapIcon, ReceiptIcon} from '../../design-system/icons';

/** For each photo label, its icon and what the rep should get in the picture. */
export const SITE_PHOTO_APPEARANCE = {
  roof: {icon: HouseIcon, hint: 'Show the whole roof face and anything that shades it'},
  switchboard: {icon: PlugZapIcon, hint: 'Open the door and show every breaker'},
  meter: {icon: GaugeIcon, hint: 'Get close enough to read the meter number'},
  bill: {icon: ReceiptIcon, hint: 'Show the usage and the tariffs'},
};
