import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Button, HeroCard, Row, Stack, Text} from '../../design-system';
import {ArrowRightIcon} from '../../design-system/icons';
import {ROUTES} from '../../navigation/routeNames';
import {selectHasSolarRegion} from './solarSettings';

/** Leads to the savings estimate. It shows nothing until an administrator has added a region. */
export function EstimatePromoCard() {
  const navigation = useNavigation();
  const hasRegion = useSelector(selectHasSolarRegion);
  if (!hasRegion) return null;

  return (
    <HeroCard sunPosition="center">
      <Stack gap="sm">
        <Text variant="titleSmall" color="onHero">
          What could solar save&nbsp;you?
        </Text>
        <Row>
          <Button
            variant="accent"
            size="small"
            label="Get an estimate"
            trailingIcon={ArrowRightIcon}
            onPress={() => navigation.navigate(ROUTES.savingsEstimate)}
          />
        </Row>
      </Stack>
    </HeroCard>
  );
}
