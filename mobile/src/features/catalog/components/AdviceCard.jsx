import {Card, IconTile, Row, Stack, Text, useLayout} from '../../../design-system';
import {MessageSquareIcon} from '../../../design-system/icons';
import {AskQuestionButton} from './AskQuestionButton';

export function AdviceCard() {
  const {isTablet} = useLayout();

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={MessageSquareIcon} size={44} />
        <Stack gap="none" flex={1}>
          <Text variant="heading">Not sure what you need?</Text>
          <Text variant="secondary">Tell us about your home and we will suggest a system.</Text>
        </Stack>
        {isTablet ? <AskQuestionButton /> : null}
      </Row>
      {isTablet ? null : <AskQuestionButton />}
    </Card>
  );
}
