import type { Explanation } from "./types";

export const STORAGE_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "How should I store wine at home?",
      "best way to store wine",
      "where to keep wine without a cellar",
      "storing wine in a small apartment",
      "how to keep unopened bottles properly",
      "best place in the house to keep bottles",
      "I don't have a wine fridge or basement where should wine go",
      "I live in a flat with no cellar, where do I put my bottles",
      "what are the ideal storage conditions",
      "what is the best way to keep wine long term without special equipment",
      "I've accumulated about thirty bottles and have no special equipment. How should I keep them?",
      "where should I keep wine in my house",
      "how do I store wine without a wine fridge",
      "what are the basic rules of wine storage",
    ],
    cueWords: "apartment spot place house properly conditions basics",
    answer:
      "Keep wine somewhere cool, dark and steady, ideally 10-15°C (50-59°F), with cork-sealed bottles on their sides. Without a cellar, the floor of an interior closet, under a bed or under the stairs works well for a year or two. Avoid the kitchen, radiators, sunlight and vibration. For longer ageing, use a wine fridge or professional storage. Heat is the greatest enemy, and a consistent temperature matters more than a perfect one. Moderate humidity keeps corks sound.",
    detail: "Aim for about 70% humidity if you can, and keep bottles away from strong smells.",
  },
  {
    questions: [
      "What temperature should wine be stored at?",
      "ideal cellar temperature",
      "what should I set my wine fridge to",
      "best temperature for long term storage",
      "do reds and whites need different storage temperatures",
      "what temperature should my wine cooler be",
      "how cold should a wine cellar be",
      "is 55 degrees really necessary",
      "is 65 degrees too warm for a cellar",
      "What's the best temperature to keep bottles at over the long term?",
      "what is the ideal temperature for a wine cellar",
      "what temperature range is safe for storing wine",
    ],
    cueWords: "setting ideal thermostat",
    answer:
      "About 12-13°C (55°F) is ideal for storing every kind of wine, whether red, white or sparkling. Anything from 10 to 15°C (50-59°F) is fine, and a constant temperature matters more than the exact number. Above about 21°C (70°F) wine ages faster and less gracefully. Chill or warm each bottle to serving temperature when you need it. Keep the bottles in the dark too, with humidity of around 60-70%.",
    detail:
      "Heat cooks wine, and repeated fluctuations make it expand and contract, which can weaken the seal. Being a few degrees out is nothing to worry about.",
  },
  {
    questions: [
      "Why is wine stored on its side?",
      "should bottles be stored upright or lying down",
      "is it bad to store wine standing up",
      "how long can wine stay upright",
      "does wine need to lie horizontally",
      "should wine be kept lying down or standing",
      "why lay corked bottles flat",
      "is it bad to store bottles standing up",
      "how long can wine stay upright before the cork dries",
      "should wine be stored lying down or upright",
      "Does it matter whether I keep my bottles vertical or horizontal?",
      "why are bottles kept horizontally",
      "does the cork need to stay wet",
      "will wine spoil if it stands upright for months",
    ],
    cueWords: "horizontal rack position vertical laying",
    answer:
      "Lying a bottle on its side keeps the cork moist, so it is less likely to dry out, shrink and let air in. It only matters for natural corks and long storage: a few months upright does no harm. Screw caps, plastic corks and glass stoppers can be kept either way. Opened bottles, Sherry and Madeira should stand upright. High humidity slows the drying, but for anything that you will keep beyond a year, lying down is still the safer habit.",
    detail: "Air causes oxidation, which spoils the wine.",
  },
  {
    questions: [
      "Do screw-cap bottles need to lie down?",
      "store screw cap wine upright or on its side",
      "can screw top bottles stand up",
      "will screw caps leak lying down",
      "can twist offs and plastic corks be stored standing",
      "Is there any point laying down a bottle with a twist cap?",
    ],
    cueWords: "position synthetic",
    answer:
      "Screw-cap bottles can be stored upright or on their sides, because there is no cork to keep moist. Humidity doesn't matter either. They still need somewhere cool and dark. The one thing to avoid is a knock to the cap, since a dent on its rim can break the seal and let air in. Use whichever position suits your space.",
    detail: "The same goes for synthetic corks and glass stoppers, which can't dry out.",
  },
  {
    questions: [
      "What humidity does wine need?",
      "ideal cellar humidity",
      "is my cellar too damp or too dry",
      "does humidity matter for storage",
      "do I need a humidifier",
      "is dry desert air a problem for corks",
      "is my cellar too damp",
      "How important is moisture in the air where I keep my wine?",
      "does humidity matter for wine storage",
      "is 40 percent humidity too low for a cellar",
    ],
    cueWords: "humidifier percent arid",
    answer:
      "Aim for 50-80% humidity, with about 70% the traditional ideal. Very dry air can shrink corks over many years, while very damp air grows mould and ruins labels without hurting the wine. For bottles you will drink within five years it hardly matters. A bowl of water helps a dry cabinet, and plastic sleeves protect labels in a damp cellar. Keeping bottles on their sides protects the corks too, and screw caps are unaffected.",
    detail:
      "A dried-out cork lets oxygen in and wine evaporate. An inexpensive hygrometer will tell you where you stand.",
  },
  {
    questions: [
      "Can I keep unopened wine in the kitchen fridge?",
      "how long can unopened wine stay in the refrigerator",
      "is a regular fridge too cold for storing wine",
      "white wine has been in the fridge for months",
      "long term storage in a normal fridge",
      "unopened bottle has been in the fridge since last year",
      "is it bad to store wine in a regular refrigerator",
      "a sealed bottle has been in my refrigerator for a year, is it OK",
      "is a regular fridge bad for long term storage",
      "Is there any harm in leaving sealed bottles in my ordinary refrigerator for half a year?",
      "is it bad to keep wine in a regular refrigerator",
      "does long refrigeration ruin wine",
    ],
    cueWords: "months normal ordinary food harm",
    answer:
      "Unopened wine is fine in a kitchen fridge for a few weeks or a couple of months, but it is a poor long-term home. A kitchen fridge runs at about 4°C (39°F), cold enough to stall ageing, and its dry air can slowly dry out a cork. A bottle forgotten there is safe and usually tastes fine. In a very hot home, the fridge is still the better choice. Vibration from the motor doesn't help either. For longer, use a cool, dark cupboard or a wine fridge.",
    detail:
      "A dry cork shrinks and lets in oxygen, so low humidity is the main concern; screw caps aren't affected.",
  },
  {
    questions: [
      "Can chilled wine warm up and be chilled again?",
      "does rechilling ruin wine",
      "can I take wine out of the fridge and put it back on the rack",
      "cold wine went back to room temperature",
      "chilled champagne then let it get warm",
      "once wine has been chilled does it have to stay cold",
      "can refrigerated wine go back in the cupboard",
      "once a bottle has been refrigerated does it have to stay cold",
      "I chilled some Champagne for a party that was cancelled. Can it go back in the cupboard?",
      "does it hurt wine to go from cold to room temperature",
      "can wine go in and out of the fridge repeatedly",
      "can I unchill a bottle",
    ],
    cueWords: "rechill unchill again twice",
    answer:
      "Moving a bottle from the fridge to room temperature and back a few times does no noticeable harm, even to Champagne. Wine is damaged by real heat, above about 27°C (80°F), and by repeated large swings over months. Put the unopened bottle back somewhere cool and dark, and chill it again when you need it. A steady temperature is still best, so avoid making a habit of it.",
    detail:
      "The idea that rechilling ruins wine is a myth. Just don't let it sit anywhere hot or sunny in between.",
  },
  {
    questions: [
      "Is wine ruined after being left in a hot car?",
      "left a bottle in the trunk all day in summer",
      "wine got hot is it still ok",
      "how hot is too hot for wine",
      "how long can wine sit in the heat",
      "does heat ruin wine",
      "bottle sat in the sun or a hot car for hours",
      "I left a case in the trunk on a summer day",
      "what happens if wine gets hot",
      "I forgot two bottles in my car all afternoon in 95 degree weather. Are they done for?",
      "how long can wine stay in a hot car",
      "at what temperature does wine get damaged",
      "my wine was exposed to 90 degree heat for a day",
    ],
    cueWords: "heat hours sun baked parked exposure warm damage",
    answer:
      "Heat above about 30°C (86°F) can cook wine within hours, and a parked car gets far hotter. Look for a pushed-up cork or sticky leaks. Cool the bottle, open it soon and taste: heat damage shows as stewed, jammy or flat fruit. It is safe to drink either way, but don't keep it for ageing. Next time, carry it in the air-conditioned cabin or a cool box.",
    detail:
      "Damage depends on how hot it got and for how long, and it can't be reversed. Heat also expands the wine, which can break the seal and cause oxidation.",
  },
  {
    questions: [
      "Can I store wine at room temperature?",
      "is 70 degrees too warm to store wine",
      "how long does wine keep in a warm room",
      "my house is 22 degrees will wine spoil",
      "will a heatwave hurt my wine",
      "is it ok to keep wine in a room that is always warm",
      "my house is about 72 degrees, will my wine be OK",
      "will a heat wave hurt my bottles",
      "Is it OK to keep my wine on a rack in the dining room at normal house temperature?",
      "is 70 or 75 degrees too warm to store wine",
      "how long will wine last at room temperature unopened",
    ],
    cueWords: "living room warm",
    answer:
      "Wine keeps at room temperature for several months and usually up to a year, if the room stays near 20-22°C (68-72°F) and the bottles are out of the sun. Warmth speeds ageing and dulls fruit, and weeks above 26°C (79°F) do real damage. In a heatwave, move your best bottles to the fridge or the lowest, most shaded cupboard. The ideal for long ageing is about 13°C (55°F).",
    detail:
      "A steady temperature matters most, so a dark interior closet beats a rack in the kitchen or living room.",
  },
  {
    questions: [
      "Do temperature swings damage wine?",
      "cellar temperature fluctuates between summer and winter",
      "how much temperature variation is ok",
      "does storage temperature need to be constant",
      "is it bad if the temperature goes up and down",
      "my cooler drifts up and down by a few degrees",
      "is a constant temperature more important than a cold one",
      "how much temperature fluctuation is OK",
      "How bad is it if my storage gets warmer by day and cooler at night?",
      "are temperature changes bad for wine",
    ],
    cueWords: "vary varies stable seasonal day night changes",
    answer:
      "Fast, repeated temperature swings can damage wine, but a slow seasonal drift between about 10 and 18°C (50-64°F) is harmless. Wine expands as it warms and contracts as it cools, which works the cork and can draw in air. Try to keep daily changes within 2-3°C. Closed boxes, insulation and a full rack all help hold the temperature steady.",
    detail:
      "That air causes oxidation and premature ageing, so a constant, slightly warm spot is better than one that fluctuates. A wine fridge that cycles by a few degrees is normal, as the liquid changes far less than the air.",
  },
  {
    questions: [
      "Does light damage wine?",
      "can wine sit in sunlight by a window",
      "what is lightstrike",
      "why are wine bottles green or dark",
      "are LED lights safe for a cellar",
      "why keep wine in the dark",
      "my wine rack gets direct sun",
      "is a rack near a sunny window a bad idea",
      "why should wine be kept in the dark",
      "Can sunshine or bright lights spoil wine in the bottle?",
      "does sunlight ruin wine",
      "are LED lights safe for a wine display",
    ],
    cueWords: "fluorescent bulb lamp",
    answer:
      "Sunlight and other ultraviolet (UV) light break down wine's aromas and can leave a smell of cabbage or wet wool, called lightstrike. That is why most bottles are green or amber. Rosé, white and sparkling wines in clear glass can suffer within hours. Store bottles in the dark, and use dim, warm LED lighting only when needed. Direct sun also heats the wine, ageing it prematurely.",
    detail:
      "Fluorescent tubes give off some UV too. A closet or a closed box is enough protection. Reds are better protected, by their tannins and pigments.",
  },
  {
    questions: [
      "Does vibration harm wine?",
      "storing wine next to the washing machine",
      "does shaking a bottle hurt the wine",
      "wine rack near speakers or a train line",
      "my rack is near a train line, speaker or washing machine",
      "Does the humming and shaking of a fridge affect wine?",
      "is vibration really bad for stored wine",
      "can I keep wine near the dryer",
      "Does moving bottles around harm them?",
      "is it ok to handle or rearrange stored wine",
      "can I stand a bottle up and lay it down again",
      "moving wine from rack to wine fridge",
    ],
    cueWords: "shake rumble hum floor stairs",
    answer:
      "Occasional vibration does no harm, though constant shaking over years may speed ageing and keeps sediment from settling. The evidence is much weaker than for heat or light. Keep long-term bottles off washing machines and fridges. If an old red has been shaken, stand it upright for a few days before opening it.",
    detail:
      "Picking bottles up or rearranging them is harmless too. Moving a bottle now and then is nothing to worry about; a steady, cool temperature matters far more.",
  },
  {
    questions: [
      "Can I store wine in the garage?",
      "is the attic or loft ok for wine",
      "keeping wine in a shed",
      "storing wine outside on the balcony in winter",
      "is an unheated garage OK over winter",
      "The only space I have is the garage. Is that a mistake?",
      "can wine be kept in an attic or shed",
    ],
    cueWords: "shed attic outside balcony",
    answer:
      "A garage, shed or attic is usually a bad place, because it gets too hot in summer and can freeze in winter. A few cool weeks are fine if it stays between about 4 and 18°C (39-64°F). An interior closet is safer. If you put a wine fridge in the garage, check that it is rated for those temperatures. Those temperature swings age wine early and can push out corks.",
    detail:
      "Wine needs a steady, cool temperature, ideally about 13°C (55°F), and fumes and vibration don't help.",
  },
  {
    questions: [
      "Is a basement good for storing wine?",
      "what is a passive cellar",
      "unfinished basement wine storage",
      "can I keep wine in a crawl space",
      "my basement stays around 65 degrees all year, is that good enough",
      "Can I just use a corner of my basement for wine?",
    ],
    cueWords: "crawl space unfinished furnace",
    answer:
      "A basement is often the best place in the house, because the ground keeps it cool, dark and steady. A cellar that needs no cooling unit is called passive. Choose a corner away from the boiler and hot pipes, raise boxes off the floor, and track the temperature: a slow drift within 10-18°C (50-64°F) is fine. Keep cork-sealed bottles on their sides, and away from paint and solvents.",
    detail: "At the warm end of that range, wine simply matures a little faster.",
  },
  {
    questions: [
      "Can I keep wine in the kitchen?",
      "is it ok to store wine on top of the fridge",
      "wine rack next to the oven",
      "bottles near a radiator",
      "is a rack above the fridge or stove bad for wine",
      "is a rack on top of the refrigerator or next to the oven OK",
      "my bottles have been next to a radiator or heater",
      "is the kitchen counter a bad place for wine",
    ],
    cueWords: "counter above radiator",
    answer:
      "The kitchen is suitable only for bottles you will drink within a few weeks. The kitchen is usually the warmest, brightest room, and the top of the fridge adds heat and vibration. Spots beside an oven, dishwasher or radiator are just as bad. Keep a few everyday bottles in a low cupboard, and put the rest somewhere cool and dark. Heat and temperature swings cook wine and age it early.",
    detail:
      "The bottles that have been there are still safe, so taste one for stewed or flat fruit. A closet or a wine fridge is a better home.",
  },
  {
    questions: [
      "Do I need a wine fridge?",
      "is a wine cooler worth buying",
      "difference between a wine fridge and a regular fridge",
      "are wine cabinets necessary",
      "is a wine fridge worth it for a few bottles",
      "how is a wine cooler different from a normal refrigerator",
      "is a wine fridge worth the money",
      "Should I invest in a wine refrigerator or is a cupboard good enough?",
    ],
    cueWords: "regular",
    answer:
      "You need one only if you keep bottles for more than a year or two, or your home is often above 24°C (75°F). A wine fridge holds a steady 12-13°C (55°F) with moderate humidity and little vibration, while a kitchen fridge is much colder and drier. For wine you drink within months, a cool cupboard is enough.",
    detail:
      "That dry air can shrink corks over many months. A wine cooler also holds bottles on their sides, away from light and food odours, and keeps them close to serving temperature. A cool, dark basement does the same job for free.",
  },
  {
    questions: [
      "How do I choose a wine fridge?",
      "single zone or dual zone wine fridge",
      "what size wine cooler should I get",
      "compressor vs thermoelectric cooler",
      "do I need dual zone",
      "is thermoelectric or compressor better",
    ],
    cueWords: "buying size brand",
    answer:
      "Buy about half as much capacity again as you think you need, since quoted figures assume slim Bordeaux bottles. One zone at 12°C (54°F) stores everything; a second zone just keeps whites ready to pour. Compressor models cope with warm rooms, while thermoelectric ones are quiet but weak. Look for sliding shelves, a UV-filtering door and the right ventilation for built-in use.",
    detail:
      "Dual zone is a convenience for serving, since a single zone stores reds and whites equally well.",
  },
  {
    questions: [
      "My wine fridge lost power. Is the wine ruined?",
      "power outage wine cellar",
      "cooling unit broke for a few days",
      "wine cooler stopped working",
      "the air conditioning broke while we were away and the house got hot",
      "my cellar cooling unit failed for a week",
      "My wine cooler died while I was on vacation. Are the bottles spoiled?",
      "will a power outage damage my wine",
      "my cellar got warm for a few days",
    ],
    cueWords: "outage cut ac died unplugged",
    answer:
      "The wine is almost certainly fine. A few days, or even weeks, at normal room temperature does no noticeable harm, and a full cabinet warms slowly if you keep the door shut. Worry only if it passed about 27°C (80°F) for long. Check for raised corks or leaks, and drink any such bottles first.",
    detail:
      "Sustained heat cooks wine, giving stewed, flat flavours, so open one bottle and taste it to be sure. A single gradual rise in temperature is far less harmful than repeated swings, and at worst ages the wine a little faster.",
  },
  {
    questions: [
      "How do I build a wine cellar?",
      "convert a closet into a wine cellar",
      "what does a home wine room need",
      "cellar insulation and vapour barrier",
      "how do I convert a closet or spare room into a cellar",
    ],
    cueWords: "diy insulation",
    answer:
      "Start with the coolest, darkest space you have, then insulate the walls, ceiling and door and fit a vapour barrier on the warm side. Add a purpose-made cooling unit sized for the room and set it to 13°C (55°F); household air conditioning is too drying. Use LED lights, a moisture-proof floor and more racking than you expect to need.",
    detail: "Aim for 50-70% humidity and a well-sealed door.",
  },
  {
    questions: [
      "How should I organise my wine collection?",
      "best way to arrange bottles in a cellar",
      "how to keep track of my wine",
      "cellar inventory tips",
      "how do I keep track of my bottles",
    ],
    cueWords: "inventory arrange sort",
    answer:
      "Organise by when you will drink it: ready bottles within easy reach, long-term ones low down and out of the way. Within that, group by style or region. Give each rack or shelf a name and record it as a place in Corkwell, so that you can find a bottle without disturbing the rest. Check the count once a year.",
  },
  {
    questions: [
      "What kind of wine rack is best?",
      "wood or metal wine racks",
      "can I store wine in cardboard boxes",
      "can I stack bottles on top of each other",
      "can I keep wine in cardboard boxes",
    ],
    cueWords: "wood metal shelving",
    answer:
      "Any sturdy rack that holds bottles level is fine; where it stands matters far more than what it is made of. Wood is kind to labels, metal copes with damp, and bins hold the most. Cardboard boxes on their sides work in a dry room but collapse in a damp one. Fix tall racks to the wall.",
    detail: "The aim is to keep corks moist and bottles cool, dark and still.",
  },
  {
    questions: [
      "Is professional wine storage worth it?",
      "off site wine storage cost",
      "should I rent a wine locker",
      "can I keep wine in a self storage unit",
      "should I pay a company to store my wine",
      "should I rent an off site wine locker",
    ],
    cueWords: "warehouse facility",
    answer:
      "Professional storage is worth it for valuable bottles that you will keep over five years or may sell. Expect roughly £12-20 or $20-40 a case each year for steady temperature, security and a storage record that buyers trust. Check that cases are labelled as yours and insured at replacement value. Ordinary self-storage units usually get too hot.",
    detail: "Choose a climate-controlled facility with backup power.",
  },
  {
    questions: [
      "Can wine get too cold in storage?",
      "is cold weather bad for wine",
      "left wine in the car overnight in winter",
      "minimum temperature for storing wine",
      "is it ok if wine is stored near or below zero",
      "at what temperature does wine freeze",
      "I left wine in the car on a freezing night",
      "A case sat on my porch in below freezing weather. Has it been harmed?",
      "can wine be stored too cold",
      "is near freezing temperature bad for wine",
    ],
    cueWords: "winter snow outside",
    answer:
      "Cold does little harm unless the wine freezes, at around -5 to -7°C (about 20°F). Above that it only slows ageing and may leave harmless tartrate crystals. Freezing expands the wine and can push out the cork or crack the glass. Let a very cold bottle warm gradually, and check the seal before storing it again. Avoid repeated swings between cold and warm.",
    detail:
      "Alcohol is what lowers its freezing point below that of water. Wine that has frozen is still safe to drink once thawed, but open it soon in case air got in.",
  },
  {
    questions: [
      "How should I store Champagne?",
      "should sparkling wine be stored upright or on its side",
      "can I keep champagne in the fridge for months",
      "best way to store prosecco",
      "should sparkling wine be stored upright or lying down",
      "can Champagne live in the fridge for years",
      "What's the right way to keep Champagne until a special occasion?",
      "should Champagne be kept in the refrigerator",
    ],
    cueWords: "bubbly unopened",
    answer:
      "Store Champagne somewhere cool, dark and steady, at about 10-13°C (50-55°F). Upright or lying down both work, since the pressure keeps the cork humid. It is especially sensitive to light, so leave it in its box. Move it to the fridge a few hours or days before serving; many months there can dry the cork and dull the wine. Drink non-vintage within about three to five years.",
    detail:
      "Avoid heat and vibration too. For many years of ageing, most people lay bottles on their sides.",
  },
  {
    questions: [
      "Should wine be stored upside down?",
      "bottles neck down in the case",
      "tilted wine rack",
      "is it OK to keep bottles neck down",
    ],
    cueWords: "inverted angle tilt",
    answer:
      "There is no need to store wine upside down: level on its side is best. Neck-down storage keeps the cork wet and is harmless for young wine in a shipping case, but over the years sediment collects on the cork and ends up in your first glass. A slight tilt with the neck up is fine if wine still touches the cork.",
    detail: "Screw-cap bottles can be stored in any position.",
  },
  {
    questions: [
      "Should I turn bottles in storage?",
      "do I need to rotate my wine bottles",
      "quarter turn wine in the rack",
      "should stored wine be moved regularly",
      "do I need to rotate my bottles every so often",
      "My uncle gives each bottle a quarter turn every month. Should I?",
      "should wine bottles be rotated",
    ],
    cueWords: "quarter turn spin",
    answer:
      "Leave stored bottles still. Turning does nothing for the cork and only stirs up the sediment that you want to settle along one side. The idea comes from riddling, a step in making Champagne that is finished long before it is sold. Store bottles label up, so that you can read them without moving them. A wine lying on its side keeps its cork wet without any help.",
    detail:
      "That bottles need turning is a myth. Only stand a bottle up a day or two before you open it.",
  },
  {
    questions: [
      "Can smells get into stored wine?",
      "storing wine near paint or chemicals",
      "can odours pass through a cork",
      "musty cellar smell affect wine",
      "can odours pass through the cork",
    ],
    cueWords: "paint onions fumes",
    answer:
      "Smells rarely get into sealed wine, but strong fumes can taint a cork and the lip of the bottle over a long time. A sound cork or screw cap keeps out ordinary household and cellar smells. To be safe, keep paint, petrol, solvents, mothballs and chlorine bleach out of the wine store, and wipe the neck before pouring.",
    detail: "Good ventilation prevents musty odours too.",
  },
  {
    questions: [
      "How do I protect wine labels?",
      "labels getting mouldy in the cellar",
      "labels peeling from damp",
      "does a damaged or stained label matter",
      "the labels are going mouldy in my cellar",
    ],
    cueWords: "damp torn scuffed",
    answer:
      "Wrap each bottle in cling film or a plastic sleeve, which keeps damp, mould and rack scuffs off the label. A stained label says nothing bad about the wine and often points to a properly humid cellar, but it can cut resale value by 10% or more. Keep humidity below about 75% and never reglue a valuable label. To judge the wine itself, look at the fill level and the cork, and check for leaks.",
    detail: "Mould on the outside of a bottle is harmless, and can be wiped off.",
  },
  {
    questions: [
      "Why is there water in my wine fridge?",
      "condensation inside wine cooler",
      "mould in my wine fridge",
      "ice on the back of the wine cabinet",
      "puddle of water in the bottom of the cooler",
      "my wine cooler has condensation or mould inside",
    ],
    cueWords: "puddle ice",
    answer:
      "Condensation forms when warm, humid air gets in, usually through a worn door seal, frequent opening or a blocked drain hole. It won't hurt the wine but can spoil labels. Clear the drain, check the seal, keep bottles off the back wall and wipe the inside with baking soda and water. Avoid chlorine bleach near corks.",
  },
  {
    questions: [
      "Should I insure my wine?",
      "does home insurance cover a wine collection",
      "wine collection insurance cost",
      "insuring a cellar",
      "does homeowners insurance cover my collection",
    ],
    cueWords: "policy",
    answer:
      "Consider insurance once your collection is worth more than you could comfortably replace. Home policies often limit wine and exclude breakage or cooling failure. Specialist cover typically costs around 0.4-0.8% of the value each year. Keep receipts, photos and an up-to-date list, and have fine bottles revalued every two or three years.",
    detail: "Ask your insurer about a rider or a separate wine policy, and keep an inventory.",
  },
  {
    questions: [
      "Is wine safe after a flood or fire?",
      "cellar flooded bottles under water",
      "wine survived a house fire",
      "flood water touched my bottles",
      "my bottles were under water",
    ],
    cueWords: "hurricane",
    answer:
      "Don't drink from bottles that were under flood water, since sewage and chemicals lodge under capsules and caps and can't be cleaned out reliably. After a fire, heat and fumes are the danger: discard anything scorched, leaking or with a raised cork. Photograph everything and speak to your insurer before throwing any away.",
  },
  {
    questions: [
      "Can reds and whites share one wine fridge?",
      "store red and white together at the same temperature",
      "single zone cooler setting for mixed wines",
      "what to set each zone of a dual zone fridge to",
      "what do I set a single zone cooler to for both red and white",
    ],
    cueWords: "dual together",
    answer:
      "Reds and whites age at the same temperature, so set a single-zone fridge to about 12°C (54°F) and store everything together. Give whites 20-30 minutes in the kitchen fridge before serving, and let reds stand in the room for the same time. With two zones, use 7-10°C (45-50°F) for whites and sparkling, and 13-16°C (55-61°F) for reds.",
    detail:
      "Serving temperatures differ, but the ideal storage temperature, about 55°F, is the same for every wine.",
  },
  {
    questions: [
      "Can I use a mini fridge as a wine fridge?",
      "convert an old refrigerator for wine storage",
      "is a beer or beverage cooler ok for wine",
      "spare fridge with a thermostat controller",
      "will a beer or dorm fridge do for wine",
    ],
    cueWords: "beverage",
    answer:
      "An ordinary mini fridge works for the short term, though even its warmest setting is usually only 6-8°C (43-46°F) and the air is dry. A plug-in thermostat controller will hold it at 12°C (54°F) cheaply, and a dish of water adds humidity. That is good enough for a few years, especially for screw-cap bottles.",
    detail: "Its low humidity can dry out corks over time, and the compressor adds vibration.",
  },
  {
    questions: [
      "How do I store wine in a hot climate?",
      "keeping wine without air conditioning",
      "wine storage in the tropics",
      "my apartment gets very hot in summer",
      "going on vacation with the AC off",
      "I have no air conditioning and summers are very hot",
    ],
    cueWords: "tropical florida texas",
    answer:
      "Use refrigeration: if your home spends weeks above 26°C (79°F), a wine fridge or even the kitchen fridge is far better than any cupboard. Otherwise keep bottles on the floor of an interior closet, in polystyrene shipping boxes, and buy only a month's supply at a time. When you are away, leave the air conditioning at about 24°C (75°F).",
  },
  {
    questions: [
      "Is a closet a good place for wine?",
      "storing wine under the stairs",
      "can I keep wine under the bed",
      "wine in a pantry or wardrobe",
      "is under the stairs or under the bed OK",
    ],
    cueWords: "cupboard",
    answer:
      "An interior closet or the space under the stairs is usually the best spot in a home without a cellar, since it is dark and changes temperature slowly. Keep bottles low down, away from hot pipes, underfloor heating and sunny outside walls. At a steady 18-20°C (64-68°F), wine keeps well for two or three years.",
    detail: "Lay cork-sealed bottles on their sides, and check the temperature in summer.",
  },
  {
    questions: [
      "Should I keep wine in its box or tissue paper?",
      "leave bottles in the wooden case",
      "remove the paper wrapping before cellaring",
      "store wine in styrofoam shippers",
      "should I take bottles out of the wooden case",
    ],
    cueWords: "wrapping",
    answer:
      "Leave it packed if you can. Boxes block light and slow temperature changes, and an unopened original wooden case adds resale value. Tissue paper protects labels in a dry place, but can stick to them and grow mould in a damp cellar, so remove it there. Lay the case so that the bottles are on their sides.",
  },
  {
    questions: [
      "Does unopened white wine need refrigerating?",
      "should I store white wine in the fridge or on the rack",
      "can unopened rose be kept out of the fridge",
      "does sealed prosecco need to stay cold",
      "do sealed whites have to be kept cold",
    ],
    cueWords: "unopened",
    answer:
      "Unopened white, rosé and sparkling wines are stored just like reds, somewhere cool and dark, and only need chilling a few hours before you serve them. Keeping one or two in the fridge for a few weeks is convenient and harmless. Low-sulphite natural wines are the exception, and are best kept below 15°C (59°F).",
    detail: "Months in a kitchen fridge can dry out a cork.",
  },
  {
    questions: [
      "How do I monitor my cellar?",
      "thermometer and hygrometer for wine storage",
      "wine fridge display is not accurate",
      "top shelf is warmer than the bottom",
      "how do I measure cellar temperature and humidity",
    ],
    cueWords: "sensor hygrometer",
    answer:
      "Use an inexpensive digital thermometer and hygrometer that records highs and lows, ideally with phone alerts. Air temperature swings by a few degrees as a cooler cycles, while the wine barely moves, so put the probe in a bottle of water for a true reading. Top shelves run 2-3°C warmer, so keep long-term bottles low.",
  },
  {
    questions: [
      "Can insects or mice damage stored wine?",
      "holes in my corks",
      "what is cork moth",
      "silverfish eating wine labels",
      "something is eating my corks",
    ],
    cueWords: "moth bugs",
    answer:
      "Pests can damage both corks and labels. Cork moth larvae tunnel into corks in damp cellars, leaving fine dust and eventually leaks, while silverfish, slugs and mice eat labels and cardboard. Intact capsules or wax protect the corks. Clear out old boxes, use traps rather than sprays near bottles, and drink any wine with a damaged cork soon.",
  },
  {
    questions: [
      "Should Port, Sherry and Madeira be stored upright?",
      "do fortified wines lie down",
      "storing bottles with a stopper cork",
      "should dessert wine be stored on its side",
      "should fortified wine lie down",
    ],
    cueWords: "position",
    answer:
      "Most fortified wines are best stored upright. Anything with a stopper cork, including Sherry, tawny and ruby Port, should stand upright, because those corks can leak; Madeira is traditionally kept upright too. Vintage Port, which has a long driven cork, should lie on its side, as should unfortified dessert wines such as Sauternes. Keep them all cool and dark.",
    detail: "Their high alcohol can also degrade a cork over time.",
  },
  {
    questions: [
      "Is wine on shop shelves stored badly?",
      "store keeps bottles upright under bright lights",
      "should I buy a dusty bottle from a warm shop",
      "old vintage in the clearance bin",
      "why do shops keep wine standing up",
      "how can I tell if a store has looked after its bottles",
    ],
    cueWords: "store display",
    answer:
      "A shop shelf is fine for wine that sells within a few months, even upright at room temperature. Be careful with older vintages in a warm shop, bottles from a sunny window, and clearance whites or rosés more than three years old. Check the level, the cork and the colour, and take a bottle from the back of the shelf.",
    detail: "A cork takes many months to dry out, so a quick turnover is what protects the wine.",
  },
  {
    questions: [
      "Does colder storage slow ageing?",
      "will wine age faster at 65 than 55 degrees",
      "does wine still mature in a wine fridge",
      "can I stop a wine ageing once it peaks",
      "does wine age faster when it is warmer",
      "does wine still age in the fridge",
    ],
    cueWords: "rate speed",
    answer:
      "Colder storage slows ageing. The reactions that age wine roughly double in speed with every 8-10°C of warmth, so a bottle at 18°C (65°F) matures noticeably sooner than one at 13°C (55°F). Wine still develops normally in a wine fridge. You can't halt ageing, but moving a mature bottle to about 8-10°C (46-50°F) will stretch its peak.",
    detail:
      "Slow ageing is thought to give more complexity, while heat gives dull, cooked flavours.",
  },
  {
    questions: [
      "My wine was stored badly for years. Can it be saved?",
      "bottles stood upright in a warm cupboard for years",
      "will moving wine to a cooler reverse the damage",
      "can I rehydrate a dried cork",
      "my bottles stood upright in a warm room for years",
    ],
    cueWords: "neglected poorly improperly",
    answer:
      "Damage from heat or air can't be reversed, but wine is often tougher than people expect. Move the bottles somewhere cool, check for low levels, leaks and raised corks, and open one of the lesser ones as a test. Laying them down won't restore a shrunken cork. Drink them soon rather than ageing them further.",
    detail:
      "Warmth ages wine early, and a dry cork lets it oxidise. It is safe either way, and tasting is the only test.",
  },
  {
    questions: [
      "How long can wine stay in a wine fridge?",
      "is a wine cooler good for long term ageing",
      "can I age wine for ten years in a wine cabinet",
      "wine fridge vs real cellar",
      "is a wine cooler OK for long term ageing",
    ],
    cueWords: "decades",
    answer:
      "Wine can stay in a wine fridge for its whole life: a good wine fridge at 12-13°C (55°F) matches a cellar, even over decades. For long ageing, choose a compressor model with little vibration and a solid or UV-filtering door, and check that humidity stays above 50%. It won't make an everyday wine age-worthy, only keep it fresh for longer.",
    detail: "Lay cork-sealed bottles on their sides.",
  },
  {
    questions: [
      "Can I keep food or beer in my wine fridge?",
      "can I store cheese or vegetables in a wine cooler",
      "is a wine fridge cold enough for soda",
      "can other things go in a wine cooler",
    ],
    cueWords: "milk meat chocolate cigars drinks",
    answer:
      "Sealed drinks are fine in a wine fridge, but perishable food isn't. A wine fridge runs at about 12°C (54°F), well above the 4°C (40°F) that meat, milk and leftovers need to stay safe. Ales, chocolate and water suit that temperature, though lager and soda will seem warm. Keep out cheese, onions and anything else with a strong odour, which can cling to corks and labels and encourage mould.",
  },
  {
    questions: [
      "Does an unplugged wine fridge still protect wine?",
      "can I use a broken wine cooler or old refrigerator for storage",
      "should I turn my wine fridge off in winter",
    ],
    cueWords: "insulated dead switch",
    answer:
      "An unplugged fridge is a dark, insulated box: it evens out daily temperature swings, but settles at the average temperature of the room. That is fine in a cool basement and no help in a hot garage. Without air circulation it can grow mould, so open it regularly. A working wine fridge is best left on all year, since it uses little power in a cool room and keeps the temperature constant.",
  },
  {
    questions: [
      "Where should reds and whites go in a wine fridge or cellar?",
      "which shelf is coldest",
      "do whites go at the top or bottom of the rack",
      "how should I arrange bottles in my wine cooler",
    ],
    cueWords: "arrange upper lower",
    answer:
      "Put sparkling and white wines at the bottom and reds at the top, because warm air rises and the upper shelves are usually 2-3°C warmer. Bottles for long ageing also belong low down and at the back, where the temperature is steadiest. Dual-zone fridges vary, so check the manual for which compartment is colder. Leave a little room for air to circulate, and keep bottles off the back wall.",
  },
  {
    questions: [
      "Can I store wine in a cellar with no cooling if it warms up in summer?",
      "my cellar goes from 50 in winter to 70 in summer",
      "is a gradual seasonal change harmful",
      "does my cellar need to be the same temperature all year",
    ],
    cueWords: "passive uncooled",
    answer:
      "A slow change from about 10°C (50°F) in winter to 20°C (68°F) in summer does little harm, and many old European cellars behave that way. Rapid daily fluctuations and real heat, above 24°C (75°F), are what damage wine. Your bottles will age somewhat faster than at a constant 13°C (55°F), so drink them early in their windows. Keep them near the floor, in closed boxes, and use a wine fridge for anything meant to last decades.",
  },
  {
    questions: [
      "Does altitude affect stored wine?",
      "will living in the mountains change how my wine ages",
      "does air pressure push corks out",
    ],
    cueWords: "elevation denver thin air",
    answer:
      "Altitude itself has no real effect on sealed wine, as the pressure difference is far too small to move a sound cork. Mountain air is often very dry, though, so keep bottles on their sides and add some humidity for long storage. Dry, thin air also dulls your sense of smell, which can make wine seem more tannic and less fruity. Sparkling wine foams more readily, so chill it well.",
  },
  {
    questions: ["Do airport X-rays harm wine?", "will security scanners damage a bottle"],
    cueWords: "radiation screening xray",
    answer:
      "Airport X-rays don't harm wine. The dose from a baggage scanner is tiny, far below anything that could alter flavour or ageing. The real risks of travel are breakage and heat, such as a suitcase left on hot tarmac or in a car. Pad each bottle well, and let older wines rest for a week or two so that the sediment settles.",
  },
  {
    questions: [
      "Is it OK to store wine at an angle?",
      "are tilted display racks bad for wine",
      "should the neck point up or down",
      "does the wine have to touch the cork on a sloping rack",
    ],
    cueWords: "slanted slope diagonal",
    answer:
      "A slight angle is fine, as long as the wine still touches the cork and keeps it moist. With the neck a little raised, sediment slides to the bottom of the bottle, which makes pouring easier. Steep display racks leave the cork dry, so use them only for bottles that you will drink within months. Avoid pointing the neck down for years, as sediment then cakes on the cork.",
  },
  {
    questions: [
      "Should I remove the foil before storing wine?",
      "can I cellar a bottle whose capsule is missing or torn",
      "does it matter if a bottle has no capsule",
    ],
    cueWords: "naked damaged capsule",
    answer:
      "Leave the foil on, but don't worry if it is torn or missing. The cork makes the seal; the capsule is mostly decorative and only keeps dust and insects off. Many wineries now omit it to save cost and waste, and their wine ages just as well. An intact capsule does matter for resale, since buyers treat a cut one as a sign of tampering.",
  },
  {
    questions: ["Should I dust or clean my stored bottles?", "is it OK to wipe dusty old bottles"],
    cueWords: "dirt cobwebs wash",
    answer:
      "Dust does no harm, so leave bottles undisturbed until you want them. Before opening, wipe the neck and lip with a damp cloth, holding the bottle steady so that the sediment stays put. Use only a dry cloth on the label, especially if you may sell it. Never use bleach or other chlorine cleaners in a cellar, because they can lead to the compound behind cork taint.",
  },
  {
    questions: [
      "How do I protect wine from earthquakes?",
      "how do I stop bottles falling off the rack",
    ],
    cueWords: "quake secure anchor",
    answer:
      "Bolt racks and wine fridges to wall studs, and choose racks deep enough to hold the whole bottle, ideally tilted slightly backwards. A lip, wire or cord across each row stops bottles from sliding out. Keep the most valuable ones near the floor in closed wooden or cardboard cases. Check your insurance too, since home policies often exclude earthquakes and breakage.",
  },
  {
    questions: [
      "Does wine need to rest after I carry it home from the shop?",
      "can I drink a bottle the same day I buy it",
      "do I need to wait before opening a wine I just bought",
    ],
    cueWords: "drive settle right away",
    answer:
      "A young wine can be opened the moment you get home, since a short trip does nothing to it. Just bring it to the right temperature. The exceptions are older reds and Vintage Port, whose sediment needs a day or more upright to settle, and sparkling wine, which should rest in the fridge for a few hours so that it doesn't gush.",
  },
  {
    questions: [
      "Can I use an air conditioner to cool a wine cellar?",
      "will a window AC unit work for my wine room",
    ],
    cueWords: "cooling unit split",
    answer:
      "An ordinary air conditioner is a compromise. Most won't cool below about 16-18°C (60-65°F), and they strip humidity from the air, which can dry corks over the years. That is still much better than a hot room, and fine for wine that you will drink within five years or so. For long ageing, use a purpose-made cellar cooling unit, which holds 13°C (55°F) and 50-70% humidity in an insulated room.",
  },
  {
    questions: ["Can I keep wine on a boat or in a camper van?", "how do I store wine in an RV"],
    cueWords: "caravan yacht motorhome",
    answer:
      "Wine is fine on a boat or in a van for a few weeks. Heat is a greater danger than motion, so stow it low down and in the dark, below the waterline on a boat, and never leave it in a closed vehicle in summer. Take young wines without sediment, padded against knocks. Boxes, cans and screw caps are the most practical.",
  },
  {
    questions: [
      "Is heat-damaged wine safe to drink?",
      "will wine that got hot make me ill",
      "can I still drink wine that got cooked",
    ],
    cueWords: "cooked baked harmful",
    answer:
      "Heat-damaged wine is safe to drink; only the flavour suffers. It may taste stewed, flat or sour, with a brownish colour, and if the cork was pushed out it will oxidise too. The alcohol and acidity still keep harmful bacteria away. Cool the bottle and taste it. If it is acceptable, drink it soon, and if it is only dull, use it in a stew or sangria.",
  },
  {
    questions: [
      "Can I put a bottle back in the cellar after standing it up or taking it out?",
      "I brought a bottle to a dinner and we didn't open it, can I keep ageing it",
    ],
    cueWords: "return unopened",
    answer:
      "An unopened bottle can go straight back into storage. A few hours or days at room temperature, upright or in the fridge, won't affect its ageing. Lay it on its side again, and let any sediment resettle for a few days before you open it. Only real heat is a concern, so check for a raised cork or seepage if it sat in a warm car.",
  },
  {
    questions: [
      "Should labels face up or down in the rack?",
      "which way round should I lay my bottles",
    ],
    cueWords: "orientation",
    answer:
      "Store bottles with the label facing up. You can then identify them without moving them, the label is less likely to be scuffed by the rack, and any sediment settles along the opposite side, so you know where it is when you come to decant. It makes no difference to how the wine ages. What matters is that the bottles lie still, somewhere cool and dark, with the corks kept moist.",
  },
  {
    questions: [
      "Can wine sit in an ice bucket or cooler for days?",
      "my unopened bottles were left in melted ice after a party",
    ],
    cueWords: "soaked submerged",
    answer:
      "Sealed bottles come to no harm from a few days in ice or clean, cold water. The wine won't freeze, and the closure keeps water out, although the labels may float off. Dry the bottles, especially under the foil, and put them back somewhere cool and dark; warming up again is fine. The only real risk is a cooler left in the sun, where the water can get hot enough to cook the wine.",
  },
  {
    questions: [
      "Do reds and whites need different storage?",
      "is white wine more sensitive to heat than red",
      "can all my wines be stored together",
    ],
    cueWords: "separately fragile",
    answer:
      "All wines store best in the same conditions: cool, dark and steady, at about 13°C (55°F). Only their serving temperatures differ, so chill whites and let reds warm a little just before pouring. Whites, rosés, sparkling wines and old or low-sulphite bottles are the first to suffer from heat and light, because they have little tannin to protect them, so give them the coolest, darkest spot.",
  },
  {
    questions: [
      "How long does it take for a cork to dry out?",
      "can I rehydrate a dry cork by laying the bottle down",
    ],
    cueWords: "shrink months",
    answer:
      "A cork dries out slowly, over many months or years, and faster in warm, dry air or a kitchen fridge. A few weeks or months upright does no harm, since the air inside the bottle is humid. Once a cork has shrunk and let in oxygen, laying the bottle down won't undo the oxidation. Check for a low level or leaks, and open such bottles soon, with a two-pronged opener in case the cork crumbles.",
  },
  {
    questions: [
      "How do I carry wine on a road trip?",
      "how do I keep bottles cool in the car while touring wineries",
    ],
    cueWords: "travel cooler",
    answer:
      "Keep wine in an insulated cooler or polystyrene shipper with an ice pack, in the air-conditioned cabin rather than the boot or trunk. Heat is the danger: a parked car can cook wine within an hour or two, so park in the shade and take the bottles indoors overnight, in freezing weather too. Opened bottles must usually be resealed and carried in the trunk, because of open-container laws.",
  },
];
