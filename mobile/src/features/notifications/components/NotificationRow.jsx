import {memo} from 'react';
import {View} from 'react-native';
import {
  Card,
  createThemedStyles,
  IconButton,
  IconTile,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../design-system';
import {HandshakeIcon, InboxIcon, PhoneIcon, UserPlusIcon} from '../../../design-system/icons';
import {formatTime} from '../../../utils/formatDate';

const APPEARANCE_BY_KIND = {
  new_lead: {icon: UserPlusIcon, tone: 'primary'},
  deal_update: {icon: HandshakeIcon, tone: 'info'},
  new_enquiry: {icon: InboxIcon, tone: 'warning'},
};

function NotificationRowContent({notification, onOpen, onCall}) {
  const styles = useStyles();
  const {kind, title, body, phone, read, at} = notification;
  const {icon, tone} = APPEARANCE_BY_KIND[kind];
  const time = formatTime(at);

  return (
    <Card padding="rows">
      <Row>
        <Touchable
          aria-label={`${read ? '' : 'Unread. '}${title}. ${body}. ${time}`}
          onPress={() => onOpen(notification)}
          style={styles.content}>
          <View>
            <IconTile icon={icon} tone={read ? 'neutral' : tone} size={40} />
            {read ? null : <View style={styles.unreadMark} />}
          </View>
          <Stack gap="xxs" flex={1}>
            <Text variant={read ? 'body' : 'bodyBold'} numberOfLines={3}>
              {title}
            </Text>
            <Text variant="secondary" numberOfLines={3}>
              {body}
            </Text>
            <Text variant="caption" color={read ? 'textSecondary' : 'primary'}>
              {time}
            </Text>
          </Stack>
        </Touchable>
        {phone ? (
          <IconButton
            variant="tonal"
            icon={PhoneIcon}
            label={`Call, ${title}`}
            onPress={() => onCall(notification)}
          />
        ) : null}
      </Row>
    </Card>
  );
}

export const NotificationRow = memo(NotificationRowContent);

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  unreadMark: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
