import type { Reply, Turn } from "./types";

const STARTER_PROMPTS = [
  "What should I open tonight?",
  "What goes with roast chicken?",
  "What should I drink soon?",
];

const SMALL_TALK: readonly { pattern: RegExp; text: string; suggestions: string[] }[] = [
  {
    pattern:
      /^(hi|hello|hey|hiya|yo|howdy|how are you|good (morning|afternoon|evening))( there| sommelier)?( , how are you)?$/,
    text: "Hello. Tell me what you are eating or planning, and I will find you a bottle.",
    suggestions: STARTER_PROMPTS,
  },
  {
    pattern:
      /^(help( me)?|what (can|do) you do|what can i ask( you)?|who are you|how does this work)$/,
    text: "I can choose a bottle from your cellar for a dish or an occasion, suggest wines to buy within a budget, and answer questions about your bottles or about wine in general.",
    suggestions: STARTER_PROMPTS,
  },
  {
    pattern:
      /^((ok|okay|great|perfect|lovely|cool|brilliant|sounds good|thanks|thank you|thx|ty|ta|cheers|bye|so much|a lot|mate|lol|haha|nice( one)?|awesome|amazing|got it|will do|good night|,)( |$))+$/,
    text: "Cheers. Ask me any time.",
    suggestions: [],
  },
  {
    pattern:
      /^(are you|is this|am i talking to) (an? )?(real|human|person|bot|robot|ai|chatgpt)( \w+)?$/,
    text: "I am Corkwell's built-in sommelier: software, not a person. I work from your cellar, your ratings and a library of wine knowledge.",
    suggestions: STARTER_PROMPTS,
  },
  {
    pattern:
      /^((you are|that is|this is) )?(useless|rubbish|wrong|stupid|no help|not helpful|not what i (asked|meant))$/,
    text: "Sorry about that. Try me again with the dish, the name of the bottle or your question in other words.",
    suggestions: STARTER_PROMPTS,
  },
];

/** Small talk is a clarification, so it costs no turn. */
export function answerSmallTalk({ message }: Turn): Reply | null {
  const entry = SMALL_TALK.find(({ pattern }) => pattern.test(message.text));
  if (!entry || message.budget) return null;
  return {
    kind: "clarification",
    paragraphs: [{ text: entry.text }],
    suggestions: entry.suggestions,
  };
}
