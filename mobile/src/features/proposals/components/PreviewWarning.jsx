import {findUnprintableText, isProposalExpired} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {describeExpiry} from '../../../utils/describeExpiry';
import {selectOrganization} from '../../organization/organization';

/** Names what the rep should correct before the customer sees the PDF, if anything. */
export function PreviewWarning({deal, lead, proposal}) {
  const organization = useSelector(selectOrganization);
  const unprintableText = findUnprintableText({organization, deal, lead, proposal});

  if (isProposalExpired(proposal, new Date())) {
    return (
      <Banner
        tone="warning"
        title={describeExpiry(proposal)}
        message="Set a new date before sharing."
      />
    );
  }
  if (!unprintableText) return null;
  return (
    <Banner
      tone="warning"
      title="Some letters print as boxes"
      message={`Spell “${unprintableText}” in Latin letters before you share it.`}
    />
  );
}
