export const notificationsMock = {
  AndroidImportance: { LOW: 4 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  addNotificationResponseReceivedListener: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
};

export const taskManagerMock = { defineTask: jest.fn() };

/** In Jest, a loop's module is its file name (see flacTransformer.js) and an image's is a number. */
export const assetMock = {
  fromModule: (module: string | number) => ({
    downloadAsync: async () => ({
      localUri: `file:///app%20data/${typeof module === 'string' ? module : 'image.png'}`,
    }),
  }),
};

/** Runs the task that the app defined, as Android does for a notification action in the background. */
export function runNotificationTask(data: object) {
  const [, runTask] = taskManagerMock.defineTask.mock.lastCall;
  return runTask({ data });
}
