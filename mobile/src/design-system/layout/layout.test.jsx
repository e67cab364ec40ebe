import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {renderHook, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {List, SplitView, Text, useScreenInsets} from '..';
import {renderWithDesignSystem} from '../../../test/renderWithDesignSystem';
import {setWindowSize} from '../../../test/setWindowSize';

const INSETS = {top: 40, right: 10, bottom: 30, left: 10};

function renderItem({item}) {
  return <Text>{item.name}</Text>;
}

function getScreenInsets({tabBarHeight}) {
  function Providers({children}) {
    return (
      <SafeAreaInsetsContext.Provider value={INSETS}>
        <BottomTabBarHeightContext.Provider value={tabBarHeight}>
          {children}
        </BottomTabBarHeightContext.Provider>
      </SafeAreaInsetsContext.Provider>
    );
  }
  return renderHook(useScreenInsets, {wrapper: Providers}).result.current;
}

test('keeps every inset outside the tabs', () => {
  expect(getScreenInsets({})).toEqual({top: 40, right: 10, bottom: 30, left: 10});
});

test('leaves the bottom inset to the tab bar on a phone', () => {
  expect(getScreenInsets({tabBarHeight: 64})).toEqual({top: 40, right: 10, bottom: 0, left: 10});
});

test('leaves the left inset to the rail on a tablet', () => {
  setWindowSize('tablet');

  expect(getScreenInsets({tabBarHeight: 0})).toEqual({top: 40, right: 10, bottom: 30, left: 0});
});

test('omits the detail pane on a phone', () => {
  renderWithDesignSystem(<SplitView list={<Text>List</Text>} detail={<Text>Detail</Text>} />);

  expect(screen.queryByText('Detail')).toBeNull();
});

test('shows the detail pane on a tablet', () => {
  setWindowSize('tablet');

  renderWithDesignSystem(<SplitView list={<Text>List</Text>} detail={<Text>Detail</Text>} />);

  expect(screen.getByText('Detail')).toBeOnTheScreen();
});

test('renders the items of a list', async () => {
  renderWithDesignSystem(<List data={[{id: '1', name: 'Ana'}]} renderItem={renderItem} />);

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});

test('shows the empty state of a list without items', async () => {
  renderWithDesignSystem(
    <List data={[]} renderItem={renderItem} emptyState={<Text>Empty</Text>} />,
  );

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});
