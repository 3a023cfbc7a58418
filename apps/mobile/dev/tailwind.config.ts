import productionConfig from "../tailwind.config";

export default { ...productionConfig, content: ["../src/**/*.{ts,tsx}", "./services/**/*.tsx"] };
