export function createFakeKeepAwakeService() {
  return { acquireWakeLock: jest.fn(async () => {}), releaseWakeLock: jest.fn(async () => {}) };
}
