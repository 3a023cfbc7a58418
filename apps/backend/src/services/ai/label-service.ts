export interface LabelService {
  close(): Promise<void>;
}

export function createLabelService(): LabelService {
  return { close: async () => {} };
}
