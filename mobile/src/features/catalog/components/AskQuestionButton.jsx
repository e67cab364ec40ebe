import {useNavigation} from '@react-navigation/native';
import {Button} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';

/** Opens an enquiry without a product. */
export function AskQuestionButton({variant = 'tonal'}) {
  const navigation = useNavigation();

  return (
    <Button
      variant={variant}
      label="Ask a question"
      onPress={() => navigation.navigate(ROUTES.enquiryForm, {kind: 'enquiry'})}
    />
  );
}
