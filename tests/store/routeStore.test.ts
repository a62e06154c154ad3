import { loadRoutes, saveRoute, useRoutes } from '../../src/store/routeStore';
import { provideDatabase } from '../support/sqlJs';

it('reopens a saved loop with all four points', async () => {
  const { connection } = await provideDatabase();
  const waypoints = [
    [0, 0],
    [0.1, 0],
    [0.1, 0.1],
    [0, 0],
  ].map(([lat, lon]) => ({ name: "O'Hara; --", lat, lon }));
  await saveRoute({ name: 'Loop', waypoints });
  await provideDatabase(connection.export());
  await loadRoutes();
  expect(useRoutes.getState().routes).toMatchObject([{ name: 'Loop', waypoints }]);
});
