import {Avatar, Row, Stack, Text, useLayout} from '../../../design-system';
import {EnquiryBadges} from './EnquiryBadges';

export function EnquiryHeading({enquiry, now}) {
  const {isCompact, isLargeText} = useLayout();

  return (
    <Row gap="md" align="flex-start">
      {isLargeText ? null : <Avatar name={enquiry.name} size={60} />}
      <Stack gap="xs" flex={1}>
        <Text
          variant={isCompact || isLargeText ? 'titleSmall' : 'title'}
          role="heading"
          maxFontSizeMultiplier={1.6}
          selectable>
          {enquiry.name}
        </Text>
        <EnquiryBadges enquiry={enquiry} now={now} />
      </Stack>
    </Row>
  );
}
