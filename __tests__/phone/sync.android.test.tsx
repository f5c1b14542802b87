import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: async () => true,
    signOut: async () => null,
    signIn: jest.fn(),
    signInSilently: jest.fn(),
    getTokens: async () => ({ accessToken: 'token' }),
  },
}));

const google = jest.mocked(GoogleSignin);
const signedIn = { type: 'success', data: { user: { id: 'anna' } } } as never;

it("asks for a Google account when switched on, and names Drive's refusal", async () => {
  const answer = { status: 403, body: '{"error":{"errors":[{"reason":"accessNotConfigured"}]}}' };
  const fetch = jest.fn(async () => ({
    status: answer.status,
    headers: new Map(),
    arrayBuffer: async () => new TextEncoder().encode(answer.body).buffer,
  }));
  Object.defineProperty(globalThis, 'fetch', { value: fetch });
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  const toggle = await screen.findByRole('switch', { name: /Sync with Google Drive/ });
  expect(google.configure).not.toHaveBeenCalled();

  google.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  fireEvent.press(toggle);
  await waitFor(() => expect(google.signIn).toHaveBeenCalled());
  expect(toggle).not.toBeChecked();
  expect(google.configure).toHaveBeenCalledWith({
    scopes: ['https://www.googleapis.com/auth/drive.appdata'],
  });

  google.signIn.mockResolvedValue(signedIn);
  google.signInSilently.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });
  fireEvent.press(toggle);
  const signIn = await screen.findByRole('button', { name: 'Sign in' });
  expect(fetch).not.toHaveBeenCalled();

  google.signInSilently.mockResolvedValue(signedIn);
  fireEvent.press(signIn);
  expect(await screen.findByText(/refused a request.*403 accessNotConfigured/)).toBeOnTheScreen();

  Object.assign(answer, { status: 200, body: '{"startPageToken":"1","files":[]}' });
  fireEvent.press(screen.getByRole('button', { name: 'Sync now' }));
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});
