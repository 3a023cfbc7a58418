export function createFakeDocumentsService() {
  return {
    pickDocument: jest.fn(async () => ({
      uri: "file:///cache/cellar.csv",
      name: "cellar.csv",
      mimeType: "text/csv",
      byteCount: 2048,
    })),
  };
}
