import {SITE_SURVEY_DEFAULTS, siteSurveySchema} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {Button, FormScreen, showToast} from '../../../design-system';
import {DealRecordBanner} from '../../forms/DealRecordBanner';
import {LiveFormNotices} from '../../forms/LiveFormNotices';
import {useLiveRecordForm} from '../../forms/useLiveRecordForm';
import {useRetainedRecord} from '../../forms/useRetainedRecord';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {SitePhotos} from '../components/SitePhotos';
import {SurveyQuestions} from '../components/SurveyQuestions';
import {saveSiteSurvey} from '../surveyChanges';
import {selectSiteSurvey} from '../surveySelectors';

function toFormValues(survey) {
  return Object.fromEntries(Object.keys(SITE_SURVEY_DEFAULTS).map(name => [name, survey[name]]));
}

function SurveyEditor({deal, isDealRemoved, onBack}) {
  const survey = useSelector(state => selectSiteSurvey(state, deal.id));
  const form = useLiveRecordForm({
    record: survey,
    draftName: `survey ${deal.id}`,
    schema: siteSurveySchema,
    toFormValues,
    saveRecord: (baseSurvey, fields) => saveSiteSurvey(deal, baseSurvey, fields),
    onSaved: () => {
      showToast({message: 'Survey saved', tone: 'success'});
      onBack();
    },
  });

  if (isDealRemoved && !form.hasUnsavedChanges) return <RecordNotAvailable onBack={onBack} />;
  return (
    <FormScreen
      title="Site survey"
      subtitle={deal.title}
      onBack={onBack}
      banner={<DealRecordBanner form={form} isDealRemoved={isDealRemoved} />}
      footer={<Button label="Save survey" isLoading={form.isSubmitting} onPress={form.submit} />}>
      <LiveFormNotices form={form} recordId={deal.id} />
      <SurveyQuestions control={form.control} />
      {isDealRemoved ? null : <SitePhotos deal={deal} />}
    </FormScreen>
  );
}

export function SiteSurveyScreen({navigation, route}) {
  const {record: deal, isRemoved} = useRetainedRecord('deals', route.params.dealId);

  if (!deal) return <RecordNotAvailable onBack={navigation.goBack} />;
  return (
    <SurveyEditor key={deal.id} deal={deal} isDealRemoved={isRemoved} onBack={navigation.goBack} />
  );
}
