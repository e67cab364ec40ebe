import {StatusBar} from 'react-native';
import {HeroGradient, Stack, SunMark} from '../../../design-system';

/** Continues the splash screen while stored data loads. */
export function LaunchScreen() {
  return (
    <Stack
      flex={1}
      align="center"
      justify="center"
      accessible
      role="progressbar"
      aria-label="Opening Sunward">
      <StatusBar barStyle="light-content" />
      <HeroGradient />
      <SunMark size={220} />
    </Stack>
  );
}
