import type { Explanation } from "./types";

export const COOKING_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "Which white wine is best for cooking?",
      "recipe calls for dry white wine",
      "what white to use in risotto",
      "wine for cooking mussels or a cream sauce",
      "what counts as a dry white for a recipe",
      "what kind of white wine should I cook with",
      "the recipe says dry white wine, what do I buy",
      "what wine goes in risotto or mussels",
      "what counts as a dry white wine for cooking",
      "My chicken recipe just says a cup of dry white. What kind should I get?",
      "what is a good white for cooking seafood or chicken",
      "is Chardonnay or Pinot Grigio better for cooking",
      "which wine should I use in a cream sauce",
      "what does a recipe mean by dry wine",
    ],
    cueWords: "calls for sauce scampi deglaze chicken pan type kind suitable recipe",
    answer:
      "Use a crisp, dry, unoaked white such as Sauvignon Blanc, Pinot Grigio or unoaked Chardonnay. Its acidity brightens risotto, seafood and cream sauces. Avoid sweet wines and heavily oaked ones, which turn cloying or bitter as they reduce. An inexpensive bottle that you would be willing to drink is ideal, and dry vermouth works too. Dry simply means not sweet. Skip salted cooking wine, and let the wine simmer down before adding stock or cream.",
    detail: "Pinot Blanc and Muscadet are also good, and leftovers can be frozen for next time.",
  },
  {
    questions: [
      "Which red wine is best for cooking?",
      "recipe calls for dry red wine",
      "what red to put in beef stew or bolognese",
      "wine to use for making coq au vin or bourguignon",
      "red for braising or a sauce",
      "what kind of red wine should I cook with",
      "which red goes into a stew or pasta sauce",
      "the recipe calls for dry red wine, which one",
      "what red do I put in beef stew or bolognese",
      "which wine should go into coq au vin or bourguignon",
      "what counts as a dry red wine for cooking",
      "what wine do I cook boeuf bourguignon with",
      "Making a pot roast that needs red wine. Any particular type?",
      "which red is best for braising",
      "can I use Cabernet or Merlot in a stew",
      "what wine should I add to spaghetti sauce",
      "best red for a pan sauce or gravy",
    ],
    cueWords: "calls for braise sauce gravy short ribs cups pot type kind suitable recipe roast",
    answer:
      "Use a dry, medium-bodied red with moderate tannin and little oak, such as Merlot, Pinot Noir, Côtes du Rhône or Chianti. Very tannic or oaky wines turn bitter as they reduce, and sweet, jammy ones make a sauce cloying. An inexpensive but drinkable bottle is all that a stew, braise or ragù needs. Skip salted cooking wine, and save fine bottles for the glass, as long cooking erases their subtlety.",
    detail:
      "Dry just means not sweet. The usual rule is to cook with something that you would happily drink.",
  },
  {
    questions: [
      "Do I need good wine for cooking?",
      "can I cook with cheap wine",
      "only cook with wine you would drink",
      "does expensive wine make a better dish",
      "is it a waste to cook with a nice bottle",
      "does the quality of wine matter in cooking",
      "is it a waste to cook with an expensive bottle",
      "is it true you should only cook with wine you would drink",
      "does the quality of wine matter in a recipe",
      "is cheap wine OK to cook with",
      "Will my sauce be any better if I use a thirty dollar bottle rather than a five dollar one?",
      "does better wine make better food",
      "how much should I spend on wine for a recipe",
      "can I cook with wine I don't like drinking",
      "will bad wine ruin a dish",
    ],
    cueWords: "cheap sauce stew difference price dollar fancy better dish",
    answer:
      "Inexpensive wine is fine, because heat destroys the subtleties that you pay for. What survives is acidity, sweetness and tannin, so choose something dry, sound and not too oaky. The old rule really means not to cook with wine that tastes nasty. Boxed wine is handy, since it keeps for weeks. Anything that you would drink a glass of will do, but avoid salted cooking wine and faulty bottles.",
    detail:
      "In side-by-side tests, tasters can rarely tell a cheap wine from a costly one in the finished dish.",
  },
  {
    questions: [
      "Can I cook with old or corked wine?",
      "is wine that has been open for weeks ok for cooking",
      "cooking with oxidised wine",
      "does cork taint cook off",
      "how long does wine keep for cooking",
      "can I cook with wine that has gone off",
      "can I use wine that's been open for weeks in a sauce",
      "is wine I wouldn't drink any more OK for cooking",
      "does cork taint cook out",
      "There's an open bottle that has sat in the fridge for a month. Can it go in a casserole?",
      "The wine turned out to be corked. Could I at least put it in a sauce?",
      "can I use old opened wine in cooking",
      "is oxidised wine OK for a stew",
      "can a corked bottle be used in the kitchen",
      "how old can wine be and still be used in a sauce",
      "is week old wine OK for a bolognese or risotto",
    ],
    cueWords: "stale oxidised leftover turned month stew recipe casserole old use",
    answer:
      "Wine that is merely tired is fine for cooking, and keeps for that purpose for two weeks to a month or so in the fridge. Taste it first: if it is vinegary or foul, it will make the dish so. Corked wine is a gamble, as the mustiness can persist in a sauce, and you can get a refund instead. It is safe either way; the only risk is to the flavour.",
    detail:
      "Cooking concentrates flavours, good and bad. Slight oxidation vanishes in a long braise, but shows in a quick pan sauce.",
  },
  {
    questions: [
      "Does alcohol cook off?",
      "how much alcohol remains after cooking",
      "does simmering burn off the wine",
      "how long to evaporate alcohol in a sauce",
      "is there still alcohol in food cooked with wine",
      "is there still alcohol in a sauce after simmering",
      "how long does it take to burn off the wine",
      "does all the alcohol evaporate in cooking",
      "A guest avoids alcohol. Will it all be gone from a stew after two hours in the oven?",
      "how much alcohol is left in food cooked with wine",
      "does boiling remove the alcohol from wine",
      "can someone who avoids alcohol eat a wine sauce",
      "does the booze burn off",
    ],
    cueWords: "evaporate boil away remains stew dish left gone retained percent baking",
    answer:
      "Only part of the alcohol cooks off. In US Department of Agriculture figures, about 40% of the alcohol remains after 15 minutes of simmering, 25% after an hour and 5% after two and a half hours; flambéing leaves around 75%. A wide, uncovered pan loses more. The amount in a portion is usually small, but use a substitute for anyone who must avoid alcohol. The longer the cooking time, the less is left, but it never disappears completely.",
    detail:
      "Alcohol boils at 78°C (173°F), but mixed with water it evaporates only gradually, so a quick boil isn't enough.",
  },
  {
    questions: [
      "What can I use instead of white wine in a recipe?",
      "substitute for white wine in cooking",
      "risotto without wine",
      "non alcoholic replacement for wine in a recipe",
      "recipe needs white wine and I have none",
      "what can I use if I don't have wine for a recipe",
      "what is a non alcoholic replacement for white wine in risotto",
      "I have no white wine for this sauce, can I leave it out",
      "what can stand in for white wine in cooking",
      "The recipe needs half a cup of white wine and I haven't any. What else would work?",
      "what is a good white wine substitute",
      "can I use broth in place of wine",
      "how do I make risotto without wine",
      "can lemon juice or apple juice replace white wine",
    ],
    cueWords: "omit skip alcohol cooking alternative without",
    answer:
      "Use the same amount of chicken or vegetable stock (broth), with a squeeze of lemon juice or a teaspoon or two of white wine vinegar for each cup, to replace the acidity. Verjus, or diluted apple or white grape juice, also works. If alcohol isn't the issue, dry vermouth or dry Sherry is the closest swap. For a small amount, plain water will do to deglaze the pan.",
    detail: "Wine is there mainly for acidity and a little fruit, so taste at the end and adjust.",
  },
  {
    questions: [
      "What can I use instead of red wine in a recipe?",
      "substitute for red wine in cooking",
      "beef stew without wine",
      "replace red wine in bolognese",
      "recipe needs red wine and I have none",
      "what is a non alcoholic replacement for red wine in stew",
      "can I make bolognese without the wine",
      "what can stand in for red wine in cooking",
      "I'd rather not buy red wine just for one beef dish. What can stand in?",
      "what is a good red wine substitute",
      "can I use grape juice or beef stock in place of red wine",
      "can I leave the wine out of a casserole",
    ],
    cueWords: "omit skip alcohol cooking braise alternative without",
    answer:
      "Use the same amount of beef or vegetable stock (broth), with a tablespoon of red wine vinegar or balsamic for each cup. Unsweetened pomegranate, cranberry or grape juice, mixed half and half with stock, adds fruit and colour, and a spoonful of tomato paste adds depth. Add vinegar gradually, tasting as you go. The aim is to replace both the liquid and the acidity.",
    detail:
      "A dash of Worcestershire or soy sauce restores some savoury richness. Alcohol-free red wine works too, and in a stew with only a splash of wine you can simply leave it out.",
  },
  {
    questions: [
      "What can I substitute for Marsala, Madeira, Sherry or Port?",
      "no marsala for chicken marsala",
      "replacement for dry sherry in a recipe",
      "substitute for port in a sauce",
      "alternative to madeira in cooking",
      "what to use when I don't have marsala or sherry",
      "I don't have Marsala for chicken Marsala",
      "what can replace Sherry or Port in a recipe",
      "Can't find Madeira anywhere for my sauce. What's closest?",
      "what is an alternative to dry Sherry in cooking",
      "what can I use if I have no Port for a sauce",
      "are Marsala and Madeira interchangeable",
    ],
    cueWords: "cooking sauce",
    answer:
      "Fortified wines stand in for each other well: Madeira, Marsala and Amontillado Sherry are nearly interchangeable, if you match dry with dry and sweet with sweet. Otherwise use white wine with a splash of brandy, or, for Port, a fruity red with a little sugar. Without alcohol, try stock with grape juice and a dash of Sherry vinegar. They are all fortified wines, so plain table wine alone will taste thinner and less nutty.",
    detail:
      "Dry vermouth is a good stand-in for dry Sherry, and apple juice or cider sharpened with a little vinegar also works.",
  },
  {
    questions: [
      "Should I cook with dry or sweet Marsala?",
      "which marsala for tiramisu",
      "what sherry to use for cooking",
      "which marsala for chicken marsala",
      "which Sherry or Marsala do I buy for a recipe",
    ],
    cueWords: "chicken tiramisu",
    answer:
      "Use dry (secco) Marsala for savoury dishes such as chicken or veal, and sweet (dolce) for tiramisu and zabaglione. If you buy only one, choose dry, since you can add sugar. When a recipe says Sherry, it means a dry one, such as Fino or Amontillado, rather than cream Sherry. Avoid salted cooking versions.",
    detail: "Both are fortified, so an opened bottle keeps for a couple of months in the fridge.",
  },
  {
    questions: [
      "What is cooking wine?",
      "cooking wine vs regular wine",
      "can you drink cooking wine",
      "is supermarket cooking sherry ok",
      "is cooking wine the same as drinking wine",
      "is supermarket cooking wine the same as regular wine",
      "can you drink cooking wine or cooking sherry",
      "Is the cooking wine next to the vinegar in the grocery store any good?",
      "what is the difference between cooking wine and drinking wine",
      "why does cooking wine have salt in it",
      "should I avoid bottles labelled cooking wine",
    ],
    cueWords: "salted holland house",
    answer:
      "Cooking wine is low-grade wine with salt and preservatives added, so that it keeps for months and can be sold as a grocery item. It contains alcohol but tastes unpleasant and can oversalt a dish. An inexpensive ordinary wine or dry vermouth gives better results. If you do use it, cut back the salt in the recipe.",
    detail:
      "The usual rule is to cook only with wine that you would drink. It isn't meant for drinking. The salt concentrates as a sauce reduces, so season only at the end.",
  },
  {
    questions: [
      "Can I swap red and white wine in a recipe?",
      "use red instead of white for cooking",
      "can I cook with rose or champagne",
      "can I use sweet wine when the recipe says dry",
      "can I use red wine when the recipe says white",
      "can I cook with rosé or Champagne instead",
      "I only have red open and the recipe wants white. Will it matter?",
      "does it matter whether I cook with red or white",
      "can white wine replace red in a stew",
    ],
    cueWords: "interchangeable risotto colour",
    answer:
      "You can usually swap one dry wine for another. White works in almost any dish that calls for red, giving a lighter result, and dry rosé or flat sparkling wine can replace white. Red in place of white will turn pale sauces purple and can overpower fish. The swap to avoid is sweet for dry, because the sugar concentrates as it cooks. Red brings more tannin and a deeper flavour, so it suits beef, lamb and tomato.",
    detail: "Expect a change of colour as well as of taste.",
  },
  {
    questions: [
      "Why add wine to food?",
      "what does wine do in cooking",
      "how to deglaze a pan",
      "when to add wine to a dish",
      "how to make a wine reduction",
      "what is the point of wine in a recipe",
      "what does wine actually do in a recipe",
      "how do I deglaze or make a wine reduction",
      "why does risotto need wine",
      "Why do so many recipes have you pour wine into the pan?",
      "what is the purpose of wine in cooking",
      "what flavour does wine give a sauce",
    ],
    cueWords: "purpose cooking reduce pan sauce fond",
    answer:
      "Wine adds acidity, fruit and savoury depth, and dissolves the browned bits in a pan. Add it after browning and before the stock, scrape the pan, and simmer until it has reduced by about half, so that the raw alcohol taste goes. For a quick sauce, use 125 ml each of wine and stock, then whisk in cold butter. Alcohol also releases aromas that water and fat can't.",
    detail:
      "Loosening those browned bits is called deglazing. Some flavour compounds are soluble in alcohol, which is why wine does more than stock alone.",
  },
  {
    questions: [
      "Does wine tenderise meat?",
      "marinating in wine",
      "how long to marinate beef in red wine",
      "wine marinade tips",
      "should I marinate beef in wine",
    ],
    cueWords: "marinade tenderize soak",
    answer:
      "Wine tenderises meat only slightly: a wine marinade flavours the outer few millimetres, and long soaking can make the surface mushy. Allow up to 30 minutes for fish, 2-4 hours for chicken and overnight for stewing beef, in the fridge and not in aluminium. Dry the meat before browning, and boil any marinade that you use in the sauce. Slow, moist cooking is what really makes tough cuts tender.",
    detail: "It is the wine's acid that acts on the proteins at the surface.",
  },
  {
    questions: [
      "Can I use wine vinegar instead of wine?",
      "is red wine vinegar the same as red wine",
      "substitute vinegar for wine",
      "what is verjus",
      "is red wine vinegar the same as red wine in a recipe",
      "can I replace wine with cider vinegar or balsamic",
      "is white wine vinegar a substitute for white wine",
    ],
    cueWords: "verjus",
    answer:
      "Vinegar can't replace wine measure for measure, as it is roughly ten times as sour. Use about a tablespoon of wine vinegar in a cup of stock or water to replace a cup of wine. Verjus, the juice of unripe grapes, is much gentler and can be swapped almost directly. Wine can't replace vinegar in dressings or pickles. Taste as you go, and add a pinch of sugar if it is too sharp.",
    detail:
      "Vinegar is wine whose alcohol has been turned into acetic acid, which is why it is so much more acidic.",
  },
  {
    questions: [
      "What can replace Shaoxing wine or mirin?",
      "substitute for chinese rice wine",
      "can I use white wine instead of mirin or sake",
      "is rice wine the same as rice vinegar",
      "what can I use instead of Chinese rice wine or sake",
    ],
    cueWords: "stir fry japanese",
    answer:
      "Dry Sherry is the best substitute for Shaoxing wine, in the same quantity, and dry Sherry or dry vermouth can replace sake. For mirin, which is sweet, add about a teaspoon of sugar to each tablespoon of sake or white wine. Rice vinegar is not the same thing and will make the dish sour.",
    detail: "For an alcohol-free version, use stock with a few drops of rice vinegar.",
  },
  {
    questions: [
      "How do I fix a sauce that tastes too much of wine?",
      "added too much wine to my stew",
      "wine sauce is bitter or sour",
      "why did wine curdle my cream sauce",
      "my stew is too winey or bitter",
      "why did my cream sauce curdle with wine",
      "I added too much wine to my gravy",
      "my sauce is sour from the wine, how do I save it",
    ],
    cueWords: "split sour overpowering",
    answer:
      "Simmer it uncovered for another 10-15 minutes to drive off the raw taste, then dilute it with stock. Butter or cream softens sourness, and a pinch of salt and sugar counters bitterness. To prevent curdling next time, reduce the wine by half before adding dairy, and use double or heavy cream rather than milk.",
    detail:
      "A very tannic or oaky wine is the usual cause of bitterness, as reducing concentrates it. More tomato or a spoonful of honey also restores the balance.",
  },
  {
    questions: [
      "Which wine is best for poaching pears or making fondue?",
      "wine to put in cheese fondue",
      "red wine for poached pears",
      "wine for baking desserts",
      "what wine goes into cheese fondue",
    ],
    cueWords: "pears poach",
    answer:
      "For poached pears, use a fruity, low-tannin red such as Merlot or Beaujolais, with about 150 g of sugar to a bottle. For fondue, use a sharp, dry white such as Chasselas or Sauvignon Blanc, about 300 ml to 600 g of cheese, since its acidity keeps the cheese smooth. Neither needs to be expensive.",
  },
  {
    questions: [
      "How do I make sangria?",
      "best wine for sangria",
      "sangria recipe",
      "white sangria",
      "what kind of wine goes in sangria",
      "what wine is best for sangria",
    ],
    cueWords: "pitcher punch",
    answer:
      "Mix a bottle of inexpensive, fruity, dry red, such as Garnacha or young Tempranillo, with 60 ml of brandy, 200 ml of orange juice, two tablespoons of sugar and sliced orange and apple. Chill for at least two hours, then serve over ice with a splash of soda. Avoid oaky, tannic wines. For white sangria, use Verdejo with peaches.",
    detail:
      "There is no point in using an expensive bottle, as the fruit and sugar hide its subtleties.",
  },
  {
    questions: [
      "How do I make mulled wine?",
      "best wine for mulling",
      "gluhwein recipe",
      "hot spiced wine",
      "what kind of wine should I use for mulled wine",
      "what wine is best for mulling",
      "how do I make spiced hot wine",
    ],
    cueWords: "gluhwein glogg spiced hot warm",
    answer:
      "Gently heat a bottle of inexpensive, fruity red, such as Merlot or Garnacha, with 60 g of sugar, a sliced orange, two cinnamon sticks, four cloves and a star anise for 20 minutes. Keep it below a simmer, at about 70°C (160°F), as boiling makes it bitter. Add brandy if you like. Strained leftovers keep for three days in the fridge.",
    detail:
      "Boiling also evaporates the alcohol. Avoid oaky or very tannic wines, and don't waste a fine bottle. A slow cooker keeps it warm for a party.",
  },
  {
    questions: [
      "How do I make a mimosa or Bellini?",
      "best sparkling wine for mimosas",
      "buck's fizz ratio",
      "champagne and orange juice",
      "which bubbly should I buy for mimosas",
    ],
    cueWords: "brunch orange juice bucks fizz",
    answer:
      "For a mimosa, pour chilled dry sparkling wine into a flute and add an equal amount of orange juice; Buck's Fizz uses two parts wine to one of juice. A Bellini is two parts Prosecco to one of white peach purée. Use inexpensive Brut Cava or Prosecco, because juice hides everything that makes Champagne costly.",
    detail: "Pour the wine first, and have everything well chilled.",
  },
  {
    questions: [
      "How do I make a spritz?",
      "aperol spritz recipe",
      "what is a white wine spritzer",
      "hugo spritz",
      "which prosecco for a spritz",
      "what is a spritzer",
      "what goes in an Aperol spritz",
    ],
    cueWords: "soda hugo",
    answer:
      "Fill a large glass with ice and add three parts Prosecco, two parts Aperol or Campari and one part soda, with a slice of orange. Choose Brut, as the liqueur is sweet. A Hugo uses elderflower and mint instead. A plain spritzer is two or three parts cold, crisp white wine to one of soda water.",
  },
  {
    questions: [
      "What cocktails can I make with wine?",
      "what is a kir royale",
      "french 75 recipe",
      "what can I mix with wine",
      "port and tonic",
    ],
    cueWords: "mixed drinks",
    answer:
      "Try a Kir, which is dry white wine with 10-15 ml of crème de cassis, or a Kir Royale with sparkling wine. A French 75 is 30 ml of gin with 15 ml each of lemon juice and syrup, topped with Champagne. White Port with tonic, or Fino Sherry with lemonade, makes a refreshing long drink.",
  },
  {
    questions: [
      "Can I mix red wine with cola or lemonade?",
      "what is kalimotxo",
      "tinto de verano",
      "wine with sprite or coke",
    ],
    cueWords: "coke sprite soda",
    answer:
      "Red wine mixes well with cola or lemonade, and Spain does it all summer. Kalimotxo is equal parts red wine and cola over ice with a squeeze of lemon. Tinto de verano is equal parts red wine and sparkling lemonade. Both are best with cheap, young, fruity wine, and come out at about 6-7% alcohol.",
  },
  {
    questions: [
      "How do I make frosé?",
      "frozen rose slushie",
      "wine slush recipe",
      "wine popsicles",
      "how do I make a wine slushie",
    ],
    cueWords: "frozen slush",
    answer:
      "Freeze a bottle of dark, fruity rosé in a shallow tray for about six hours; the alcohol keeps it soft. Blend it with 200 g of strawberries, 60 ml of sugar syrup and the juice of a lemon. Cold dulls flavour, so a bold, inexpensive rosé works better than a pale one. It serves four to six.",
  },
  {
    questions: [
      "Can I mix two wines together?",
      "blend my own wine at home from bottles",
      "mixing red and white in a glass",
      "can I add water to wine",
      "is it ok to dilute wine with water",
      "can I blend my own wine from two bottles",
      "is it OK to add water to my wine",
    ],
    cueWords: "combine dilute leftovers",
    answer:
      "Mixing wines is harmless, and blending is what winemakers do. A splash of crisp wine can lift a heavy one, and a soft red can round out a harsh one; try it in a glass first. A teaspoon or two of water can open up a very alcoholic wine. Never blend in a faulty bottle, as it spoils the lot.",
    detail: "Start with small, measured amounts, and stop when it tastes right to you.",
  },
  {
    questions: [
      "Can I use vermouth instead of white wine?",
      "cooking with dry vermouth",
      "what to keep for cooking if I don't drink wine",
      "recipe needs only a splash of wine",
      "can I cook with dry vermouth",
    ],
    cueWords: "noilly",
    answer:
      "Dry vermouth is an excellent stand-in, and keeps for two or three months in the fridge. It is stronger and more herbal, so use about three-quarters as much. Don't use sweet vermouth in its place. Mini bottles, boxed wine or wine frozen in ice cube trays also save you opening a whole bottle.",
    detail: "It is a fortified wine, and the extra alcohol is why it lasts.",
  },
  {
    questions: [
      "Can I cook with wine in cast iron or aluminium?",
      "does wine react with pans",
      "wine sauce tastes metallic",
      "what is a non reactive pan",
      "does wine react with my pan",
    ],
    cueWords: "skillet reactive dutch oven",
    answer:
      "A quick deglaze is fine, but long simmering in bare cast iron, aluminium or unlined copper lets wine's acid dissolve some metal, which gives a tinny taste and grey colour and can strip seasoning. For braises and reductions, use a non-reactive pan: stainless steel, enamelled cast iron or ceramic.",
    detail: "It isn't dangerous in a well-seasoned pan, but don't leave the food sitting in it.",
  },
  {
    questions: [
      "How do I use wine in a slow cooker?",
      "wine in a pressure cooker or instant pot",
      "slow cooked stew tastes boozy",
      "should I reduce wine first",
      "does wine cook off in a crock pot or Instant Pot",
    ],
    cueWords: "pressure cooker",
    answer:
      "Boil the wine in a pan for five minutes first, until it has reduced by about half. Slow cookers and pressure cookers are sealed, so little alcohol or water escapes and the dish can taste raw and sharp. When adapting an oven recipe, use about half the wine. Simmering uncovered at the end also helps.",
  },
  {
    questions: [
      "Will wine catch fire in the pan?",
      "can you flambe with wine",
      "is wine flammable",
      "is it safe to pour wine into a hot pan",
      "can I flambé with wine",
    ],
    cueWords: "flammable ignite flame",
    answer:
      "Table wine has too little alcohol to flambé, which needs a spirit of about 40%, though its vapour can flare briefly in a very hot pan, and fortified wines more readily. Take the pan off the heat, pour from a cup rather than the bottle and stand back from the spitting fat. Keep a lid nearby.",
  },
  {
    questions: [
      "How much is a glass of wine in a recipe?",
      "how many cups in a bottle of wine",
      "how much is a splash of wine",
      "can I leave the wine out of a recipe",
      "how many cups are in a bottle of wine",
    ],
    cueWords: "measure splash",
    answer:
      "A glass in a recipe usually means 150-175 ml, about two-thirds of a cup, and a splash is two or three tablespoons. A bottle holds just over three US cups. Precision rarely matters. You can leave out a small amount altogether; replace a larger one with stock and a squeeze of lemon.",
  },
  {
    questions: [
      "What does it mean when a recipe calls for Burgundy or Sauterne?",
      "recipe asks for chablis or claret",
      "do I need real burgundy for a stew",
      "what is sauterne cooking wine",
      "my recipe asks for Burgundy wine",
    ],
    cueWords: "cookbook",
    answer:
      "Older recipes use these names loosely. Burgundy or claret just means a dry red, so inexpensive Pinot Noir, Merlot or Côtes du Rhône is fine. Chablis means any dry, unoaked white. In old American cookbooks, sauterne without the final s is a medium-dry white, not the sweet French Sauternes.",
  },
  {
    questions: [
      "Why did wine turn my food purple?",
      "chicken went grey in red wine",
      "how to get a rich brown red wine sauce",
      "garlic turned blue in white wine",
      "why did my chicken go purple in coq au vin",
    ],
    cueWords: "grey blue garlic meat",
    answer:
      "Red wine's pigments stain pale food purple, and turn greyer as other ingredients lower the acidity. It is harmless. For a rich brown, sear the meat well, reduce the wine by half first and add tomato paste and dark stock. Garlic turning blue-green in white wine is another harmless reaction with acid.",
    detail: "The pigments are anthocyanins, from the grape skins. White wine avoids the problem.",
  },
  {
    questions: [
      "Can I cook with sweet wine when a recipe calls for dry?",
      "can I use Moscato or Riesling in a savoury dish",
      "does it matter if the wine I cook with is sweet or dry",
    ],
    cueWords: "sauce",
    answer:
      "Sweet wine is a poor substitute for dry in most savoury dishes, because its sugar concentrates as it reduces and can make the sauce cloying. A small splash does no harm, especially with pork, chicken or spicy food, if you balance it with lemon juice or vinegar. For larger amounts, use dry vermouth or stock with a little lemon. Save sweet wine for poaching fruit and for desserts.",
  },
  {
    questions: [
      "How long does cooking wine keep?",
      "does cooking wine or Shaoxing need refrigerating",
      "how long can I keep a bottle just for cooking",
      "how long is opened wine good for cooking",
    ],
    cueWords: "expire mirin",
    answer:
      "Salted cooking wine and Shaoxing keep for several months after opening, and longer in the fridge, because salt and preservatives protect them; follow the best-before date. Ordinary wine, recorked and refrigerated, is good for cooking for two weeks to a month, and dry vermouth, Sherry or Marsala for two or three months. All of them slowly oxidise, so smell before using. For longer, freeze wine in an ice cube tray.",
  },
  {
    questions: [
      "When should I add wine to a dish?",
      "why reduce the wine before adding stock",
      "can I add wine at the end of cooking",
      "does the wine go in before or after the broth",
    ],
    cueWords: "timing order",
    answer:
      "Add wine early, after browning the meat or onions and before the stock or cream. Let it simmer by itself for a few minutes, scraping the pan, until it has reduced by about half. That evaporates much of the alcohol, which tastes harsh, and concentrates the fruit and acidity. Table wine added at the end tastes raw. Fortified wines such as Sherry and Madeira are the exception: a spoonful just before serving keeps their aroma.",
  },
  {
    questions: [
      "Can I cook with sparkling wine or flat Champagne?",
      "can Prosecco replace white wine in a recipe",
      "can I use leftover Champagne in cooking",
    ],
    cueWords: "bubbles",
    answer:
      "Dry sparkling wine, fresh or flat, works just like dry white wine in cooking. The bubbles vanish with heat, leaving high acidity that suits risotto, seafood and butter sauces. Check that it says Brut, since Extra Dry and Demi-Sec will make the dish sweeter. There is no point in opening a good bottle for the pan, although the fizz does lighten batters and jellies.",
  },
  {
    questions: [
      "Should I drink the same wine that I cooked with?",
      "does the wine in the sauce have to match the wine on the table",
    ],
    cueWords: "serve",
    answer:
      "The two needn't be the same. Cooking destroys a wine's subtleties, so use an inexpensive bottle in the pot and serve a better one in a similar style: a basic Pinot Noir in the stew and good Burgundy in the glass, for instance. If the recipe needs only a splash, take it from the bottle that you are drinking.",
  },
  {
    questions: [
      "Can I use beer, cider or spirits instead of wine in a recipe?",
      "can brandy or sake replace wine",
      "can I use beer instead of wine in a stew",
    ],
    cueWords: "swap",
    answer:
      "Dry cider and sake are good substitutes for white wine, in the same quantity. Beer works in stews, but is less acidic and can turn bitter, so choose a mild, malty one and add a little vinegar. Brandy is about three times as strong, so use a third as much, made up with stock, and add it off the heat because it can ignite. Each changes the flavour somewhat.",
  },
  {
    questions: [
      "Do sulphites cook out of wine?",
      "what happens to tannin and sulfites when wine is cooked",
    ],
    cueWords: "evaporate",
    answer:
      "Cooking drives off some of the free sulphur dioxide, but bound sulphites (sulfites) can remain, so anyone with a diagnosed sensitivity should use stock instead and ask their doctor. Tannin, acidity and sugar don't evaporate, and become more concentrated as the wine reduces. That is why very tannic or oaky reds can make a sauce bitter, although the protein in meat and stock softens them.",
  },
];
