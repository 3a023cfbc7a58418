export const DEVICE_POSITION = { lat: 38.7139, lng: -9.1427 };

export function createFakeLocationService() {
  return {
    requestPermission: jest.fn(async () => true),
    getPosition: jest.fn(async () => DEVICE_POSITION),
    openSettings: jest.fn(async () => {}),
  };
}
