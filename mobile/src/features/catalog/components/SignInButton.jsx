import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Button} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {selectIsSignedIn} from '../../../sync/sessionSlice';

/** The header action of a visitor's tabs. Renders nothing for a signed-in user. */
export function SignInButton() {
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  if (isSignedIn) return null;

  return (
    <Button
      variant="tonal"
      size="medium"
      label="Sign in"
      onPress={() => navigation.navigate(ROUTES.signIn)}
    />
  );
}
