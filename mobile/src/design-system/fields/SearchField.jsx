import {IconButton} from '../components/IconButton';
import {SearchIcon, XIcon} from '../icons';
import {TextField} from './TextField';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  label = placeholder,
  ...textFieldProps
}) {
  return (
    <TextField
      role="searchbox"
      aria-label={label}
      icon={SearchIcon}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value ? (
          <IconButton
            variant="plain"
            icon={XIcon}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...textFieldProps}
    />
  );
}
