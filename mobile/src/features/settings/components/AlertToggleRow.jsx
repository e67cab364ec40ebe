import {useState} from 'react';
import {useSelector} from 'react-redux';
import {SwitchRow} from '../../../design-system';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {useSaveAction} from '../../forms/useSaveAction';
import {saveAlertToggles} from '../profileRequests';

/** The switch for the profile attribute `name`. It moves at once, and back if the save fails. */
export function AlertToggleRow({name, ...rowProps}) {
  const saveAction = useSaveAction();
  const savedValue = useSelector(state => selectCurrentUser(state)[name]);
  const [unsavedValue, setUnsavedValue] = useState(null);

  async function handleChange(value) {
    if (unsavedValue !== null) return;
    setUnsavedValue(value);
    await saveAction(saveAlertToggles({[name]: value}));
    setUnsavedValue(null);
  }

  return <SwitchRow value={unsavedValue ?? savedValue} onChange={handleChange} {...rowProps} />;
}
