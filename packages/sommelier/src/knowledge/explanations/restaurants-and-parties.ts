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
    ],
    answer:
      "The taste is for checking that the wine isn't faulty, not whether you like it. First confirm that the label and vintage match your order. Then swirl, sniff and sip, looking for the musty smell of a corked bottle, or for vinegar or oxidation. If it is clean, just nod. If you are unsure, ask the server to try it. The server will then pour for your guests and fill your glass last. There is no need to sniff the cork or make a comment.",
  },
  {
    questions: [
      "Should I smell the cork?",
      "why does the waiter hand me the cork",
      "what to do with the cork at a restaurant",
      "sniffing the cork",
      "the sommelier puts the cork on the table",
    ],
    answer:
      "There is no need to smell the cork; a glance is enough. The cork is presented so that you can see that it is intact and that its branding matches the label, an old guard against fraud. Sniffing can hint at taint, but mostly it smells of cork. Leave it on the table and judge the wine in your glass. A wet or stained end is normal, while a dry, crumbling or fully soaked cork is a reason to taste carefully.",
  },
  {
    questions: [
      "Can I send wine back in a restaurant?",
      "what if I don't like the bottle I ordered",
      "how to tell the waiter the wine is off",
      "is it rude to refuse a bottle",
      "when is it acceptable to reject a wine at a restaurant",
    ],
    answer:
      "You can send a wine back if it is faulty, such as corked, oxidised or cooked, or isn't what you ordered. Say promptly, \"I think this may be off, would you taste it?\" Simply not liking a sound wine isn't normally a reason, unless the sommelier recommended it and described it differently. Even then, a polite word often gets it changed. The moment to speak up is the first taste, before the bottle is poured. A good restaurant will replace a flawed bottle without argument.",
  },
  {
    questions: [
      "How do I order from a wine list?",
      "intimidated by the restaurant wine list",
      "how to choose wine at a restaurant on a date",
      "ordering wine for the table at a business dinner",
      "everyone is eating something different",
    ],
    answer:
      "Settle on a budget and a colour, then ask the sommelier or server, mentioning your food and a wine that you like. For a table with mixed dishes, choose something versatile, such as Pinot Noir, Barbera, dry Riesling or sparkling wine. Allow half a bottle a person. Less famous regions usually offer the best value. Looking at the list online beforehand takes off the pressure.",
  },
  {
    questions: [
      "How do I tell the sommelier my budget discreetly?",
      "signal price without looking cheap",
      "how to talk to a sommelier",
      "avoid being upsold on wine",
    ],
    answer:
      "Point to a price on the list and say, \"I'm thinking of something like this.\" Any sommelier will understand and stay near it. Stating a figure out loud is perfectly normal too. Add what you are eating and a wine that you have enjoyed, and always ask the price of anything suggested that isn't on the list.",
  },
  {
    questions: [
      "Why is wine so expensive in restaurants?",
      "typical restaurant markup",
      "is the second cheapest wine a rip off",
      "best value on a wine list",
      "why do restaurants charge so much more than shops for the same bottle",
    ],
    answer:
      "Restaurants typically charge two and a half to four times the shop price, because drinks pay for staff, rent, glassware and stock. The percentage markup usually falls at the top of the list. The idea that the second-cheapest bottle is the worst deal isn't supported by evidence. Famous names carry the biggest premiums, so look to unfamiliar regions. Wine by the glass is marked up most. Bringing your own and paying corkage can be cheaper.",
  },
  {
    questions: [
      "What is corkage?",
      "can I bring my own wine to a restaurant",
      "BYOB etiquette",
      "how much is a corkage fee",
      "can I take my own bottle when eating out",
    ],
    answer:
      "Corkage is the fee that a restaurant charges to open and serve a bottle you bring, typically £10-30 or $20-50. Call ahead to check that it is allowed. Bring something special that isn't on their list, offer the sommelier a taste, and tip as though you had bought a modest bottle. Ordering another from the list is a nice gesture. Some places waive the fee if you also buy a bottle, and local laws vary.",
  },
  {
    questions: [
      "Should I order by the glass or the bottle?",
      "is house wine any good",
      "is a bottle cheaper than glasses",
      "wine by the glass tastes stale",
    ],
    answer:
      "A bottle is usually better value once you want four glasses or more between you. By the glass makes sense for variety or for drinking less, but ask when the bottle was opened, and request a fresh one if it tastes tired. House wine is a fair bet in restaurants that care about their list. You can usually ask for a taste. A bottle holds about five glasses.",
  },
  {
    questions: [
      "Do I tip on wine?",
      "should I tip the sommelier",
      "tipping on an expensive bottle",
      "gratuity on the wine bill",
    ],
    answer:
      "In the US, yes: tip the usual 18-20% on the whole bill, wine included, though some people tip less on very expensive bottles. The sommelier normally shares in that, so extra cash is optional. In the UK a service charge of about 12.5% covers it, and in most of Europe service is included.",
  },
  {
    questions: [
      "Can I take an unfinished bottle home from a restaurant?",
      "wine doggy bag",
      "take leftover restaurant wine with me",
      "open bottle in the car",
    ],
    answer:
      "You can usually take an unfinished bottle home. It is generally fine in the UK and much of Europe, and most US states allow it if the restaurant reseals the bottle, often in a tamper-evident bag with the receipt. Ask your server. Carry it in the boot or trunk, because open-container laws may apply, and refrigerate it when you get home.",
  },
  {
    questions: [
      "Must I open the wine a guest brings?",
      "host didn't open my bottle",
      "is it rude not to serve gifted wine",
      "can I take my unopened wine back home from a party",
      "guests brought wine to dinner do I have to serve it",
    ],
    answer:
      "A bottle brought to your home is a gift, and you may open it or save it. If it arrives chilled, or you are unsure, ask. As a guest, don't expect it to be poured, and never take it home again unless the host insists. To share something special, agree on it beforehand. The host may already have chosen wines for the meal, so a warm thank you is all that is owed.",
  },
  {
    questions: [
      "How do I politely decline wine?",
      "how to refuse a refill",
      "waiter keeps topping up my glass",
      "say no to more wine",
    ],
    answer:
      'A simple "No, thank you" is enough, and you never owe a reason. Leaving your glass partly full, or making a small gesture over it, stops refills. In a restaurant it is fine to say that you would rather pour for yourselves. As a host, offer once, and keep water and something alcohol-free within reach.',
  },
  {
    questions: [
      "What is the etiquette for pouring wine?",
      "who gets served first",
      "which side do you pour from",
      "is it rude to refill my own glass",
    ],
    answer:
      "Pour from each guest's right, serve the guest of honour first and yourself last, and fill glasses about a third. The host should taste the wine beforehand to check it. At an informal table it is fine to help yourself, provided you offer it to your neighbours first. Ask before topping anyone up or finishing the bottle. Traditionally women were served first, but going clockwise is now usual.",
  },
  {
    questions: [
      "How do I give a toast?",
      "why do we clink glasses",
      "how to clink without breaking",
      "is it bad luck to toast with water",
    ],
    answer:
      "Check that everyone has a drink, stand, say something warm in under a minute and end with a clear line for people to repeat. Clink gently, bowl to bowl rather than at the rims, or just raise your glass. Any drink will do, including water. The story that clinking began as a test for poison is a myth.",
  },
  {
    questions: [
      "Why is Port passed to the left?",
      "port passing tradition",
      "do you know the bishop of norwich",
      "port decanter etiquette",
    ],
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
    ],
    answer:
      "Allow half a bottle a person for a dinner or short party, and up to one bottle for a long evening. A bottle pours five glasses, and guests average about one glass an hour, a little more in the first. So 8 dinner guests need 4-6 bottles, and 20 people for three hours about 12-14. Provide alcohol-free drinks too. Buy a little extra, since unopened bottles keep, and offer both red and white.",
  },
  {
    questions: [
      "How much wine do I need for a wedding?",
      "wine for 100 wedding guests",
      "how many cases for a reception",
      "ratio of red to white for an event",
      "getting married how many bottles should we order",
    ],
    answer:
      "Plan on half a bottle a guest with the meal, plus one bottle of sparkling for every six to eight people for the toast. For 100 guests, that is about 50 bottles of still wine and 15 of sparkling, more if there is no other bar. Split red and white evenly, with more white and rosé in summer. Buy on sale or return. Adjust for the length of the event and for how much beer and spirits you offer.",
  },
  {
    questions: [
      "How much Champagne do I need for a toast?",
      "bottles of prosecco for toasting 50 guests",
      "how much sparkling for a mimosa bar",
      "bubbly per person at a reception",
    ],
    answer:
      "For a toast, allow one bottle for every eight guests, since glasses are only partly filled: 7 bottles for 50 people, or 13 for 100. For full flutes, count six to a bottle, and two glasses a head for an hour's reception. One bottle makes about eight mimosas. Cava or Crémant does the job well.",
  },
  {
    questions: [
      "How do I choose wine for a wedding or big party?",
      "what kinds of wine to serve a crowd",
      "cheap crowd pleasing wine for an event",
      "how many different wines to offer",
    ],
    answer:
      "Keep it to one sparkling, one white and one red, all easy to drink without food. Cava or Prosecco, Sauvignon Blanc or Pinot Grigio, and a soft red such as Côtes du Rhône, Rioja Crianza or Pinot Noir please most people. Avoid heavy oak, firm tannin and high alcohol. Taste first, and ask for a case discount.",
  },
  {
    questions: [
      "How do I host a wine tasting at home?",
      "wine tasting party ideas",
      "how to set up a blind tasting with friends",
      "themes for a wine night",
    ],
    answer:
      "Pick a theme, such as one grape from several countries or cheap against expensive, and serve five or six wines to six to ten people. One bottle gives twelve 60 ml tastes. Hide the labels in numbered bags, go from light to full, and supply water, crackers and a spittoon. Corkwell's Tastings tab can collect everyone's scores. Pour blind, and let everyone write notes before the reveal.",
  },
  {
    questions: [
      "How do I chill a lot of bottles for a party?",
      "not enough fridge space for the wine",
      "how much ice for a tub of wine",
      "can I open bottles ahead of a party",
    ],
    answer:
      "Use a tub, cool box or bath filled with half ice and half water, which chills bottles in 20-30 minutes. Allow about 1 kg (2 lb) of ice a bottle. Still wines can be opened an hour or two ahead, checked and loosely recorked, but open sparkling as you go. Keep returnable bottles dry, since labels float off.",
  },
  {
    questions: [
      "What can I serve guests who don't drink?",
      "non alcoholic alternatives to wine",
      "what to drink instead of wine with dinner",
      "dry january substitutes",
    ],
    answer:
      "Offer something dry and grown-up, in a proper glass. Sparkling tea, kombucha, verjus with soda, tonic with citrus and alcohol-free sparkling wine all have the acidity or tannin that makes wine work with food. Tart cherry or pomegranate juice, diluted, suits red meat. Some contain up to 0.5% alcohol, so check for guests who avoid it entirely.",
  },
  {
    questions: [
      "What is an aperitif?",
      "wine to serve before dinner",
      "aperitif vs digestif",
      "what to drink after dinner",
    ],
    answer:
      "An aperitif is a light, dry drink served before a meal to sharpen the appetite: sparkling wine, Fino Sherry, vermouth or a crisp white. A digestif comes afterwards and is stronger or sweeter, such as Port, Madeira, brandy or amaro. One small glass with something salty is enough beforehand.",
  },
  {
    questions: [
      "How do I build a Champagne tower?",
      "champagne pyramid",
      "how many coupes for a tower",
      "champagne fountain glasses",
    ],
    answer:
      "Use identical coupes on a firm, level table with a tray underneath. Set them in a square with the rims touching, and centre each higher glass over the gap between four. Layers of 16, 9, 4 and 1 make 30 glasses and take five or six bottles. Pour slowly from the top, and use inexpensive sparkling wine.",
  },
  {
    questions: [
      "Should I taste a second bottle of the same wine?",
      "do I need to taste a screw cap wine in a restaurant",
      "new glass for the second bottle",
      "who should taste the wine at the table",
    ],
    answer:
      "Taste every bottle, because faults strike individual bottles. Ask for a clean glass to taste from, before it is poured on top of anyone's wine. Screw-cap bottles are worth checking too, for heat damage, reduction and temperature. Whoever ordered normally tastes, but you can hand the job to anyone at the table.",
  },
  {
    questions: [
      "Can I ask a restaurant to chill or decant my wine?",
      "red wine was served too warm",
      "ask for an ice bucket for a red",
      "is it pretentious to ask for decanting",
    ],
    answer:
      "Chilling and decanting are normal requests and should be free. Ten minutes in an ice bucket transforms a warm red, and you can equally take an over-chilled white out of the ice. Ask for decanting when you order, so that the wine has time to breathe. It is your bottle, so have it as you like.",
  },
  {
    questions: [
      "What if the restaurant brings the wrong vintage?",
      "waiter brought a different bottle than listed",
      "bottle arrived already opened",
      "charged more than the list price",
    ],
    answer:
      "Say so before it is opened. For an everyday wine a different year hardly matters, but for a fine one you can choose again or ask about the price. A bottle should be opened in your sight unless the sommelier has explained otherwise. If the bill differs from the list, ask politely to see the list again.",
  },
  {
    questions: [
      "Who pays for the wine when splitting a bill?",
      "friend ordered an expensive bottle",
      "asked to choose wine when someone else is paying",
      "splitting the check with non drinkers",
    ],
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
    answer:
      'With close friends, ask quietly, "Does this seem a little musty to you?" A fault is nobody\'s mistake, and most people would rather know. At a formal occasion, say nothing, leave the glass and drink water. If the wine is sound but not to your taste, find something true and kind to say.',
  },
  {
    questions: [
      "Should I serve my best wine to guests who don't care?",
      "is it rude to keep the good bottle for myself",
      "guests opened my expensive wine",
      "how to hide special bottles at a party",
    ],
    answer:
      "Serve something good and easy to like, and save rare or mature bottles for a small group who will enjoy them. Whatever is on the table should be offered to everyone; drinking better wine than your guests is rude. Before a party, put special bottles out of sight and set out those meant for opening.",
  },
  {
    questions: [
      "How do I deal with a wine snob?",
      "how to sound knowledgeable about wine",
      "I feel embarrassed not knowing about wine",
      "how to talk about wine without being pretentious",
    ],
    answer:
      'Ask questions and say what you like; nobody can tell you that your own taste is wrong. A few plain words go a long way: light or full, crisp or soft, fruity or savoury. Real experts tend to be curious rather than superior. Asking "What do you like about this one?" works far better than bluffing.',
  },
  {
    questions: [
      "How do I start a tasting group?",
      "set up a wine club with friends",
      "how to share the cost of a tasting",
      "wine tasting games",
    ],
    answer:
      "Gather six to ten people, meet monthly, and let each host choose a theme and a budget. Either everyone brings a wrapped bottle or one person buys and splits the cost. Taste blind and score before discussing. Guessing the price, or finding the odd one out among three glasses, makes a good game. Plan lifts home.",
  },
  {
    questions: [
      "What snacks should I serve at a tasting?",
      "food for a wine tasting party",
      "how much cheese per person for a wine night",
      "should I eat before a tasting",
    ],
    answer:
      "Keep it plain while you are judging: bread, unsalted crackers and water. Afterwards bring out mild hard cheeses, cured meats, nuts and olives, allowing about 100 g of cheese and 50 g of meat a person. Avoid vinegar, chilli, raw garlic and sweets, which distort wine. Everyone should eat something beforehand.",
  },
  {
    questions: [
      "What is a carafe, pichet or quartino?",
      "how big is a half carafe",
      "ordering house wine in france or italy",
      "small medium large glass sizes in a pub",
    ],
    answer:
      "They are jugs of house wine, sold by volume. A quartino or quart is 250 ml, about two small glasses; a half is 500 ml; and a full carafe is 750 ml or a litre. Ask for un pichet in France or vino della casa in Italy. It is usually simple, local and good value.",
  },
  {
    questions: [
      "Is it cheaper to supply my own wedding wine?",
      "venue corkage vs their wine list",
      "what is sale or return",
      "how far ahead to buy wine for an event",
    ],
    answer:
      "Add the corkage fee to the shop price and compare that with the venue's list. Bringing your own usually wins when corkage is under about £15 or $20, or when you want better wine. Buy one to three months ahead, on sale or return so that unopened bottles can go back, and check who chills and pours.",
  },
  {
    questions: [
      "How many glasses do I need for a party?",
      "should I rent wine glasses",
      "are plastic wine glasses ok for an event",
      "keep track of whose glass is whose",
    ],
    answer:
      "Allow one and a half to two glasses a guest for a standing party, since people put them down and lose them, plus a flute each if there is a toast. Many wine shops lend or hire glasses cheaply. Outdoors, sturdy reusable plastic is safer. A glass marker pen cuts the number that you need.",
  },
  {
    questions: [
      "Can I switch between red and white in one evening?",
      "is it bad to drink white after red",
      "does mixing wine and beer matter",
      "beer before wine saying",
    ],
    answer:
      "Switch between red and white as you like. White after red can taste a little sharp, so have some water or bread in between; a crisp white with the cheese is often very refreshing. The sayings about the order of drinks, or mixing grape and grain, are myths. The total amount of alcohol is what counts.",
  },
  {
    questions: [
      "Is rosé only for summer?",
      "can I drink white wine in winter",
      "is red ok in hot weather",
      "are there seasonal rules for wine",
    ],
    answer:
      "There are no seasonal rules. Fuller rosés such as Tavel and Bandol are excellent with roast poultry and spiced food in winter, as are rich whites such as oaked Chardonnay. In hot weather, light reds served cool are more refreshing than big ones. Let the food guide you more than the calendar.",
  },
];
