import type { Explanation } from "./types";

export const PAIRING_PRINCIPLES_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "What are the basic rules of food and wine pairing?",
      "how do I match wine with food",
      "pairing principles for beginners",
      "how does pairing work",
      "how do I know which wine goes with which food",
      "simple rule of thumb for matching wine to a meal",
      "why is it white with fish and red with meat",
      "Are there a few simple rules for choosing wine to go with a meal?",
      "what makes a good pairing",
    ],
    cueWords: "principles guidelines beginner matching",
    answer:
      "Match the weight of the wine to the weight of the dish, and pair with the sauce rather than the meat. The wine should be at least as acidic and as sweet as the food. Acidity cuts fat, salt and protein soften tannin, and chilli needs low alcohol with a little sweetness. When in doubt, choose a wine from the dish's home region. So light whites suit fish and salads, rich whites suit creamy dishes, and tannic reds suit red meat. Above all, drink what you like.",
  },
  {
    questions: [
      "Can I drink red wine with fish?",
      "is white with fish and red with meat a real rule",
      "which reds work with seafood",
      "why no red wine with fish",
      "do I have to drink white wine with fish",
      "is it wrong to have red with seafood",
      "Is it really forbidden to drink red with fish?",
      "why doesn't red wine go with fish",
    ],
    cueWords: "rule salmon",
    answer:
      "Red wine can go with fish if it is light and low in tannin. Pinot Noir or Gamay, slightly chilled, is very good with salmon, tuna and other meaty fish, especially grilled. The old rule exists because tannic, iron-rich reds react with fish oils to taste metallic, and overwhelm delicate flesh. For white fish and shellfish, a crisp white is still safer. Let the sauce and cooking method guide you.",
    detail:
      "Acidity matters too, since it works like a squeeze of lemon. Dry rosé is a good compromise between the two.",
  },
  {
    questions: [
      "Can I drink white wine with steak?",
      "white wine with red meat",
      "I don't like red what goes with beef",
      "is it wrong to have white with lamb",
      "I don't like red, what white stands up to red meat",
    ],
    cueWords: "beef lamb",
    answer:
      "White wine works with steak if you choose one with enough body and acidity to stand up to it: oaked Chardonnay, white Rioja, a white Rhône or vintage Champagne. A buttery or creamy sauce, such as béarnaise, helps to bridge them. Assyrtiko is traditional with lamb and lemon in Greece. Only light, delicate whites will get lost.",
    detail: "The principle is to match the weight of the wine to the food, whatever its colour.",
  },
  {
    questions: [
      "Why does red wine go with steak?",
      "why do tannins work with fat and protein",
      "science of red wine and meat",
      "why does food change how wine tastes",
      "why do tannins work with fatty meat",
    ],
    cueWords: "protein science",
    answer:
      "Fat, protein and salt soften a red wine's tannins, so it tastes smoother and fruitier, while the tannin and acidity clear the richness from your mouth. Food changes wine more than the reverse: salt and acid make it seem gentler, whereas sugar, umami and chilli make it harsher. Fattier cuts can take more tannic wines. Cabernet Sauvignon, Malbec and Syrah are the classic choices.",
    detail:
      "Tannins bind to the meat's proteins instead of those in your saliva, so the wine feels less drying.",
  },
  {
    questions: [
      "How does spicy food affect wine?",
      "why does wine make chilli burn more",
      "why is sweet wine suggested for spicy dishes",
      "what to avoid with hot spicy food",
      "rule for pairing with heat",
      "why did my red taste harsh with a hot curry",
    ],
    cueWords: "chilli heat burn",
    answer:
      "Chilli makes alcohol burn more and tannin taste harsher, so big, oaky reds are the worst match. A little sweetness, low alcohol and a good chill soothe the heat. Off-dry Riesling is the classic choice, with Gewürztraminer, Chenin Blanc and fruity rosé close behind. If you want red, choose a light, juicy one such as Gamay.",
    detail: "Sparkling wine with a little sugar works well too.",
  },
  {
    questions: [
      "Why does wine taste sour with dessert?",
      "should wine be sweeter than the dessert",
      "is dry champagne good with cake",
      "rule for pairing sweet food",
      "should the wine be sweeter than the pudding",
    ],
    cueWords: "cake",
    answer:
      "Sugar in food makes a dry wine taste thin, sour and bitter, so the wine should be at least as sweet as the dessert. That is why Brut Champagne disappoints with wedding cake. Try Moscato d'Asti or Demi-Sec with cake and fruit, Sauternes with custards and tarts, and Port with chocolate. Acidity in the wine keeps the match from cloying.",
    detail:
      "The sugar dulls your perception of the wine's fruit, which leaves its acidity exposed.",
  },
  {
    questions: [
      "Does red wine really go with chocolate?",
      "why does chocolate make wine bitter",
      "is wine and chocolate a good pairing",
      "dry red with dark chocolate",
      "is chocolate and Cabernet a good match",
    ],
    cueWords: "valentine",
    answer:
      "Dry red wine rarely suits chocolate: chocolate's sugar strips the wine's fruit, and its own bitterness piles onto the tannin. Sweet fortified wines work far better, such as ruby Port or Banyuls with dark chocolate, tawny Port with milk, and Moscato with white. If you want a dry red, choose ripe Zinfandel with a bar of 70% cocoa or more.",
    detail: "The rule is that the wine should be at least as sweet as the chocolate.",
  },
  {
    questions: [
      "Is red or white better with cheese?",
      "how to pair wine and cheese",
      "one wine for a whole cheese board",
      "rules for cheese pairing",
      "what wine goes with cheese in general",
      "why do wine and cheese go together",
    ],
    cueWords: "cheeseboard",
    answer:
      "White is the more reliable, because its acidity cuts the fat, while soft and blue cheeses make tannic reds taste bitter. Pair goat's cheese with Sauvignon Blanc, Brie with Champagne or Chardonnay, and blue cheese with Port or Sauternes. Keep reds for hard, aged cheeses. For a mixed board, choose off-dry Riesling or sparkling wine.",
    detail: "The fat and protein in hard cheese soften tannin, and salt flatters sweetness.",
  },
  {
    questions: [
      "Which foods are hardest to pair with wine?",
      "why do artichokes and asparagus make wine taste odd",
      "foods that clash with wine",
      "does vinegar or salad dressing ruin wine",
      "why do artichokes and asparagus ruin wine",
      "Why do people say asparagus is impossible with wine?",
    ],
    cueWords: "difficult clash enemies",
    answer:
      "Artichokes, asparagus, vinegar, eggs, oily fish, raw garlic and fierce chilli are the usual troublemakers. Artichokes contain cynarin, which makes wine taste oddly sweet, and asparagus can turn oaky or tannic wine metallic. A bone-dry, high-acid, unoaked white, such as Sauvignon Blanc, Grüner Veltliner or Fino Sherry, copes with most. Salt and lemon on the food help too.",
  },
  {
    questions: [
      "How does salt affect wine?",
      "why does champagne go with fried food",
      "why pair acidic wine with fatty dishes",
      "why does sweet wine work with salty food",
      "why is Champagne good with fried food",
    ],
    cueWords: "salty",
    answer:
      "Salt makes wine taste fruitier and smoother by muting bitterness and acidity, so it is wine's best friend at the table. Acidity and bubbles in turn cut through fat, which is why Champagne is so good with fried chicken or chips. Salt also sets off sweetness, as in Port with Stilton or Sauternes with Roquefort.",
  },
  {
    questions: [
      "How does umami affect wine?",
      "why does soy sauce make red wine harsh",
      "pairing rule for savoury umami foods",
      "msg and wine",
      "why do soy sauce and mushrooms change wine",
    ],
    cueWords: "savoury msg",
    answer:
      "Umami, the savoury taste in mushrooms, tomatoes, soy and miso, makes wine seem more bitter, drying and acidic, and less fruity. Tannic young reds suffer most. Choose low-tannin or mature wines, or ones aged on yeast, such as Champagne and Sherry. Adding salt or a squeeze of lemon to the dish largely cancels the effect.",
  },
  {
    questions: [
      "Why do acidic dishes need acidic wine?",
      "why does tomato sauce make wine taste flat",
      "pairing rule for lemon and citrus",
      "why is italian wine good with food",
      "why does Chianti work with tomato",
    ],
    cueWords: "vinaigrette",
    answer:
      "Acid in food lowers your perception of acid in wine, so a soft wine tastes flat and dull beside tomatoes, lemon or vinaigrette. A sharp wine, by contrast, seems rounder and fruitier. That is why tangy Chianti and Barbera, which can seem lean alone, come alive with tomato sauce, and Sauvignon Blanc with salads.",
  },
  {
    questions: [
      "Should a pairing match or contrast?",
      "congruent vs complementary pairing",
      "what grows together goes together",
      "should I pair with the sauce or the protein",
      "what does what grows together goes together mean",
    ],
    cueWords: "complementary congruent",
    answer:
      "Matching and contrasting both work. A matching, or congruent, pairing echoes the dish, like buttery Chardonnay with a cream sauce; a contrasting one offsets it, like sharp Chablis with the same sauce. In both cases, aim at the strongest flavour on the plate, usually the sauce. Regional pairs are a good shortcut, because local food and wine developed together.",
  },
  {
    questions: [
      "Which wines are best without food?",
      "good wine for sipping on its own",
      "what does food wine mean",
      "wine to drink by itself",
      "what is good for sipping by itself",
    ],
    cueWords: "alone own",
    answer:
      "Soft, fruity wines with moderate acidity and tannin are best alone: Pinot Noir, Merlot, Grenache, Viognier, off-dry Riesling, rosé and most sparkling wine. A food wine is one whose sharp acidity or firm tannin seems severe until you eat, such as Chianti, Barolo or Muscadet. A few salted nuts will bridge the gap.",
    detail:
      "Food-friendly wines generally have fresh acidity, moderate alcohol and little oak, so they cleanse the palate without overpowering the dish.",
  },
  {
    questions: [
      "Do I need a different wine for each course?",
      "planning wines for a multi course dinner",
      "is the wine pairing on a tasting menu worth it",
      "should I drink the same wine I cooked with",
      "how do I plan wines for a multi course dinner",
    ],
    cueWords: "menu",
    answer:
      "One white and one red cover most dinners, perhaps with bubbles to start. If you do pour one for each course, keep servings to 75-100 ml and move from light to full to sweet. Restaurant pairings are good for discovery, though a shared bottle is cheaper. Cook with something similar to what you will drink, but humbler.",
  },
  {
    questions: [
      "How do I pair wine with vegetarian food?",
      "pairing principles for vegetables",
      "can big reds work without meat",
      "rules for matching vegan dishes",
      "can big reds go with meatless dishes",
    ],
    cueWords: "vegetables",
    answer:
      "Go by the cooking method and sauce. Raw and green vegetables suit crisp whites; roasted roots and squash suit richer whites; tomato dishes need a tangy red; and mushrooms and lentils love Pinot Noir. Big reds work when there is char, fat and salt, as with grilled aubergine, bean stews or aged cheese.",
  },
  {
    questions: [
      "How does the cooking method change the pairing?",
      "grilled vs poached wine match",
      "does smoke or char affect the wine choice",
      "why pair by weight",
      "does grilling or poaching change the wine choice",
    ],
    cueWords: "preparation",
    answer:
      "The more browning, the bigger the wine can be. Poached or steamed food is delicate and suits light, unoaked whites. Frying calls for acidity or bubbles, roasting for medium body, and grilling or smoking for ripe fruit and some oak. So the same chicken can take anything from Soave to Zinfandel.",
  },
  {
    questions: [
      "Does wine pairing really matter?",
      "is food pairing a myth",
      "can I just drink what I like with any food",
      "what if the wine clashes with my meal",
    ],
    cueWords: "overrated",
    answer:
      "Pairing matters less than people fear. Most wines are fine with most food, and a wine that you dislike won't be redeemed by the dish. Only a few clashes are worth avoiding: dry wine with dessert, and tannic reds with chilli or oily fish. If a match goes wrong, add salt or lemon to the food, or eat some bread between sips.",
  },
  {
    questions: [
      "What food suits an old, delicate wine?",
      "what to cook for a special mature bottle",
      "should food be simple with a great wine",
      "pairing rule for aged reds",
      "what should I cook for a mature bottle",
    ],
    cueWords: "aged",
    answer:
      "Keep the food simple, so that the wine can lead. Roast chicken, lamb, plain beef, game birds or mushroom risotto suit mature reds, and buttery fish or Comté suits old whites. Avoid chilli, vinegar, sweet sauces and strong or blue cheeses, which flatten fragile aromas. Taste the wine on its own first.",
  },
  {
    questions: [
      "Can sweet wine go with savoury food?",
      "is dessert wine only for dessert",
      "why sauternes with foie gras",
      "why does port go with blue cheese",
      "why is Sauternes served with foie gras",
    ],
    cueWords: "blue cheese",
    answer:
      "Sweetness is a superb foil for salt, fat and spice. Sauternes with foie gras or Roquefort, and Port with Stilton, work because sugar balances the salt while acidity or alcohol cuts the richness. Lighter sweet wines, such as Spätlese Riesling, are excellent with pork, duck and Thai food.",
  },
  {
    questions: [
      "What are the classic food and wine pairings?",
      "famous wine matches",
      "pairings everyone should try",
      "textbook combinations",
      "what are the most famous matches",
    ],
    cueWords: "traditional",
    answer:
      "Try oysters with Chablis or Muscadet, goat's cheese with Sancerre, steak with Cabernet or Malbec, lamb with Rioja or Bordeaux, duck with Pinot Noir, tomato pasta with Chianti, truffles with Barolo and Stilton with Port. Each shows a principle at work: acid with acid, tannin with fat, or sweetness with salt.",
  },
];
