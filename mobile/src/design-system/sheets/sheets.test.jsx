import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {BackHandler} from 'react-native';
import {ActionMenuSheet, Button, ConfirmationSheet, OptionPickerSheet, Sheet, Text} from '..';
import {renderWithDesignSystem} from '../../../test/renderWithDesignSystem';

afterEach(() => jest.restoreAllMocks());

function SheetHost({component: SheetComponent, ...sheetProps}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <SheetComponent
        title="Title"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        {...sheetProps}
      />
    </>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

async function openSheet(component, sheetProps) {
  renderWithDesignSystem(<SheetHost component={component} {...sheetProps} />);
  pressButton('Open');
  await screen.findByRole('heading', {name: 'Title'});
}

function waitUntilClosed() {
  return waitFor(() => expect(screen.queryByText('Title')).toBeNull());
}

test('mounts no content while closed', () => {
  renderWithDesignSystem(
    <SheetHost component={Sheet}>
      <Text>Content</Text>
    </SheetHost>,
  );

  expect(screen.queryByText('Content')).toBeNull();
});

test('hides the screen behind an open sheet from screen readers', async () => {
  await openSheet(Sheet);

  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});

test('calls onClosed once after the close button', async () => {
  const handleClosed = jest.fn();
  await openSheet(Sheet, {onClosed: handleClosed});

  pressButton('Close');
  await waitUntilClosed();

  expect(handleClosed).toHaveBeenCalledTimes(1);
});

test('opens again after closing', async () => {
  await openSheet(Sheet);
  pressButton('Close');
  await waitUntilClosed();

  pressButton('Open');

  expect(await screen.findByText('Title')).toBeOnTheScreen();
});

test('removes the content when the owner of an open sheet unmounts', async () => {
  await openSheet(Sheet);

  screen.rerender(<Text>Next screen</Text>);

  expect(screen.queryByText('Title')).toBeNull();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'consumes the back button, with isDismissible %s closing %i times',
  async (isDismissible, expectedCount) => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const handleClose = jest.fn();
    await openSheet(Sheet, {isDismissible, onClose: handleClose});
    const [, handleBackPress] = addEventListener.mock.lastCall;

    const isConsumed = await act(async () => handleBackPress());

    expect(isConsumed).toBe(true);
    expect(handleClose).toHaveBeenCalledTimes(expectedCount);
  },
);

test('holds a menu action until the sheet has closed', async () => {
  const handleDelete = jest.fn();
  await openSheet(ActionMenuSheet, {
    actions: [{label: 'Delete', onPress: handleDelete}],
    onClose: jest.fn(),
  });

  pressButton('Delete');

  expect(handleDelete).not.toHaveBeenCalled();
});

test('runs onConfirm once the confirmation has closed', async () => {
  const handleConfirm = jest.fn();
  await openSheet(ConfirmationSheet, {confirmLabel: 'Discard', onConfirm: handleConfirm});

  pressButton('Discard');
  await waitUntilClosed();

  expect(handleConfirm).toHaveBeenCalledTimes(1);
});

test('does not run onConfirm after Cancel', async () => {
  const handleConfirm = jest.fn();
  await openSheet(ConfirmationSheet, {confirmLabel: 'Discard', onConfirm: handleConfirm});

  pressButton('Cancel');
  await waitUntilClosed();

  expect(handleConfirm).not.toHaveBeenCalled();
});

test('finds an option beyond the rendered rows by searching', async () => {
  const options = Array.from({length: 100}, (_option, index) => ({
    value: index,
    label: `Rep ${index}`,
  }));
  await openSheet(OptionPickerSheet, {options, onSelect: jest.fn()});

  fireEvent.changeText(screen.getByRole('searchbox'), ' rep 99');

  expect(screen.getByRole('radio')).toHaveTextContent('Rep 99');
});
