import {screen} from '@testing-library/react-native';
import {AppError} from '@/domain/errors/AppError';
import {renderComponent} from '../../../tests/support/renderComponent';
import {setWindowWidth} from '../../../tests/support/setWindowWidth';
import {user} from '../../../tests/support/user';
import {NamingSheet} from './NamingSheet';

async function renderWithTypedName(name: string, options = {}) {
  const onSubmit = jest.fn().mockResolvedValue(undefined);
  const onClose = jest.fn();
  await renderComponent(
    <NamingSheet
      title="Rename"
      label="Name"
      maxLength={10}
      onSubmit={onSubmit}
      onClose={onClose}
    />,
    options,
  );
  await user.replaceText(screen.getByLabelText('Name'), name);
  return {onSubmit, onClose};
}

const pressButton = (name: string) => user.press(screen.getByRole('button', {name}));

test('submits the trimmed name and closes', async () => {
  const {onSubmit, onClose} = await renderWithTypedName(' RC frame ');

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith('RC frame');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('refuses a name over maxLength', async () => {
  const {onSubmit} = await renderWithTypedName('RC frame 4st');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 10 characters. This has 12.');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('shows a rejection and stays open', async () => {
  const {onSubmit, onClose} = await renderWithTypedName('RC frame');
  onSubmit.mockRejectedValue(new AppError('storageFull', 'ENOSPC'));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Not enough storage space');
  expect(onClose).not.toHaveBeenCalled();
});

test('asks before discarding typed text', async () => {
  const {onClose} = await renderWithTypedName('RC frame');

  await user.pressBack();
  expect(onClose).not.toHaveBeenCalled();
  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('keeps typed text when a rotation leaves the wide layout', async () => {
  setWindowWidth(960);
  await renderWithTypedName('RC frame', {isTablet: true});

  setWindowWidth(600);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('RC frame');
});
