import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {BackHandler} from 'react-native';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../adapters/AdaptersContext';
import {selectIsManager} from '../../sync/sessionSlice';

/**
 * Returns the multi-select state of a list, which only a manager can start. `selectedIds` is a Set
 * while the selection is active, otherwise null. Android's back button ends it.
 */
export function useSelection() {
  const {haptics} = useAdapters();
  const isAvailable = useSelector(selectIsManager);
  const [storedIds, setStoredIds] = useState(null);
  const selectedIds = isAvailable ? storedIds : null;
  const isActive = selectedIds !== null;

  const actions = useMemo(
    () => ({
      selectIds: ids => setStoredIds(new Set(ids)),
      endSelection: () => setStoredIds(null),
      toggleId: id => {
        haptics.trigger('selection');
        setStoredIds(currentIds => {
          const nextIds = new Set(currentIds);
          if (!nextIds.delete(id)) nextIds.add(id);
          return nextIds;
        });
      },
    }),
    [haptics],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        actions.endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [actions, isActive]),
  );

  return useMemo(
    () => ({isAvailable, isActive, selectedIds, ...actions}),
    [actions, isActive, isAvailable, selectedIds],
  );
}
