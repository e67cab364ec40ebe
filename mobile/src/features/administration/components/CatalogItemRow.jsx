import {StyleSheet} from 'react-native';
import {Card, IconButton, MenuRow, Stack, useLayout} from '../../../design-system';
import {TrashIcon} from '../../../design-system/icons';

/** A product or resource that opens for editing. Other props go to `MenuRow`. */
export function CatalogItemRow({icon, leading, title, onRemove, ...rowProps}) {
  const {isLargeText} = useLayout();

  return (
    <Card padding="rows" style={styles.fill}>
      <Stack justify="center" style={styles.fill}>
        <MenuRow
          icon={isLargeText ? null : icon}
          leading={isLargeText ? null : leading}
          title={title}
          action={
            <IconButton
              variant="plain"
              icon={TrashIcon}
              label={`Remove ${title}`}
              onPress={onRemove}
            />
          }
          {...rowProps}
        />
      </Stack>
    </Card>
  );
}

// Cards that share a row of the grid have the height of the tallest.
const styles = StyleSheet.create({fill: {flexGrow: 1}});
