import 'expo-router/testing-library';

export { getMockContext, renderRouter } from 'expo-router/testing-library';

/** expo-router's testing library installs Reanimated's mock, which lacks `useReducedMotion`. */
export const reanimatedMock = {
  useReducedMotion: jest.fn(),
  withRepeat: jest.fn(),
  cancelAnimation: jest.fn(),
};

Object.assign(jest.requireMock('react-native-reanimated'), reanimatedMock);

beforeEach(() => {
  reanimatedMock.useReducedMotion.mockReturnValue(false);
  reanimatedMock.withRepeat.mockReset().mockReturnValue(0);
  reanimatedMock.cancelAnimation.mockReset();
});
