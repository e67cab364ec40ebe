import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Icon, MenuRow, RowGroup, showToast, Spinner} from '../../../design-system';
import {HandshakeIcon, ShareIcon, UsersIcon} from '../../../design-system/icons';
import {shareExport} from '../shareExport';

const EXPORTS = [
  {type: 'leads', icon: UsersIcon, title: 'Export leads', subtitle: 'Your team’s leads, as CSV'},
  {
    type: 'deals',
    icon: HandshakeIcon,
    title: 'Export deals',
    subtitle: 'Your team’s deals, as CSV',
  },
];

function describeFailure({status}) {
  return status === 429
    ? 'Too many exports – try again in a few minutes'
    : 'Could not export. Check your connection and try again.';
}

export function ExportRows({isDisabled}) {
  const dispatch = useDispatch();
  const [activeType, setActiveType] = useState(null);

  async function handleExport(type) {
    setActiveType(type);
    try {
      await dispatch(shareExport(type));
    } catch (error) {
      showToast({message: describeFailure(error), tone: 'error'});
    } finally {
      setActiveType(null);
    }
  }

  return (
    <RowGroup>
      {EXPORTS.map(({type, ...rowProps}) => (
        <MenuRow
          key={type}
          {...rowProps}
          aria-label={rowProps.title}
          hasChevron={false}
          trailing={
            type === activeType ? (
              <Spinner label="Preparing the file" />
            ) : (
              <Icon icon={ShareIcon} size={20} />
            )
          }
          isDisabled={isDisabled || activeType !== null}
          onPress={() => handleExport(type)}
        />
      ))}
    </RowGroup>
  );
}
