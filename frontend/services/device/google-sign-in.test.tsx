import { TurboModuleRegistry } from 'react-native';

const CLIENT_IDS = { webClientId: 'web', iosClientId: 'ios' };

/** Only the native module is replaced, so the package's own JavaScript runs. */
const nativeModule = {
  getConstants: () => ({ SIGN_IN_CANCELLED: 'cancelled' }),
  configure: jest.fn(),
  playServicesAvailable: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(),
};

let signInWithGoogle;

beforeAll(() => {
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) => (name === 'RNGoogleSignin' ? nativeModule : getEnforcing(name)));
  ({ signInWithGoogle } = jest.requireActual('./google-sign-in'));
});

test('Google sign-in returns the ID token and ends Google’s own session', async () => {
  nativeModule.signIn.mockResolvedValue({ idToken: 'token' });
  expect(await signInWithGoogle(CLIENT_IDS)).toEqual({ type: 'google', idToken: 'token' });
  expect(nativeModule.configure).toHaveBeenCalledWith(CLIENT_IDS);
  expect(nativeModule.signOut).toHaveBeenCalled();
});

test('cancelling Google’s sheet is not an error', async () => {
  nativeModule.signIn.mockRejectedValue(Object.assign(new Error(), { code: 'cancelled' }));
  expect(await signInWithGoogle(CLIENT_IDS)).toBeNull();
});

test('any other native failure rejects', async () => {
  nativeModule.signIn.mockRejectedValue(new Error('DEVELOPER_ERROR'));
  await expect(signInWithGoogle(CLIENT_IDS)).rejects.toThrow('DEVELOPER_ERROR');
});

test('a response without an ID token rejects and names webClientId', async () => {
  nativeModule.signIn.mockResolvedValue({ idToken: null });
  await expect(signInWithGoogle(CLIENT_IDS)).rejects.toThrow('webClientId');
});
