import {
  CircleDotIcon,
  CircleXIcon,
  ClipboardListIcon,
  FileTextIcon,
  HandshakeIcon,
  TrophyIcon,
} from '../../design-system/icons';

export const STAGE_APPEARANCE = {
  prospect: {icon: CircleDotIcon, tone: 'primary'},
  site_survey: {icon: ClipboardListIcon, tone: 'primary'},
  proposal: {icon: FileTextIcon, tone: 'primary'},
  negotiation: {icon: HandshakeIcon, tone: 'primary'},
  won: {icon: TrophyIcon, tone: 'success'},
  lost: {icon: CircleXIcon, tone: 'error'},
};
