import {screen} from '@testing-library/react-native';
import {create} from 'zustand';
import {listProjects} from '@/database/projectRepository';
import {createProject} from '@/services/projects';
import {computeViewport} from './map/computeViewport';
import {renderApp} from './renderApp';
import {user} from './user';

test('a restart drops the state of Zustand stores', async () => {
  const useCounter = create(() => ({count: 0}));
  const app = await renderApp();
  useCounter.setState({count: 1});
  await app.restartApp();
  expect(useCounter.getState()).toEqual({count: 0});
});

test('the app and the context read the same storage after a restart', async () => {
  const app = await renderApp({
    seed: context => createProject(context, {name: 'Ward 4', surveyorLabel: 'Team A'}),
  });
  await app.restartApp();
  expect(screen.getByText('Ward 4')).toBeOnTheScreen();
  expect(await listProjects(app.context.database)).toMatchObject([{id: app.seedResult.id}]);
});

test('a press and the back button count as one tap each', async () => {
  await renderApp();
  await user.press(screen.getByRole('button', {name: 'Settings'}));
  await user.pressBack();
  expect(screen.getByRole('button', {name: 'New project'})).toBeOnTheScreen();
  expect(user.getTapCount()).toBe(2);
});

test('a viewport as high as the world reaches the Web Mercator latitude limit', async () => {
  await renderApp();
  const {bounds} = computeViewport({center: {lat: 0, lon: 0}, zoom: Math.log2(844 / 256)});
  const east = (180 * 390) / 844;
  expect(bounds).toEqual([-east, -85.0511, east, 85.0511].map(value => expect.closeTo(value, 4)));
});
