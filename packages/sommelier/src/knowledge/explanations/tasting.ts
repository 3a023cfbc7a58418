import type { Explanation } from "./types";

export const TASTING_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "How do I taste wine properly?",
      "steps of wine tasting",
      "what are the five s's",
      "how to taste like a sommelier",
      "what should I look for when tasting",
      "what is the right way to taste wine",
      "what are the five S's of tasting",
      "what should I look for when I taste",
      "What's the correct procedure for tasting a wine?",
      "how do professionals taste wine",
    ],
    cueWords: "steps technique like a pro evaluate",
    answer:
      "Look, swirl, smell, sip and think. Check the colour against something white, swirl to release the aromas and take a few short sniffs. Then hold a sip in your mouth for several seconds, noticing sweetness, acidity, tannin, body and flavour. Finally, see how long the taste lasts and decide whether you like it. Two wines side by side teach most. Hold the glass by the stem, and fill it no more than a third.",
    detail: "The steps are often remembered as see, swirl, sniff, sip and savour.",
  },
  {
    questions: [
      "Why do people swirl wine?",
      "what does swirling the glass do",
      "how to swirl without spilling",
      "should I swirl champagne",
      "why spin wine around in the glass",
      "what is the point of sloshing wine round the glass",
      "Does twirling the glass do anything or is it showing off?",
      "what does swirling do for wine",
      "how do I swirl without spilling",
    ],
    cueWords: "spin twirl direction",
    answer:
      "Swirling spreads wine over the glass and mixes in air, which releases more aroma, and smell is most of what we call flavour. To learn, keep the base on the table and draw small circles for a few seconds, with the glass a third full. Go easy with sparkling wine, as swirling drives off the bubbles. The oxygen also helps a young wine open up.",
    detail:
      "This aeration helps volatile aroma compounds evaporate. The direction makes no difference. Smell the wine before and after swirling, and you will notice the change.",
  },
  {
    questions: [
      "What are tannins?",
      "why does red wine make my mouth feel dry",
      "what does tannic or astringent mean",
      "furry rough feeling on my teeth and gums",
      "what does grippy or chewy mean",
      "what causes the dry puckering feeling from red wine",
      "what does tannin taste like",
      "why does red wine dry out my mouth",
      "what makes my tongue feel furry or puckered",
      "what does astringent mean",
      "where do tannins come from and what do they do",
      "I hear the word tannin all the time. What is it and how do I recognise it?",
      "What causes that puckery, cotton mouth feeling from Cabernet?",
      "what does tannic mean",
      "what causes the drying sensation in red wine",
      "how do I know if a wine has tannins",
    ],
    cueWords: "sandpaper cotton gums grip fuzzy chalky recognise sensation",
    answer:
      "Tannins are natural compounds from grape skins, seeds and stems, and from oak barrels, that make your mouth feel dry and rough, like strong black tea. They bind to the proteins in saliva, causing that astringent grip. Reds have most because they ferment with their skins. Tannins give structure, help wine age and soften with time or with rich, salty food. Cabernet Sauvignon and Nebbiolo have a lot, while Pinot Noir and Gamay have little. They can also taste slightly bitter.",
    detail:
      "Chemically they are polyphenols, and natural antioxidants. The sensation is a texture rather than a flavour, and is different from a wine being dry, which means not sweet.",
  },
  {
    questions: [
      "Which red wines are low in tannin?",
      "smooth soft reds that are not drying",
      "least tannic red",
      "red wine that is not bitter",
      "which reds won't dry out my mouth",
      "which reds won't dry my mouth out",
      "what red should I drink if I dislike tannin",
      "which reds are the smoothest",
    ],
    cueWords: "soft gentle least",
    answer:
      "Gamay (Beaujolais), Pinot Noir, Barbera, Grenache, Cinsault, Frappato and basic Valpolicella are all low in tannin, mostly because their grape skins contain less. Merlot and Zinfandel are fuller but still soft. Look for words such as juicy, supple or unoaked, and avoid young Cabernet Sauvignon, Nebbiolo and Tannat. Older reds are also gentler, since tannins soften with age.",
    detail:
      "Tannin is what causes the drying, astringent feeling, and thin-skinned grapes have the least. Serving them with food, or after a little air, makes them seem smoother still.",
  },
  {
    questions: [
      "Which wines have the most tannin?",
      "most tannic grapes",
      "boldest fullest bodied reds",
      "heaviest red wine",
      "what are the boldest, most tannic reds",
    ],
    cueWords: "heaviest fullest",
    answer:
      "Sagrantino, Tannat, Nebbiolo, Aglianico, Petite Sirah, Cabernet Sauvignon and Mourvèdre are among the most tannic. For sheer body, add Barossa Shiraz, Amarone and Zinfandel. Colour can mislead: Nebbiolo is pale but ferocious. These wines are best with some age, an hour or two in a decanter, or a fatty cut of meat.",
    detail:
      "Tannin comes from skins and seeds, so thick-skinned grapes and long maceration give the most.",
  },
  {
    questions: [
      "Does white wine have tannins?",
      "are there tannins in rose",
      "tannin free wine",
      "what is phenolic bitterness in whites",
      "why do reds have more tannin than whites",
    ],
    cueWords: "phenolic",
    answer:
      "White wine has only a little tannin. White grapes are pressed off their skins before fermentation, so the wine has a small fraction of a red's tannin, and rosé only slightly more. Oak ageing adds a trace, and some grapes, such as Gewürztraminer, leave a gentle phenolic bitterness. Orange wines, fermented on the skins, can be as grippy as light reds.",
    detail:
      "Tannin comes mainly from skins, seeds and stems, so whites get their structure from acidity instead.",
  },
  {
    questions: [
      "What is acidity in wine?",
      "what does it mean when a wine is called acidic",
      "how do I tell acidity from tannin",
      "why is acidity important in wine",
      "Why do people talk about acid in wine as though it's a good thing?",
      "how do I taste acidity",
      "what makes a wine tart",
    ],
    cueWords: "mouthwatering zesty tart ph salivate role good",
    answer:
      "Acidity is the tart, fresh quality that makes your mouth water, like lemon juice; tannin, by contrast, dries it. Wines with plenty are called crisp, bright or zesty. It comes mainly from the grapes' tartaric and malic acids, giving a pH of about 3-4, and is higher in cool climates. It balances sweetness, cuts through fat and helps wine age. Too little leaves a wine flat, and too much makes it sour.",
    detail:
      "To gauge it, notice how much saliva flows after you swallow. Riesling, Sauvignon Blanc and Champagne are high in acid.",
  },
  {
    questions: [
      "Which wines are low in acidity?",
      "least acidic wine",
      "soft white that is not sharp",
      "which wines are the most acidic",
      "which wines are least tart",
    ],
    cueWords: "mellow",
    answer:
      "Viognier, Gewürztraminer, Marsanne and warm-climate Chardonnay are the softest whites, and Grenache, Merlot and Zinfandel the softest reds. Warm regions give lower acidity in general. At the sharp end are Riesling, Sauvignon Blanc, Chablis, Champagne, Barbera and Sangiovese. All wine is acidic, though, and sweetness hides acid without removing it.",
    detail: "Malolactic fermentation and oak ageing also make a wine taste rounder.",
  },
  {
    questions: [
      "What does body mean?",
      "what is a full bodied wine",
      "light vs medium vs full body",
      "what makes a wine feel heavy",
      "what does it mean when a wine has body",
      "what is the difference between light bodied and full bodied",
      "what makes a wine full bodied",
      "What are people describing when they talk about a wine's body?",
      "what does full bodied mean",
      "how do I judge a wine's body",
    ],
    cueWords: "medium weight mouthfeel heavy thick",
    answer:
      "Body is how heavy and rich a wine feels in your mouth, like the difference between skimmed milk, whole milk and cream. Alcohol is the main factor, along with sugar, tannin and oak. Wines under 12.5%, such as Riesling, tend to be light; those over 13.5%, such as Shiraz or Cabernet, full. It describes weight, not quality. Pinot Noir is a typical light red, and oaked Chardonnay a full white.",
    detail:
      "It is a matter of texture, or mouthfeel, and medium-bodied wines such as Merlot and Chianti lie in between.",
  },
  {
    questions: [
      "What are wine legs?",
      "streaks running down the glass",
      "do tears mean good quality",
      "droplets on the side after swirling",
      "what are the drips or lines on the inside of the glass",
      "what do the streaks running down the glass mean",
      "can you judge a wine by its tears",
      "do legs mean a wine is good",
      "After swirling, lines of liquid run down the side. What do they indicate?",
      "what causes legs in a wine glass",
      "do thick slow legs mean more sugar or alcohol",
    ],
    cueWords: "drips rivulets cling inside viscosity lines quality",
    answer:
      "Legs, or tears, are the droplets that run down the glass after swirling, and they say nothing about quality. They form because alcohol evaporates faster than water, changing the surface tension, which is known as the Marangoni effect. Thicker, slower legs suggest more alcohol or sugar. Temperature and how clean the glass is affect them too. So they tell you a little about strength and sweetness, and nothing about taste.",
    detail:
      "They are often read as a sign of viscosity or body. Cover the glass to stop the evaporation, and they disappear.",
  },
  {
    questions: [
      "What is the finish?",
      "what does length mean",
      "long finish",
      "what is aftertaste in wine",
      "what does it mean when a wine has a long or short finish",
      "what does a long finish mean",
      "Reviews mention a lingering finish. What are they referring to?",
      "what is length in wine",
    ],
    cueWords: "aftertaste length linger short",
    answer:
      "The finish is the flavour and feeling that linger after you swallow, and length is how long the pleasant part lasts. Simple wines vanish in a few seconds, while fine ones go on for 20 seconds or more. It is one of the most reliable signs of quality. Lingering bitterness or alcoholic heat doesn't count.",
    detail:
      "It is also called the aftertaste. To judge it, count the seconds until the flavour fades. A finish is described as short, medium or long, and by its character, such as crisp, smooth, spicy or tannic.",
  },
  {
    questions: [
      "What does balanced mean?",
      "what is balance in wine",
      "what does backbone or well integrated mean",
      "what makes a wine well balanced",
    ],
    cueWords: "backbone integrated harmony",
    answer:
      "A wine is balanced when its fruit, acidity, tannin, alcohol and sweetness fit together with nothing sticking out. Structure, or backbone, is the framework that acidity and tannin give to the fruit. A structured wine feels firm and may need time or food. Integrated means that a component, usually oak, has blended into the whole. Balance is a key sign of quality and of the ability to age.",
    detail: "An unbalanced wine might seem sour, harsh, cloying or hot.",
  },
  {
    questions: [
      "What makes a wine good?",
      "how to judge wine quality",
      "how can I tell a great wine from an average one",
      "how do experts judge quality",
      "what separates a great wine from an ordinary one",
      "What separates a great wine from a merely decent one?",
    ],
    cueWords: "complexity layers great decent excellent",
    answer:
      "Professionals look for four things: balance, length, intensity and complexity. A good wine has nothing sticking out, clear flavours and a taste that lingers; a complex one shows many aromas and keeps changing in the glass. Great wines also taste of where they come from. Quality and preference differ, though, so the best wine for you is one you enjoy.",
    detail: "The ability to age, and typicity for its grape and region, count too.",
  },
  {
    questions: [
      "What is the difference between aroma and bouquet?",
      "what is the nose of a wine",
      "primary secondary and tertiary aromas",
      "what does tertiary mean",
      "what are primary, secondary and tertiary aromas",
      "what is the nose",
      "Are aroma and bouquet just two words for the same thing?",
      "what is a wine's bouquet",
    ],
    cueWords: "bouquet",
    answer:
      "Aroma traditionally means the smells that come from the grape, and bouquet those that develop with age; the nose covers both. Tasters now speak of primary aromas (fruit, flowers, herbs), secondary ones from winemaking (vanilla, butter, bread) and tertiary ones from ageing (leather, mushroom, dried fruit, honey). A mature wine can show all three. In everyday use, the words are interchangeable.",
    detail:
      "So a young wine has aroma, while a mature one has developed a bouquet. Some people include the smells of fermentation and oak under bouquet as well.",
  },
  {
    questions: [
      "Are the fruits in tasting notes added to the wine?",
      "why does wine taste like cherry or blackberry if it is made of grapes",
      "is there real chocolate or vanilla in it",
      "where do wine flavours come from",
      "label says notes of peach are they ingredients",
      "do they put the flavours listed on the label in the wine",
      "how can wine smell of other fruits and spices",
      "how can wine taste of cherry or chocolate when it is only grapes",
      "do they put blackberries or spices in it",
      "where do all the flavours come from",
      "are the flavours on the label real ingredients",
      "The label mentions peach and honey. Are those actual ingredients?",
      "Why does wine smell like all kinds of fruit except grapes?",
      "why does wine taste like other fruits",
      "is there real fruit or vanilla in my wine",
      "how do grapes produce so many different aromas",
      "are wines flavoured",
    ],
    cueWords: "notes hints infused flavoured description actual tobacco put added contain",
    answer:
      "The flavours in tasting notes aren't added to the wine: they are comparisons. Grapes, fermentation and ageing create hundreds of aroma compounds, such as esters, and some are the very same molecules found in cherries, pepper or roses. Oak barrels contribute vanilla, spice and chocolate notes. Drinks with real added flavouring have to say so on the label. The grape variety, climate and yeast decide which ones appear.",
    detail:
      "Your brain recognises those molecules, mostly by smell, and names them after familiar foods. It is subjective too, so you may notice different ones.",
  },
  {
    questions: [
      "What does oaky mean?",
      "what does oak do to wine",
      "why is wine aged in barrels",
      "oaked vs unoaked",
      "why does my wine taste of vanilla or toast",
      "how does barrel ageing change the flavour",
      "what does ageing in oak barrels do to wine",
      "what is the difference between oaked and unoaked",
      "where does the vanilla taste come from",
      "why is wine aged in oak",
      "How does time in a wooden barrel change a wine?",
      "what flavours come from oak",
      "how can I tell that a wine is oaky",
      "why do winemakers use barrels",
    ],
    cueWords: "wood barrel influence effect wooden purpose",
    answer:
      "Oaky wine tastes of the barrels it was made in: vanilla, toast, clove, coconut, cedar or smoke. Oak also adds a little tannin and lets in traces of oxygen, which soften the texture. New, small barrels give the most flavour and old ones almost none. Unoaked wines, usually made in steel tanks, taste fresher and more purely of fruit. Cheaper wines often get the flavour from oak chips or staves instead.",
    detail:
      "Barrels are toasted over fire, which releases vanillin and caramel flavours from the wood. French oak is subtler and spicier, and American oak sweeter. Oaked wines also feel fuller and rounder.",
  },
  {
    questions: [
      "Why is some Chardonnay buttery?",
      "what makes wine taste like butter or popcorn",
      "what is diacetyl",
      "how to find a creamy chardonnay",
      "what makes a wine taste like butter or popcorn",
      "how do I find a Chardonnay that isn't buttery",
      "What gives certain Chardonnays that movie popcorn flavour?",
      "where does the buttery flavour come from",
    ],
    cueWords: "butterscotch creamy",
    answer:
      "The buttery taste is diacetyl, a by-product of malolactic fermentation, in which bacteria turn sharp malic acid into softer lactic acid. Oak barrels add vanilla, and stirring the lees adds creaminess. For that style, look for barrel-fermented Chardonnay, especially from California. To avoid it, choose Chablis or a bottle labelled unoaked. No butter is involved; the same compound flavours popcorn.",
    detail:
      "The process also makes the texture rounder and less acidic. It is a winemaking choice rather than a trait of the grape. Wines kept in stainless steel, with that conversion blocked, stay crisp and taste of apple and citrus.",
  },
  {
    questions: [
      "What is minerality?",
      "what does mineral or flinty mean",
      "can you taste the soil or rocks",
      "wet stone or saline taste",
      "what do people mean when a wine tastes mineral",
      "can you really taste stones or slate in wine",
      "what does it mean when a wine tastes mineral",
      "Sommeliers keep calling wines mineral. What am I meant to be tasting?",
    ],
    cueWords: "mineral flinty wet rock stony",
    answer:
      "Minerality is a tasting word for impressions of wet stone, chalk, flint or salt, typical of Chablis, Sancerre and Mosel Riesling. You aren't literally tasting the rocks, as soil minerals reach wine in amounts too small to taste. It probably comes from high acidity, restrained fruit and certain sulphur compounds. Tasters don't fully agree on its meaning.",
    detail:
      "The term covers aroma, taste and texture, and in general anything that isn't fruit, spice or oak. It is often linked to terroir, and is used mostly as praise for dry, unoaked whites from cool climates. Think of the smell of rain on a pavement.",
  },
  {
    questions: [
      "What does earthy mean?",
      "forest floor in a tasting note",
      "what does savoury or gamey mean",
      "wine tastes like dirt leather or mushroom",
      "what does forest floor or savoury mean",
      "why do some wines taste like soil",
    ],
    cueWords: "dirt mushroom rustic gamey",
    answer:
      "Earthy describes smells of soil, mushroom, dry leaves or forest floor rather than fruit, and is usually a compliment. Savoury and gamey cover related notes of herbs, olive, leather and meat, and rustic adds a hint of roughness. You find them in Pinot Noir, Nebbiolo, Sangiovese and most mature reds. Damp cardboard, though, signals cork taint. Earthy flavours are more typical of Old World wines.",
    detail:
      "No soil gets into the wine: the aromas come from the grape, fermentation and ageing, and sometimes from a little brett yeast.",
  },
  {
    questions: [
      "What does jammy or fruit-forward mean?",
      "what is a fruit bomb",
      "fruit driven wine",
      "what does ripe or juicy mean",
      "what does it mean when a wine is called jammy",
    ],
    cueWords: "ripe juicy",
    answer:
      "Fruit-forward means that ripe fruit is the first and main thing you taste. Jammy goes further, to the cooked, sweet-seeming berries of very ripe grapes, usually with high alcohol and soft acidity; an extreme case is a fruit bomb. Zinfandel and warm-climate Shiraz are typical. Such wines can still be dry. Juicy implies fruit with fresh acidity.",
    detail: "That ripeness comes from a warm climate or late picking.",
  },
  {
    questions: [
      "What does hot mean in a tasting note?",
      "wine burns my throat",
      "tastes too alcoholic or boozy",
      "warming sensation from wine",
      "someone described a wine as hot",
      "why does wine burn my throat",
      "My friend said the Zinfandel was hot, but it was room temperature. What did she mean?",
      "what does it mean when you can taste the alcohol",
    ],
    cueWords: "heat burning boozy warm",
    answer:
      "Hot means that the alcohol sticks out, giving a burn in the nose or throat. It is most common above 14.5%, and much worse when the wine is warm. Cool the bottle to about 16°C (61°F) with 20 minutes in the fridge, and avoid chilli, which magnifies it. Cooler regions make gentler wines.",
    detail:
      "It is a sign that the alcohol is out of balance with the fruit. The word has nothing to do with spice or serving temperature. Very ripe grapes from warm climates are the cause, as their extra sugar ferments into more alcohol.",
  },
  {
    questions: [
      "What does flabby mean?",
      "what does cloying mean",
      "wine described as flat or fat",
      "wine lacks acidity",
      "what does cloying or fat mean",
    ],
    cueWords: "flat",
    answer:
      "Flabby describes a wine without enough acidity, so that it feels heavy and dull rather than refreshing. In a sweet wine the same problem is called cloying. It usually comes from overripe grapes in a hot climate. Serving it colder helps. Fat is kinder, meaning rich and full but only just fresh enough.",
    detail: "It is a criticism, since acidity is what gives a wine structure and balance.",
  },
  {
    questions: [
      "What does smooth mean?",
      "what is mouthfeel or texture",
      "silky velvety or supple wine",
      "what does round or plush mean",
      "what is mouthfeel",
      "what do silky, velvety, supple and round mean",
    ],
    cueWords: "texture soft plush",
    answer:
      "Smooth means that a wine has no rough edges: soft tannins, moderate acidity and often a touch of sweetness. It describes texture, or mouthfeel, rather than flavour. Silky suggests light and fine, as in Pinot Noir, while velvety, round and plush suggest something richer, such as Merlot or Malbec. Ask for a soft, low-tannin red to get it.",
    detail: "Ripe grapes, oak ageing and time in the bottle all make a wine smoother.",
  },
  {
    questions: [
      "What do elegant, lean and austere mean?",
      "what is finesse",
      "restrained wine",
      "what does angular or racy mean",
      "what does finesse or racy mean",
    ],
    cueWords: "angular restrained",
    answer:
      "All three describe wines that aren't big or obviously fruity. Elegant, or having finesse, is praise for a graceful, balanced wine. Lean means light on fruit and high in acid, and racy is its exciting version. Austere or angular means hard and unyielding, often because the wine is young and needs time, air or food.",
  },
  {
    questions: [
      "What makes a wine spicy or peppery?",
      "black pepper in syrah",
      "what is rotundone",
      "why does my red taste of mint or eucalyptus",
      "why does Shiraz taste of black pepper",
      "where does a mint note come from",
    ],
    cueWords: "rotundone spice",
    answer:
      "Black pepper comes from rotundone, a compound in the skins of Syrah, Grüner Veltliner and a few other grapes, strongest in cool climates; about one person in five can't smell it. Sweet spices such as clove and cinnamon come from oak. Mint and eucalyptus often come from oil drifting off nearby eucalyptus trees, especially in Australia and Chile.",
    detail: "No spice is added. High alcohol can give a warm, peppery tingle too.",
  },
  {
    questions: [
      "What is an aromatic wine?",
      "what does floral or perfumed mean",
      "wine that smells of roses or lychee",
      "what are terpenes",
      "why does Gewürztraminer smell of lychee and roses",
    ],
    cueWords: "terpenes lychee",
    answer:
      "An aromatic wine comes from a grape with a naturally strong scent of flowers and fruit, such as Muscat, Gewürztraminer, Torrontés, Riesling or Viognier. The perfume is largely due to terpenes, the same compounds found in roses and citrus peel. These wines often smell sweet even when dry, and they suit fragrant, spicy food.",
  },
  {
    questions: [
      "What does funky mean?",
      "why does natural wine taste like cider or kombucha",
      "what is glou glou",
      "what does crushable or quaffable mean",
    ],
    cueWords: "glou funk",
    answer:
      "Funky describes wild, sour or farmyard flavours, like cider or kombucha, common in natural wines made with little sulphur. They come from wild yeasts, bacteria and some oxidation, and whether they are charming or faulty is a matter of degree. Glou-glou, crushable and quaffable all mean light, juicy and easy to drink. Ask for a clean style to avoid funk.",
  },
  {
    questions: [
      "Why does Champagne taste of bread?",
      "what is autolysis",
      "brioche or biscuit notes",
      "what does yeasty mean",
      "what does yeasty, toasty or brioche mean",
    ],
    cueWords: "autolysis biscuit",
    answer:
      "The bread, biscuit and brioche flavours come from autolysis: after the second fermentation, spent yeast cells slowly break down inside the bottle. The effect becomes noticeable after about 18 months on these lees and deepens over years, adding creaminess too. Tank-made wines such as Prosecco skip this stage, so they taste of fresh fruit instead.",
    detail: "The lees are the dead yeast cells left in the bottle.",
  },
  {
    questions: [
      "What can the colour of a wine tell me?",
      "does darker wine mean better",
      "why tilt the glass and look at the rim",
      "why are some reds pale",
      "why do tasters tilt the glass and look at it",
      "does a darker red mean better wine",
      "What am I supposed to learn by looking at the wine in the glass?",
      "what does colour say about a wine",
    ],
    cueWords: "rim pale deep hold up light",
    answer:
      "Colour hints at grape and age, not quality. Thin-skinned grapes such as Pinot Noir and Nebbiolo make pale reds, while Malbec and Syrah are deep. A purple rim means youth, and brick means maturity. Whites go from pale lemon to gold with oak, sweetness or age. Tilt the glass over something white to see it. Brown in a young wine warns of oxidation.",
    detail:
      "A red's colour comes from pigments in the grape skins, so depth also reflects how long the juice soaked on them, and often suggests body. With age, reds get paler while whites get darker.",
  },
  {
    questions: [
      "How can I improve my palate?",
      "I can't taste the flavours people describe",
      "all wine tastes the same to me",
      "how to train my nose to identify aromas",
      "get better at tasting",
      "I can't pick out the flavours in tasting notes",
      "everyone else tastes cherries and leather but I just taste wine",
      "how do I learn to pick out flavours and aromas",
      "how do I get better at tasting",
      "I can never find the flavours that the description mentions. How do I get better at it?",
      "why can't I taste the flavours in tasting notes",
      "how do I train my nose",
    ],
    cueWords: "train develop identify detect nose notes descriptions",
    answer:
      "Taste two or three wines side by side, because differences are far easier to spot than flavours in isolation. Start broad, asking whether the fruit is citrus or tropical, red or black, and write a few notes. Smell fruit, herbs and spices attentively when you cook. Naming aromas is memory and practice rather than talent, and improves within weeks. An aroma wheel or a tasting group helps you find the words.",
    detail: "Swirl, sniff before you sip and take your time, since most of flavour is smell.",
  },
  {
    questions: [
      "How do I write a tasting note?",
      "how to describe wine",
      "what to put in a wine journal",
      "how to remember wines I liked",
      "how do I describe a wine",
    ],
    cueWords: "journal notebook",
    answer:
      "Note what you smell, how it feels and what you thought, in your own words. Two or three flavours, then sweetness, acidity, tannin, body and length, are plenty. Add the food, the company and whether you would buy it again. Rating each bottle as you open it in Corkwell also sharpens your taste profile.",
    detail:
      "Professionals go in order: appearance, aroma, palate, finish and conclusion. There are no wrong answers, since the note is there to jog your own memory.",
  },
  {
    questions: [
      "Why do tasters spit?",
      "do I have to spit at a tasting",
      "how to use a spittoon",
      "is it rude to pour out wine at a tasting",
      "why spit out wine",
      "is it rude to spit or pour out wine at a tasting",
      "do I have to swallow to taste properly",
      "Is it expected that I use the bucket at a tasting, or can I drink it?",
      "why do people spit wine out",
      "how do I spit politely",
    ],
    cueWords: "spittoon dump bucket professionals",
    answer:
      "Tasters spit to stay sober and keep their judgement, since six small samples add up to two glasses. You lose almost nothing, as flavour is sensed in the mouth and nose. It is optional and never rude, and neither is tipping the rest into the bucket. Lean close, purse your lips and be firm. You still absorb a little alcohol. At a relaxed tasting of a few wines it is up to you, but always spit if you have many to get through.",
    detail: "Use the spittoon or dump bucket provided, or ask for a cup.",
  },
  {
    questions: [
      "Why do tasters slurp?",
      "sucking air through wine",
      "why swish wine around the mouth",
      "what is retronasal smell",
      "why do people suck air through wine or swish it",
      "why do tasters chew their wine",
    ],
    cueWords: "gargle noise chew",
    answer:
      "Drawing a little air through wine releases aromas, which travel up the back of the throat to the nose, where most flavour is perceived. Swishing spreads it over the gums and tongue so that you feel tannin and acidity. Take a small sip, tip your head slightly forward and breathe in gently. It is for tastings more than dinners.",
    detail: "This is called retronasal smell.",
  },
  {
    questions: [
      "How do I cleanse my palate?",
      "what to eat between wines",
      "what is palate fatigue",
      "how many wines can I taste in one go",
      "what should I eat between wines",
    ],
    cueWords: "cleanser reset",
    answer:
      "Water and plain bread or unsalted crackers are the best palate cleansers, along with a few minutes' rest. Cheese coats the mouth and flatters wine, so save it for later. Most people tire after six to ten wines, sooner with tannic reds. Spitting helps a great deal. Sniffing coffee beans doesn't reset your nose; fresh air does.",
    detail: "Go from light wines to heavy ones, and avoid strongly flavoured food.",
  },
  {
    questions: [
      "How does blind tasting work?",
      "how do sommeliers guess a wine",
      "identify a wine without seeing the label",
      "tips for guessing the grape",
      "how can experts tell what a wine is just by tasting",
      "how do sommeliers identify a wine without seeing the label",
      "why taste blind",
      "How do people work out the grape and region just from a sip?",
      "what is a blind tasting",
    ],
    cueWords: "guess bias double",
    answer:
      "Blind tasting is deduction. Tasters assess colour, aroma, acidity, tannin, alcohol and oak, then match the pattern to grapes and regions they know. Ripe fruit and high alcohol suggest a warm climate; pale colour with fierce tannin suggests Nebbiolo. Even experts often miss. Its real value is judging a wine without being swayed by label or price.",
    detail:
      "Hiding the bottle removes bias. In a single-blind tasting you know the theme, and in a double-blind one nothing at all. The skill comes from long practice and memory, by a process of elimination.",
  },
  {
    questions: [
      "What are vertical and horizontal tastings?",
      "what is a wine flight",
      "what is a vertical",
      "tasting the same wine from different years",
      "what is it called when you compare several years of one wine",
      "how many wines are in a flight",
    ],
    cueWords: "vertical horizontal",
    answer:
      "A vertical tasting compares several vintages of the same wine, showing the effects of weather and age. A horizontal compares different producers from the same vintage and region, showing site and style. A flight is any set of small pours served side by side, usually three to six. Verticals normally run from youngest to oldest.",
  },
  {
    questions: [
      "What is a supertaster?",
      "why do people taste wine differently",
      "is taste in wine genetic or subjective",
      "is the tongue map real",
      "why do people taste the same wine differently",
    ],
    cueWords: "genetic taste buds sensitive",
    answer:
      "A supertaster is someone, about one person in four, who experiences bitterness, tannin and alcohol burn unusually strongly. It doesn't make them a better judge, and many prefer softer or sweeter wines. Genes, saliva and experience all differ, so people really do taste the same wine differently. The tongue map is a myth: all areas sense all tastes.",
    detail: "Supertasters tend to have more taste buds.",
  },
  {
    questions: [
      "What are the attack and mid-palate?",
      "what is a hollow wine",
      "front and back palate",
    ],
    cueWords: "hollow entry",
    answer:
      "The palate is simply how a wine tastes and feels in the mouth. The attack is the first impression, the mid-palate is what develops as you hold it, and the finish is what remains after swallowing. A wine that starts and ends well but has little flavour in between is called hollow.",
    detail: "A full mid-palate is a sign of concentration and quality.",
  },
  {
    questions: [
      "What does it mean when a wine opens up?",
      "wine changes in the glass",
      "why does the second glass taste better",
      "wine needs time in the glass",
      "why does wine change in the glass",
      "why is the second sip better",
    ],
    cueWords: "evolve",
    answer:
      "Opening up means that a wine becomes more fragrant and seems softer after some time in the air. Sulphury notes disperse, the wine warms and more aroma evaporates. Your mouth also adjusts to the acidity after the first sip, so never judge on that alone. Young, concentrated wines change most, typically over 20-60 minutes.",
    detail: "The process is aeration, and swirling or decanting speeds it up by adding oxygen.",
  },
  {
    questions: [
      "What is typicity?",
      "what does varietal character mean",
      "textbook example of a grape",
      "what does sense of place mean",
    ],
    cueWords: "typical",
    answer:
      "Typicity is how clearly a wine shows the expected character of its grape and origin: a Chablis that tastes like Chablis. Judges and appellation panels value it, and typical wines are the best ones to learn from. It isn't the same as quality, since an unusual wine can be excellent and a typical one dull.",
  },
  {
    questions: [
      "What is the difference between red fruit and black fruit?",
      "what does stone fruit mean in a tasting note",
      "what is cassis flavour",
      "dark fruit vs red fruit",
      "what is stone fruit or cassis",
    ],
    cueWords: "dark fruit",
    answer:
      "They are families of flavour. Red fruit means strawberry, raspberry and red cherry, typical of lighter reds such as Pinot Noir. Black fruit means blackberry, plum and blackcurrant (cassis), typical of Cabernet and Syrah. Whites run from citrus and apple through stone fruit (peach, apricot) to tropical. Moving along either scale usually signals riper grapes.",
  },
  {
    questions: [
      "Why did the wine taste better on holiday?",
      "wine was better at the winery than at home",
      "same wine tastes different in a restaurant",
      "does mood or music change wine",
      "the bottle I brought home isn't as good as it was at the winery",
      "The rosé we adored in Provence was so ordinary back home. Why?",
    ],
    cueWords: "vacation context atmosphere",
    answer:
      "Mostly because setting, mood, food and company really do change how we perceive flavour. Tasting rooms and restaurants also serve wine at the right temperature in good glasses. The wine itself travels well unless it got hot on the way. Let it rest for a week, and serve it with the kind of food you had there.",
    detail: "Storage, bottle variation and brief travel shock can play a small part too.",
  },
  {
    questions: [
      "What does dry mean?",
      "dry vs sweet wine",
      "what makes a wine dry",
      "how can a liquid be dry",
      "what is a dry wine",
      "what is the opposite of dry",
      "what makes one wine dry and another sweet",
      "What determines whether a wine counts as dry?",
      "what is the difference between dry and sweet wine",
      "why is wine called dry",
    ],
    cueWords: "opposite dryness counts determines",
    answer:
      "Dry simply means not sweet: the yeast has turned nearly all the grape sugar into alcohol, leaving under about 4 grams of residual sugar a litre. Most red and white table wines are dry. It is different from the mouth-drying feel of tannin, and a dry wine can still smell and taste very fruity. How dry a wine is depends on when fermentation stops, rather than on the grape. Slightly sweet wines are called off-dry.",
    detail:
      "Acidity and tannin make a wine seem drier still, while ripe fruit, oak and alcohol make it seem sweeter.",
  },
  {
    questions: [
      "What is residual sugar?",
      "what does RS mean",
      "where does sweetness in wine come from",
      "is sugar added to make wine sweet",
      "why are some wines sweet and others dry",
      "where does the sweetness in wine come from",
      "why are some wines sweeter than others",
      "If there's no sugar added, why are some wines sweeter than others?",
    ],
    cueWords: "rs grams leftover",
    answer:
      "Residual sugar is the natural grape sugar left after fermentation, measured in grams per litre. Dry wines have under about 4, off-dry ones up to 12 or so, medium ones up to 45, and dessert wines often over 100. Winemakers keep it by stopping the fermentation early or blending in grape juice, rather than by adding table sugar. So sweetness depends mainly on how the wine is made, and most grapes can be made either dry or sweet.",
    detail:
      "High acidity masks sugar, so two wines with the same figure can taste quite different.",
  },
  {
    questions: [
      "What does off-dry mean?",
      "what is semi sweet or medium dry",
      "slightly sweet wine",
      "what does demi sec moelleux or amabile mean",
      "what does semi sweet or demi-sec mean",
      "what wine is halfway between sweet and dry",
    ],
    cueWords: "medium amabile",
    answer:
      "Off-dry means slightly sweet, typically 5-18 grams of sugar a litre, often balanced by fresh acidity. On labels, look for halbtrocken or feinherb in German, demi-sec or tendre in French, and abboccato in Italian. Moelleux, lieblich and amabile are sweeter, and doux, dolce or dulce fully sweet. Off-dry whites are excellent with spicy food.",
    detail:
      "The sweetness is residual sugar left after fermentation. German Riesling, Vouvray and Gewürztraminer are typical, and make a good compromise between sweet and dry tastes.",
  },
  {
    questions: [
      "What is the difference between fruity and sweet?",
      "why does a dry wine taste sweet",
      "can wine be fruity and dry",
      "smells sweet but is dry",
      "why does a dry wine taste sweet to me",
      "The clerk insisted this wine is dry but it tastes sweet to me. Who's right?",
      "can a wine be both fruity and dry",
      "why does a dry wine smell sweet",
    ],
    cueWords: "perceived",
    answer:
      "Sweetness is sugar, sensed on the tongue, while fruitiness is aroma, sensed by the nose. Ripe fruit, vanilla from oak and high alcohol can all make a dry wine seem sweet. To check, hold your nose as you sip: real sugar remains, while fruitiness disappears. Some mass-market dry reds do contain 10 grams a litre or more. That leftover grape sugar is called residual sugar.",
    detail:
      "Dry is the opposite of sweet, rather than of fruity, so a wine can be both dry and full of fruit flavour, as Zinfandel, Viognier and New Zealand Sauvignon Blanc often are.",
  },
  {
    questions: [
      "How can I tell if a wine is sweet from the label?",
      "how to know if a riesling is dry or sweet before buying",
      "is this bottle dry",
      "does low alcohol mean sweet",
      "how do I know if a bottle is dry before I buy it",
      "Is there any clue on the bottle about how sweet it'll be?",
      "does low alcohol mean that a wine is sweet",
    ],
    cueWords: "sweetness shop",
    answer:
      "Check the alcohol: a table wine under about 11% usually has some sweetness, while one at 12.5% or more is usually dry. Trocken, sec, secco and brut mean dry; late harvest, doux, dolce and demi-sec mean sweeter. Many Rieslings show a sweetness scale on the back label. Dessert and fortified wines are exceptions to the alcohol rule.",
    detail:
      "The logic is that sugar left unfermented, called residual sugar, means less alcohol. The producer's technical sheet gives the exact figure. Most table wine, red or white, is dry unless it says otherwise.",
  },
  {
    questions: [
      "Which red wines are sweet?",
      "is there a sweet red",
      "sweetest red wine",
      "is merlot or pinot noir sweet",
      "I like sweet wine which red should I try",
    ],
    cueWords: "sweeter",
    answer:
      "Truly sweet reds include Brachetto d'Acqui, Lambrusco labelled dolce or amabile, Recioto della Valpolicella, Banyuls and Port. Merlot, Pinot Noir, Cabernet and Malbec are nearly always dry, however fruity. For something in between, try Primitivo, Zinfandel, an appassimento red or a Californian red blend, which often keep a little sugar.",
    detail: "Serve the lighter, fizzy ones chilled.",
  },
  {
    questions: [
      "Which white wines are driest, and which sweetest?",
      "white wines from dry to sweet",
      "wine sweetness chart",
      "what is the driest wine",
      "which whites are sweet",
      "rank white wines from dry to sweet",
    ],
    cueWords: "scale chart",
    answer:
      "The driest whites include Muscadet, Chablis, Assyrtiko, Albariño and Sancerre, followed by most Sauvignon Blanc, Pinot Grigio and Chardonnay. Gewürztraminer, Vouvray and German Kabinett Riesling are often off-dry. Moscato is sweet, and Sauternes, Tokaji and ice wine are sweetest of all. Riesling and Chenin Blanc span the whole range, so check the label.",
    detail:
      "Dryness depends on the residual sugar, and high acidity makes a wine seem drier still.",
  },
  {
    questions: [
      "Which red wines are lightest?",
      "reds from light to full bodied",
      "what is a light bodied red",
      "examples of medium bodied reds",
      "rank reds from light to full",
    ],
    cueWords: "order scale",
    answer:
      "The lightest reds are Gamay (Beaujolais), Schiava, Frappato, Cinsault and Pinot Noir. In the middle sit Grenache, Barbera, Sangiovese, Cabernet Franc, Tempranillo and Merlot. Malbec, Syrah, Cabernet Sauvignon and Petite Sirah are the fullest. Climate shifts each of them, so use the alcohol as a check: 13% or less usually means lighter.",
  },
  {
    questions: [
      "What do big, bold and concentrated mean?",
      "what is a bold red",
      "what does opulent or rich mean",
      "what is intensity or depth",
      "what does opulent or extracted mean",
    ],
    cueWords: "powerful intense depth",
    answer:
      "Big and bold describe wines with a lot of everything: ripe fruit, alcohol, body and often oak and tannin, such as Napa Cabernet or Barossa Shiraz. Rich and opulent add a sense of softness. Concentration, or intensity, is the strength of flavour alone, so a light Riesling can be very concentrated. Depth means that there are several layers.",
  },
  {
    questions: [
      "What are ripe, fine or green tannins?",
      "what does fine grained or dusty tannin mean",
      "what are resolved tannins",
      "soft vs firm tannins",
      "what does chewy or grippy mean",
      "what are firm or dusty tannins",
    ],
    cueWords: "review resolved",
    answer:
      "These words describe the texture of tannin rather than the amount. Ripe or fine-grained tannins feel like velvet or cocoa powder, firm ones give a definite grip, and green ones, from underripe grapes, are rough and bitter. Resolved means softened by age. Run your tongue over your gums after a sip to judge them.",
    detail:
      "Chewy or grippy means so tannic, thick and mouth-drying that you almost want to chew. It is typical of young, full-bodied reds, and softens with age, air or food.",
  },
  {
    questions: [
      "Why do people smell wine before drinking it?",
      "how to sniff wine",
      "why stick your nose in the glass",
      "how much of taste is smell",
      "how much can you tell about a wine from its smell",
    ],
    cueWords: "sniff",
    answer:
      "Because most of flavour is smell: the tongue senses only sweet, sour, salty, bitter and savoury, while the nose picks up hundreds of aromas. A sniff also reveals faults before you drink. Swirl, put your nose just inside the rim and take two or three short sniffs, pausing in between, as the nose tires quickly. Swirling first releases more of them.",
    detail: "The aroma also hints at the grape, the use of oak and the wine's age.",
  },
  {
    questions: [
      "What is the wine aroma wheel?",
      "are aroma kits worth it",
      "le nez du vin",
      "make my own aroma training set",
    ],
    cueWords: "nez du vin",
    answer:
      "The aroma wheel, devised by Ann Noble at UC Davis in the 1980s, sorts smells from general to specific, such as fruity, then berry, then blackberry, to help you find words. Aroma kits are fun but costly. You can learn as much by putting pepper, vanilla, lemon peel or jam into small glasses of neutral wine and smelling them blind.",
  },
  {
    questions: [
      "What does creamy mean in a wine?",
      "what is an oily or waxy white",
      "what does unctuous or viscous mean",
      "what does textural mean",
      "what does oily, waxy or unctuous mean",
    ],
    cueWords: "viscous",
    answer:
      "Creamy describes a smooth, rounded texture, which usually comes from malolactic fermentation and ageing on the lees, as in Chardonnay and Champagne. Oily and waxy describe the natural weight of grapes such as Viognier, Semillon and Marsanne. Unctuous or viscous wines are thick with sugar or alcohol. Textural just means that the feel is a main attraction.",
  },
  {
    questions: [
      "What does garrigue mean?",
      "what is sous bois",
      "what does brambly mean",
      "herbal notes in southern french reds",
      "what is sous-bois or brambly",
    ],
    cueWords: "scrub",
    answer:
      "Garrigue is the wild scrub of southern France, so the word describes aromas of thyme, rosemary, lavender and juniper in Rhône and Languedoc reds. Sous-bois is French for undergrowth, the leafy, mushroomy scent of mature Pinot Noir. Brambly suggests wild blackberries with a hint of leaf, typical of Zinfandel. All are compliments.",
  },
  {
    questions: [
      "What do crunchy, tension and energy mean?",
      "what is a nervy or linear wine",
      "what does precise or focused mean",
      "what does lifted or fresh mean",
      "what does lifted, nervy or linear mean",
    ],
    cueWords: "precise focused",
    answer:
      "They are all ways of praising freshness. Crunchy suggests just-ripe red fruit, like cranberry, with lively acidity. Tension, energy and nervy describe acidity pulling against ripeness. Linear, precise and focused mean that the flavours are clear and direct rather than broad, and lifted means that the aroma leaps from the glass.",
  },
  {
    questions: [
      "What does approachable mean?",
      "what is an easy drinking wine",
      "what does entry level mean",
      "what is plonk or jug wine",
      "what is plonk",
    ],
    cueWords: "easy drinking accessible",
    answer:
      "Approachable, or easy-drinking, means enjoyable right now, with soft tannins and obvious fruit; said of a fine wine, it means that you needn't wait. Entry-level is a producer's cheapest bottling, often a good way to try a great estate. Plonk is British slang for cheap, ordinary wine, and jug wine is its American equivalent.",
  },
  {
    questions: [
      "What does foxy mean?",
      "wine tastes like grape jelly",
      "why doesn't wine taste like grapes",
      "concord grape flavour",
    ],
    cueWords: "concord grapey labrusca",
    answer:
      "Foxy describes the musky, grape-jelly flavour of native American grapes such as Concord and Niagara, which is also the taste of purple grape juice and sweets. Most wine comes from a different species, and fermentation transforms its flavours, so it rarely tastes of grapes. Muscat is the one classic variety that really does.",
    detail:
      "That American species is Vitis labrusca, while classic wine grapes are Vitis vinifera.",
  },
  {
    questions: [
      "Why does my wine taste of honey, nuts or raisins?",
      "what does honeyed mean",
      "what does raisiny mean",
      "dried fruit flavour in a red",
      "what does nutty or raisiny mean",
      "why does Sherry taste nutty",
    ],
    cueWords: "prune fig honeyed",
    answer:
      "Honey and nut flavours develop with bottle age in whites, and also come from noble rot or deliberate contact with air. Raisin and fig notes come from very ripe or dried grapes, as in Amarone, or from maturity. They are welcome in those styles. In a young wine that should be fresh, they point to oxidation or heat damage.",
    detail:
      "Sherry, Madeira and tawny Port are oxidised on purpose, in barrel, for exactly that flavour.",
  },
  {
    questions: [
      "Is dry the same as tannic?",
      "dry wine vs drying mouthfeel",
      "why do some dry reds feel drier than others",
      "what is the driest red wine",
    ],
    cueWords: "drying",
    answer:
      "Dry and tannic are different things. Dry means that a wine has no noticeable sugar, while tannic means that it leaves your mouth feeling rough and parched. Nearly all reds are equally dry in sugar, so the ones that seem driest, such as Nebbiolo, Sangiovese and Cabernet Sauvignon, are simply the most tannic. To avoid that feeling, ask for low tannin rather than sweet.",
    detail: "That drying sensation is called astringency.",
  },
  {
    questions: [
      "Does smoking or perfume affect tasting?",
      "can I wear cologne to a tasting",
      "scented candles and wine",
      "best time of day to taste",
      "does taste change with age",
      "why shouldn't I wear cologne to a tasting",
    ],
    cueWords: "cigar fragrance",
    answer:
      "Perfume, scented candles, cooking smells and smoke all mask a wine's aromas, for everyone in the room, and smoking dulls your own sense of smell. Professionals like to taste in late morning, when they are alert and slightly hungry. Smell fades gradually with age, though experience makes up for much of it.",
  },
  {
    questions: [
      "Why does wine taste different on a plane?",
      "best wine to order on a flight",
      "does altitude affect taste",
      "airline wine tastes thin",
      "what should I order on a flight",
    ],
    cueWords: "altitude cabin",
    answer:
      "Very dry cabin air, low pressure and engine noise dull your sense of smell and sweetness, so wine seems thinner, sharper and more tannic. Ripe, fruity, aromatic wines hold up best, such as Malbec, Shiraz, New World Pinot Noir or Sauvignon Blanc. Avoid austere young Bordeaux, and drink plenty of water.",
  },
  {
    questions: [
      "What does QPR mean?",
      "wine slang and abbreviations",
      "what is a cellar defender or daily drinker",
      "what is pop and pour or a unicorn wine",
      "what does pop and pour mean",
    ],
    cueWords: "slang abbreviation unicorn",
    answer:
      "QPR is quality-to-price ratio, forum shorthand for good value. A daily drinker or cellar defender is an inexpensive bottle that keeps you away from wines that need more time. Pop and pour, or PnP, means served without decanting, WOTN is wine of the night, a somm is a sommelier, and a unicorn is an extremely rare bottle.",
  },
  {
    questions: [
      "How can I tell if a wine is oaked before buying?",
      "how to avoid oaky wine",
      "which wines are unoaked",
      "which wines have no oak",
      "which words on a label mean that it is oaky",
    ],
    cueWords: "unoaked unwooded naked",
    answer:
      "Read the back label: vanilla, toast, spice, creamy, barrel, barrique or Reserva signal oak, while crisp, zesty, unoaked or stainless steel signal none. Riesling, Pinot Grigio, Albariño, most Sauvignon Blanc and basic Chablis are unoaked. Many reds are too, including most Beaujolais, Valpolicella, Dolcetto and simple Côtes du Rhône.",
  },
  {
    questions: [
      "Which white wines are full-bodied?",
      "whites from light to rich",
      "white wine for a red wine drinker",
      "heaviest white wine",
      "what is a rich white for a red drinker",
    ],
    cueWords: "heavy",
    answer:
      "Oaked Chardonnay, Viognier, white Rhône blends, Alsace Pinot Gris and traditional white Rioja are the fullest, and the likeliest to win over a red wine drinker. Chenin Blanc, Soave and Grüner Veltliner sit in the middle. Vinho Verde, Muscadet, Pinot Grigio and Mosel Riesling are the lightest. Serve the rich ones less cold.",
  },
  {
    questions: [
      "How should I rate wines myself?",
      "make my own scoring system",
      "how to score wine out of five",
      "what is the 20 point scale",
      "how do I score my own bottles",
    ],
    cueWords: "stars",
    answer:
      "Rate your own enjoyment, and keep the scale simple and consistent: the bottom for a wine you wouldn't finish, the middle for one you would happily drink, and the top for one you would go out of your way to buy again. Score before looking at price or reviews. On the British critics' 20-point scale, 16 is good and 18 superb.",
  },
  {
    questions: [
      "Why does the same grape taste so different from bottle to bottle?",
      "I liked one chardonnay but not another",
      "why do two cabernets from different producers differ",
      "what affects the taste of a wine",
      "why do two Chardonnays taste nothing alike",
    ],
    cueWords: "same variety producers",
    answer:
      "The grape is only the starting point. Climate sets ripeness, the vineyard and the year affect concentration, and the winemaker chooses when to pick, how much oak to use and whether to leave sugar. Age changes it again. When you like a bottle, note its region, alcohol level and oak, which predict your taste better than the grape alone.",
    detail: "The influence of soil, climate and site is called terroir.",
  },
  {
    questions: [
      "What does clean mean in a tasting note?",
      "what is a neutral wine",
      "what does simple or one dimensional mean",
      "what does thin mean",
      "what does thin or one dimensional mean",
    ],
    cueWords: "neutral",
    answer:
      "Clean means free of faults and odd smells. Neutral describes wines with little aroma, such as basic Pinot Grigio or Muscadet, which can be a virtue with delicate food. Simple, or one-dimensional, means pleasant but with only a flavour or two. Thin is a criticism: the wine is watery, without enough fruit for its acidity.",
  },
  {
    questions: [
      "What do chalky, steely and flinty textures mean?",
      "what does graphite mean",
      "what is an inky wine",
      "what does dusty mean",
      "what does graphite or inky mean",
    ],
    cueWords: "pencil",
    answer:
      "They are comparisons, not ingredients. Chalky and dusty describe a fine, powdery feel, from tannin or acidity. Steely means a firm, high-acid, unoaked white, such as Chablis. Graphite is the pencil-lead scent of good Cabernet and Priorat, and inky describes a red so dark and dense that you can't see through it.",
  },
  {
    questions: [
      "What do backward, forward and primary mean?",
      "wine described as still very primary",
      "what does evolved or developed mean",
      "what does precocious or youthful mean",
      "what does evolved or youthful mean",
    ],
    cueWords: "precocious",
    answer:
      "They describe how far a wine has matured. Primary or youthful means that it still tastes only of fresh fruit, without the complexity of age. Backward means slow to develop and still firm, so it needs time. Forward or precocious means enjoyable earlier than expected, and evolved means showing mature, savoury flavours, sometimes too soon.",
  },
  {
    questions: [
      "What do tired, faded and dried out mean?",
      "wine has lost its fruit",
      "what does it mean when a wine falls apart",
      "what is a dead wine",
    ],
    cueWords: "tired",
    answer:
      "They all describe a wine in decline. Its fruit has faded with age or air, leaving the acidity, tannin and alcohol exposed, so it tastes thin, sharp or drying. A fragile old wine that collapses within minutes in the glass is said to fall apart. It is harmless, but further keeping won't help.",
  },
  {
    questions: [
      "What do disjointed and awkward mean?",
      "wine needs time to come together",
      "what does harmonious or seamless mean",
      "what does knit together mean",
    ],
    cueWords: "knit",
    answer:
      "Disjointed or awkward means that you notice the oak, fruit, acid and alcohol as separate parts rather than as a whole. It is common in very young or newly bottled wine, and often resolves with a few months' rest or some air. The opposite is harmonious, seamless or well knit.",
  },
  {
    questions: [
      "What do muscular, fleshy and brooding mean?",
      "what is a masculine or feminine wine",
      "what does brawny or beefy mean",
      "what does voluptuous or generous mean",
      "what does a masculine or feminine wine mean",
    ],
    cueWords: "brawny",
    answer:
      "They are metaphors for body and structure. Muscular, brawny and beefy mean powerful and tannic; fleshy, generous and voluptuous mean full of soft, ripe fruit; brooding means dark, dense and not yet showing much. Masculine and feminine were once used for powerful and delicate, but are now widely seen as dated and unhelpful.",
  },
  {
    questions: [
      "What does confected mean?",
      "what is a spoofulated or manipulated wine",
      "wine tastes artificial like cough syrup",
      "what does overripe or overoaked mean",
      "what does overripe or manipulated mean",
    ],
    cueWords: "candied",
    answer:
      "Confected means tasting artificially sweet and candy-like, usually from very ripe grapes, leftover sugar and vanilla-scented oak chips. Manipulated, or spoofulated in slang, is a criticism of wine shaped more by cellar technique than by its grapes. Overripe wines taste of prunes and lack freshness, and overoaked ones taste more of wood than of fruit.",
  },
  {
    questions: [
      "What do stemmy and sappy mean?",
      "what is a stalky wine",
      "what does leafy or weedy mean",
      "what does medicinal mean in a tasting note",
      "what does stalky or leafy mean",
    ],
    cueWords: "weedy",
    answer:
      "Stemmy or stalky describes a green, woody bitterness from grape stems included in the fermentation. Sappy is the positive version, meaning fresh and juicy with a herbal edge. Leafy is typical of Cabernet Franc, while weedy implies underripe grapes. Medicinal can mean menthol and herbs, or the sticking-plaster smell of brett.",
  },
  {
    questions: [
      "Is smoother wine better wine?",
      "does smooth mean high quality",
      "are tannins a good or bad thing",
      "why would anyone want a tannic wine",
      "why do expensive wines taste rougher",
    ],
    cueWords: "smooth",
    answer:
      "A smoother wine isn't necessarily a better one. Smoothness is easy to create with ripe grapes and a little sugar, so many cheap wines have it, while some of the greatest are firm or sharp when young. Tannin and acidity give structure, refresh the mouth with food and let a wine age. What marks quality is balance and the fineness of the tannins.",
  },
  {
    questions: [
      "Does higher alcohol mean better wine?",
      "how does alcohol affect the taste",
      "what does the alcohol level tell me about style",
      "is 15 percent too much for a wine",
      "what does the ABV tell me about how a wine will taste",
      "how does a 15 percent wine taste compared with a 12 percent one",
    ],
    cueWords: "percent quality",
    answer:
      "The alcohol level indicates ripeness and style rather than quality. More alcohol gives a fuller body, a slightly sweet impression and warmth on the finish, and usually comes with riper fruit from a warm climate. Less means a lighter, fresher wine. Either can be excellent if it is in balance: great Riesling may have 8%, and great Amarone 16%.",
  },
  {
    questions: [
      "Why has my taste in wine changed?",
      "I no longer like wines I used to love",
      "does your palate evolve",
      "went off big reds",
      "I no longer like the wines I used to love",
    ],
    cueWords: "palate shift",
    answer:
      "Palates shift with experience. Many people start with sweet or bold, fruity wines, and come to prefer fresher, subtler ones as acidity and tannin grow familiar. The wine may have changed too, with a new vintage or winemaker. It is normal, and a good reason not to fill a cellar with a single style.",
  },
  {
    questions: [
      "What does complex mean in a wine?",
      "what is complexity",
      "what does layered mean",
      "What makes a critic call one wine complex and another simple?",
      "what makes a wine complex",
    ],
    cueWords: "nuanced",
    answer:
      "A complex wine has many different aromas and flavours, in layers, and keeps changing in the glass, so that each sip shows something new. It might combine fruit, flowers, spice and earth, where a simple wine tastes of just one thing. Complexity comes from good vineyards, careful winemaking and bottle age. With balance and a long finish, it is one of the main marks of quality.",
  },
  {
    questions: [
      "What is structure?",
      "what does a well structured wine or backbone mean",
      "Reviewers praise a wine's structure. What is that?",
      "what gives a wine structure",
    ],
    cueWords: "framework firm",
    answer:
      "Structure is the framework of a wine: its tannin, acidity, alcohol and any sweetness, the things that you feel in the mouth rather than smell. A structured wine has firm tannins and fresh acidity supporting its fruit, so it suits food and can age. One without enough feels soft or flabby. Backbone means much the same, and balance describes how well those parts fit together.",
  },
  {
    questions: [
      "What does tight or closed mean?",
      "the reviewer says the wine is tightly wound",
      "The sommelier said our red was a bit tight. Meaning what?",
      "what is a closed wine",
    ],
    cueWords: "reticent shy",
    answer:
      "A tight or closed wine isn't showing much aroma or flavour yet, so you mainly notice firm tannin and acidity. It is usually young and concentrated, and the word implies that there is more to come. Decant it for an hour or two, swirl it in a big glass and make sure that it isn't too cold, or give the other bottles more time to age. As it relaxes, it is said to open up.",
  },
  {
    questions: ["What does crisp mean?", "what do fresh, zesty and lively mean"],
    cueWords: "bright refreshing",
    answer:
      "Crisp means that a wine has refreshing, mouth-watering acidity, like a bite of green apple. It is used mostly for dry, light, unoaked whites, rosés and sparkling wines, such as Sauvignon Blanc, Pinot Grigio, Albariño and Chablis. Fresh, bright, zesty and lively mean much the same. The opposite is soft or, as a criticism, flabby, while too much acidity is tart or sharp.",
  },
  {
    questions: [
      "What is the difference between bitterness and astringency?",
      "is tannin a taste or a feeling",
      "what does astringency feel like",
    ],
    cueWords: "pucker",
    answer:
      "Bitterness is a taste, sensed by the taste buds, as in coffee or tonic water. Astringency is a feeling: the dry, rough, puckering sensation left when tannins bind to the proteins in your saliva. Tannins can cause both, which is why they are confused. Sourness is different again, and comes from acidity, which makes your mouth water. Over-brewed black tea shows bitterness and astringency together.",
  },
  {
    questions: ["What does palate mean?", "what is having a good palate"],
    cueWords: "palette",
    answer:
      "Palate has two meanings. In a tasting note, it is how the wine tastes and feels in the mouth, as opposed to the nose, which is how it smells. Of a person, it means their ability to taste, or their preferences, as in a trained palate or a sweet palate. Literally it is the roof of the mouth, although most flavour is sensed by smell. A good one comes from attention and practice.",
  },
  {
    questions: [
      "Why do tasting notes use such odd words?",
      "how do critics know what wet stone or pencil lead tastes like",
      "why do two reviews of one wine list different flavours",
      "Who comes up with descriptions like saddle leather and wet gravel?",
      "are tasting notes made up",
      "why are wine descriptions so strange",
    ],
    cueWords: "language descriptors jargon flowery",
    answer:
      "Smell has almost no vocabulary of its own, so tasters describe wine by comparing it with other things. Most of flavour is aroma, so nobody needs to have eaten leather or graphite to recognise it. Many comparisons have a chemical basis, since wine shares aroma compounds with fruits and spices, but the choice of words is subjective and depends on memory. Read notes for overall style: body, sweetness, acidity, tannin and oak.",
  },
  {
    questions: ["Can I tell a wine's age by tasting it?", "how do tasters guess the vintage"],
    cueWords: "young or old estimate",
    answer:
      "You can estimate age from colour, aroma and texture. Young reds are purple, with fresh fruit and firm tannins, while older ones turn garnet and then brick at the rim, with softer tannins and notes of dried fruit, leather and earth. Whites deepen from pale lemon to gold, gaining honey and nuts. Grape and storage change the pace, so even experts are often several years out.",
  },
  {
    questions: [
      "Can people tell red from white without looking?",
      "is it true tasters were fooled by dyed white wine",
      "can you tell red and white apart blindfolded",
    ],
    cueWords: "blindfold experiment study",
    answer:
      "Most people can tell a typical red from a typical white without seeing it, mainly by the drying feel of tannin, but it is harder than it sounds. Light reds and oaky whites at the same temperature are often confused. In a 2001 Bordeaux study, wine students described a white wine dyed red with red-wine words, which shows how strongly colour and expectation shape what we smell.",
  },
  {
    questions: ["What does extracted mean?", "what is an over-extracted wine"],
    cueWords: "extraction",
    answer:
      "Extraction is the drawing of colour, tannin and flavour from grape skins during fermentation, by soaking, punching down or pumping over. A highly extracted wine is dark, dense and concentrated. Over-extracted is a criticism: the winemaker pushed too far, and the wine is heavy, bitter and drying, with more tannin than its fruit can balance. Gentle extraction gives paler, silkier wine.",
  },
  {
    questions: ["What does rustic mean?", "is rustic a compliment", "what is a rustic wine"],
    cueWords: "rough polished",
    answer:
      "Rustic describes a hearty, earthy wine with slightly rough tannins, the opposite of polished or elegant. It can be praise, for honest, traditional character that suits country food, or a polite way of saying coarse or a little unclean. Context tells you which. Carignan, Madiran and many southern Italian reds are often called rustic, and they taste smoother with meat or cheese.",
  },
  {
    questions: [
      "What does toasty mean?",
      "what does toast mean in a tasting note",
      "why does my Chardonnay taste of toast and caramel",
    ],
    cueWords: "charred roasted",
    answer:
      "Toasty describes aromas of toasted bread, caramel, coffee or roasted nuts. In still wine they usually come from oak barrels, whose insides are toasted over a fire as they are made, which caramelises the sugars in the wood. In Champagne they come from long ageing on the lees, or spent yeast, and in old Semillon and Riesling simply from time in the bottle.",
  },
  {
    questions: ["What does flinty mean?", "what is gunflint or a struck flint note"],
    cueWords: "smoky mineral",
    answer:
      "Flinty describes a smoky, stony smell, like two stones struck together or a spent match. It is typical of Chablis, Sancerre, Pouilly-Fumé and many modern Chardonnays, and is usually a compliment. Although it is often credited to the soil, it comes mainly from traces of sulphur compounds formed when wine is made with little oxygen, a mild form of reduction. It is one part of what tasters call minerality.",
  },
  {
    questions: ["What does round or soft mean?", "what is a supple, fleshy wine"],
    cueWords: "mellow",
    answer:
      "Round means that a wine feels smooth and full in the mouth, with no sharp edges from acidity or tannin. Soft and supple are similar, and stress gentle tannins. The texture comes from ripe grapes, malolactic fermentation, time in oak or bottle age. Merlot, Grenache and Chardonnay are typical. The opposite is angular or austere, and a wine that is too soft is flabby.",
  },
  {
    questions: [
      "Does my sense of taste change from day to day?",
      "why does wine taste off to me today",
      "does mood or music change how wine tastes",
      "why does the same wine taste different on different days",
    ],
    cueWords: "perception tired",
    answer:
      "Your perception varies a good deal. What you have just eaten or drunk, tiredness, a blocked sense of smell, mood, company and even lighting or music all change how a wine seems, as do its temperature and the glass. Coffee, mint and sweets are the usual culprits. Have some water and bread, and try again later. If everything tastes wrong for weeks, mention it to a doctor.",
  },
  {
    questions: [
      "Are women better wine tasters than men?",
      "does the sense of taste decline with age",
    ],
    cueWords: "gender older",
    answer:
      "On average, women do slightly better in tests of smell and are more often sensitive to bitterness, but individuals differ far more than the sexes do. Smell also fades gradually, mostly after 60, which can shift preferences towards bolder wines. Training, attention and memory matter more than raw sensitivity, which is why many respected tasters work well into old age.",
  },
  {
    questions: [
      "Why does wine make my mouth water or my jaw tingle?",
      "I get a twinge by my ears on the first sip",
    ],
    cueWords: "salivary glands",
    answer:
      "That is the wine's acidity. Sour tastes make the salivary glands, including the large ones just in front of your ears, release a sudden rush of saliva, which can give a brief twinge on the first sip. It is strongest with high-acid wines such as Riesling and Sauvignon Blanc, and passes as your mouth adjusts. See a doctor or dentist if there is lasting pain or swelling.",
  },
  {
    questions: [
      "Are darker wines heavier or better?",
      "does a deep colour mean more tannin or body",
    ],
    cueWords: "opaque pale",
    answer:
      "Deep colour often goes with fuller body and more tannin, since all come partly from thick grape skins and long maceration, as in Malbec, Syrah and Cabernet. But it is an unreliable guide: Nebbiolo is pale yet very tannic, Grenache is pale yet high in alcohol, and Dolcetto is dark yet soft. Colour says nothing about quality, and some of the greatest Pinot Noirs are almost transparent.",
  },
  {
    questions: [
      "How can I remember the wines I like?",
      "what is a good way to keep a wine journal",
    ],
    cueWords: "record forget log",
    answer:
      "Take a photo of the label and write a line or two straight away: the producer, grape, region and vintage, what it tasted like and whether you would buy it again. A simple rating is enough. In Corkwell, rate each bottle as you open it, and your notes and taste profile build up by themselves. Look back now and then for the grapes and regions that keep recurring.",
  },
  {
    questions: [
      "What is the difference between flavour and aroma?",
      "how much of taste is really smell",
    ],
    cueWords: "retronasal",
    answer:
      "Aroma is what you smell from the glass, and taste is what the tongue detects: sweet, sour, bitter, salty and savoury. Flavour is the two combined, along with texture. Most of it is really smell, because aroma compounds travel from your mouth up to your nose as you sip, which is called retronasal olfaction. That is why wine seems to taste of nothing when you hold your nose.",
  },
  {
    questions: [
      "What does food-friendly mean?",
      "what makes a good food wine",
      "which wines go with almost anything",
    ],
    cueWords: "versatile",
    answer:
      "A food-friendly wine has fresh acidity, moderate alcohol, gentle tannins and little oak, so it refreshes the palate without overpowering the dish. Acidity matters most, because it cuts through fat and stands up to sharp sauces. Sparkling wine, dry rosé, Riesling, Sauvignon Blanc, Pinot Noir, Gamay and Barbera are the most versatile. Some such wines seem a little tart by themselves.",
  },
];
