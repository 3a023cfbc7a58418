export function createFakeWidgetsService() {
  return { publishTimeline: jest.fn().mockResolvedValue(undefined) };
}
