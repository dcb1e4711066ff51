import {renderHook, waitFor} from '@testing-library/react-native';
import {createTestContext} from '../../tests/support/createTestContext';
import {PlatformContext} from './usePlatform';
import {useStartup} from './useStartup';

async function mountUntilReady(platform) {
  const {result, unmount} = renderHook(useStartup, {
    wrapper: ({children}) => <PlatformContext value={platform}>{children}</PlatformContext>,
  });
  await waitFor(() => expect(result.current.state.status).toBe('ready'), {timeout: 30_000});
  const {context} = result.current.state;
  unmount();
  return context;
}

test('reuses the running services when Android recreates the activity', async () => {
  const {platform} = await createTestContext();
  const context = await mountUntilReady(platform);

  expect(await mountUntilReady(platform)).toBe(context);
});
