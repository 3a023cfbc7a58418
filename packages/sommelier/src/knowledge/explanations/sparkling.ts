import type { Explanation } from "./types";

export const SPARKLING_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "What is the difference between Champagne, Prosecco and Cava?",
      "champagne vs prosecco",
      "is prosecco just cheap champagne",
      "cava vs champagne",
      "prosecco or cava",
      "how is prosecco different from champagne",
    ],
    answer:
      "Champagne comes from France and gets its bubbles from a second fermentation in the bottle, which gives fine fizz and toasty flavours from Chardonnay, Pinot Noir and Meunier. Prosecco, from Italy's Glera grape, is made in tanks, so it is fruitier, softer and cheaper. Cava, from Spain, uses the Champagne method with local grapes at a much lower price. Champagne and Cava are usually drier, and Prosecco a little sweeter. Cava's grapes are Macabeo, Xarel-lo and Parellada.",
  },
  {
    questions: [
      "Is all sparkling wine Champagne?",
      "champagne vs sparkling wine",
      "why can only some wine be called champagne",
      "what is california champagne",
      "what makes champagne different from other sparkling wine",
    ],
    answer:
      "Champagne is sparkling wine from the Champagne region of France, made by a second fermentation in the bottle under strict rules. The name is legally protected in most countries. Everything else is sparkling wine, with its own names, such as Crémant, Cava and Prosecco. A few older US brands may still say California Champagne under a 2006 agreement. So all Champagne is sparkling wine, but not the other way round. Its main grapes are Chardonnay, Pinot Noir and Meunier.",
  },
  {
    questions: [
      "How do the bubbles get into sparkling wine?",
      "how is champagne made",
      "what is the traditional method",
      "methode champenoise or metodo classico",
      "where do the bubbles in champagne come from",
      "how is sparkling wine made",
    ],
    answer:
      "The bubbles are carbon dioxide trapped during a second fermentation. In the traditional method, still wine is bottled with yeast and sugar and sealed, so the gas dissolves into it. It then ages on the spent yeast, which is finally removed before corking. Prosecco referments in a pressurised tank instead, and the very cheapest fizz is simply carbonated. Those last steps are called riddling and disgorgement.",
  },
  {
    questions: [
      "What is the tank method?",
      "what is charmat",
      "how is prosecco made",
      "charmat vs traditional method",
    ],
    answer:
      "In the tank, or Charmat, method, the second fermentation takes place in a large pressurised steel tank rather than in each bottle. It takes weeks instead of years, costs less and preserves fresh fruit and floral aromas, which suits Prosecco and Lambrusco. The traditional method gives finer bubbles and bready flavours from long contact with yeast.",
  },
  {
    questions: [
      "What does brut mean?",
      "is extra dry sweeter than brut",
      "champagne sweetness levels",
      "brut vs extra dry prosecco",
      "which sparkling wine is driest",
      "what does extra dry mean on prosecco",
    ],
    answer:
      "Brut means dry, with under 12 grams of sugar a litre, and confusingly Extra Dry is sweeter than Brut. From driest to sweetest, the scale runs Brut Nature (0-3 grams), Extra Brut (0-6), Brut, Extra Dry (12-17), Sec or Dry (17-32), Demi-Sec (32-50) and Doux. Choose Brut for an aperitif and Demi-Sec for cake. The sweetness comes from the dosage, a little sugar added just before corking.",
  },
  {
    questions: [
      "What is dosage?",
      "what is brut nature or zero dosage",
      "liqueur d'expedition",
      "sugar added to champagne",
    ],
    answer:
      "Dosage is the small amount of sugar, dissolved in wine, added to sparkling wine just before the final cork goes in. It balances the very high acidity and sets the style; most Brut has 6-10 grams a litre. Brut Nature, or zero dosage, has none added and tastes bone dry, which suits oysters.",
  },
  {
    questions: [
      "What are blanc de blancs and blanc de noirs?",
      "what does blanc de blancs mean",
      "blanc de noirs champagne",
      "which grapes are in champagne",
    ],
    answer:
      "Blanc de blancs is sparkling wine made only from white grapes, usually Chardonnay, and tastes lean, citrusy and chalky. Blanc de noirs is white sparkling wine from black grapes, Pinot Noir and Meunier, and is fuller, with red apple and berry notes. Most Champagne is a blend of all three of these grapes. The names mean white from whites and white from blacks.",
  },
  {
    questions: [
      "What are riddling and disgorgement?",
      "what is a disgorgement date",
      "how is yeast removed from champagne",
      "what does late disgorged mean",
    ],
    answer:
      "Riddling gradually turns and tilts each bottle until the spent yeast slides into the neck. Disgorgement then freezes the neck and lets the pressure shoot that plug out. A disgorgement date tells you how long a non-vintage bottle has been under cork. Late-disgorged wines spent extra years on the yeast, so they are both rich and fresh.",
  },
  {
    questions: [
      "What is grower Champagne?",
      "RM vs NM on a champagne label",
      "grower vs big house",
      "what is a grande marque",
    ],
    answer:
      "Grower Champagne is made by the people who farm the grapes, shown by the tiny letters RM on the label. The big houses, or grandes marques, marked NM, buy most of their grapes and blend for a consistent style. Growers tend to show one village's character and can be good value, but vary more. CM means a cooperative.",
  },
  {
    questions: [
      "What is a good cheaper alternative to Champagne?",
      "affordable sparkling that tastes like champagne",
      "what is cremant",
      "best budget bubbly",
      "something similar to champagne for less money",
    ],
    answer:
      "Crémant is the closest: French sparkling wine made by the same method in regions such as Burgundy, Alsace, the Loire and Limoux, at about half the price. Cava Reserva and South African Cap Classique are also bottle-fermented and toasty, typically £12-20 or $15-25. Prosecco is cheap too, but fruitier and sweeter in style. Look for the words traditional method on the label.",
  },
  {
    questions: [
      "Why is Champagne so expensive?",
      "is expensive champagne worth it",
      "why does dom perignon cost so much",
      "what am I paying for in champagne",
    ],
    answer:
      "Champagne's grapes are among the world's dearest, at around €7 a kilo, and each bottle is fermented twice and aged for at least 15 months, often for years. Land, labour and heavy marketing add more. Prestige cuvées use the best sites and age for about a decade, but you also pay for the name. Vintage bottlings often give better value.",
  },
  {
    questions: [
      "What do frizzante and spumante mean?",
      "semi sparkling wine",
      "what is petillant or perlwein",
      "what is sekt",
    ],
    answer:
      "Spumante means fully sparkling, with at least 3 bars of pressure and usually 5 or so, while frizzante is gently fizzy, at 1-2.5 bars. The French equivalents are mousseux and pétillant, and the German ones Sekt and Perlwein. Frizzante wines, such as Moscato d'Asti and some Prosecco, feel softer and go flat sooner.",
  },
  {
    questions: ["What is pét-nat?", "petillant naturel", "ancestral method", "what is col fondo"],
    answer:
      "Pét-nat, short for pétillant naturel, is sparkling wine bottled before its first fermentation has finished, so that the last of the gas is trapped. This ancestral method gives a gently fizzy, often cloudy wine under a crown cap. Col fondo is a similarly cloudy style of Prosecco. Chill it upright, open it over the sink and drink it young. It is usually unfiltered and lowish in alcohol, with no sugar added.",
  },
  {
    questions: [
      "Do smaller bubbles mean better Champagne?",
      "what is mousse or perlage",
      "why does my champagne look flat in the glass",
      "why do bubbles rise from one spot",
    ],
    answer:
      "Small bubbles are only a partial clue: long-aged sparkling wines hold a little less gas, so their bubbles, or mousse, are finer and creamier. But what you see depends mostly on the glass. Bubbles form on tiny fibres and scratches, so a spotless glass can look flat, and detergent residue kills the foam. Judge by the feel in your mouth.",
  },
  {
    questions: [
      "How much pressure is in a Champagne bottle?",
      "how fast does a champagne cork fly",
      "can a champagne bottle explode",
      "how many bubbles in champagne",
    ],
    answer:
      "About 5-6 bars (75-90 psi), more than twice the pressure in a car tyre. That can fire a cork at 40-50 km/h or more, enough to damage an eye, and feeds roughly a million bubbles in each glass. Bottles very rarely burst unless they are damaged, frozen or hot. Chilling lowers the pressure considerably.",
  },
  {
    questions: [
      "What is Prosecco Superiore?",
      "prosecco DOC vs DOCG",
      "what is valdobbiadene or cartizze",
      "how to choose a good prosecco",
    ],
    answer:
      "Prosecco Superiore DOCG comes from the steep hills of Conegliano Valdobbiadene or Asolo, while ordinary Prosecco DOC comes from a huge area of mostly flat land. It has finer fruit and usually costs only a little more. Rive marks a single village, and Cartizze is the top hillside. Choose Brut for dry, or Extra Dry for slightly sweet.",
  },
  {
    questions: [
      "Which sparkling wines are sweet?",
      "sweet champagne",
      "sweet bubbly for someone who dislikes brut",
      "asti vs moscato d'asti",
    ],
    answer:
      "Try Moscato d'Asti, which is gently fizzy, grapey and about 5.5% alcohol, or Asti, its fully sparkling and slightly stronger sibling. Brachetto d'Acqui is a sweet, pink-red equivalent. In Champagne, look for Demi-Sec or Doux, and in Prosecco, oddly, for Dry. All are better with cake and fruit than Brut is.",
  },
  {
    questions: [
      "Why was my sparkling wine flat when I opened it?",
      "champagne had no pop",
      "new bottle of prosecco has no bubbles",
      "can I restore fizz",
    ],
    answer:
      "The cork has let the gas escape, through age, warm or dry storage, or a defect. Old Champagne naturally loses much of its fizz and can still be lovely, but a recent purchase should be returned. It is safe to drink. Nothing restores the bubbles; a raisin only releases what little gas is left. Use it in risotto.",
  },
  {
    questions: [
      "How is rosé Champagne made?",
      "why is pink champagne more expensive",
      "is sparkling rose sweeter",
      "pink prosecco",
    ],
    answer:
      "Most rosé Champagne is made by blending 5-15% of still red wine into the white before the second fermentation; a few take their colour from the skins. It is no sweeter, so check for Brut as usual. It costs more because ripe red wine is hard to make so far north, and because demand is high. Pink Prosecco includes Pinot Noir.",
  },
  {
    questions: [
      "What are Franciacorta and Cap Classique?",
      "franciacorta vs prosecco",
      "what is trentodoc",
      "italian equivalent of champagne",
      "what is corpinnat",
    ],
    answer:
      "They are sparkling wines made by the same bottle-fermented method as Champagne. Franciacorta and Trentodoc come from northern Italy and use Chardonnay and Pinot Noir, so they are toastier and drier than tank-made Prosecco. Cap Classique is South Africa's version, and Corpinnat is a group of top Catalan producers who left the Cava name.",
  },
  {
    questions: [
      "Is English sparkling wine as good as Champagne?",
      "english fizz vs champagne",
      "why is english sparkling so expensive",
      "best sparkling wine outside france",
    ],
    answer:
      "The best English sparkling wine matches Champagne, and has beaten it in blind tastings. Southern England has similar chalk soils and uses the same grapes and method, and its cooler climate gives sharper acidity and orchard-fruit flavours. Small, unreliable crops keep prices at Champagne levels. Tasmania, Franciacorta and coastal California are other serious rivals.",
  },
  {
    questions: [
      "How do Champagne houses differ in style?",
      "which champagne brand should I choose",
      "moet vs veuve clicquot",
      "rich or light champagne",
    ],
    answer:
      "Champagne houses range from light and citrusy to rich and toasty, depending on grapes, oak and ageing. Taittinger, Ruinart and Laurent-Perrier lean on Chardonnay and are fresher. Moët is soft and fruity, and Veuve Clicquot fuller, with more Pinot Noir. Bollinger, Charles Heidsieck and Krug are the richest. Lighter styles suit aperitifs, and richer ones food.",
  },
  {
    questions: [
      "Can I drink Champagne throughout a meal?",
      "is sparkling wine only for celebrations",
      "when should champagne be served",
      "champagne before or after dinner",
    ],
    answer:
      "Champagne's acidity and bubbles make it one of the most versatile wines at the table. Serve a light Brut or blanc de blancs first, a vintage with fish or poultry, and a rosé with duck or salmon. It struggles only with heavy red meat and sweet desserts, so Brut is better before dinner than after.",
  },
  {
    questions: [
      "What are reserve wines in Champagne?",
      "what is assemblage",
      "what is a base wine or vin clair",
      "how old is non vintage champagne",
    ],
    answer:
      "Reserve wines are still wines kept from earlier harvests and blended with the latest one, the base, to keep a house style constant. That blending is called assemblage, and reserves typically make up 10-40%. Non-vintage Champagne then ages for at least 15 months, so most is three or four years old when sold.",
  },
  {
    questions: [
      "Is there such a thing as sparkling red wine?",
      "fizzy red wine",
      "is lambrusco always sweet",
      "what is sparkling shiraz",
    ],
    answer:
      "Sparkling red wine does exist. Italy's Lambrusco is the best known, and good bottles, marked secco, are dry, tangy and excellent with cured meats and pizza; amabile and dolce are sweeter. Australia's sparkling Shiraz is rich and slightly sweet, and Brachetto d'Acqui is light, sweet and rose-scented. Serve them all chilled, at 8-12°C (46-54°F).",
  },
];
