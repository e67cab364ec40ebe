import {RowContent, rowStyles} from './RowContent';
import {SelectionMark} from './SelectionMark';
import {Touchable} from './Touchable';

/** One choice of a radio group. */
export function OptionRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  isSelected = false,
  ...touchableProps
}) {
  return (
    <Touchable role="radio" aria-checked={isSelected} style={rowStyles.row} {...touchableProps}>
      <RowContent
        icon={icon}
        tone={tone}
        leading={leading}
        title={title}
        titleColor={isSelected ? 'primary' : undefined}
        subtitle={subtitle}
      />
      <SelectionMark type="radio" isSelected={isSelected} />
    </Touchable>
  );
}
