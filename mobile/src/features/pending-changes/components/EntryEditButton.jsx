import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {retryEntry} from '../../../sync/outboxRepairs';
import {ActivitySheet} from '../../activities/components/ActivitySheet';

/** For each operation that a form can correct, the navigation arguments that open the form. */
const EDIT_ROUTES = {
  createLead: ({recordId}) => [ROUTES.leadForm, {leadId: recordId}],
  updateLead: ({recordId}) => [ROUTES.leadForm, {leadId: recordId}],
  convertLead: ({recordId}) => [ROUTES.dealForm, {dealId: recordId}],
  updateDeal: ({recordId}) => [ROUTES.dealForm, {dealId: recordId}],
  saveSiteSurvey: ({recordId}) => [ROUTES.siteSurvey, {dealId: recordId}],
  saveProposal: ({recordId}) => [ROUTES.proposal, {dealId: recordId}],
};

function ActivityEditButton({entry}) {
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const {type, text} = entry.fields;
  return (
    <>
      <Button variant="outline" size="small" label="Edit" onPress={() => setIsOpen(true)} />
      <ActivitySheet
        isOpen={isOpen}
        title="Edit activity"
        draftName={`activity ${entry.recordId}`}
        defaultValues={{type, text}}
        onSubmit={fields => dispatch(retryEntry(entry, {...entry.fields, ...fields}))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Opens the form that corrects `entry`, if its operation has one. */
export function EntryEditButton({entry}) {
  const navigation = useNavigation();
  const getRoute = EDIT_ROUTES[entry.operation];
  if (entry.operation === 'createActivity')
    return entry.status === 'failed' ? <ActivityEditButton entry={entry} /> : null;
  return getRoute ? (
    <Button
      variant="outline"
      size="small"
      label="Edit"
      onPress={() => navigation.navigate(...getRoute(entry))}
    />
  ) : null;
}
