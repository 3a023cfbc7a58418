import type { RegionGroup } from "./types";

export const OCEANIA_REGIONS: readonly RegionGroup[] = [
  {
    country: "AU",
    regions: [
      {
        name: "South Eastern Australia",
        aliases: ["South East Australia", "Southeastern Australia"],
        wines: {
          red: { styleId: "australian-shiraz", oneOf: ["Syrah", "Cabernet Sauvignon", "Merlot"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Sauvignon Blanc", "Riesling"] },
          rose: { styleId: "rose", oneOf: ["Grenache", "Syrah"] },
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Chardonnay", "Pinot Noir"] },
        },
        description:
          "This catch-all name covers blends from most of Australia's vineyards, mainly the irrigated inland ones.",
      },
      {
        name: "South Australia",
        wines: {
          red: { styleId: "australian-shiraz", oneOf: ["Syrah", "Cabernet Sauvignon", "Merlot"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Sauvignon Blanc", "Riesling"] },
          rose: { styleId: "rose", oneOf: ["Grenache", "Syrah"] },
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Chardonnay", "Pinot Noir"] },
        },
        description:
          "This state makes about half of Australia's wine and has some of the world's oldest vines.",
        subregions: [
          {
            name: "Barossa",
            defaultColour: "red",
            wines: {
              red: {
                styleId: "barossa-shiraz",
                oneOf: ["Syrah", "Grenache", "Cabernet Sauvignon"],
              },
              white: { styleId: "semillon", oneOf: ["Sémillon", "Riesling"] },
              fortified: { styleId: "tawny-port", oneOf: ["Grenache", "Syrah"] },
            },
            description: "The Barossa takes in the warm Barossa Valley and the higher Eden Valley.",
            subregions: [
              {
                name: "Barossa Valley",
                description:
                  "This warm valley is the home of rich Australian Shiraz, some from vines planted in the 1840s.",
              },
              {
                name: "Eden Valley",
                colours: ["red", "white"],
                wines: { white: { styleId: "australian-riesling", oneOf: ["Riesling"] } },
                description:
                  "The hills above the Barossa give limey Riesling and more fragrant Shiraz.",
              },
            ],
          },
          {
            name: "McLaren Vale",
            colours: ["red", "white"],
            defaultColour: "red",
            wines: {
              red: {
                styleId: "barossa-shiraz",
                oneOf: ["Syrah", "Grenache", "Cabernet Sauvignon"],
              },
            },
            description:
              "Between hills and sea south of Adelaide, the Vale makes chocolatey Shiraz and fine Grenache.",
          },
          {
            name: "Clare Valley",
            colours: ["red", "white"],
            wines: { white: { styleId: "australian-riesling", oneOf: ["Riesling"] } },
            description: "Cool nights make Clare the benchmark for dry, limey Australian Riesling.",
            subregions: [
              { name: "Watervale", colours: ["white", "red"], defaultColour: "white" },
              { name: "Polish Hill River", colours: ["white", "red"], defaultColour: "white" },
            ],
          },
          {
            name: "Adelaide Hills",
            colours: ["white", "red", "sparkling"],
            wines: {
              white: {
                styleId: "cool-climate-chardonnay",
                oneOf: ["Chardonnay", "Sauvignon Blanc"],
              },
              red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
            },
            description:
              "The cool hills above Adelaide make crisp Sauvignon Blanc and refined Chardonnay.",
            subregions: ["Piccadilly Valley", "Lenswood"],
          },
          {
            name: "Limestone Coast",
            colours: ["red", "white"],
            defaultColour: "red",
            wines: {
              red: { styleId: "australian-cabernet", oneOf: ["Cabernet Sauvignon", "Syrah"] },
            },
            subregions: [
              {
                name: "Coonawarra",
                description:
                  "A strip of red soil over limestone gives Australia's classic minty Cabernet.",
              },
              "Padthaway",
              "Wrattonbully",
              "Mount Benson",
              "Mount Gambier",
            ],
          },
          { name: "Langhorne Creek", colours: ["red", "white"], defaultColour: "red" },
          "Riverland",
          "Fleurieu",
          "Kangaroo Island",
          "Adelaide Plains",
          "Southern Flinders Ranges",
        ],
      },
      {
        name: "Victoria",
        wines: {
          red: { styleId: "australian-shiraz", oneOf: ["Syrah", "Cabernet Sauvignon", "Merlot"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Sauvignon Blanc", "Riesling"] },
          rose: { styleId: "rose", oneOf: ["Grenache", "Syrah"] },
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Chardonnay", "Pinot Noir"] },
        },
        description:
          "Australia's most varied wine state runs from cool coastal Pinot Noir to hot-climate fortified Muscat.",
        subregions: [
          {
            name: "Yarra Valley",
            aliases: ["Yarra"],
            wines: {
              red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
              white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Riesling"] },
              sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
            },
            description:
              "This cool valley near Melbourne makes elegant Chardonnay, Pinot Noir and Shiraz.",
          },
          {
            name: "Mornington Peninsula",
            aliases: ["Mornington"],
            wines: {
              red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
              white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Riesling"] },
              sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
            },
            description:
              "Surrounded by sea, this peninsula specialises in Pinot Noir and Chardonnay.",
          },
          {
            name: "Geelong",
            wines: {
              red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
              white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Riesling"] },
              sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
            },
          },
          {
            name: "Macedon Ranges",
            wines: {
              red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
              white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Riesling"] },
              sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
            },
          },
          {
            name: "Gippsland",
            wines: {
              red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
              white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Riesling"] },
              sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
            },
          },
          {
            name: "Beechworth",
            wines: {
              red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
              white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Riesling"] },
              sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
            },
          },
          {
            name: "Henty",
            wines: {
              red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
              white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Riesling"] },
              sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
            },
          },
          {
            name: "Heathcote",
            wines: { red: { styleId: "barossa-shiraz", oneOf: ["Syrah"] } },
            description: "Ancient red soils give deep, savoury Shiraz.",
          },
          { name: "Grampians", colours: ["red", "white", "sparkling"], defaultColour: "red" },
          { name: "Bendigo", colours: ["red", "white", "sparkling"], defaultColour: "red" },
          { name: "Pyrenees", colours: ["red", "white", "sparkling"], defaultColour: "red" },
          {
            name: "Rutherglen",
            defaultColour: "fortified",
            wines: {
              fortified: {
                styleId: "rutherglen-muscat",
                oneOf: ["Muscat Blanc à Petits Grains", "Muscadelle"],
              },
              red: { styleId: "petite-sirah", oneOf: ["Petite Sirah", "Syrah"] },
            },
            description:
              "This hot corner of Victoria makes uniquely rich fortified Muscat and Topaque.",
          },
          "King Valley",
          "Goulburn Valley",
          "Nagambie Lakes",
          "Strathbogie Ranges",
          "Alpine Valleys",
          "Murray Darling",
          "Sunbury",
          "Glenrowan",
          "Swan Hill",
        ],
      },
      {
        name: "New South Wales",
        aliases: ["NSW"],
        wines: {
          red: { styleId: "australian-shiraz", oneOf: ["Syrah", "Cabernet Sauvignon", "Merlot"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Sauvignon Blanc", "Riesling"] },
          rose: { styleId: "rose", oneOf: ["Grenache", "Syrah"] },
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Chardonnay", "Pinot Noir"] },
        },
        subregions: [
          {
            name: "Hunter Valley",
            aliases: ["Lower Hunter", "Upper Hunter Valley"],
            colours: ["white", "red"],
            wines: {
              white: { styleId: "hunter-semillon", oneOf: ["Sémillon", "Chardonnay", "Verdelho"] },
            },
            description:
              "Australia's oldest wine region is known for light, ageless Semillon and earthy Shiraz.",
            subregions: ["Pokolbin", "Broke Fordwich"],
          },
          { name: "Orange", isAmbiguousName: true },
          "Mudgee",
          "Cowra",
          "Hilltops",
          "Gundagai",
          {
            name: "Tumbarumba",
            wines: {
              red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
              white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Riesling"] },
              sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
            },
          },
          {
            name: "Riverina",
            colours: ["red", "white", "dessert"],
            wines: { dessert: { styleId: "late-harvest", grapes: ["Sémillon"] } },
          },
          {
            name: "Canberra District",
            aliases: ["Canberra"],
            wines: {
              red: { styleId: "syrah", oneOf: ["Syrah"] },
              white: { styleId: "australian-riesling", oneOf: ["Riesling"] },
            },
          },
        ],
      },
      {
        name: "Western Australia",
        wines: {
          red: { styleId: "australian-cabernet", oneOf: ["Cabernet Sauvignon", "Syrah"] },
          white: {
            styleId: "cool-climate-chardonnay",
            oneOf: ["Chardonnay", "Sauvignon Blanc", "Sémillon"],
          },
        },
        subregions: [
          {
            name: "Margaret River",
            description:
              "Ocean on three sides gives refined Cabernet and some of Australia's best Chardonnay.",
            subregions: ["Wilyabrup"],
          },
          {
            name: "Great Southern",
            wines: {
              red: { styleId: "syrah", oneOf: ["Syrah", "Cabernet Sauvignon"] },
              white: { styleId: "australian-riesling", oneOf: ["Riesling", "Chardonnay"] },
            },
            subregions: ["Frankland River", "Mount Barker", "Porongurup"],
          },
          "Swan Valley",
          "Pemberton",
          "Geographe",
          "Manjimup",
          "Perth Hills",
        ],
      },
      {
        name: "Tasmania",
        wines: {
          red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
          white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Riesling"] },
          sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
        },
        description: "Australia's coolest state makes its best sparkling wine and fine Pinot Noir.",
        subregions: [
          "Tamar Valley",
          "Coal River Valley",
          "Pipers River",
          "Derwent Valley",
          "Huon Valley",
        ],
      },
      {
        name: "Queensland",
        wines: {
          red: { styleId: "australian-shiraz", oneOf: ["Syrah", "Cabernet Sauvignon", "Merlot"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Sauvignon Blanc", "Riesling"] },
          rose: { styleId: "rose", oneOf: ["Grenache", "Syrah"] },
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Chardonnay", "Pinot Noir"] },
        },
        subregions: ["Granite Belt", "South Burnett"],
      },
    ],
  },
  {
    country: "NZ",
    regions: [
      {
        name: "Marlborough",
        defaultColour: "white",
        wines: {
          white: {
            styleId: "marlborough-sauvignon",
            oneOf: ["Sauvignon Blanc", "Chardonnay", "Pinot Gris"],
          },
          red: { styleId: "new-zealand-pinot-noir", grapes: ["Pinot Noir"] },
          rose: { styleId: "rose", grapes: ["Pinot Noir"] },
          sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
        },
        description: "The sunny tip of the South Island made pungent Sauvignon Blanc world-famous.",
        subregions: [
          { name: "Wairau Valley", aliases: ["Wairau"] },
          { name: "Awatere Valley", aliases: ["Awatere"] },
          "Southern Valleys",
        ],
      },
      {
        name: "Central Otago",
        aliases: ["Otago"],
        defaultColour: "red",
        wines: {
          red: { styleId: "new-zealand-pinot-noir", grapes: ["Pinot Noir"] },
          white: { styleId: "dry-riesling", oneOf: ["Riesling", "Pinot Gris"] },
          rose: { styleId: "rose", grapes: ["Pinot Noir"] },
        },
        description:
          "Among the world's southernmost vineyards, these mountain valleys give vivid, ripe Pinot Noir.",
        subregions: ["Bannockburn", "Gibbston"],
      },
      {
        name: "Hawke's Bay",
        wines: {
          red: { styleId: "bordeaux-blend", oneOf: ["Merlot", "Syrah", "Cabernet Sauvignon"] },
          white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Sauvignon Blanc"] },
        },
        description:
          "New Zealand's second-largest region is warm enough for Merlot blends, Syrah and rich Chardonnay.",
        subregions: [
          {
            name: "Gimblett Gravels",
            colours: ["red", "white"],
            defaultColour: "red",
            qualityLevel: "premium",
            description:
              "An old riverbed of warm stones gives New Zealand's best Syrah and Bordeaux-style reds.",
          },
          "Bridge Pa Triangle",
        ],
      },
      {
        name: "Wairarapa",
        wines: {
          red: { styleId: "new-zealand-pinot-noir", grapes: ["Pinot Noir"] },
          white: { styleId: "marlborough-sauvignon", oneOf: ["Sauvignon Blanc", "Chardonnay"] },
        },
        subregions: [
          {
            name: "Martinborough",
            colours: ["red", "white"],
            defaultColour: "red",
            description: "This small, windy district near Wellington makes savoury Pinot Noir.",
          },
        ],
      },
      {
        name: "North Canterbury",
        aliases: ["Canterbury"],
        wines: {
          red: { styleId: "new-zealand-pinot-noir", grapes: ["Pinot Noir"] },
          white: {
            styleId: "off-dry-riesling",
            oneOf: ["Riesling", "Chardonnay", "Sauvignon Blanc"],
          },
        },
        subregions: [{ name: "Waipara Valley", aliases: ["Waipara"] }],
      },
      {
        name: "Gisborne",
        defaultColour: "white",
        wines: {
          white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Gewürztraminer"] },
          red: { styleId: "merlot", oneOf: ["Merlot"] },
        },
        description: "This sunny eastern region is known for ripe, peachy Chardonnay.",
      },
      {
        name: "Nelson",
        wines: {
          white: { styleId: "marlborough-sauvignon", oneOf: ["Sauvignon Blanc", "Chardonnay"] },
          red: { styleId: "new-zealand-pinot-noir", grapes: ["Pinot Noir"] },
        },
      },
      {
        name: "Auckland",
        wines: {
          white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay"] },
          red: { styleId: "bordeaux-blend", oneOf: ["Cabernet Sauvignon", "Merlot", "Syrah"] },
        },
        subregions: [
          {
            name: "Waiheke Island",
            aliases: ["Waiheke"],
            colours: ["red", "white"],
            defaultColour: "red",
          },
          "Kumeu",
          "Matakana",
        ],
      },
      {
        name: "Waitaki Valley",
        aliases: ["Waitaki"],
        wines: {
          red: { styleId: "new-zealand-pinot-noir", grapes: ["Pinot Noir"] },
          white: { styleId: "dry-riesling", oneOf: ["Riesling", "Pinot Gris"] },
        },
      },
    ],
  },
];
