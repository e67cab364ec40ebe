import {RowContent, rowStyles} from './RowContent';
import {SelectionMark} from './SelectionMark';
import {Touchable} from './Touchable';

/** `type` is 'radio' or 'checkbox'. */
export function OptionRow({
  type = 'radio',
  icon,
  tone,
  leading,
  title,
  subtitle,
  isSelected = false,
  ...touchableProps
}) {
  return (
    <Touchable role={type} aria-checked={isSelected} style={rowStyles.row} {...touchableProps}>
      <RowContent
        icon={icon}
        tone={tone}
        leading={leading}
        title={title}
        titleColor={isSelected ? 'primary' : undefined}
        subtitle={subtitle}
      />
      <SelectionMark type={type} isSelected={isSelected} />
    </Touchable>
  );
}
