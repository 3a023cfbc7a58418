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
    ],
    answer:
      "Keep wine somewhere cool, dark and steady, ideally 10-15°C (50-59°F), with cork-sealed bottles on their sides. Without a cellar, the floor of an interior closet, under a bed or under the stairs works well for a year or two. Avoid the kitchen, radiators, sunlight and vibration. For longer ageing, use a wine fridge or professional storage. Heat is the greatest enemy, and a consistent temperature matters more than a perfect one. Moderate humidity keeps corks sound.",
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
    ],
    answer:
      "About 12-13°C (55°F) is ideal for storing every kind of wine, whether red, white or sparkling. Anything from 10 to 15°C (50-59°F) is fine, and a constant temperature matters more than the exact number. Above about 21°C (70°F) wine ages faster and less gracefully. Chill or warm each bottle to serving temperature when you need it. Keep the bottles in the dark too, with humidity of around 60-70%.",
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
    ],
    answer:
      "Lying a bottle on its side keeps the cork moist, so it is less likely to dry out, shrink and let air in. It only matters for natural corks and long storage: a few months upright does no harm. Screw caps, plastic corks and glass stoppers can be kept either way. Opened bottles, Sherry and Madeira should stand upright. High humidity slows the drying, but for anything that you will keep beyond a year, lying down is still the safer habit.",
  },
  {
    questions: [
      "Do screw-cap bottles need to lie down?",
      "store screw cap wine upright or on its side",
      "can screw top bottles stand up",
      "will screw caps leak lying down",
    ],
    answer:
      "Screw-cap bottles can be stored upright or on their sides, because there is no cork to keep moist. Humidity doesn't matter either. They still need somewhere cool and dark. The one thing to avoid is a knock to the cap, since a dent on its rim can break the seal and let air in. Use whichever position suits your space.",
  },
  {
    questions: [
      "What humidity does wine need?",
      "ideal cellar humidity",
      "is my cellar too damp or too dry",
      "does humidity matter for storage",
      "do I need a humidifier",
    ],
    answer:
      "Aim for 50-80% humidity, with about 70% the traditional ideal. Very dry air can shrink corks over many years, while very damp air grows mould and ruins labels without hurting the wine. For bottles you will drink within five years it hardly matters. A bowl of water helps a dry cabinet, and plastic sleeves protect labels in a damp cellar. Keeping bottles on their sides protects the corks too, and screw caps are unaffected.",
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
    ],
    answer:
      "Unopened wine is fine in a kitchen fridge for a few weeks or a couple of months, but it is a poor long-term home. A kitchen fridge runs at about 4°C (39°F), cold enough to stall ageing, and its dry air can slowly dry out a cork. A bottle forgotten there is safe and usually tastes fine. In a very hot home, the fridge is still the better choice. Vibration from the motor doesn't help either. For longer, use a cool, dark cupboard or a wine fridge.",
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
    ],
    answer:
      "Moving a bottle from the fridge to room temperature and back a few times does no noticeable harm, even to Champagne. Wine is damaged by real heat, above about 27°C (80°F), and by repeated large swings over months. Put the unopened bottle back somewhere cool and dark, and chill it again when you need it. A steady temperature is still best, so avoid making a habit of it.",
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
    ],
    answer:
      "Heat above about 30°C (86°F) can cook wine within hours, and a parked car gets far hotter. Look for a pushed-up cork or sticky leaks. Cool the bottle, open it soon and taste: heat damage shows as stewed, jammy or flat fruit. It is safe to drink either way, but don't keep it for ageing. Next time, carry it in the air-conditioned cabin or a cool box.",
  },
  {
    questions: [
      "Can I store wine at room temperature?",
      "is 70 degrees too warm to store wine",
      "how long does wine keep in a warm room",
      "my house is 22 degrees will wine spoil",
      "will a heatwave hurt my wine",
      "is it ok to keep wine in a room that is always warm",
    ],
    answer:
      "Wine keeps at room temperature for several months and usually up to a year, if the room stays near 20-22°C (68-72°F) and the bottles are out of the sun. Warmth speeds ageing and dulls fruit, and weeks above 26°C (79°F) do real damage. In a heatwave, move your best bottles to the fridge or the lowest, most shaded cupboard. The ideal for long ageing is about 13°C (55°F).",
  },
  {
    questions: [
      "Do temperature swings damage wine?",
      "cellar temperature fluctuates between summer and winter",
      "how much temperature variation is ok",
      "does storage temperature need to be constant",
      "is it bad if the temperature goes up and down",
    ],
    answer:
      "Fast, repeated temperature swings can damage wine, but a slow seasonal drift between about 10 and 18°C (50-64°F) is harmless. Wine expands as it warms and contracts as it cools, which works the cork and can draw in air. Try to keep daily changes within 2-3°C. Closed boxes, insulation and a full rack all help hold the temperature steady.",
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
    ],
    answer:
      "Sunlight and other ultraviolet (UV) light break down wine's aromas and can leave a smell of cabbage or wet wool, called lightstrike. That is why most bottles are green or amber. Rosé, white and sparkling wines in clear glass can suffer within hours. Store bottles in the dark, and use dim, warm LED lighting only when needed. Direct sun also heats the wine, ageing it prematurely.",
  },
  {
    questions: [
      "Does vibration harm wine?",
      "storing wine next to the washing machine",
      "does shaking a bottle hurt the wine",
      "wine rack near speakers or a train line",
    ],
    answer:
      "Occasional vibration does no harm, though constant shaking over years may speed ageing and keeps sediment from settling. The evidence is much weaker than for heat or light. Keep long-term bottles off washing machines and fridges. If an old red has been shaken, stand it upright for a few days before opening it.",
  },
  {
    questions: [
      "Can I store wine in the garage?",
      "is the attic or loft ok for wine",
      "keeping wine in a shed",
      "storing wine outside on the balcony in winter",
    ],
    answer:
      "A garage, shed or attic is usually a bad place, because it gets too hot in summer and can freeze in winter. A few cool weeks are fine if it stays between about 4 and 18°C (39-64°F). An interior closet is safer. If you put a wine fridge in the garage, check that it is rated for those temperatures. Those temperature swings age wine early and can push out corks.",
  },
  {
    questions: [
      "Is a basement good for storing wine?",
      "what is a passive cellar",
      "unfinished basement wine storage",
      "can I keep wine in a crawl space",
    ],
    answer:
      "A basement is often the best place in the house, because the ground keeps it cool, dark and steady. A cellar that needs no cooling unit is called passive. Choose a corner away from the boiler and hot pipes, raise boxes off the floor, and track the temperature: a slow drift within 10-18°C (50-64°F) is fine. Keep cork-sealed bottles on their sides, and away from paint and solvents.",
  },
  {
    questions: [
      "Can I keep wine in the kitchen?",
      "is it ok to store wine on top of the fridge",
      "wine rack next to the oven",
      "bottles near a radiator",
      "is a rack above the fridge or stove bad for wine",
    ],
    answer:
      "The kitchen is suitable only for bottles you will drink within a few weeks. The kitchen is usually the warmest, brightest room, and the top of the fridge adds heat and vibration. Spots beside an oven, dishwasher or radiator are just as bad. Keep a few everyday bottles in a low cupboard, and put the rest somewhere cool and dark. Heat and temperature swings cook wine and age it early.",
  },
  {
    questions: [
      "Do I need a wine fridge?",
      "is a wine cooler worth buying",
      "difference between a wine fridge and a regular fridge",
      "are wine cabinets necessary",
      "is a wine fridge worth it for a few bottles",
    ],
    answer:
      "You need one only if you keep bottles for more than a year or two, or your home is often above 24°C (75°F). A wine fridge holds a steady 12-13°C (55°F) with moderate humidity and little vibration, while a kitchen fridge is much colder and drier. For wine you drink within months, a cool cupboard is enough.",
  },
  {
    questions: [
      "How do I choose a wine fridge?",
      "single zone or dual zone wine fridge",
      "what size wine cooler should I get",
      "compressor vs thermoelectric cooler",
    ],
    answer:
      "Buy about half as much capacity again as you think you need, since quoted figures assume slim Bordeaux bottles. One zone at 12°C (54°F) stores everything; a second zone just keeps whites ready to pour. Compressor models cope with warm rooms, while thermoelectric ones are quiet but weak. Look for sliding shelves, a UV-filtering door and the right ventilation for built-in use.",
  },
  {
    questions: [
      "My wine fridge lost power. Is the wine ruined?",
      "power outage wine cellar",
      "cooling unit broke for a few days",
      "wine cooler stopped working",
    ],
    answer:
      "The wine is almost certainly fine. A few days, or even weeks, at normal room temperature does no noticeable harm, and a full cabinet warms slowly if you keep the door shut. Worry only if it passed about 27°C (80°F) for long. Check for raised corks or leaks, and drink any such bottles first.",
  },
  {
    questions: [
      "How do I build a wine cellar?",
      "convert a closet into a wine cellar",
      "what does a home wine room need",
      "cellar insulation and vapour barrier",
    ],
    answer:
      "Start with the coolest, darkest space you have, then insulate the walls, ceiling and door and fit a vapour barrier on the warm side. Add a purpose-made cooling unit sized for the room and set it to 13°C (55°F); household air conditioning is too drying. Use LED lights, a moisture-proof floor and more racking than you expect to need.",
  },
  {
    questions: [
      "How should I organise my wine collection?",
      "best way to arrange bottles in a cellar",
      "how to keep track of my wine",
      "cellar inventory tips",
    ],
    answer:
      "Organise by when you will drink it: ready bottles within easy reach, long-term ones low down and out of the way. Within that, group by style or region. Give each rack or shelf a name and record it as a place in Corkwell, so that you can find a bottle without disturbing the rest. Check the count once a year.",
  },
  {
    questions: [
      "What kind of wine rack is best?",
      "wood or metal wine racks",
      "can I store wine in cardboard boxes",
      "can I stack bottles on top of each other",
    ],
    answer:
      "Any sturdy rack that holds bottles level is fine; where it stands matters far more than what it is made of. Wood is kind to labels, metal copes with damp, and bins hold the most. Cardboard boxes on their sides work in a dry room but collapse in a damp one. Fix tall racks to the wall.",
  },
  {
    questions: [
      "Is professional wine storage worth it?",
      "off site wine storage cost",
      "should I rent a wine locker",
      "can I keep wine in a self storage unit",
      "should I pay a company to store my wine",
    ],
    answer:
      "Professional storage is worth it for valuable bottles that you will keep over five years or may sell. Expect roughly £12-20 or $20-40 a case each year for steady temperature, security and a storage record that buyers trust. Check that cases are labelled as yours and insured at replacement value. Ordinary self-storage units usually get too hot.",
  },
  {
    questions: [
      "Can wine get too cold in storage?",
      "is cold weather bad for wine",
      "left wine in the car overnight in winter",
      "minimum temperature for storing wine",
      "is it ok if wine is stored near or below zero",
    ],
    answer:
      "Cold does little harm unless the wine freezes, at around -5 to -7°C (about 20°F). Above that it only slows ageing and may leave harmless tartrate crystals. Freezing expands the wine and can push out the cork or crack the glass. Let a very cold bottle warm gradually, and check the seal before storing it again. Avoid repeated swings between cold and warm.",
  },
  {
    questions: [
      "How should I store Champagne?",
      "should sparkling wine be stored upright or on its side",
      "can I keep champagne in the fridge for months",
      "best way to store prosecco",
    ],
    answer:
      "Store Champagne somewhere cool, dark and steady, at about 10-13°C (50-55°F). Upright or lying down both work, since the pressure keeps the cork humid. It is especially sensitive to light, so leave it in its box. Move it to the fridge a few hours or days before serving; many months there can dry the cork and dull the wine. Drink non-vintage within about three to five years.",
  },
  {
    questions: [
      "Should wine be stored upside down?",
      "bottles neck down in the case",
      "is it ok to store wine at an angle",
      "tilted wine rack",
    ],
    answer:
      "There is no need to store wine upside down: level on its side is best. Neck-down storage keeps the cork wet and is harmless for young wine in a shipping case, but over the years sediment collects on the cork and ends up in your first glass. A slight tilt with the neck up is fine if wine still touches the cork.",
  },
  {
    questions: [
      "Should I turn bottles in storage?",
      "do I need to rotate my wine bottles",
      "quarter turn wine in the rack",
      "should stored wine be moved regularly",
    ],
    answer:
      "Leave stored bottles still. Turning does nothing for the cork and only stirs up the sediment that you want to settle along one side. The idea comes from riddling, a step in making Champagne that is finished long before it is sold. Store bottles label up, so that you can read them without moving them. A wine lying on its side keeps its cork wet without any help.",
  },
  {
    questions: [
      "Can smells get into stored wine?",
      "storing wine near paint or chemicals",
      "can odours pass through a cork",
      "musty cellar smell affect wine",
    ],
    answer:
      "Smells rarely get into sealed wine, but strong fumes can taint a cork and the lip of the bottle over a long time. A sound cork or screw cap keeps out ordinary household and cellar smells. To be safe, keep paint, petrol, solvents, mothballs and chlorine bleach out of the wine store, and wipe the neck before pouring.",
  },
  {
    questions: [
      "How do I protect wine labels?",
      "labels getting mouldy in the cellar",
      "labels peeling from damp",
      "does a damaged or stained label matter",
    ],
    answer:
      "Wrap each bottle in cling film or a plastic sleeve, which keeps damp, mould and rack scuffs off the label. A stained label says nothing bad about the wine and often points to a properly humid cellar, but it can cut resale value by 10% or more. Keep humidity below about 75% and never reglue a valuable label. To judge the wine itself, look at the fill level and the cork, and check for leaks.",
  },
  {
    questions: [
      "Why is there water in my wine fridge?",
      "condensation inside wine cooler",
      "mould in my wine fridge",
      "ice on the back of the wine cabinet",
      "puddle of water in the bottom of the cooler",
    ],
    answer:
      "Condensation forms when warm, humid air gets in, usually through a worn door seal, frequent opening or a blocked drain hole. It won't hurt the wine but can spoil labels. Clear the drain, check the seal, keep bottles off the back wall and wipe the inside with baking soda and water. Avoid chlorine bleach near corks.",
  },
  {
    questions: [
      "Should I insure my wine?",
      "does home insurance cover a wine collection",
      "wine collection insurance cost",
      "insuring a cellar",
    ],
    answer:
      "Consider insurance once your collection is worth more than you could comfortably replace. Home policies often limit wine and exclude breakage or cooling failure. Specialist cover typically costs around 0.4-0.8% of the value each year. Keep receipts, photos and an up-to-date list, and have fine bottles revalued every two or three years.",
  },
  {
    questions: [
      "Is wine safe after a flood or fire?",
      "cellar flooded bottles under water",
      "wine survived a house fire",
      "flood water touched my bottles",
    ],
    answer:
      "Don't drink from bottles that were under flood water, since sewage and chemicals lodge under capsules and caps and can't be cleaned out reliably. After a fire, heat and fumes are the danger: discard anything scorched, leaking or with a raised cork. Photograph everything and speak to your insurer before throwing any away.",
  },
  {
    questions: [
      "Can reds and whites share one wine fridge?",
      "store red and white together at the same temperature",
      "single zone cooler setting for mixed wines",
      "what to set each zone of a dual zone fridge to",
    ],
    answer:
      "Reds and whites age at the same temperature, so set a single-zone fridge to about 12°C (54°F) and store everything together. Give whites 20-30 minutes in the kitchen fridge before serving, and let reds stand in the room for the same time. With two zones, use 7-10°C (45-50°F) for whites and sparkling, and 13-16°C (55-61°F) for reds.",
  },
  {
    questions: [
      "Can I use a mini fridge as a wine fridge?",
      "convert an old refrigerator for wine storage",
      "is a beer or beverage cooler ok for wine",
      "spare fridge with a thermostat controller",
    ],
    answer:
      "An ordinary mini fridge works for the short term, though even its warmest setting is usually only 6-8°C (43-46°F) and the air is dry. A plug-in thermostat controller will hold it at 12°C (54°F) cheaply, and a dish of water adds humidity. That is good enough for a few years, especially for screw-cap bottles.",
  },
  {
    questions: [
      "How do I store wine in a hot climate?",
      "keeping wine without air conditioning",
      "wine storage in the tropics",
      "my apartment gets very hot in summer",
      "going on vacation with the AC off",
    ],
    answer:
      "Use refrigeration: if your home spends weeks above 26°C (79°F), a wine fridge or even the kitchen fridge is far better than any cupboard. Otherwise keep bottles on the floor of an interior closet, in polystyrene shipping boxes, and buy only a month's supply at a time. When you are away, leave the air conditioning at about 24°C (75°F).",
  },
  {
    questions: [
      "Is a closet a good place for wine?",
      "storing wine under the stairs",
      "can I keep wine under the bed",
      "wine in a pantry or wardrobe",
    ],
    answer:
      "An interior closet or the space under the stairs is usually the best spot in a home without a cellar, since it is dark and changes temperature slowly. Keep bottles low down, away from hot pipes, underfloor heating and sunny outside walls. At a steady 18-20°C (64-68°F), wine keeps well for two or three years.",
  },
  {
    questions: [
      "Should I keep wine in its box or tissue paper?",
      "leave bottles in the wooden case",
      "remove the paper wrapping before cellaring",
      "store wine in styrofoam shippers",
    ],
    answer:
      "Leave it packed if you can. Boxes block light and slow temperature changes, and an unopened original wooden case adds resale value. Tissue paper protects labels in a dry place, but can stick to them and grow mould in a damp cellar, so remove it there. Lay the case so that the bottles are on their sides.",
  },
  {
    questions: [
      "Does unopened white wine need refrigerating?",
      "should I store white wine in the fridge or on the rack",
      "can unopened rose be kept out of the fridge",
      "does sealed prosecco need to stay cold",
    ],
    answer:
      "Unopened white, rosé and sparkling wines are stored just like reds, somewhere cool and dark, and only need chilling a few hours before you serve them. Keeping one or two in the fridge for a few weeks is convenient and harmless. Low-sulphite natural wines are the exception, and are best kept below 15°C (59°F).",
  },
  {
    questions: [
      "How do I monitor my cellar?",
      "thermometer and hygrometer for wine storage",
      "wine fridge display is not accurate",
      "top shelf is warmer than the bottom",
    ],
    answer:
      "Use an inexpensive digital thermometer and hygrometer that records highs and lows, ideally with phone alerts. Air temperature swings by a few degrees as a cooler cycles, while the wine barely moves, so put the probe in a bottle of water for a true reading. Top shelves run 2-3°C warmer, so keep long-term bottles low.",
  },
  {
    questions: [
      "Can insects or mice damage stored wine?",
      "holes in my corks",
      "what is cork moth",
      "silverfish eating wine labels",
    ],
    answer:
      "Pests can damage both corks and labels. Cork moth larvae tunnel into corks in damp cellars, leaving fine dust and eventually leaks, while silverfish, slugs and mice eat labels and cardboard. Intact capsules or wax protect the corks. Clear out old boxes, use traps rather than sprays near bottles, and drink any wine with a damaged cork soon.",
  },
  {
    questions: [
      "Should Port, Sherry and Madeira be stored upright?",
      "do fortified wines lie down",
      "storing bottles with a stopper cork",
      "should dessert wine be stored on its side",
    ],
    answer:
      "Most fortified wines are best stored upright. Anything with a stopper cork, including Sherry, tawny and ruby Port, should stand upright, because those corks can leak; Madeira is traditionally kept upright too. Vintage Port, which has a long driven cork, should lie on its side, as should unfortified dessert wines such as Sauternes. Keep them all cool and dark.",
  },
  {
    questions: [
      "Is wine on shop shelves stored badly?",
      "store keeps bottles upright under bright lights",
      "should I buy a dusty bottle from a warm shop",
      "old vintage in the clearance bin",
    ],
    answer:
      "A shop shelf is fine for wine that sells within a few months, even upright at room temperature. Be careful with older vintages in a warm shop, bottles from a sunny window, and clearance whites or rosés more than three years old. Check the level, the cork and the colour, and take a bottle from the back of the shelf.",
  },
  {
    questions: [
      "Does colder storage slow ageing?",
      "will wine age faster at 65 than 55 degrees",
      "does wine still mature in a wine fridge",
      "can I stop a wine ageing once it peaks",
    ],
    answer:
      "Colder storage slows ageing. The reactions that age wine roughly double in speed with every 8-10°C of warmth, so a bottle at 18°C (65°F) matures noticeably sooner than one at 13°C (55°F). Wine still develops normally in a wine fridge. You can't halt ageing, but moving a mature bottle to about 8-10°C (46-50°F) will stretch its peak.",
  },
  {
    questions: [
      "My wine was stored badly for years. Can it be saved?",
      "bottles stood upright in a warm cupboard for years",
      "will moving wine to a cooler reverse the damage",
      "can I rehydrate a dried cork",
    ],
    answer:
      "Damage from heat or air can't be reversed, but wine is often tougher than people expect. Move the bottles somewhere cool, check for low levels, leaks and raised corks, and open one of the lesser ones as a test. Laying them down won't restore a shrunken cork. Drink them soon rather than ageing them further.",
  },
  {
    questions: [
      "How long can wine stay in a wine fridge?",
      "is a wine cooler good for long term ageing",
      "can I age wine for ten years in a wine cabinet",
      "wine fridge vs real cellar",
    ],
    answer:
      "Wine can stay in a wine fridge for its whole life: a good wine fridge at 12-13°C (55°F) matches a cellar, even over decades. For long ageing, choose a compressor model with little vibration and a solid or UV-filtering door, and check that humidity stays above 50%. It won't make an everyday wine age-worthy, only keep it fresh for longer.",
  },
  {
    questions: [
      "Does moving bottles around harm them?",
      "is it ok to handle or rearrange stored wine",
      "can I stand a bottle up and lay it down again",
      "moving wine from rack to wine fridge",
    ],
    answer:
      "Picking bottles up, rearranging them or moving them between a rack and a wine fridge does no harm. The only effect is to stir up sediment in older reds, which settles again within days. What damages wine is heat, light and time. Handle mature bottles gently, and stand them up a day or two before opening.",
  },
];
