import {act, screen} from '@testing-library/react-native';
import {AppError} from '@/domain/errors/AppError';
import {advanceTime} from '../../../tests/support/advanceTime';
import {renderComponent} from '../../../tests/support/renderComponent';
import {user} from '../../../tests/support/user';

async function renderUndoToast(group?: string) {
  const {overlay} = await renderComponent(<></>);
  const onUndo = jest.fn();
  act(
    () =>
      void overlay.showToast({
        message: 'Deleted',
        group,
        actions: [{label: 'Undo', onPress: onUndo}],
      }),
  );
  return {overlay, onUndo};
}

const queryUndoButton = () => screen.queryByRole('button', {name: 'Undo'});

describe('showToast', () => {
  test('offers an action for 10 seconds', async () => {
    await renderUndoToast();

    await advanceTime(9_999);
    expect(queryUndoButton()).toBeOnTheScreen();
    await advanceTime(1);
    expect(queryUndoButton()).toBeNull();
  });

  test('dismisses the toast when its action is pressed', async () => {
    const {onUndo} = await renderUndoToast();

    await user.press(queryUndoButton());

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  test('neither displaces nor extends a pending Undo for a plain toast', async () => {
    const {overlay} = await renderUndoToast();
    await advanceTime(9_000);

    act(() => void overlay.showToast({message: 'Saved'}));
    expect(queryUndoButton()).toBeOnTheScreen();
    await advanceTime(1_000);

    expect(queryUndoButton()).toBeNull();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('replaces the toast of the same group', async () => {
    const {overlay} = await renderUndoToast('deletion');

    act(() => void overlay.showToast({message: 'Restored', group: 'deletion'}));

    expect(screen.getByRole('alert')).toHaveTextContent('Restored');
  });
});

describe('requestConfirmation', () => {
  test.each([
    ['the confirm button', () => user.press(screen.getByRole('button', {name: 'Delete'})), true],
    ['the cancel button', () => user.press(screen.getByRole('button', {name: 'Cancel'})), false],
    ['the back button', () => user.pressBack(), false],
  ])('resolves after %s', async (_description, answerDialog, expectedResult) => {
    const {overlay} = await renderComponent(<></>);
    const onResult = jest.fn();
    act(
      () =>
        void overlay
          .requestConfirmation({title: 'Delete it?', confirmLabel: 'Delete'})
          .then(onResult),
    );

    await answerDialog();

    expect(onResult).toHaveBeenCalledWith(expectedResult);
    expect(screen.queryByText('Delete it?')).toBeNull();
  });

  test('queues a second dialog behind the first', async () => {
    const {overlay} = await renderComponent(<></>);
    act(() => {
      void overlay.requestConfirmation({title: 'First', confirmLabel: 'Yes'});
      void overlay.requestConfirmation({title: 'Second', confirmLabel: 'Yes'});
    });
    expect(screen.getByRole('heading')).toHaveTextContent('First');

    await user.pressBack();

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });
});

describe('showError', () => {
  test('shows a repeated error once', async () => {
    const {overlay} = await renderComponent(<></>);
    act(() => {
      overlay.showError(new AppError('storageFull', 'ENOSPC'));
      overlay.showError(new AppError('storageFull', 'ENOSPC'));
    });

    await user.press(screen.getByRole('button', {name: 'OK'}));

    expect(screen.queryByText('Not enough storage space')).toBeNull();
  });

  test('ignores a cancellation', async () => {
    const {overlay} = await renderComponent(<></>);

    act(() => overlay.showError(new AppError('cancelled', 'signal was aborted')));

    expect(screen.queryByRole('heading')).toBeNull();
  });
});
