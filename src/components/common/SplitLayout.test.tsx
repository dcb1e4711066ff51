import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {renderComponent} from '../../../tests/support/renderComponent';
import {setWindowWidth} from '../../../tests/support/setWindowWidth';
import {SplitLayout} from './SplitLayout';

async function renderInWideWindow(isTablet: boolean) {
  setWindowWidth(960);
  await renderComponent(
    <SplitLayout aside={<Text>Aside</Text>}>
      <Text>Main</Text>
    </SplitLayout>,
    {isTablet},
  );
}

test('a phone in landscape shows only the main pane', async () => {
  await renderInWideWindow(false);

  expect(screen.queryByText('Aside')).toBeNull();
});

test('a rotation that removes the aside does not remount the main pane', async () => {
  await renderInWideWindow(true);
  const mainPane = screen.getByText('Main');
  expect(screen.getByText('Aside')).toBeOnTheScreen();

  setWindowWidth(600);

  expect(screen.queryByText('Aside')).toBeNull();
  expect(mainPane).toBeOnTheScreen();
});
