import {act, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {DeviceEventEmitter, Platform} from 'react-native';
import {Button} from '@/components/common/Button';
import {renderComponent} from '../../../tests/support/renderComponent';
import {user} from '../../../tests/support/user';
import {Sheet} from './Sheet';

function NestedSheets({depth = 1}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={`Sheet ${depth}`} onClose={() => setIsOpen(false)}>
          <NestedSheets depth={depth + 1} />
        </Sheet>
      )}
    </>
  );
}

const openSheet = () => user.press(screen.getByRole('button', {name: 'Open'}));

afterEach(() => {
  jest.restoreAllMocks();
});

test('only the top sheet is exposed to screen readers', async () => {
  await renderComponent(<NestedSheets />);

  await openSheet();
  await openSheet();

  expect(screen.getByRole('heading')).toHaveTextContent('Sheet 2');
  expect(screen.getAllByRole('button', {name: 'Open'})).toHaveLength(1);
});

test('the back button closes stacked sheets from the top down', async () => {
  await renderComponent(<NestedSheets />);
  await openSheet();
  await openSheet();

  await user.pressBack();
  expect(screen.getByRole('heading')).toHaveTextContent('Sheet 1');
  await user.pressBack();

  expect(screen.queryByRole('heading')).toBeNull();
});

test.each([
  ['ios', 'keyboardWillShow'],
  ['android', 'keyboardDidShow'],
])('the content stays above the keyboard on %s', async (operatingSystem, eventName) => {
  await renderComponent(<NestedSheets />);
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  await openSheet();

  act(() => DeviceEventEmitter.emit(eventName, {endCoordinates: {height: 300}}));
  expect(screen.getByLabelText('Sheet 1')).toHaveStyle({paddingBottom: 300});
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(screen.getByLabelText('Sheet 1')).toHaveStyle({paddingBottom: 0});
});
