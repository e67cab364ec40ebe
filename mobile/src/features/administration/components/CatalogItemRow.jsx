import {StyleSheet} from 'react-native';
import {Card, IconButton, MenuRow} from '../../../design-system';
import {TrashIcon} from '../../../design-system/icons';

/** A product or resource that opens for editing. Other props go to `MenuRow`. */
export function CatalogItemRow({title, onRemove, ...rowProps}) {
  return (
    <Card padding="rows" style={styles.card}>
      <MenuRow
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
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
