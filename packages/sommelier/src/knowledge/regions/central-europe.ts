import type { RegionGroup } from "./types";

export const CENTRAL_EUROPE_REGIONS: readonly RegionGroup[] = [
  {
    country: "AT",
    regions: [
      {
        name: "Niederösterreich",
        aliases: ["Lower Austria"],
        wines: {
          white: { styleId: "gruner-veltliner", oneOf: ["Grüner Veltliner", "Riesling"] },
          red: { styleId: "zweigelt", oneOf: ["Zweigelt"] },
          rose: { styleId: "rose", oneOf: ["Zweigelt"] },
        },
        description: "Austria's largest wine state is the home of Grüner Veltliner.",
        subregions: [
          {
            name: "Wachau",
            colours: ["white", "red", "rose"],
            defaultColour: "white",
            description:
              "Terraces above the Danube give Austria's grandest dry whites, graded Steinfeder, Federspiel and Smaragd.",
          },
          {
            name: "Kamptal",
            colours: ["white", "red", "rose"],
            defaultColour: "white",
            description: "The valley around Langenlois makes vivid Grüner Veltliner and Riesling.",
          },
          {
            name: "Kremstal",
            colours: ["white", "red", "rose"],
            defaultColour: "white",
            description: "Just downstream of the Wachau, loess and rock give generous dry whites.",
          },
          {
            name: "Weinviertel",
            colours: ["white", "red", "rose"],
            defaultColour: "white",
            description:
              "Austria's largest wine district is known for light, peppery Grüner Veltliner.",
          },
          "Wagram",
          "Traisental",
          { name: "Carnuntum", colours: ["red", "white"], defaultColour: "red" },
          {
            name: "Thermenregion",
            wines: {
              white: { styleId: "rich-white", oneOf: ["Rotgipfler", "Zierfandler"] },
              red: { styleId: "juicy-red", oneOf: ["St. Laurent", "Pinot Noir"] },
            },
          },
        ],
      },
      {
        name: "Burgenland",
        wines: {
          red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch", "Zweigelt"] },
          white: { styleId: "pinot-blanc", oneOf: ["Pinot Blanc", "Chardonnay", "Welschriesling"] },
          dessert: { styleId: "beerenauslese", oneOf: ["Welschriesling", "Chardonnay"] },
        },
        description:
          "Austria's warm east makes its best reds and, beside Lake Neusiedl, its great sweet wines.",
        subregions: [
          "Neusiedlersee",
          "Leithaberg",
          {
            name: "Mittelburgenland",
            wines: { red: { styleId: "blaufrankisch", grapes: ["Blaufränkisch"] } },
          },
          {
            name: "Eisenberg",
            wines: { red: { styleId: "blaufrankisch", grapes: ["Blaufränkisch"] } },
          },
          { name: "Ruster Ausbruch", colours: ["dessert"] },
        ],
      },
      {
        name: "Steiermark",
        aliases: ["Styria"],
        defaultColour: "white",
        wines: {
          white: {
            styleId: "sauvignon-blanc",
            oneOf: ["Sauvignon Blanc", "Welschriesling", "Chardonnay"],
          },
          rose: { styleId: "rose", grapes: ["Blauer Wildbacher"] },
        },
        description: "Austria's green southern hills make piercing Sauvignon Blanc.",
        subregions: [
          "Südsteiermark",
          "Vulkanland Steiermark",
          { name: "Weststeiermark", colours: ["white", "rose"] },
        ],
      },
      {
        name: "Wien",
        aliases: ["Vienna"],
        wines: { white: { styleId: "gruner-veltliner", oneOf: ["Grüner Veltliner", "Riesling"] } },
        subregions: [
          {
            name: "Wiener Gemischter Satz",
            wines: {
              white: {
                styleId: "crisp-white",
                grapes: ["Grüner Veltliner", "Riesling", "Pinot Blanc"],
              },
            },
          },
        ],
      },
    ],
  },
  {
    country: "CH",
    regions: [
      {
        name: "Valais",
        aliases: ["Wallis"],
        wines: {
          white: { styleId: "alpine-white", oneOf: ["Chasselas", "Petite Arvine"] },
          red: { styleId: "alpine-red", oneOf: ["Cornalin", "Pinot Noir", "Gamay"] },
        },
        description:
          "Switzerland's largest wine region grows rare Alpine grapes on terraces above the Rhône.",
      },
      {
        name: "Vaud",
        defaultColour: "white",
        wines: {
          white: { styleId: "alpine-white", grapes: ["Chasselas"] },
          red: { styleId: "light-red", oneOf: ["Gamay", "Pinot Noir"] },
        },
        subregions: ["Lavaux", "Dézaley", "Chablais"],
      },
      {
        name: "Geneva",
        aliases: ["Genève"],
        wines: {
          white: { styleId: "alpine-white", oneOf: ["Chasselas"] },
          red: { styleId: "light-red", oneOf: ["Gamay", "Gamaret"] },
        },
      },
      {
        name: "Neuchâtel",
        wines: {
          white: { styleId: "alpine-white", grapes: ["Chasselas"] },
          red: { styleId: "pinot-noir", grapes: ["Pinot Noir"] },
          rose: { styleId: "rose", grapes: ["Pinot Noir"] },
        },
      },
      {
        name: "Graubünden",
        aliases: ["Bündner Herrschaft", "Grisons"],
        wines: {
          red: { styleId: "pinot-noir", grapes: ["Pinot Noir"] },
          white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay"] },
        },
      },
      {
        name: "Ticino",
        aliases: ["Tessin"],
        defaultColour: "red",
        wines: {
          red: { styleId: "merlot", grapes: ["Merlot"] },
          white: { styleId: "white", oneOf: ["Merlot", "Chardonnay"] },
        },
      },
    ],
  },
  {
    country: "HU",
    regions: [
      {
        name: "Tokaj",
        aliases: ["Tokaji", "Tokay", "Tokaj-Hegyalja"],
        defaultColour: "dessert",
        wines: {
          dessert: { styleId: "tokaji-aszu", grapes: ["Furmint", "Hárslevelű"] },
          white: { styleId: "dry-furmint", grapes: ["Furmint"] },
        },
        description:
          "Tokaj has made nobly rotten sweet Aszú for four centuries, and now fine dry Furmint too.",
      },
      {
        name: "Eger",
        aliases: ["Egri"],
        defaultColour: "red",
        wines: {
          red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch", "Kadarka"] },
          white: { styleId: "crisp-white", oneOf: ["Welschriesling"] },
        },
        subregions: [
          {
            name: "Egri Bikavér",
            aliases: ["Bull's Blood"],
            colours: ["red"],
            description: "Hungary's \"Bull's Blood\" is a spicy red blend based on Kékfrankos.",
          },
        ],
      },
      {
        name: "Villány",
        aliases: ["Villányi"],
        wines: {
          red: {
            styleId: "cabernet-franc",
            oneOf: ["Cabernet Franc", "Blauer Portugieser", "Cabernet Sauvignon"],
          },
        },
        description: "Hungary's warm south makes its fullest reds, above all Cabernet Franc.",
      },
      {
        name: "Szekszárd",
        wines: { red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch", "Kadarka"] } },
      },
      {
        name: "Sopron",
        wines: { red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch", "Kadarka"] } },
      },
      {
        name: "Somló",
        aliases: ["Nagy-Somló", "Somlói"],
        wines: { white: { styleId: "mineral-white", oneOf: ["Juhfark", "Furmint"] } },
      },
      {
        name: "Balaton",
        defaultColour: "white",
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Welschriesling", "Pinot Gris"] },
          red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch"] },
        },
      },
      {
        name: "Badacsony",
        defaultColour: "white",
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Welschriesling", "Pinot Gris"] },
          red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch"] },
        },
      },
      {
        name: "Mátra",
        defaultColour: "white",
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Welschriesling", "Pinot Gris"] },
          red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch"] },
        },
      },
      {
        name: "Etyek-Buda",
        defaultColour: "white",
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Welschriesling", "Pinot Gris"] },
          red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch"] },
        },
      },
      {
        name: "Pannonhalma",
        defaultColour: "white",
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Welschriesling", "Pinot Gris"] },
          red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch"] },
        },
      },
    ],
  },
  {
    country: "CZ",
    regions: [
      {
        name: "Moravia",
        aliases: ["Morava"],
        wines: {
          white: { styleId: "gruner-veltliner", oneOf: ["Grüner Veltliner", "Riesling", "Pálava"] },
          red: { styleId: "juicy-red", oneOf: ["St. Laurent", "Blaufränkisch"] },
        },
      },
    ],
  },
  {
    country: "SK",
    regions: [
      {
        name: "Small Carpathians",
        aliases: ["Malokarpatská"],
        wines: {
          white: { styleId: "gruner-veltliner", oneOf: ["Grüner Veltliner", "Welschriesling"] },
          red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch"] },
        },
      },
    ],
  },
  {
    country: "LU",
    regions: [
      {
        name: "Moselle Luxembourgeoise",
        wines: {
          white: { styleId: "white", oneOf: ["Auxerrois", "Riesling", "Müller-Thurgau"] },
          sparkling: { styleId: "cremant", oneOf: ["Pinot Blanc", "Riesling"] },
        },
        subregions: [{ name: "Crémant de Luxembourg", colours: ["sparkling"] }],
      },
    ],
  },
  {
    country: "SI",
    regions: [
      {
        name: "Primorska",
        wines: {
          white: { styleId: "italian-white", oneOf: ["Ribolla Gialla", "Malvazija Istarska"] },
          red: { styleId: "lagrein", oneOf: ["Terrano", "Merlot"] },
        },
        subregions: [
          {
            name: "Goriška Brda",
            aliases: ["Brda"],
            description:
              "The Slovenian side of the Collio hills is known for Rebula and orange wines.",
          },
          { name: "Vipava Valley", aliases: ["Vipavska Dolina", "Vipava"] },
          "Kras",
        ],
      },
      {
        name: "Podravje",
        aliases: ["Štajerska", "Štajerska Slovenija"],
        wines: {
          white: {
            styleId: "crisp-white",
            oneOf: ["Welschriesling", "Furmint", "Sauvignon Blanc"],
          },
        },
      },
    ],
  },
];
