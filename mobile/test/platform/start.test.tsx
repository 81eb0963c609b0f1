import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { accelerometer, shakePhone } from '../native/phone';

test('with no network, the app starts from its bundled catalogue and a shake opens a recipe', async () => {
  const app = renderRouter('./src/app');
  fireEvent.press(await screen.findByRole('button', { name: 'I understand' }));
  expect(await screen.findAllByText(/\d+ recipes/)).not.toEqual([]);

  await waitFor(() => expect(accelerometer.listenerCount()).toBe(1));
  act(() => shakePhone());
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/recipe\/r-\d+$/));
});
