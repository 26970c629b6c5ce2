import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { StandInServer } from '../../standIn/standInServer';

/** Also flushes the asynchronous updates that the handler starts, such as a form's validation. */
async function pressElement(element: Parameters<typeof fireEvent.press>[0]): Promise<void> {
  await act(async () => void fireEvent.press(element));
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  for (const control of (await screen.findAllByRole(role, { name })).slice(-1)) {
    await pressElement(control);
  }
}

/** Unlike pressControl, fails if several controls match. */
export async function pressUniqueControl(role: string, name: string | RegExp): Promise<void> {
  await pressElement(await screen.findByRole(role, { name }));
}

export async function pressText(text: string | RegExp): Promise<void> {
  await pressElement(await screen.findByText(text));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForRequestBody(
  server: StandInServer,
  ...route: Parameters<StandInServer['listRequests']>
): Promise<unknown> {
  return waitFor(() => {
    const request = server.listRequests(...route).at(-1);
    if (!request) {
      throw new Error(`No request was sent to ${route.join(' ')}`);
    }
    return request.body;
  });
}
