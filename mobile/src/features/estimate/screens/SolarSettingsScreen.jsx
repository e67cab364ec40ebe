import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Screen} from '../../../design-system';
import {QueryFailure} from '../../sync-status/QueryFailure';
import {SolarSettingsForm} from '../components/SolarSettingsForm';
import {SolarSettingsSkeleton} from '../components/SolarSettingsSkeleton';
import {refreshSolarSettings, selectSolarSettings} from '../solarSettings';

const TITLE = 'Solar settings';

/** It edits only freshly fetched settings, since saving needs a connection anyway. */
export function SolarSettingsScreen({navigation}) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSolarSettings);
  const [load, setLoad] = useState({status: 'loading'});

  useEffect(() => {
    if (load.status !== 'loading') return;
    dispatch(refreshSolarSettings()).then(
      () => setLoad({status: 'loaded'}),
      error => setLoad({status: 'failed', error}),
    );
  }, [dispatch, load.status]);

  if (load.status === 'loaded') {
    return <SolarSettingsForm title={TITLE} settings={settings} onBack={navigation.goBack} />;
  }
  return (
    <Screen title={TITLE} width="narrow" onBack={navigation.goBack}>
      {load.status === 'loading' ? (
        <SolarSettingsSkeleton />
      ) : (
        <QueryFailure
          subject="the settings"
          query={{error: load.error, refetch: () => setLoad({status: 'loading'})}}
        />
      )}
    </Screen>
  );
}
