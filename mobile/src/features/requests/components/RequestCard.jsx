import {ENQUIRY_KIND_LABELS} from '@sunward/domain';
import {Badge, Card, Icon, IconTile, Row, Stack, Text} from '../../../design-system';
import {ChevronRightIcon, MessageSquareIcon, ReceiptIcon} from '../../../design-system/icons';
import {formatDateTime} from '../../../utils/formatDate';
import {useRequestProgress} from '../useRequestProgress';

export function RequestCard({request, onPress}) {
  const {fields, reference, createdAt} = request;
  const {label, tone, icon} = useRequestProgress(request);

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={fields.kind === 'quote' ? ReceiptIcon : MessageSquareIcon} size={44} />
        <Stack gap="none" flex={1}>
          <Text variant="caption">{ENQUIRY_KIND_LABELS[fields.kind]}</Text>
          <Text variant="bodyBold" numberOfLines={2}>
            {fields.productName ?? 'General request'}
          </Text>
          <Text variant="secondary">{formatDateTime(createdAt)}</Text>
        </Stack>
        <Icon icon={ChevronRightIcon} size={18} />
      </Row>
      <Row wrap justify="space-between">
        <Badge label={label} tone={tone} icon={icon} />
        {reference ? <Text variant="figureSmall">{reference}</Text> : null}
      </Row>
    </Card>
  );
}
