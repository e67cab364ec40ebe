import {useController} from 'react-hook-form';
import {SwitchRow} from '../components/SwitchRow';

export function FormSwitchRow({control, name, ...rowProps}) {
  const {field} = useController({control, name});
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
