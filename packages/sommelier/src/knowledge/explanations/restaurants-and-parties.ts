import type { Explanation } from "./types";

export const RESTAURANTS_AND_PARTIES_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "Why does the waiter pour a little to taste?",
      "what do I do when the server presents the bottle",
      "restaurant tasting ritual",
      "what am I checking when I try the wine at the table",
      "why does the sommelier ask me to taste the wine first",
      "what should I do when offered the first sip at a restaurant",
      "what am I supposed to do when the server pours a splash and waits",
      "why does the sommelier show me the bottle",
      "what is the tasting ritual at a restaurant for",
      "I never know what to do when the waiter gives me a little to try.",
      "what should I say when I taste the wine at a restaurant",
      "why am I asked to approve the bottle",
    ],
    cueWords: "ritual sample approve first sip presentation checking restaurant try little offered",
    answer:
      "The taste is for checking that the wine isn't faulty, not whether you like it. First confirm that the label and vintage match your order. Then swirl, sniff and sip, looking for the musty smell of a corked bottle, or for vinegar or oxidation. If it is clean, just nod. If you are unsure, ask the server to try it. The server will then pour for your guests and fill your glass last. There is no need to sniff the cork or make a comment.",
    detail:
      "It is also your chance to check the temperature. If something is wrong, say so and the bottle will be replaced.",
  },
  {
    questions: [
      "Should I smell the cork?",
      "why does the waiter hand me the cork",
      "what to do with the cork at a restaurant",
      "sniffing the cork",
      "the sommelier puts the cork on the table",
      "the waiter handed me the cork, what do I do with it",
      "why does the server put the cork on the table",
      "what should I look for when presented with the cork",
      "Why do they leave the cork next to me at a restaurant? Am I meant to sniff it?",
      "is sniffing the cork useful",
      "what can you learn from the cork at a restaurant",
    ],
    cueWords: "present inspect sniff ritual restaurant placed given",
    answer:
      "There is no need to smell the cork; a glance is enough. The cork is presented so that you can see that it is intact and that its branding matches the label, an old guard against fraud. Sniffing can hint at taint, but mostly it smells of cork. Leave it on the table and judge the wine in your glass. A wet or stained end is normal, while a dry, crumbling or fully soaked cork is a reason to taste carefully.",
    detail:
      "You needn't do anything with it, though a quick look is a fair check on how the bottle was stored.",
  },
  {
    questions: [
      "Can I send wine back in a restaurant?",
      "what if I don't like the bottle I ordered",
      "how to tell the waiter the wine is off",
      "is it rude to refuse a bottle",
      "when is it acceptable to reject a wine at a restaurant",
      "I ordered a bottle and don't like it, am I stuck with it",
      "when is it OK to reject a bottle",
      "can I return wine at a restaurant if it tastes bad",
      "Under what circumstances can I refuse a bottle I ordered?",
      "how do I tell the waiter that the wine is corked",
      "can I send back a bottle just because I don't like it",
      "what if I think the restaurant's wine is off",
    ],
    cueWords: "refuse return waiter dislike care circumstances acceptable",
    answer:
      "You can send a wine back if it is faulty, such as corked, oxidised or cooked, or isn't what you ordered. Say promptly, \"I think this may be off, would you taste it?\" Simply not liking a sound wine isn't normally a reason, unless the sommelier recommended it and described it differently. Even then, a polite word often gets it changed. The moment to speak up is the first taste, before the bottle is poured. A good restaurant will replace a flawed bottle without argument.",
    detail:
      "If you aren't sure, ask the sommelier to taste it. Describing what you like before ordering avoids most disappointments.",
  },
  {
    questions: [
      "How do I order from a wine list?",
      "intimidated by the restaurant wine list",
      "how to choose wine at a restaurant on a date",
      "ordering wine for the table at a business dinner",
      "everyone is eating something different",
      "the wine list intimidates me",
      "how do I pick one bottle for the whole table",
      "How do I avoid looking clueless when I'm handed a huge wine list?",
      "how do I choose wine at a restaurant",
      "what should I ask the sommelier",
    ],
    cueWords: "menu restaurant date business dinner",
    answer:
      "Settle on a budget and a colour, then ask the sommelier or server, mentioning your food and a wine that you like. For a table with mixed dishes, choose something versatile, such as Pinot Noir, Barbera, dry Riesling or sparkling wine. Allow half a bottle a person. Less famous regions usually offer the best value. Looking at the list online beforehand takes off the pressure.",
    detail:
      "To signal your price discreetly, point to a bottle on the list and ask for something like it. There is no shame in ordering the cheapest bottle.",
  },
  {
    questions: [
      "How do I tell the sommelier my budget discreetly?",
      "signal price without looking cheap",
      "how to talk to a sommelier",
      "avoid being upsold on wine",
      "how do I signal what I want to spend without looking cheap",
    ],
    cueWords: "date client price range",
    answer:
      "Point to a price on the list and say, \"I'm thinking of something like this.\" Any sommelier will understand and stay near it. Stating a figure out loud is perfectly normal too. Add what you are eating and a wine that you have enjoyed, and always ask the price of anything suggested that isn't on the list.",
    detail:
      "Their job is to find a wine that you will enjoy at your price, and they won't judge you.",
  },
  {
    questions: [
      "Why is wine so expensive in restaurants?",
      "typical restaurant markup",
      "is the second cheapest wine a rip off",
      "best value on a wine list",
      "why do restaurants charge so much more than shops for the same bottle",
      "what is the normal restaurant markup",
      "they charge triple what I pay in the store",
      "is the second cheapest bottle a rip off",
      "Why does a bottle cost three times as much when eating out?",
      "how much do restaurants mark up wine",
      "why are wine list prices so high",
    ],
    cueWords: "overpriced retail wholesale margin list",
    answer:
      "Restaurants typically charge two and a half to four times the shop price, because drinks pay for staff, rent, glassware and stock. The percentage markup usually falls at the top of the list. The idea that the second-cheapest bottle is the worst deal isn't supported by evidence. Famous names carry the biggest premiums, so look to unfamiliar regions. Wine by the glass is marked up most. Bringing your own and paying corkage can be cheaper.",
    detail:
      "That is roughly three times the wholesale cost or more. The margin also covers storage, service, breakage and spoiled bottles, since food alone makes little profit.",
  },
  {
    questions: [
      "What is corkage?",
      "can I bring my own wine to a restaurant",
      "BYOB etiquette",
      "how much is a corkage fee",
      "can I take my own bottle when eating out",
      "can I take my own bottle to a restaurant",
      "what is BYOB etiquette",
      "is it OK to bring wine to a restaurant",
      "What's the polite way to bring wine from my own cellar to a restaurant?",
      "how much is a typical corkage fee",
      "why do restaurants charge to open my wine",
    ],
    cueWords: "fee charge special bring own cellar",
    answer:
      "Corkage is the fee that a restaurant charges to open and serve a bottle you bring, typically £10-30 or $20-50. Call ahead to check that it is allowed. Bring something special that isn't on their list, offer the sommelier a taste, and tip as though you had bought a modest bottle. Ordering another from the list is a nice gesture. Some places waive the fee if you also buy a bottle, and local laws vary.",
    detail:
      "This is often called BYO, for bring your own. The fee covers glassware, service and the sale that the restaurant loses.",
  },
  {
    questions: [
      "Should I order by the glass or the bottle?",
      "is house wine any good",
      "is a bottle cheaper than glasses",
      "wine by the glass tastes stale",
      "is wine by the glass worse value",
      "is the house red or white worth ordering",
      "can I ask for a taste before ordering a glass",
    ],
    cueWords: "restaurant bar",
    answer:
      "A bottle is usually better value once you want four glasses or more between you. By the glass makes sense for variety or for drinking less, but ask when the bottle was opened, and request a fresh one if it tastes tired. House wine is a fair bet in restaurants that care about their list. You can usually ask for a taste. A bottle holds about five glasses.",
    detail:
      "A glass is often priced at about what the restaurant paid for the whole bottle. Wines by the glass may have been open for days.",
  },
  {
    questions: [
      "Do I tip on wine?",
      "should I tip the sommelier",
      "tipping on an expensive bottle",
      "gratuity on the wine bill",
      "do I tip twenty percent on a very expensive bottle",
      "should I tip the sommelier separately",
      "Does the wine count when I work out the tip?",
      "how much should I tip on wine at a restaurant",
    ],
    cueWords: "gratuity bill restaurant",
    answer:
      "In the US, yes: tip the usual 18-20% on the whole bill, wine included, though some people tip less on very expensive bottles. The sommelier normally shares in that, so extra cash is optional. In the UK a service charge of about 12.5% covers it, and in most of Europe service is included.",
    detail:
      "For a bottle costing several hundred dollars, 10-15 percent on the wine is widely accepted. If you bring your own, tip on the corkage and a little more. Unusually helpful service from a sommelier can be rewarded directly.",
  },
  {
    questions: [
      "Can I take an unfinished bottle home from a restaurant?",
      "wine doggy bag",
      "take leftover restaurant wine with me",
      "open bottle in the car",
      "can I get a doggy bag for wine",
    ],
    cueWords: "leftover restaurant",
    answer:
      "You can usually take an unfinished bottle home. It is generally fine in the UK and much of Europe, and most US states allow it if the restaurant reseals the bottle, often in a tamper-evident bag with the receipt. Ask your server. Carry it in the boot or trunk, because open-container laws may apply, and refrigerate it when you get home.",
    detail: "Laws vary from state to state, so the staff will know what applies.",
  },
  {
    questions: [
      "Must I open the wine a guest brings?",
      "host didn't open my bottle",
      "is it rude not to serve gifted wine",
      "can I take my unopened wine back home from a party",
      "guests brought wine to dinner do I have to serve it",
      "I brought a nice bottle to dinner and the host never opened it",
      "is it rude not to serve wine someone gave me",
      "can I take back my unopened bottle after a party",
      "does a host have to serve wine that guests bring",
      "Guests turned up with a bottle but I'd already picked the wines. Did I have to pour theirs?",
      "should I expect my host to open the wine I brought",
      "can I keep a guest's bottle for later",
      "what is the etiquette for wine brought to a dinner party",
    ],
    cueWords:
      "etiquette gift put away annoyed offended obliged friend turned up pour theirs save expected",
    answer:
      "A bottle brought to your home is a gift, and you may open it or save it. If it arrives chilled, or you are unsure, ask. As a guest, don't expect it to be poured, and never take it home again unless the host insists. To share something special, agree on it beforehand. The host may already have chosen wines for the meal, so a warm thank you is all that is owed.",
    detail:
      "There is no obligation either way. A nice touch is to tell the giver later that you enjoyed it.",
  },
  {
    questions: [
      "How do I politely decline wine?",
      "how to refuse a refill",
      "waiter keeps topping up my glass",
      "say no to more wine",
      "how do I stop people topping up my glass",
    ],
    cueWords: "refill refuse waiter keeps pouring",
    answer:
      'A simple "No, thank you" is enough, and you never owe a reason. Leaving your glass partly full, or making a small gesture over it, stops refills. In a restaurant it is fine to say that you would rather pour for yourselves. As a host, offer once, and keep water and something alcohol-free within reach.',
    detail: "There is no need to turn your glass upside down.",
  },
  {
    questions: [
      "What is the etiquette for pouring wine?",
      "who gets served first",
      "which side do you pour from",
      "is it rude to refill my own glass",
      "who gets served first and from which side",
    ],
    cueWords: "manners",
    answer:
      "Pour from each guest's right, serve the guest of honour first and yourself last, and fill glasses about a third. The host should taste the wine beforehand to check it. At an informal table it is fine to help yourself, provided you offer it to your neighbours first. Ask before topping anyone up or finishing the bottle. Traditionally women were served first, but going clockwise is now usual.",
    detail: "In a restaurant, the person who ordered tastes first and is served last.",
  },
  {
    questions: [
      "How do I give a toast?",
      "why do we clink glasses",
      "how to clink without breaking",
      "is it bad luck to toast with water",
    ],
    cueWords: "cheers speech eye contact",
    answer:
      "Check that everyone has a drink, stand, say something warm in under a minute and end with a clear line for people to repeat. Clink gently, bowl to bowl rather than at the rims, or just raise your glass. Any drink will do, including water. The story that clinking began as a test for poison is a myth.",
    detail: "Clinking is simply an old custom of goodwill.",
  },
  {
    questions: [
      "Why is Port passed to the left?",
      "port passing tradition",
      "do you know the bishop of norwich",
      "port decanter etiquette",
      "which way does the Port go round the table",
    ],
    cueWords: "bishop norwich",
    answer:
      "By British custom the decanter travels to the left, clockwise, and keeps moving so that everyone gets some. The origin is uncertain; most likely it is simply easier for right-handed people. Asking someone whether they know the Bishop of Norwich is the traditional hint that they have let it stop beside them.",
  },
  {
    questions: [
      "How much wine do I need for a party?",
      "how many bottles per person",
      "wine for a dinner of 8 guests",
      "how much wine to buy for 20 or 30 people",
      "party wine calculator",
      "how many bottles should I get for 10 people",
      "how much wine per guest for a dinner party",
      "how many bottles per person for dinner",
      "we have 30 people coming for drinks, how much should I buy",
      "how much wine should I buy per guest",
      "Ten people are coming for dinner. How many bottles will we get through?",
      "how do I calculate wine for a party",
      "how many bottles for twelve dinner guests",
    ],
    cueWords: "guests calculate estimate head enough people gathering",
    answer:
      "Allow half a bottle a person for a dinner or short party, and up to one bottle for a long evening. A bottle pours five glasses, and guests average about one glass an hour, a little more in the first. So 8 dinner guests need 4-6 bottles, and 20 people for three hours about 12-14. Provide alcohol-free drinks too. Buy a little extra, since unopened bottles keep, and offer both red and white.",
    detail:
      "Adjust for how much your friends drink, and cut the total by a third or more if you also serve beer or cocktails.",
  },
  {
    questions: [
      "How much wine do I need for a wedding?",
      "wine for 100 wedding guests",
      "how many cases for a reception",
      "ratio of red to white for an event",
      "getting married how many bottles should we order",
      "how many cases for a reception of 150",
      "How do I estimate the wine for our wedding reception?",
    ],
    cueWords: "guests calculate estimate",
    answer:
      "Plan on half a bottle a guest with the meal, plus one bottle of sparkling for every six to eight people for the toast. For 100 guests, that is about 50 bottles of still wine and 15 of sparkling, more if there is no other bar. Split red and white evenly, with more white and rosé in summer. Buy on sale or return. Adjust for the length of the event and for how much beer and spirits you offer.",
    detail: "A 750 ml bottle pours five glasses, and guests average about one drink an hour.",
  },
  {
    questions: [
      "How much Champagne do I need for a toast?",
      "bottles of prosecco for toasting 50 guests",
      "how much sparkling for a mimosa bar",
      "bubbly per person at a reception",
      "how many bottles of bubbly for 100 guests",
    ],
    cueWords: "prosecco flutes",
    answer:
      "For a toast, allow one bottle for every eight guests, since glasses are only partly filled: 7 bottles for 50 people, or 13 for 100. For full flutes, count six to a bottle, and two glasses a head for an hour's reception. One bottle makes about eight mimosas. Cava or Crémant does the job well.",
    detail: "A 750 ml bottle holds about 25 ounces, and a toast needs three or four each.",
  },
  {
    questions: [
      "How do I choose wine for a wedding or big party?",
      "what kinds of wine to serve a crowd",
      "cheap crowd pleasing wine for an event",
      "how many different wines to offer",
      "what are crowd pleasing wines for a reception",
    ],
    cueWords: "event",
    answer:
      "Keep it to one sparkling, one white and one red, all easy to drink without food. Cava or Prosecco, Sauvignon Blanc or Pinot Grigio, and a soft red such as Côtes du Rhône, Rioja Crianza or Pinot Noir please most people. Avoid heavy oak, firm tannin and high alcohol. Taste first, and ask for a case discount.",
    detail: "Allow about half a bottle a guest.",
  },
  {
    questions: [
      "How do I host a wine tasting at home?",
      "wine tasting party ideas",
      "how to set up a blind tasting with friends",
      "themes for a wine night",
      "how do I run a blind tasting for friends",
      "I'd like to throw a tasting party at my place. How should I set it up?",
      "how do I organise a wine tasting party",
      "what are good themes for a tasting night",
    ],
    cueWords: "party theme night organise",
    answer:
      "Pick a theme, such as one grape from several countries or cheap against expensive, and serve five or six wines to six to ten people. One bottle gives twelve 60 ml tastes. Hide the labels in numbered bags, go from light to full, and supply water, crackers and a spittoon. Corkwell's Tastings tab can collect everyone's scores. Pour blind, and let everyone write notes before the reveal.",
    detail:
      "Give everyone the same kind of glass, and pour about 2 ounces of each wine. Offer more substantial food once the tasting is over.",
  },
  {
    questions: [
      "How do I chill a lot of bottles for a party?",
      "not enough fridge space for the wine",
      "how much ice for a tub of wine",
      "can I open bottles ahead of a party",
      "how do I keep wine cold for a crowd",
    ],
    cueWords: "tub",
    answer:
      "Use a tub, cool box or bath filled with half ice and half water, which chills bottles in 20-30 minutes. Allow about 1 kg (2 lb) of ice a bottle. Still wines can be opened an hour or two ahead, checked and loosely recorked, but open sparkling as you go. Keep returnable bottles dry, since labels float off.",
  },
  {
    questions: [
      "What can I serve guests who don't drink?",
      "non alcoholic alternatives to wine",
      "what to drink instead of wine with dinner",
      "dry january substitutes",
      "what is a good non alcoholic alternative to wine",
    ],
    cueWords: "sober mocktail",
    answer:
      "Offer something dry and grown-up, in a proper glass. Sparkling tea, kombucha, verjus with soda, tonic with citrus and alcohol-free sparkling wine all have the acidity or tannin that makes wine work with food. Tart cherry or pomegranate juice, diluted, suits red meat. Some contain up to 0.5% alcohol, so check for guests who avoid it entirely.",
  },
  {
    questions: [
      "What is an aperitif?",
      "wine to serve before dinner",
      "aperitif vs digestif",
      "what to drink after dinner",
      "what do I serve before or after dinner",
    ],
    cueWords: "digestif aperitivo",
    answer:
      "An aperitif is a light, dry drink served before a meal to sharpen the appetite: sparkling wine, Fino Sherry, vermouth or a crisp white. A digestif comes afterwards and is stronger or sweeter, such as Port, Madeira, brandy or amaro. One small glass with something salty is enough beforehand.",
    detail:
      "The word comes from the Latin for to open. Acidity, bubbles and a little bitterness stimulate the appetite, while sugar and high alcohol dull it.",
  },
  {
    questions: [
      "How do I build a Champagne tower?",
      "champagne pyramid",
      "how many coupes for a tower",
      "champagne fountain glasses",
      "how many glasses for a Champagne pyramid",
    ],
    cueWords: "fountain",
    answer:
      "Use identical coupes on a firm, level table with a tray underneath. Set them in a square with the rims touching, and centre each higher glass over the gap between four. Layers of 16, 9, 4 and 1 make 30 glasses and take five or six bottles. Pour slowly from the top, and use inexpensive sparkling wine.",
  },
  {
    questions: [
      "Should I taste a second bottle of the same wine?",
      "do I need to taste a screw cap wine in a restaurant",
      "new glass for the second bottle",
      "who should taste the wine at the table",
      "do I get a fresh glass for another bottle",
    ],
    cueWords: "restaurant",
    answer:
      "Taste every bottle, because faults strike individual bottles. Ask for a clean glass to taste from, before it is poured on top of anyone's wine. Screw-cap bottles are worth checking too, for heat damage, reduction and temperature. Whoever ordered normally tastes, but you can hand the job to anyone at the table.",
    detail: "Cork taint and bottle variation mean that two bottles of the same wine can differ.",
  },
  {
    questions: [
      "Can I ask a restaurant to chill or decant my wine?",
      "red wine was served too warm",
      "ask for an ice bucket for a red",
      "is it pretentious to ask for decanting",
      "the restaurant served my red too warm",
    ],
    cueWords: "ice bucket",
    answer:
      "Chilling and decanting are normal requests and should be free. Ten minutes in an ice bucket transforms a warm red, and you can equally take an over-chilled white out of the ice. Ask for decanting when you order, so that the wine has time to breathe. It is your bottle, so have it as you like.",
    detail: "Reds are best at about 16-18°C (60-65°F), cooler than most dining rooms.",
  },
  {
    questions: [
      "What if the restaurant brings the wrong vintage?",
      "waiter brought a different bottle than listed",
      "bottle arrived already opened",
      "charged more than the list price",
      "the year on the bottle isn't the one on the list",
    ],
    cueWords: "different substitute",
    answer:
      "Say so before it is opened. For an everyday wine a different year hardly matters, but for a fine one you can choose again or ask about the price. A bottle should be opened in your sight unless the sommelier has explained otherwise. If the bill differs from the list, ask politely to see the list again.",
    detail:
      "That is why the server shows you the label first: check the producer, the wine and the vintage.",
  },
  {
    questions: [
      "Who pays for the wine when splitting a bill?",
      "friend ordered an expensive bottle",
      "asked to choose wine when someone else is paying",
      "splitting the check with non drinkers",
      "my friend ordered an expensive bottle and we split the check",
    ],
    cueWords: "share",
    answer:
      "Those who drink it should share the cost, and non-drinkers shouldn't be asked to. Agree on a price range before ordering; anyone who chooses something far dearer should offer to cover the difference. If your host asks you to pick, suggest two moderately priced bottles and let them decide.",
  },
  {
    questions: [
      "What if my host serves a faulty wine?",
      "should I tell a friend their wine is corked",
      "how to be polite about wine I dislike",
      "what to say when asked about a bad wine",
    ],
    cueWords: "polite",
    answer:
      'With close friends, ask quietly, "Does this seem a little musty to you?" A fault is nobody\'s mistake, and most people would rather know. At a formal occasion, say nothing, leave the glass and drink water. If the wine is sound but not to your taste, find something true and kind to say.',
  },
  {
    questions: [
      "Should I serve my best wine to guests who don't care?",
      "is it rude to keep the good bottle for myself",
      "guests opened my expensive wine",
      "how to hide special bottles at a party",
      "how do I keep guests away from my good bottles",
    ],
    cueWords: "hide waste",
    answer:
      "Serve something good and easy to like, and save rare or mature bottles for a small group who will enjoy them. Whatever is on the table should be offered to everyone; drinking better wine than your guests is rude. Before a party, put special bottles out of sight and set out those meant for opening.",
  },
  {
    questions: [
      "How do I deal with a wine snob?",
      "how to sound knowledgeable about wine",
      "I feel embarrassed not knowing about wine",
      "how to talk about wine without being pretentious",
      "how do I talk about wine without sounding stupid",
    ],
    cueWords: "bluff know it all",
    answer:
      'Ask questions and say what you like; nobody can tell you that your own taste is wrong. A few plain words go a long way: light or full, crisp or soft, fruity or savoury. Real experts tend to be curious rather than superior. Asking "What do you like about this one?" works far better than bluffing.',
  },
  {
    questions: [
      "How do I start a tasting group?",
      "set up a wine club with friends",
      "how to share the cost of a tasting",
      "wine tasting games",
      "how do I set up a wine club with friends",
    ],
    cueWords: "monthly",
    answer:
      "Gather six to ten people, meet monthly, and let each host choose a theme and a budget. Either everyone brings a wrapped bottle or one person buys and splits the cost. Taste blind and score before discussing. Guessing the price, or finding the odd one out among three glasses, makes a good game. Plan lifts home.",
  },
  {
    questions: [
      "What snacks should I serve at a tasting?",
      "food for a wine tasting party",
      "how much cheese per person for a wine night",
      "should I eat before a tasting",
      "what food do I put out for a wine tasting",
    ],
    cueWords: "nibbles",
    answer:
      "Keep it plain while you are judging: bread, unsalted crackers and water. Afterwards bring out mild hard cheeses, cured meats, nuts and olives, allowing about 100 g of cheese and 50 g of meat a person. Avoid vinegar, chilli, raw garlic and sweets, which distort wine. Everyone should eat something beforehand.",
  },
  {
    questions: [
      "What is a carafe, pichet or quartino?",
      "how big is a half carafe",
      "ordering house wine in france or italy",
      "small medium large glass sizes in a pub",
      "how big is a carafe",
    ],
    cueWords: "jug",
    answer:
      "They are jugs of house wine, sold by volume. A quartino or quart is 250 ml, about two small glasses; a half is 500 ml; and a full carafe is 750 ml or a litre. Ask for un pichet in France or vino della casa in Italy. It is usually simple, local and good value.",
  },
  {
    questions: [
      "Is it cheaper to supply my own wedding wine?",
      "venue corkage vs their wine list",
      "what is sale or return",
      "how far ahead to buy wine for an event",
      "should we pay corkage at our venue",
    ],
    cueWords: "caterer",
    answer:
      "Add the corkage fee to the shop price and compare that with the venue's list. Bringing your own usually wins when corkage is under about £15 or $20, or when you want better wine. Buy one to three months ahead, on sale or return so that unopened bottles can go back, and check who chills and pours.",
  },
  {
    questions: [
      "How many glasses do I need for a party?",
      "should I rent wine glasses",
      "are plastic wine glasses ok for an event",
      "keep track of whose glass is whose",
      "should I rent glassware",
    ],
    cueWords: "hire",
    answer:
      "Allow one and a half to two glasses a guest for a standing party, since people put them down and lose them, plus a flute each if there is a toast. Many wine shops lend or hire glasses cheaply. Outdoors, sturdy reusable plastic is safer. A glass marker pen cuts the number that you need.",
  },
  {
    questions: [
      "Can I switch between red and white in one evening?",
      "is it bad to drink white after red",
      "does mixing wine and beer matter",
      "beer before wine saying",
      "is it bad to mix red and white in one night",
    ],
    cueWords: "after",
    answer:
      "Switch between red and white as you like. White after red can taste a little sharp, so have some water or bread in between; a crisp white with the cheese is often very refreshing. The sayings about the order of drinks, or mixing grape and grain, are myths. The total amount of alcohol is what counts.",
    detail: "For the sake of flavour, the usual order is light before heavy and dry before sweet.",
  },
  {
    questions: [
      "Is rosé only for summer?",
      "can I drink white wine in winter",
      "is red ok in hot weather",
      "are there seasonal rules for wine",
      "can I drink red in summer or white in winter",
    ],
    cueWords: "season",
    answer:
      "There are no seasonal rules. Fuller rosés such as Tavel and Bandol are excellent with roast poultry and spiced food in winter, as are rich whites such as oaked Chardonnay. In hot weather, light reds served cool are more refreshing than big ones. Let the food guide you more than the calendar.",
  },
  {
    questions: [
      "What should I do if wine by the glass tastes stale?",
      "can I ask how long the bottle has been open at a bar",
      "my glass at the bar tasted old",
    ],
    cueWords: "fresh oxidised send back",
    answer:
      "Tell the server politely that it tastes as if it has been open for a while, and ask for a glass from a fresh bottle. It is a normal request, and a good bar will agree. Wine oxidises within a few days of opening, turning flat, nutty or sour. You can also ask for a small taste before you order, or choose a popular wine with a quick turnover.",
  },
  {
    questions: [
      "Why does the sommelier taste my wine?",
      "should I offer the sommelier a glass",
      "why did the waiter drink some of my wine",
    ],
    cueWords: "sip first share",
    answer:
      "In some fine restaurants the sommelier tastes a small sip to check that the wine isn't corked or otherwise faulty, and whether it needs decanting. It is meant as a service, and you can ask to do it yourself instead. Offering them a taste of a rare or old bottle, especially one that you brought, is a gracious custom, but it is never required and doesn't replace a tip.",
  },
  {
    questions: [
      "What happens to a bottle that is sent back?",
      "who pays when I reject a wine",
      "what if the sommelier disagrees that it is corked",
      "do I have to pay for a bottle I send back",
    ],
    cueWords: "returned charge",
    answer:
      "You shouldn't be charged for a faulty bottle. The restaurant usually returns it to its distributor for credit, while a sound wine that was rejected is sold by the glass or used for staff training. If the sommelier disagrees with you, stay polite, describe what you smell and ask for a second opinion or a different wine. For very old bottles, ask before ordering who bears the risk.",
  },
  {
    questions: [
      "Should I bring wine chilled to a party?",
      "how do I get the host to open the bottle I bring",
      "I want to drink the wine I am taking to a friend's dinner",
    ],
    cueWords: "share tonight",
    answer:
      "Bring white or sparkling wine chilled only if it is meant for that evening, since a cold bottle hints that it should be opened. Otherwise it is a gift, and the host is free to save it. If you want to share something special, call ahead and ask whether it would suit the menu, or bring two bottles and say that one is to keep.",
  },
  {
    questions: [
      "Is it rude to bring a cheap or opened bottle?",
      "how much should I spend on wine for a host",
    ],
    cueWords: "price embarrassing",
    answer:
      "An inexpensive bottle is fine if it was chosen with some thought; about £10-20 or $15-25 suits most dinners. Cava, Côtes du Rhône and Portuguese reds all taste dearer than they are. Remove the price tag, and don't apologise for it. Bring an opened bottle only to close friends, or when you have decanted it for the meal and told the host beforehand.",
  },
  {
    questions: ["Can I bring children or dogs to a winery?", "can I picnic at a vineyard"],
    cueWords: "family friendly",
    answer:
      "Policies vary, so ask when you book. Many wineries with gardens welcome families and dogs on a lead, while others admit only adults because of their licence or their size. Picnics are often allowed outdoors, and it is good manners to buy a bottle there; bringing another producer's wine is usually forbidden. Keep visits short, and arrange a driver who isn't tasting.",
  },
  {
    questions: [
      "How much is poured at a tasting?",
      "how many bottles do I need for a tasting",
      "how many wines should I include",
      "how many tastes are in a bottle",
    ],
    cueWords: "sample size ounces",
    answer:
      "A tasting pour is about 30-60 ml (1-2 oz), so one bottle serves 12-15 people with a little to spare. Five to eight wines is plenty before palates tire. Those samples add up: six of them equal about two full glasses, so provide water, food and a spittoon. For a dinner with a different wine at each course, allow one bottle of each for eight guests.",
  },
  {
    questions: [
      "Can I ask for a second taste or skip a wine at a winery?",
      "what do I say if I don't like a wine in the tasting room",
    ],
    cueWords: "revisit dislike",
    answer:
      "Both are fine. Ask to revisit a wine if you are thinking of buying it, and simply say so if you would rather skip the sweet or white ones. If you don't like something, tip it into the dump bucket without apology; staff expect it. \"It's not my style\" is all that you need to say, and telling them why helps them to find one that you will enjoy.",
  },
  {
    questions: ["What is a tastevin?", "what is the little silver cup sommeliers wear"],
    cueWords: "chain saucer necklace",
    answer:
      "A tastevin is a shallow silver tasting cup, traditional in Burgundy. Its dimples and ridges reflect candlelight through the wine, which let merchants judge colour and clarity in dark cellars, and it doesn't break. Electric light and proper glasses have made it obsolete, as it is poor for aroma. Some sommeliers still wear one on a chain as a badge of office.",
  },
  {
    questions: [
      "Is a wine pairing menu worth it?",
      "should I get the pairing or a bottle with a tasting menu",
    ],
    cueWords: "flight course",
    answer:
      "A pairing is worth it if you want to discover wines and see how each suits a dish, especially over many varied courses. You typically get five to eight pours of 75-100 ml, which adds up to most of a bottle. The same money usually buys better wine as one or two bottles for the table. Many restaurants will pour a half pairing, or let two people share.",
  },
  {
    questions: [
      "When should I buy the wine for a wedding or party?",
      "how far in advance can I buy wine for an event",
    ],
    cueWords: "ahead early",
    answer:
      "One to three months ahead is ideal, which leaves time to taste and to catch a case discount. Up to a year is fine for reds and sparkling wine if you can store them somewhere cool and dark, but buy rosé, Prosecco and light whites nearer the day, so that they are fresh. Ask for sale or return, so that unopened bottles can go back, and never leave the cases in a hot garage.",
  },
  {
    questions: [
      "Can I bring an opened or decanted bottle to a restaurant?",
      "should I drop off my wine at the restaurant in advance",
    ],
    cueWords: "byo",
    answer:
      "Call first, because many restaurants, and some local laws, accept only sealed bottles, and open-container rules may apply in your car. If it is allowed, double decant at home and recork it. For an old wine with sediment, it is better to drop the bottle off a day or two ahead, so that it can stand upright, and ask the sommelier to decant it. The corkage fee applies either way.",
  },
  {
    questions: [
      "Why do some restaurants serve wine in tumblers?",
      "why do trattorias and bistros use little stubby glasses",
    ],
    cueWords: "italian juice",
    answer:
      "Small tumblers are a tradition in casual Italian, French and Spanish places, where simple house wine is part of an everyday meal. They are cheap, sturdy, stackable and hard to knock over. The drawback is that you can't swirl, and a straight rim doesn't gather the aromas, so the wine smells of less. For a good bottle, it is fine to ask for stemmed glasses.",
  },
];
