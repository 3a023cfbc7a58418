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
      "is Prosecco just Italian Champagne",
      "how does Cava compare with Champagne",
      "what separates the different sparkling wines",
      "They're all fizzy, so what separates Prosecco, Cava and Champagne?",
      "is Cava the same as Champagne",
    ],
    cueWords: "sparkling types compare",
    answer:
      "Champagne comes from France and gets its bubbles from a second fermentation in the bottle, which gives fine fizz and toasty flavours from Chardonnay, Pinot Noir and Meunier. Prosecco, from Italy's Glera grape, is made in tanks, so it is fruitier, softer and cheaper. Cava, from Spain, uses the Champagne method with local grapes at a much lower price. Champagne and Cava are usually drier, and Prosecco a little sweeter. Cava's grapes are Macabeo, Xarel-lo and Parellada.",
    detail: "These are called the traditional method and the tank, or Charmat, method.",
  },
  {
    questions: [
      "Is all sparkling wine Champagne?",
      "champagne vs sparkling wine",
      "why can only some wine be called champagne",
      "what is california champagne",
      "what makes champagne different from other sparkling wine",
      "why can some California bubbly be called Champagne",
      "what is the difference between Champagne and sparkling wine",
      "Can any bubbly be called Champagne?",
      "what makes a wine Champagne",
      "can sparkling wine from outside France be called Champagne",
    ],
    cueWords: "korbel name legally loophole grandfathered american",
    answer:
      "Champagne is sparkling wine from the Champagne region of France, made by a second fermentation in the bottle under strict rules. The name is legally protected in most countries. Everything else is sparkling wine, with its own names, such as Crémant, Cava and Prosecco. A few older US brands may still say California Champagne under a 2006 agreement. So all Champagne is sparkling wine, but not the other way round. Its main grapes are Chardonnay, Pinot Noir and Meunier.",
    detail: "Those brands were grandfathered in, and must state their origin beside the word.",
  },
  {
    questions: [
      "How do the bubbles get into sparkling wine?",
      "how is champagne made",
      "what is the traditional method",
      "methode champenoise or metodo classico",
      "where do the bubbles in champagne come from",
      "how is sparkling wine made",
      "what is méthode champenoise or the traditional method",
      "Where does the fizz in Champagne come from? Do they pump it in?",
      "what makes sparkling wine sparkle",
      "why does Champagne have bubbles",
    ],
    cueWords: "fizzy classico traditionnelle co2",
    answer:
      "The bubbles are carbon dioxide trapped during a second fermentation. In the traditional method, still wine is bottled with yeast and sugar and sealed, so the gas dissolves into it. It then ages on the spent yeast, which is finally removed before corking. Prosecco referments in a pressurised tank instead, and the very cheapest fizz is simply carbonated. Those last steps are called riddling and disgorgement.",
    detail:
      "The traditional method is also called méthode champenoise, and the tank method Charmat. The spent yeast, or lees, gives Champagne its toasty flavour.",
  },
  {
    questions: [
      "What is the tank method?",
      "what is charmat",
      "how is prosecco made",
      "charmat vs traditional method",
    ],
    cueWords: "martinotti",
    answer:
      "In the tank, or Charmat, method, the second fermentation takes place in a large pressurised steel tank rather than in each bottle. It takes weeks instead of years, costs less and preserves fresh fruit and floral aromas, which suits Prosecco and Lambrusco. The traditional method gives finer bubbles and bready flavours from long contact with yeast.",
    detail:
      "Yeast and sugar are added to a still base wine, the carbon dioxide is trapped, and the wine is filtered and bottled under pressure.",
  },
  {
    questions: [
      "What does brut mean?",
      "is extra dry sweeter than brut",
      "champagne sweetness levels",
      "brut vs extra dry prosecco",
      "which sparkling wine is driest",
      "what does extra dry mean on prosecco",
      "which is sweeter, Brut or Extra Dry",
      "what is the driest Champagne",
      "what do the sweetness terms on sparkling wine mean",
      "I bought Extra Dry thinking it would be the driest and it was sweetish. Why?",
      "is Brut dry or sweet",
      "what is the difference between Brut, Extra Brut and Extra Dry",
      "why is Extra Dry Prosecco sweet",
    ],
    cueWords: "sweetness scale demi sec levels label",
    answer:
      "Brut means dry, with under 12 grams of sugar a litre, and confusingly Extra Dry is sweeter than Brut. From driest to sweetest, the scale runs Brut Nature (0-3 grams), Extra Brut (0-6), Brut, Extra Dry (12-17), Sec or Dry (17-32), Demi-Sec (32-50) and Doux. Choose Brut for an aperitif and Demi-Sec for cake. The sweetness comes from the dosage, a little sugar added just before corking.",
    detail:
      "The names date from the 1800s, when Champagne was far sweeter, and each drier style needed a new word.",
  },
  {
    questions: [
      "What is dosage?",
      "what is brut nature or zero dosage",
      "liqueur d'expedition",
      "sugar added to champagne",
      "what does zero dosage or Brut Nature mean",
    ],
    cueWords: "liqueur expedition",
    answer:
      "Dosage is the small amount of sugar, dissolved in wine, added to sparkling wine just before the final cork goes in. It balances the very high acidity and sets the style; most Brut has 6-10 grams a litre. Brut Nature, or zero dosage, has none added and tastes bone dry, which suits oysters.",
    detail: "It goes in after disgorgement, when the yeast is removed.",
  },
  {
    questions: [
      "What are blanc de blancs and blanc de noirs?",
      "what does blanc de blancs mean",
      "blanc de noirs champagne",
      "which grapes are in champagne",
      "which grapes are used in Champagne",
    ],
    cueWords: "noirs blancs",
    answer:
      "Blanc de blancs is sparkling wine made only from white grapes, usually Chardonnay, and tastes lean, citrusy and chalky. Blanc de noirs is white sparkling wine from black grapes, Pinot Noir and Meunier, and is fuller, with red apple and berry notes. Most Champagne is a blend of all three of these grapes. The names mean white from whites and white from blacks.",
    detail:
      "Black grapes can make white wine because their juice is clear, and is pressed off the skins at once.",
  },
  {
    questions: [
      "What are riddling and disgorgement?",
      "what is a disgorgement date",
      "how is yeast removed from champagne",
      "what does late disgorged mean",
      "how do they get the yeast out of Champagne",
      "why does the disgorgement date matter",
    ],
    cueWords: "remuage lees degorgement",
    answer:
      "Riddling gradually turns and tilts each bottle until the spent yeast slides into the neck. Disgorgement then freezes the neck and lets the pressure shoot that plug out. A disgorgement date tells you how long a non-vintage bottle has been under cork. Late-disgorged wines spent extra years on the yeast, so they are both rich and fresh.",
    detail: "That yeast sediment is called the lees.",
  },
  {
    questions: [
      "What is grower Champagne?",
      "RM vs NM on a champagne label",
      "grower vs big house",
      "what is a grande marque",
      "what do RM and NM mean on Champagne",
    ],
    cueWords: "farmer fizz recoltant",
    answer:
      "Grower Champagne is made by the people who farm the grapes, shown by the tiny letters RM on the label. The big houses, or grandes marques, marked NM, buy most of their grapes and blend for a consistent style. Growers tend to show one village's character and can be good value, but vary more. CM means a cooperative.",
    detail: "RM stands for récoltant-manipulant: a grower who makes wine from their own vineyards.",
  },
  {
    questions: [
      "What is a good cheaper alternative to Champagne?",
      "affordable sparkling that tastes like champagne",
      "what is cremant",
      "best budget bubbly",
      "something similar to champagne for less money",
      "what tastes like Champagne on a budget",
    ],
    cueWords: "affordable bubbly",
    answer:
      "Crémant is the closest: French sparkling wine made by the same method in regions such as Burgundy, Alsace, the Loire and Limoux, at about half the price. Cava Reserva and South African Cap Classique are also bottle-fermented and toasty, typically £12-20 or $15-25. Prosecco is cheap too, but fruitier and sweeter in style. Look for the words traditional method on the label.",
    detail: "Crémant can't be called Champagne because it comes from outside that region.",
  },
  {
    questions: [
      "Why is Champagne so expensive?",
      "is expensive champagne worth it",
      "why does dom perignon cost so much",
      "what am I paying for in champagne",
      "why does Champagne cost more than Prosecco",
      "is Dom Pérignon worth it",
      "Why is real Champagne so much pricier than other bubbles?",
    ],
    cueWords: "price cristal",
    answer:
      "Champagne's grapes are among the world's dearest, at around €7 a kilo, and each bottle is fermented twice and aged for at least 15 months, often for years. Land, labour and heavy marketing add more. Prestige cuvées use the best sites and age for about a decade, but you also pay for the name. Vintage bottlings often give better value.",
    detail:
      "Prosecco, by contrast, is made in large tanks in a few weeks. The traditional method, with its second fermentation in the bottle, riddling and disgorgement, is labour-intensive, and the region's limited size restricts supply.",
  },
  {
    questions: [
      "What do frizzante and spumante mean?",
      "semi sparkling wine",
      "what is petillant or perlwein",
      "what does semi sparkling mean",
    ],
    cueWords: "petillant sekt",
    answer:
      "Spumante means fully sparkling, with at least 3 bars of pressure and usually 5 or so, while frizzante is gently fizzy, at 1-2.5 bars. The French equivalents are mousseux and pétillant, and the German ones Sekt and Perlwein. Frizzante wines, such as Moscato d'Asti and some Prosecco, feel softer and go flat sooner.",
    detail: "Frizzante is often translated as semi-sparkling or lightly sparkling.",
  },
  {
    questions: [
      "What is pét-nat?",
      "petillant naturel",
      "ancestral method",
      "what is col fondo",
      "what is the ancestral method",
    ],
    cueWords: "petillant naturel col fondo",
    answer:
      "Pét-nat, short for pétillant naturel, is sparkling wine bottled before its first fermentation has finished, so that the last of the gas is trapped. This ancestral method gives a gently fizzy, often cloudy wine under a crown cap. Col fondo is a similarly cloudy style of Prosecco. Chill it upright, open it over the sink and drink it young. It is usually unfiltered and lowish in alcohol, with no sugar added.",
    detail: "Champagne, by contrast, gets its bubbles from a second fermentation.",
  },
  {
    questions: [
      "Do smaller bubbles mean better Champagne?",
      "what is mousse or perlage",
      "why does my champagne look flat in the glass",
      "why do bubbles rise from one spot",
      "what is mousse",
      "why do bubbles stream from one spot in the glass",
    ],
    cueWords: "bead perlage",
    answer:
      "Small bubbles are only a partial clue: long-aged sparkling wines hold a little less gas, so their bubbles, or mousse, are finer and creamier. But what you see depends mostly on the glass. Bubbles form on tiny fibres and scratches, so a spotless glass can look flat, and detergent residue kills the foam. Judge by the feel in your mouth.",
    detail:
      "Those spots are called nucleation sites, and some flutes are etched at the bottom to create them.",
  },
  {
    questions: [
      "How much pressure is in a Champagne bottle?",
      "how fast does a champagne cork fly",
      "can a champagne bottle explode",
      "how many bubbles in champagne",
      "how many bubbles are in a bottle",
    ],
    cueWords: "psi atmospheres",
    answer:
      "About 5-6 bars (75-90 psi), more than twice the pressure in a car tyre. That can fire a cork at 40-50 km/h or more, enough to damage an eye, and feeds roughly a million bubbles in each glass. Bottles very rarely burst unless they are damaged, frozen or hot. Chilling lowers the pressure considerably.",
    detail:
      "The pressure comes from carbon dioxide, which is why the glass is thick and the cork is wired down.",
  },
  {
    questions: [
      "What is Prosecco Superiore?",
      "prosecco DOC vs DOCG",
      "what is valdobbiadene or cartizze",
      "how to choose a good prosecco",
      "is DOCG Prosecco better than DOC",
    ],
    cueWords: "valdobbiadene",
    answer:
      "Prosecco Superiore DOCG comes from the steep hills of Conegliano Valdobbiadene or Asolo, while ordinary Prosecco DOC comes from a huge area of mostly flat land. It has finer fruit and usually costs only a little more. Rive marks a single village, and Cartizze is the top hillside. Choose Brut for dry, or Extra Dry for slightly sweet.",
  },
  {
    questions: [
      "Which sparkling wines are sweet?",
      "sweet champagne",
      "sweet bubbly for someone who dislikes brut",
      "asti vs moscato d'asti",
      "I find Champagne too dry, what bubbly is sweeter",
    ],
    cueWords: "asti",
    answer:
      "Try Moscato d'Asti, which is gently fizzy, grapey and about 5.5% alcohol, or Asti, its fully sparkling and slightly stronger sibling. Brachetto d'Acqui is a sweet, pink-red equivalent. In Champagne, look for Demi-Sec or Doux, and in Prosecco, oddly, for Dry. All are better with cake and fruit than Brut is.",
  },
  {
    questions: [
      "Why was my sparkling wine flat when I opened it?",
      "champagne had no pop",
      "new bottle of prosecco has no bubbles",
      "can I restore fizz",
      "my Champagne had no bubbles and no pop",
    ],
    cueWords: "lost fizz",
    answer:
      "The cork has let the gas escape, through age, warm or dry storage, or a defect. Old Champagne naturally loses much of its fizz and can still be lovely, but a recent purchase should be returned. It is safe to drink. Nothing restores the bubbles; a raisin only releases what little gas is left. Use it in risotto.",
    detail: "Detergent left in a glass also kills bubbles, so try another glass first.",
  },
  {
    questions: [
      "How is rosé Champagne made?",
      "why is pink champagne more expensive",
      "is sparkling rose sweeter",
      "pink prosecco",
      "why is pink Champagne dearer",
    ],
    cueWords: "rose sparkling",
    answer:
      "Most rosé Champagne is made by blending 5-15% of still red wine into the white before the second fermentation; a few take their colour from the skins. It is no sweeter, so check for Brut as usual. It costs more because ripe red wine is hard to make so far north, and because demand is high. Pink Prosecco includes Pinot Noir.",
    detail: "The red wine is Pinot Noir or Meunier, and the skin-contact method is called saignée.",
  },
  {
    questions: [
      "What are Franciacorta and Cap Classique?",
      "franciacorta vs prosecco",
      "what is trentodoc",
      "italian equivalent of champagne",
      "what is corpinnat",
      "what is Italy's answer to Champagne",
    ],
    cueWords: "trento",
    answer:
      "They are sparkling wines made by the same bottle-fermented method as Champagne. Franciacorta and Trentodoc come from northern Italy and use Chardonnay and Pinot Noir, so they are toastier and drier than tank-made Prosecco. Cap Classique is South Africa's version, and Corpinnat is a group of top Catalan producers who left the Cava name.",
  },
  {
    questions: [
      "Is English sparkling wine as good as Champagne?",
      "english fizz vs champagne",
      "why is english sparkling so expensive",
      "best sparkling wine outside france",
      "does England make good fizz",
    ],
    cueWords: "sussex nyetimber",
    answer:
      "The best English sparkling wine matches Champagne, and has beaten it in blind tastings. Southern England has similar chalk soils and uses the same grapes and method, and its cooler climate gives sharper acidity and orchard-fruit flavours. Small, unreliable crops keep prices at Champagne levels. Tasmania, Franciacorta and coastal California are other serious rivals.",
  },
  {
    questions: [
      "How do Champagne houses differ in style?",
      "which champagne brand should I choose",
      "moet vs veuve clicquot",
      "rich or light champagne",
      "how does Moët compare with Veuve Clicquot",
    ],
    cueWords: "brands",
    answer:
      "Champagne houses range from light and citrusy to rich and toasty, depending on grapes, oak and ageing. Taittinger, Ruinart and Laurent-Perrier lean on Chardonnay and are fresher. Moët is soft and fruity, and Veuve Clicquot fuller, with more Pinot Noir. Bollinger, Charles Heidsieck and Krug are the richest. Lighter styles suit aperitifs, and richer ones food.",
  },
  {
    questions: [
      "Can I drink Champagne throughout a meal?",
      "is sparkling wine only for celebrations",
      "when should champagne be served",
      "champagne before or after dinner",
      "is Champagne only for toasts",
    ],
    cueWords: "dinner",
    answer:
      "Champagne's acidity and bubbles make it one of the most versatile wines at the table. Serve a light Brut or blanc de blancs first, a vintage with fish or poultry, and a rosé with duck or salmon. It struggles only with heavy red meat and sweet desserts, so Brut is better before dinner than after.",
  },
  {
    questions: [
      "What are reserve wines in Champagne?",
      "what is assemblage",
      "what is a base wine or vin clair",
      "how old is non vintage champagne",
      "how does Champagne taste the same each year",
    ],
    cueWords: "assemblage",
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
    cueWords: "fizzy shiraz",
    answer:
      "Sparkling red wine does exist. Italy's Lambrusco is the best known, and good bottles, marked secco, are dry, tangy and excellent with cured meats and pizza; amabile and dolce are sweeter. Australia's sparkling Shiraz is rich and slightly sweet, and Brachetto d'Acqui is light, sweet and rose-scented. Serve them all chilled, at 8-12°C (46-54°F).",
  },
  {
    questions: [
      "Can I put the cork back in a Champagne bottle?",
      "how do I reseal sparkling wine without a stopper",
      "the Champagne cork won't fit back in",
    ],
    cueWords: "recork",
    answer:
      "The original cork won't go back in, because it expands once it is out. Use a hinged Champagne stopper, which clamps under the lip and keeps the bubbles for one to three days in the fridge. Without one, cover the top tightly with cling film and a rubber band, and keep it very cold. Don't force in an ordinary cork, as the pressure can fire it out.",
  },
  {
    questions: [
      "Why does a raisin or strawberry make Champagne fizz?",
      "can I revive flat Champagne",
    ],
    cueWords: "sugar cube trick",
    answer:
      "The rough surface of a raisin, berry or sugar cube gives dissolved carbon dioxide places to form bubbles, which is called nucleation. It adds no gas, so it only makes a tired wine look lively for a few minutes and then leaves it flatter. Nothing restores lost fizz. Use flat sparkling wine in risotto or a sauce, or top it up from a fresh bottle.",
  },
  {
    questions: ["What is a prestige cuvée?", "what makes Dom Pérignon or Cristal special"],
    cueWords: "tete luxury",
    answer:
      "A prestige cuvée, or tête de cuvée, is a Champagne house's finest and most expensive wine, such as Dom Pérignon, Roederer's Cristal or Taittinger's Comtes de Champagne. It is usually from a single vintage and the best vineyards, and aged on its lees for six to ten years, which gives finer bubbles and more complexity. It can keep for decades. Part of the price is packaging and marketing.",
  },
  {
    questions: ["What is Sekt?", "what is sparkling wine called in other countries"],
    cueWords: "espumante spumante names",
    answer:
      "Sekt is sparkling wine from Germany or Austria. Most is inexpensive and tank-made, but bottles marked Winzersekt, often Riesling, are made by growers using the traditional method. Elsewhere, look for Crémant in France outside Champagne, Cava in Spain, spumante in Italy, including Prosecco and Franciacorta, espumante in Portugal and Cap Classique in South Africa.",
  },
  {
    questions: [
      "Is Prosecco sweeter than Champagne?",
      "which has more sugar, Prosecco or Champagne",
      "is Prosecco dry or sweet",
    ],
    cueWords: "drier",
    answer:
      "Prosecco is usually a little sweeter. Much of it is labelled Extra Dry, with 12-17 grams of sugar a litre, while most Champagne is Brut, with under 12. Prosecco also has softer acidity and fruitier flavours, from the Glera grape and tank fermentation, so it seems sweeter even at the same sugar level. For a drier one, choose Brut or Extra Brut.",
  },
  {
    questions: [
      "Can a Champagne cork come out by itself?",
      "is it safe to remove the wire cage ahead of time",
    ],
    cueWords: "spontaneously pop",
    answer:
      "Once the wire cage is loosened, the cork can fly out at any moment, since the bottle holds about six atmospheres of pressure. Never remove cages in advance. Keep a thumb on the cork from the moment you untwist the wire, point it away from people, and ease cork and cage out together. Warm or shaken bottles are the most likely to go off, so chill them well first.",
  },
  {
    questions: [
      "What is the difference between Asti and Moscato d'Asti?",
      "is Moscato a dessert wine or a sparkling wine",
    ],
    cueWords: "spumante",
    answer:
      "Both are sweet, grapey wines made from Moscato Bianco in Piedmont. Asti is fully sparkling, with about 7-9% alcohol and a wired cork, while Moscato d'Asti is only gently fizzy, or frizzante, a little sweeter and about 5.5%. Fermentation is stopped early by chilling, which leaves natural sugar and keeps the alcohol low. Serve either cold and young, with fruit, cake or as an aperitif.",
  },
  {
    questions: [
      "Why are grapes for sparkling wine picked early?",
      "why is Champagne so acidic",
      "what is a base wine",
    ],
    cueWords: "tart",
    answer:
      "Sparkling wine needs high acidity and modest sugar, so its grapes are picked early or grown in cool climates. They are first made into a tart, still base wine of about 10-11% alcohol. The second fermentation, which creates the bubbles, adds a little over 1% more. The acidity keeps the wine fresh through years on its lees, and is balanced at the end with a little sugar, the dosage.",
  },
  {
    questions: [
      "Why is my Champagne cork narrow instead of mushroom-shaped?",
      "the sparkling wine cork came out skinny and straight",
    ],
    cueWords: "shrunken peg",
    answer:
      "A cork that stays narrow has spent many years in the bottle and lost its elasticity. A young one springs back into a flared mushroom shape within minutes. It is normal in old Champagne and isn't a fault in itself, but the seal weakens with age, so expect a softer pop, fewer bubbles and a deeper colour. In a recent purchase it suggests old stock or warm storage.",
  },
  {
    questions: [
      "Should Champagne be served before or after dinner?",
      "when in the meal do you serve sparkling wine",
    ],
    cueWords: "start end",
    answer:
      "Dry Champagne is best before dinner, as an aperitif, because its acidity and bubbles sharpen the appetite. It also works well through a meal, with seafood, poultry and anything fried or salty. It is at its worst with dessert, where sugar makes Brut taste sour, so choose a sweeter Demi-Sec or Moscato d'Asti for cake and after-dinner toasts.",
  },
];
