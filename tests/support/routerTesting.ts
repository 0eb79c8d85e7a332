import 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

export { getMockContext, renderRouter } from 'expo-router/testing-library';

/** expo-router's testing library installs Reanimated's mock, which lacks the first two of these. */
export const reanimatedMock = {
  LayoutAnimationConfig: ({ children }: PropsWithChildren) => children,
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
