import {act, renderHook} from '@testing-library/react-native';
import {useLongOperation} from './useLongOperation';

function startOperation() {
  const hook = renderHook(useLongOperation);
  const operation = jest.fn(
    ({signal}) => new Promise(resolve => signal.addEventListener('abort', resolve)),
  );
  act(() => void hook.result.current.run(operation));
  return {...hook, ...operation.mock.calls[0][0]};
}

test('reports the progress of the running operation', () => {
  const {result, onProgress} = startOperation();
  expect(result.current).toMatchObject({isRunning: true, progress: null});

  act(() => onProgress(0.4237));

  expect(result.current.progress).toBe(0.42);
});

test('cancel aborts the operation', async () => {
  const {result, signal} = startOperation();

  await act(async () => result.current.cancel());

  expect(signal.aborted).toBe(true);
  expect(result.current.isRunning).toBe(false);
});

test('unmounting aborts the operation', () => {
  const {unmount, signal} = startOperation();

  unmount();

  expect(signal.aborted).toBe(true);
});

test('refuses a second operation while the first one runs', async () => {
  const {result} = startOperation();
  const secondOperation = jest.fn();

  await expect(result.current.run(secondOperation)).rejects.toMatchObject({code: 'cancelled'});

  expect(secondOperation).not.toHaveBeenCalled();
});
