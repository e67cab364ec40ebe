import {Avatar} from '../../design-system';

/** Returns an option of `useOwnerOptions` with its member's avatar, for a picker sheet. */
export function addOwnerAvatar(option) {
  return {...option, leading: <Avatar name={option.label} size={36} />};
}
