import {useNavigation} from '@react-navigation/native';
import {getSurveyProgress, SITE_SURVEY_DEFAULTS} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {MenuRow} from '../../design-system';
import {ClipboardListIcon} from '../../design-system/icons';
import {ROUTES} from '../../navigation/routeNames';
import {selectRecord} from '../../sync/recordSelectors';
import {formatCount, joinDetails} from '../../utils/formatText';
import {selectSitePhotos} from './surveySelectors';

function describeSurvey(survey, photoCount) {
  if (!survey && photoCount === 0) return 'Not started';
  const {answeredCount, questionCount} = getSurveyProgress(survey ?? SITE_SURVEY_DEFAULTS);
  return joinDetails(
    answeredCount === questionCount ? 'Complete' : `${answeredCount} of ${questionCount} answered`,
    photoCount > 0 && formatCount(photoCount, 'photo'),
  );
}

export function SurveyRow({deal}) {
  const navigation = useNavigation();
  const survey = useSelector(state => selectRecord(state, 'siteSurveys', deal.id));
  const photoCount = useSelector(state => selectSitePhotos(state, deal.id).length);

  return (
    <MenuRow
      icon={ClipboardListIcon}
      tone="info"
      title="Site survey"
      subtitle={describeSurvey(survey, photoCount)}
      onPress={() => navigation.navigate(ROUTES.siteSurvey, {dealId: deal.id})}
    />
  );
}
