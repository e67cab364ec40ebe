import {ImportReport} from '../components/ImportReport';
import {ImportWizard} from '../components/ImportWizard';

/** Shows the import `route.params.importId`, or the steps that start one. */
export function LeadImportScreen({navigation, route}) {
  const importId = route.params?.importId;

  if (importId) {
    return (
      <ImportReport
        importId={importId}
        onBack={navigation.goBack}
        onImportAgain={() => navigation.setParams({importId: null})}
      />
    );
  }
  return (
    <ImportWizard
      onBack={navigation.goBack}
      onStarted={job => navigation.setParams({importId: job.id})}
    />
  );
}
