import {Banner} from '../../../design-system';
import {UserCheckIcon} from '../../../design-system/icons';
import {describeDuplicate} from '../../leads/components/DuplicateWarning';

export function MatchBanner({matches}) {
  if (matches.length === 0) return null;
  const message =
    matches.length === 1
      ? describeDuplicate(matches[0], 'primary')
      : `${matches.length} leads already have this phone number or email.`;
  return <Banner icon={UserCheckIcon} message={message} />;
}
