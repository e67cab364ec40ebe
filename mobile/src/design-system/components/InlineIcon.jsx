import {useLayout} from '../theme/useLayout';
import {Icon} from './Icon';

const MAX_SCALE = 1.4;

/** An `Icon` beside text, which grows with the system's text size. */
export function InlineIcon({size, ...iconProps}) {
  const {fontScale} = useLayout();
  return <Icon size={Math.round(size * Math.min(fontScale, MAX_SCALE))} {...iconProps} />;
}
