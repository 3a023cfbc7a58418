import type { RegionGroup } from "./types";

export const NORTH_AMERICA_REGIONS: readonly RegionGroup[] = [
  {
    country: "US",
    regions: [
      {
        name: "California",
        aliases: ["Californie", "Kalifornien"],
        wines: {
          red: {
            styleId: "red-blend",
            oneOf: ["Merlot", "Cabernet Sauvignon", "Pinot Noir", "Zinfandel"],
          },
          white: { styleId: "oaked-chardonnay", oneOf: ["Chardonnay", "Sauvignon Blanc"] },
          rose: { styleId: "rose", oneOf: ["Grenache", "Zinfandel", "Pinot Noir"] },
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Chardonnay", "Pinot Noir"] },
        },
        grapeStyleIds: { "Pinot Noir": "california-pinot-noir", Chardonnay: "oaked-chardonnay" },
        description:
          "California makes about four-fifths of American wine, mostly ripe and generous, with cooler styles near the foggy coast.",
        subregions: [
          {
            name: "North Coast",
            subregions: [
              {
                name: "Napa Valley",
                aliases: ["Napa", "Napa County"],
                colours: ["red", "white", "rose", "sparkling"],
                defaultColour: "red",
                wines: {
                  red: {
                    styleId: "napa-cabernet",
                    oneOf: ["Cabernet Sauvignon", "Merlot", "Zinfandel"],
                  },
                },
                description:
                  "America's most famous valley is known for rich, polished and expensive Cabernet Sauvignon.",
                subregions: [
                  {
                    name: "Oakville",
                    qualityLevel: "premium",
                    description:
                      "The heart of Napa is home to many of its most celebrated Cabernet vineyards.",
                  },
                  {
                    name: "Rutherford",
                    qualityLevel: "premium",
                    description:
                      "Rutherford's Cabernet is known for a fine, earthy tannin called Rutherford dust.",
                  },
                  {
                    name: "Stags Leap District",
                    qualityLevel: "premium",
                    description:
                      "Rocky palisades and afternoon breezes give Napa's silkiest Cabernet.",
                  },
                  {
                    name: "Howell Mountain",
                    qualityLevel: "premium",
                    description: "Vineyards above the fog line give dense, tannic Cabernet.",
                  },
                  { name: "Mount Veeder", qualityLevel: "premium" },
                  { name: "Atlas Peak", qualityLevel: "premium" },
                  {
                    name: "Spring Mountain District",
                    aliases: ["Spring Mountain"],
                    qualityLevel: "premium",
                  },
                  {
                    name: "Diamond Mountain District",
                    aliases: ["Diamond Mountain"],
                    qualityLevel: "premium",
                  },
                  "St. Helena",
                  "Calistoga",
                  "Yountville",
                  "Coombsville",
                  "Chiles Valley",
                  {
                    name: "Oak Knoll District",
                    aliases: ["Oak Knoll District of Napa Valley", "Oak Knoll"],
                  },
                ],
              },
              {
                name: "Carneros",
                aliases: ["Los Carneros"],
                colours: ["red", "white", "sparkling"],
                wines: {
                  red: { styleId: "california-pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
                  white: { styleId: "oaked-chardonnay", oneOf: ["Chardonnay"] },
                },
                description:
                  "Winds off San Pablo Bay cool the south of Napa and Sonoma enough for Chardonnay, Pinot Noir and sparkling wine.",
              },
              {
                name: "Sonoma County",
                aliases: ["Sonoma"],
                description:
                  "Napa's larger, more varied neighbour runs from cold coastal Pinot Noir to warm-valley Zinfandel and Cabernet.",
                subregions: [
                  {
                    name: "Russian River Valley",
                    aliases: ["Russian River"],
                    colours: ["red", "white", "sparkling"],
                    wines: {
                      red: { styleId: "california-pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
                      white: { styleId: "oaked-chardonnay", oneOf: ["Chardonnay"] },
                    },
                    description:
                      "Morning fog gives plush Pinot Noir and rich but fresh Chardonnay.",
                    subregions: ["Green Valley of Russian River Valley"],
                  },
                  {
                    name: "Sonoma Coast",
                    wines: {
                      red: { styleId: "california-pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
                      white: { styleId: "oaked-chardonnay", oneOf: ["Chardonnay"] },
                    },
                    description:
                      "Ridges near the Pacific give some of California's freshest Pinot Noir and Chardonnay.",
                    subregions: ["Fort Ross-Seaview", "Petaluma Gap", "West Sonoma Coast"],
                  },
                  {
                    name: "Alexander Valley",
                    colours: ["red", "white"],
                    defaultColour: "red",
                    wines: {
                      red: {
                        styleId: "cabernet-sauvignon",
                        oneOf: ["Cabernet Sauvignon", "Merlot", "Zinfandel"],
                      },
                    },
                    qualityLevel: "premium",
                    description: "This warm Sonoma valley makes supple, generous Cabernet.",
                  },
                  {
                    name: "Knights Valley",
                    colours: ["red", "white"],
                    defaultColour: "red",
                    wines: {
                      red: { styleId: "cabernet-sauvignon", oneOf: ["Cabernet Sauvignon"] },
                    },
                    qualityLevel: "premium",
                  },
                  {
                    name: "Moon Mountain District",
                    aliases: ["Moon Mountain District Sonoma County"],
                    colours: ["red", "white"],
                    defaultColour: "red",
                    wines: {
                      red: {
                        styleId: "cabernet-sauvignon",
                        oneOf: ["Cabernet Sauvignon", "Zinfandel"],
                      },
                    },
                    qualityLevel: "premium",
                  },
                  {
                    name: "Dry Creek Valley",
                    aliases: ["Dry Creek"],
                    defaultColour: "red",
                    wines: {
                      red: { styleId: "zinfandel", oneOf: ["Zinfandel", "Cabernet Sauvignon"] },
                      white: { styleId: "sauvignon-blanc", oneOf: ["Sauvignon Blanc"] },
                    },
                    description: "This small valley is the classic source of old-vine Zinfandel.",
                  },
                  {
                    name: "Rockpile",
                    wines: { red: { styleId: "zinfandel", oneOf: ["Zinfandel"] } },
                  },
                  "Sonoma Valley",
                  "Sonoma Mountain",
                  "Bennett Valley",
                  "Chalk Hill",
                ],
              },
              {
                name: "Mendocino",
                aliases: ["Mendocino County"],
                description:
                  "This rugged northern county is known for organic farming and old vines.",
                subregions: [
                  {
                    name: "Anderson Valley",
                    colours: ["red", "white", "sparkling"],
                    wines: {
                      red: { styleId: "california-pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
                      white: { styleId: "oaked-chardonnay", oneOf: ["Chardonnay"] },
                    },
                    description: "This foggy valley makes fine Pinot Noir and sparkling wine.",
                  },
                  "Mendocino Ridge",
                  "Redwood Valley",
                  "Yorkville Highlands",
                  "Potter Valley",
                ],
              },
              { name: "Lake County", subregions: ["Red Hills Lake County", "Clear Lake"] },
              "Suisun Valley",
            ],
          },
          {
            name: "Central Coast",
            description:
              "This long stretch from San Francisco Bay to Santa Barbara is cooled wherever valleys open to the sea.",
            subregions: [
              {
                name: "Santa Cruz Mountains",
                wines: {
                  red: {
                    styleId: "cabernet-sauvignon",
                    oneOf: ["Cabernet Sauvignon", "Pinot Noir"],
                  },
                  white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay"] },
                },
                qualityLevel: "premium",
                description:
                  "Scattered ridge-top vineyards give restrained, long-lived Cabernet, Pinot Noir and Chardonnay.",
              },
              {
                name: "Monterey",
                aliases: ["Monterey County"],
                wines: {
                  red: { styleId: "california-pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
                  white: { styleId: "oaked-chardonnay", oneOf: ["Chardonnay"] },
                },
                description:
                  "The windy Salinas Valley grows much of California's Chardonnay and Pinot Noir.",
                subregions: [
                  {
                    name: "Santa Lucia Highlands",
                    description: "Terraces above the Salinas Valley give rich Pinot Noir.",
                  },
                  "Arroyo Seco",
                  "Chalone",
                  "Carmel Valley",
                ],
              },
              {
                name: "Paso Robles",
                colours: ["red", "white", "rose"],
                defaultColour: "red",
                wines: {
                  red: {
                    styleId: "cabernet-sauvignon",
                    oneOf: ["Cabernet Sauvignon", "Zinfandel", "Syrah"],
                  },
                  white: {
                    styleId: "white-rhone",
                    oneOf: ["Roussanne", "Viognier", "Grenache Blanc"],
                  },
                },
                description:
                  "Hot days and cool nights give bold Cabernet, Zinfandel and Rhône-style blends.",
                subregions: [
                  "Adelaida District",
                  "Paso Robles Willow Creek District",
                  "Templeton Gap District",
                ],
              },
              {
                name: "San Luis Obispo Coast",
                aliases: ["San Luis Obispo", "SLO Coast"],
                wines: {
                  red: { styleId: "california-pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
                  white: { styleId: "oaked-chardonnay", oneOf: ["Chardonnay"] },
                },
                subregions: ["Edna Valley", "Arroyo Grande Valley"],
              },
              {
                name: "Santa Barbara County",
                aliases: ["Santa Barbara"],
                wines: {
                  red: { styleId: "california-pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
                  white: { styleId: "oaked-chardonnay", oneOf: ["Chardonnay"] },
                },
                description:
                  "Valleys that run east to west funnel in ocean air, which suits Pinot Noir and Chardonnay.",
                subregions: [
                  "Santa Maria Valley",
                  {
                    name: "Santa Ynez Valley",
                    aliases: ["Santa Ynez"],
                    colours: ["red", "white"],
                    wines: {
                      red: { styleId: "syrah", oneOf: ["Syrah", "Pinot Noir", "Grenache"] },
                    },
                    subregions: [
                      {
                        name: "Sta. Rita Hills",
                        wines: {
                          red: { styleId: "california-pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
                          white: { styleId: "oaked-chardonnay", oneOf: ["Chardonnay"] },
                        },
                        description:
                          "The cold western end of the Santa Ynez Valley gives intense Pinot Noir and Chardonnay.",
                      },
                      "Ballard Canyon",
                      "Los Olivos District",
                      {
                        name: "Happy Canyon of Santa Barbara",
                        aliases: ["Happy Canyon"],
                        wines: {
                          red: { styleId: "cabernet-sauvignon", oneOf: ["Cabernet Sauvignon"] },
                          white: { styleId: "sauvignon-blanc", oneOf: ["Sauvignon Blanc"] },
                        },
                      },
                    ],
                  },
                ],
              },
              "Livermore Valley",
              "Santa Clara Valley",
              "San Benito",
              "Contra Costa County",
              "San Francisco Bay",
              {
                name: "Mount Harlan",
                wines: {
                  red: { styleId: "california-pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
                  white: { styleId: "oaked-chardonnay", oneOf: ["Chardonnay"] },
                },
              },
            ],
          },
          {
            name: "Lodi",
            colours: ["red", "white"],
            defaultColour: "red",
            wines: {
              red: {
                styleId: "zinfandel",
                oneOf: ["Zinfandel", "Cabernet Sauvignon", "Petite Sirah"],
              },
            },
            description:
              "Sandy soils east of San Francisco Bay hold California's largest stock of old Zinfandel vines.",
            subregions: ["Mokelumne River"],
          },
          {
            name: "Sierra Foothills",
            colours: ["red", "white"],
            defaultColour: "red",
            wines: { red: { styleId: "zinfandel", oneOf: ["Zinfandel", "Barbera", "Syrah"] } },
            description: "Gold Rush country makes hearty Zinfandel and Barbera.",
            subregions: [{ name: "Amador County", aliases: ["Amador"] }, "El Dorado", "Fiddletown"],
          },
          "Clarksburg",
          "Temecula Valley",
          "San Joaquin Valley",
          "Madera",
        ],
      },
      {
        name: "Oregon",
        wines: {
          red: { styleId: "oregon-pinot-noir", oneOf: ["Pinot Noir"] },
          white: { styleId: "dry-pinot-gris", oneOf: ["Pinot Gris", "Chardonnay", "Riesling"] },
          rose: { styleId: "rose", oneOf: ["Pinot Noir"] },
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Pinot Noir", "Chardonnay"] },
        },
        grapeStyleIds: { Chardonnay: "cool-climate-chardonnay", "Pinot Noir": "oregon-pinot-noir" },
        description: "Cool, damp Oregon is America's specialist in Pinot Noir.",
        subregions: [
          {
            name: "Willamette Valley",
            aliases: ["Willamette"],
            colours: ["red", "white", "rose", "sparkling"],
            wines: { red: { styleId: "oregon-pinot-noir", grapes: ["Pinot Noir"] } },
            description:
              "The valley south of Portland makes fresh, earthy Pinot Noir and increasingly fine Chardonnay.",
            subregions: [
              {
                name: "Dundee Hills",
                description:
                  "These red volcanic hills are the historic heart of Oregon Pinot Noir.",
              },
              "Eola-Amity Hills",
              "Yamhill-Carlton",
              "Chehalem Mountains",
              "Ribbon Ridge",
              "McMinnville",
              "Van Duzer Corridor",
              "Laurelwood District",
            ],
          },
          {
            name: "Southern Oregon",
            subregions: ["Rogue Valley", "Umpqua Valley", "Applegate Valley"],
          },
        ],
      },
      {
        name: "Washington",
        aliases: ["Washington State"],
        wines: {
          red: { styleId: "bordeaux-blend", oneOf: ["Cabernet Sauvignon", "Merlot", "Syrah"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Riesling"] },
          rose: { styleId: "rose", oneOf: ["Syrah"] },
        },
        grapeStyleIds: { Riesling: "off-dry-riesling" },
        description:
          "Irrigated desert east of the Cascades gives ripe, firm Cabernet, Merlot and Syrah, and plenty of Riesling.",
        subregions: [
          {
            name: "Columbia Valley",
            description: "This huge, dry basin holds almost all of Washington's vineyards.",
            subregions: [
              {
                name: "Walla Walla Valley",
                aliases: ["Walla Walla"],
                colours: ["red", "white"],
                defaultColour: "red",
                description:
                  "Straddling the Oregon border, Walla Walla is known for Cabernet and savoury Syrah.",
              },
              {
                name: "Yakima Valley",
                aliases: ["Yakima"],
                description:
                  "Washington's oldest appellation grows everything from Riesling to Syrah.",
                subregions: [
                  {
                    name: "Red Mountain",
                    colours: ["red", "white"],
                    defaultColour: "red",
                    qualityLevel: "premium",
                  },
                  "Rattlesnake Hills",
                  "Snipes Mountain",
                ],
              },
              "Horse Heaven Hills",
              "Wahluke Slope",
              "Lake Chelan",
              "Royal Slope",
              { name: "Ancient Lakes", aliases: ["Ancient Lakes of Columbia Valley"] },
            ],
          },
          {
            name: "Columbia Gorge",
            colours: ["red", "white"],
            wines: { red: { styleId: "oregon-pinot-noir", oneOf: ["Pinot Noir"] } },
          },
          {
            name: "Puget Sound",
            colours: ["red", "white"],
            wines: { red: { styleId: "oregon-pinot-noir", oneOf: ["Pinot Noir"] } },
          },
        ],
      },
      {
        name: "New York",
        aliases: ["New York State"],
        wines: {
          white: { styleId: "dry-riesling", oneOf: ["Riesling", "Chardonnay"] },
          red: { styleId: "cabernet-franc", oneOf: ["Cabernet Franc", "Merlot"] },
        },
        subregions: [
          {
            name: "Finger Lakes",
            colours: ["white", "red"],
            description:
              "Deep glacial lakes soften the winters enough for America's best Riesling.",
            subregions: ["Seneca Lake", "Cayuga Lake"],
          },
          {
            name: "Long Island",
            wines: {
              red: { styleId: "merlot", oneOf: ["Merlot", "Cabernet Franc"] },
              white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Sauvignon Blanc"] },
              rose: { styleId: "rose", oneOf: ["Merlot"] },
            },
            subregions: [{ name: "North Fork of Long Island", aliases: ["North Fork"] }],
          },
          "Hudson River Region",
        ],
      },
      {
        name: "Virginia",
        wines: {
          red: { styleId: "cabernet-franc", oneOf: ["Cabernet Franc", "Petit Verdot", "Merlot"] },
          white: { styleId: "viognier", oneOf: ["Viognier", "Chardonnay", "Petit Manseng"] },
        },
        description: "Humid Virginia does well with Cabernet Franc, Petit Verdot and Viognier.",
        subregions: ["Monticello", "Shenandoah Valley"],
      },
      {
        name: "Texas",
        wines: {
          red: {
            styleId: "tempranillo",
            oneOf: ["Tempranillo", "Mourvèdre", "Cabernet Sauvignon"],
          },
          white: { styleId: "viognier", oneOf: ["Viognier"] },
        },
        subregions: ["Texas Hill Country", "Texas High Plains"],
      },
      {
        name: "Michigan",
        wines: {
          white: { styleId: "dry-riesling", oneOf: ["Riesling", "Pinot Blanc"] },
          red: { styleId: "cabernet-franc", oneOf: ["Cabernet Franc", "Pinot Noir"] },
        },
        subregions: ["Old Mission Peninsula", "Leelanau Peninsula"],
      },
      {
        name: "Idaho",
        wines: {
          red: { styleId: "syrah", oneOf: ["Syrah", "Cabernet Sauvignon"] },
          white: { styleId: "dry-riesling", oneOf: ["Riesling"] },
        },
        subregions: ["Snake River Valley"],
      },
      {
        name: "Arizona",
        wines: {
          red: { styleId: "gsm-blend", oneOf: ["Grenache", "Syrah"] },
          white: { styleId: "aromatic-white", oneOf: ["Malvasia"] },
        },
        subregions: ["Willcox", "Sonoita"],
      },
      {
        name: "New Mexico",
        wines: {
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Chardonnay", "Pinot Noir"] },
          red: { styleId: "cabernet-sauvignon", oneOf: ["Cabernet Sauvignon"] },
        },
      },
      {
        name: "Colorado",
        wines: {
          red: { styleId: "cabernet-franc", oneOf: ["Cabernet Franc", "Merlot"] },
          white: { styleId: "dry-riesling", oneOf: ["Riesling"] },
        },
      },
      {
        name: "Missouri",
        wines: {
          red: { styleId: "red", oneOf: ["Cynthiana", "Chambourcin"] },
          white: { styleId: "off-dry-white", oneOf: ["Vignoles"] },
        },
      },
    ],
  },
  {
    country: "CA",
    regions: [
      {
        name: "Ontario",
        wines: {
          white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Riesling"] },
          red: { styleId: "cabernet-franc", oneOf: ["Cabernet Franc", "Pinot Noir"] },
          dessert: { styleId: "icewine", oneOf: ["Vidal", "Riesling"] },
        },
        subregions: [
          {
            name: "Niagara Peninsula",
            aliases: ["Niagara"],
            description:
              "Canada's largest wine region is the world's main source of icewine and also makes fine Chardonnay and Riesling.",
            subregions: [
              "Niagara-on-the-Lake",
              "Beamsville Bench",
              "Twenty Mile Bench",
              "Lincoln Lakeshore",
            ],
          },
          "Prince Edward County",
          "Lake Erie North Shore",
        ],
      },
      {
        name: "British Columbia",
        wines: {
          red: { styleId: "bordeaux-blend", oneOf: ["Merlot", "Pinot Noir", "Syrah"] },
          white: { styleId: "dry-pinot-gris", oneOf: ["Pinot Gris", "Chardonnay", "Riesling"] },
          dessert: { styleId: "icewine", oneOf: ["Riesling"] },
        },
        subregions: [
          {
            name: "Okanagan Valley",
            aliases: ["Okanagan"],
            description:
              "This long lake valley runs from cool Riesling country to near-desert that ripens Syrah.",
            subregions: ["Naramata Bench", "Golden Mile Bench"],
          },
          "Similkameen Valley",
          "Vancouver Island",
        ],
      },
      {
        name: "Quebec",
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Seyval Blanc", "Vidal"] },
          red: { styleId: "red", oneOf: ["Frontenac", "Marquette"] },
          dessert: { styleId: "icewine", oneOf: ["Vidal"] },
        },
      },
      {
        name: "Nova Scotia",
        wines: {
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Chardonnay"] },
          white: { styleId: "crisp-white", oneOf: ["Seyval Blanc"] },
        },
      },
    ],
  },
  {
    country: "MX",
    regions: [
      {
        name: "Baja California",
        defaultColour: "red",
        wines: {
          red: { styleId: "red-blend", oneOf: ["Cabernet Sauvignon", "Nebbiolo", "Tempranillo"] },
          white: { styleId: "chenin-blanc", oneOf: ["Chenin Blanc", "Chardonnay"] },
        },
        subregions: [
          {
            name: "Valle de Guadalupe",
            description: "Mexico's main wine valley makes ripe, often slightly salty reds.",
          },
        ],
      },
      {
        name: "Valle de Parras",
        aliases: ["Parras Valley"],
        defaultColour: "red",
        wines: {
          red: { styleId: "cabernet-sauvignon", oneOf: ["Cabernet Sauvignon", "Syrah"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
      },
    ],
  },
];
