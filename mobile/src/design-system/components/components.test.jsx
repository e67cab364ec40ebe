import {fireEvent, screen} from '@testing-library/react-native';
import {
  Avatar,
  Banner,
  Button,
  DetailRow,
  ErrorBoundary,
  IconButton,
  ProgressBar,
  SegmentedControl,
  SwitchRow,
  Text,
} from '..';
import {renderWithDesignSystem} from '../../../test/renderWithDesignSystem';
import {BellIcon} from '../icons';

afterEach(() => jest.restoreAllMocks());

test('draws text in the colours of the chosen scheme', () => {
  renderWithDesignSystem(<Text>Hello</Text>, {colorScheme: 'dark'});

  expect(screen.getByText('Hello')).toHaveStyle({color: '#F1F3FA'});
});

test('ignores a press on a loading button', () => {
  const handlePress = jest.fn();
  renderWithDesignSystem(<Button label="Save" isLoading onPress={handlePress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Save', busy: true}));

  expect(handlePress).not.toHaveBeenCalled();
});

test('includes the badge count in the name of an icon button', () => {
  renderWithDesignSystem(<IconButton icon={BellIcon} label="Alerts" badgeCount={120} />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Alerts, 120');
});

test.each([
  ['Ana Maria Costa', 'AC'],
  ['  élodie ', 'É'],
  ['𠮷田 花子', '𠮷花'],
])('shows the initials of "%s" as %s', (name, expectedInitials) => {
  renderWithDesignSystem(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, {includeHiddenElements: true})).toBeOnTheScreen();
});

test('keeps a long email in one text, so that it is copied whole', () => {
  const email = 'maria-antonietta.featherstonehaugh@example.com';
  renderWithDesignSystem(<DetailRow label="Email" value={email} />);

  expect(screen.getByText(email)).toHaveProp('selectable', true);
});

test('exposes an error banner as an alert', () => {
  renderWithDesignSystem(<Banner tone="error" title="No connection" />);

  expect(screen.getByRole('alert')).toHaveTextContent('No connection');
});

test('limits progress to 100 percent', () => {
  renderWithDesignSystem(<ProgressBar label="Upload" progress={1.4} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 100});
});

test('reports the value of a pressed segment', () => {
  const handleChange = jest.fn();
  const options = [
    {value: 'me', label: 'Me'},
    {value: 'team', label: 'Team'},
  ];
  renderWithDesignSystem(<SegmentedControl options={options} value="me" onChange={handleChange} />);

  fireEvent.press(screen.getByRole('tab', {name: 'Team', selected: false}));

  expect(handleChange).toHaveBeenCalledWith('team');
});

test('toggles a switch when its row is pressed', () => {
  const handleChange = jest.fn();
  renderWithDesignSystem(<SwitchRow title="New leads" value onChange={handleChange} />);

  fireEvent.press(screen.getByRole('switch', {name: 'New leads', checked: true}));

  expect(handleChange).toHaveBeenCalledWith(false);
});

test('remounts the children of an error boundary on "Try again"', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  renderWithDesignSystem(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
