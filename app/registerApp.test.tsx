import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { registerApp } from '@/app/registerApp';
import { advanceTime, flushUpdates } from '@/test/clock';
import { createTestDatabase } from '@/test/database';
import { closeApp } from '@/test/renderApp';
import { createTestServices } from '@/test/services';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('a recreated Android activity reuses the open database connection', async () => {
  const services = createTestServices(await createTestDatabase());
  const openConnection = jest.spyOn(services, 'openConnection');
  registerApp(services);
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<Root />);
  await flushUpdates();
  await closeApp();
  await advanceTime(3_600_000);

  render(<Root />);
  await flushUpdates();

  expect(screen.getByText('முதல் கட்டுரையில் தொடங்குங்கள்')).toBeOnTheScreen();
  expect(openConnection).toHaveBeenCalledTimes(1);
});
