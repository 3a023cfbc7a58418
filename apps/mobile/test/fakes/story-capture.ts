export function createFakeStoryCaptureService() {
  return { captureView: jest.fn(async () => "file:///cache/story.png") };
}
