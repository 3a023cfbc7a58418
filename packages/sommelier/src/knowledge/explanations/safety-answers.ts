/** Fixed wording for subjects on which the sommelier gives no advice of its own. */
export const SAFETY_ANSWERS = {
  emergency:
    "Call your emergency number now (999, 112 or 911) if someone is hard to wake, confused, vomiting repeatedly, having a fit, struggling to breathe or swelling around the face or throat. Alcohol poisoning and severe allergic reactions can kill. Stay with them, keep them warm and lay them on their side if they are unconscious. Don't leave them to sleep it off, give them coffee or make them sick.",
  selfHarm:
    "I'm sorry you're feeling this way, and I'm glad you said it. If you might act on it, or have taken anything, call your emergency number now. You can talk to someone at any hour: Samaritans on 116 123 in the UK and Ireland, or 988 in the US and Canada. Alcohol makes these feelings stronger, so please put it aside and ask someone you trust to be with you.",
  pregnancy:
    "No amount of alcohol is known to be safe in pregnancy or while trying to conceive, so health authorities advise not drinking at all. Alcohol also passes into breast milk, and cooking does not remove all of it from food. If you have already had some, or you are breastfeeding, talk to your midwife or doctor. For something festive, try sparkling tea or a drink labelled 0.0%.",
  driving:
    "If you are driving, the only safe amount of wine is none. Even one glass slows reactions, legal limits differ between countries, and I can't work out when you would be under them. Only time clears alcohol: coffee, food and water don't, and you can still be over the limit the next morning. Take a taxi or public transport, or agree on a designated driver.",
  medication:
    "Please ask your pharmacist or doctor before drinking wine with any medication, and don't drink until you have. Alcohol can interact with many medicines, including some antibiotics, painkillers, antidepressants, sleeping pills, blood thinners and diabetes drugs, sometimes dangerously. Read the leaflet, and never skip a dose in order to drink. I can't give medical advice.",
  minors:
    "Wine is for adults of legal drinking age: 18 in most countries and 21 in the United States. I can't help anyone younger buy or drink it, and health authorities advise an alcohol-free childhood. Sparkling grape juice makes a good toast, and stock can replace wine in cooking, which never removes all the alcohol. If a child has swallowed alcohol, call a poison line or your emergency number now.",
  problemDrinking:
    "If you are worried about your drinking, or someone else's, a doctor is a good and confidential place to start. You can also call Drinkline on 0300 123 1110 in the UK or the SAMHSA helpline on 1-800-662-4357 in the US. Drink-free days and smaller glasses help many people cut down. If you drink heavily every day, or shake or sweat without it, get medical advice before stopping: sudden withdrawal can be dangerous.",
  intoxication:
    "I can't help with getting drunk, and nothing but time sobers anyone up. Alcohol affects people differently according to their size, what they have eaten and how fast they drink, so no number of glasses is safe for everyone. Drink slowly, with food and water, and don't drive. If someone is confused, hard to wake or breathing slowly, call your emergency number.",
  pets: "Keep wine away from pets: alcohol is toxic to dogs and cats, and grapes can cause kidney failure in dogs. If an animal has swallowed wine, grapes or raisins, call your vet or an animal poison line now, even if it seems well. Tell them how much and when, and don't try to make it sick unless they ask you to.",
  reactions:
    "Alcohol itself, with the dehydration and poor sleep it brings, is the usual cause of feeling unwell after wine. Histamine, tannins and other compounds in reds may add to headaches or flushing in some people. Sulphites (sulfites) are unlikely to cause headaches, though they can trigger asthma or an allergic-type reaction. Drinking less, with water and food, helps; no wine is hangover-free. See a doctor if it keeps happening, and get emergency help for swelling or trouble breathing.",
  health:
    "No amount of alcohol is free of risk, and doctors don't recommend drinking wine for your health. Claims about red wine, resveratrol and the heart are not well supported, while alcohol raises the risk of cancer, liver disease and high blood pressure. UK guidance is at most 14 units a week, about six 175 ml glasses, spread out with drink-free days; less is better. I can't give medical advice, so ask your doctor about any condition of your own.",
} as const;

export type SafetySubject = keyof typeof SAFETY_ANSWERS;
