import type { RegionGroup } from "./types";

export const EASTERN_EUROPE_REGIONS: readonly RegionGroup[] = [
  {
    country: "GR",
    regions: [
      {
        name: "Peloponnese",
        aliases: ["Peloponnisos"],
        wines: {
          red: { styleId: "agiorgitiko", oneOf: ["Agiorgitiko"] },
          white: { styleId: "aromatic-white", oneOf: ["Moschofilero", "Roditis"] },
        },
        subregions: [
          {
            name: "Nemea",
            wines: { red: { styleId: "agiorgitiko", grapes: ["Agiorgitiko"] } },
            description: "Greece's largest red appellation makes supple wine from Agiorgitiko.",
          },
          {
            name: "Mantinia",
            aliases: ["Mantineia"],
            wines: { white: { styleId: "aromatic-white", grapes: ["Moschofilero"] } },
          },
          {
            name: "Patras",
            aliases: ["Patra"],
            wines: { white: { styleId: "crisp-white", grapes: ["Roditis"] } },
          },
          {
            name: "Mavrodaphne of Patras",
            wines: { fortified: { styleId: "fortified", grapes: ["Mavrodaphne"] } },
          },
        ],
      },
      {
        name: "Greek Macedonia",
        aliases: ["Makedonia"],
        wines: {
          red: { styleId: "xinomavro", oneOf: ["Xinomavro"] },
          white: { styleId: "aromatic-white", oneOf: ["Malagousia", "Assyrtiko"] },
        },
        subregions: [
          {
            name: "Naoussa",
            aliases: ["Naousa"],
            wines: { red: { styleId: "xinomavro", grapes: ["Xinomavro"] } },
            description: "The slopes of Mount Vermio give firm, long-lived Xinomavro.",
          },
          { name: "Amyndeon", aliases: ["Amynteo", "Amyntaio"] },
          { name: "Goumenissa", wines: { red: { styleId: "xinomavro", grapes: ["Xinomavro"] } } },
          "Epanomi",
          "Halkidiki",
          "Pangeon",
          { name: "Drama", isAmbiguousName: true },
        ],
      },
      { name: "Rapsani", wines: { red: { styleId: "xinomavro", grapes: ["Xinomavro"] } } },
      {
        name: "Attica",
        aliases: ["Attiki"],
        wines: { white: { styleId: "crisp-white", oneOf: ["Savatiano"] } },
      },
      { name: "Zitsa", wines: { white: { styleId: "crisp-white", grapes: ["Debina"] } } },
      {
        name: "Santorini",
        defaultColour: "white",
        wines: {
          white: { styleId: "assyrtiko", grapes: ["Assyrtiko"] },
          dessert: { styleId: "passito", grapes: ["Assyrtiko", "Aidani"] },
        },
        description: "Vines woven into baskets on volcanic ash give searing, salty Assyrtiko.",
      },
      {
        name: "Samos",
        defaultColour: "dessert",
        wines: {
          dessert: { styleId: "passito", grapes: ["Muscat Blanc à Petits Grains"] },
          fortified: { styleId: "fortified-muscat", grapes: ["Muscat Blanc à Petits Grains"] },
          white: { styleId: "dry-muscat", grapes: ["Muscat Blanc à Petits Grains"] },
        },
        description: "This Aegean island is famous for sweet Muscat.",
      },
      {
        name: "Crete",
        aliases: ["Kriti"],
        wines: {
          white: { styleId: "rich-white", oneOf: ["Vidiano", "Vilana"] },
          red: { styleId: "juicy-red", oneOf: ["Kotsifali", "Liatiko"] },
        },
        description:
          "Greece's largest island is reviving native grapes such as Vidiano and Liatiko.",
        subregions: ["Peza", "Sitia", "Dafnes"],
      },
      {
        name: "Kefalonia",
        aliases: ["Cephalonia"],
        defaultColour: "white",
        wines: {
          white: { styleId: "crisp-white", grapes: ["Robola"] },
          red: { styleId: "mediterranean-red", grapes: ["Mavrodaphne"] },
        },
      },
      {
        name: "Lemnos",
        aliases: ["Limnos"],
        wines: {
          white: { styleId: "dry-muscat", grapes: ["Muscat of Alexandria"] },
          dessert: { styleId: "passito", grapes: ["Muscat of Alexandria"] },
          red: { styleId: "juicy-red", grapes: ["Limnio"] },
        },
      },
    ],
  },
  {
    country: "CY",
    regions: [
      {
        name: "Commandaria",
        wines: { dessert: { styleId: "passito", grapes: ["Xynisteri", "Mavro"] } },
        description:
          "This sweet Cypriot wine from sun-dried grapes has one of the oldest wine names still in use.",
      },
      {
        name: "Limassol",
        aliases: ["Lemesos"],
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Xynisteri"] },
          red: { styleId: "mediterranean-red", oneOf: ["Maratheftiko"] },
        },
      },
    ],
  },
  {
    country: "HR",
    regions: [
      {
        name: "Istria",
        aliases: ["Istra", "Hrvatska Istra"],
        wines: {
          white: { styleId: "mediterranean-white", oneOf: ["Malvazija Istarska"] },
          red: { styleId: "lagrein", oneOf: ["Terrano"] },
        },
        description: "This Adriatic peninsula makes fresh Malvazija and tangy red Teran.",
      },
      {
        name: "Dalmatia",
        aliases: ["Dalmacija"],
        wines: {
          red: { styleId: "mediterranean-red", oneOf: ["Plavac Mali", "Babić"] },
          white: { styleId: "rich-white", oneOf: ["Pošip"] },
        },
        description:
          "Croatia's rocky coast is the birthplace of Zinfandel and the home of Plavac Mali.",
        subregions: [
          {
            name: "Dingač",
            wines: { red: { styleId: "mediterranean-red", grapes: ["Plavac Mali"] } },
          },
          {
            name: "Postup",
            wines: { red: { styleId: "mediterranean-red", grapes: ["Plavac Mali"] } },
          },
          {
            name: "Pelješac",
            wines: { red: { styleId: "mediterranean-red", grapes: ["Plavac Mali"] } },
          },
          "Hvar",
          "Korčula",
        ],
      },
      {
        name: "Slavonia",
        aliases: ["Slavonija"],
        defaultColour: "white",
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Welschriesling"] },
          red: { styleId: "blaufrankisch", oneOf: ["Blaufränkisch"] },
        },
      },
    ],
  },
  {
    country: "RO",
    regions: [
      {
        name: "Dealu Mare",
        defaultColour: "red",
        wines: {
          red: { styleId: "spicy-red", oneOf: ["Fetească Neagră", "Merlot", "Cabernet Sauvignon"] },
          white: { styleId: "aromatic-white", oneOf: ["Fetească Albă"] },
        },
      },
      {
        name: "Transylvania",
        aliases: ["Târnave"],
        wines: { white: { styleId: "aromatic-white", oneOf: ["Fetească Regală"] } },
      },
      {
        name: "Cotnari",
        wines: {
          white: { styleId: "aromatic-white", oneOf: ["Fetească Albă"] },
          dessert: { styleId: "late-harvest", grapes: ["Grasă de Cotnari"] },
        },
      },
      {
        name: "Murfatlar",
        wines: {
          red: { styleId: "merlot", oneOf: ["Merlot", "Pinot Noir", "Fetească Neagră"] },
          white: {
            styleId: "aromatic-white",
            oneOf: ["Fetească Regală", "Chardonnay", "Pinot Gris"],
          },
        },
      },
      {
        name: "Recaș",
        wines: {
          red: { styleId: "merlot", oneOf: ["Merlot", "Pinot Noir", "Fetească Neagră"] },
          white: {
            styleId: "aromatic-white",
            oneOf: ["Fetească Regală", "Chardonnay", "Pinot Gris"],
          },
        },
      },
      {
        name: "Banat",
        wines: {
          red: { styleId: "merlot", oneOf: ["Merlot", "Pinot Noir", "Fetească Neagră"] },
          white: {
            styleId: "aromatic-white",
            oneOf: ["Fetească Regală", "Chardonnay", "Pinot Gris"],
          },
        },
      },
    ],
  },
  {
    country: "BG",
    regions: [
      {
        name: "Thracian Valley",
        aliases: ["Thracian Lowlands"],
        defaultColour: "red",
        wines: {
          red: { styleId: "mediterranean-red", oneOf: ["Mavrud", "Cabernet Sauvignon", "Merlot"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
      },
      {
        name: "Struma Valley",
        wines: { red: { styleId: "mediterranean-red", oneOf: ["Shiroka Melnishka"] } },
      },
      {
        name: "Danubian Plain",
        aliases: ["Danube Plain"],
        wines: {
          red: { styleId: "light-red", oneOf: ["Kadarka", "Cabernet Sauvignon"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
      },
    ],
  },
  {
    country: "MD",
    regions: [
      {
        name: "Codru",
        wines: {
          red: {
            styleId: "spicy-red",
            oneOf: ["Fetească Neagră", "Cabernet Sauvignon", "Băbească Neagră"],
          },
          white: { styleId: "aromatic-white", oneOf: ["Fetească Albă", "Chardonnay"] },
        },
      },
      {
        name: "Ștefan Vodă",
        wines: {
          red: {
            styleId: "spicy-red",
            oneOf: ["Fetească Neagră", "Cabernet Sauvignon", "Băbească Neagră"],
          },
          white: { styleId: "aromatic-white", oneOf: ["Fetească Albă", "Chardonnay"] },
        },
      },
      {
        name: "Valul lui Traian",
        wines: {
          red: {
            styleId: "spicy-red",
            oneOf: ["Fetească Neagră", "Cabernet Sauvignon", "Băbească Neagră"],
          },
          white: { styleId: "aromatic-white", oneOf: ["Fetească Albă", "Chardonnay"] },
        },
      },
    ],
  },
  {
    country: "ME",
    regions: [
      {
        name: "Lake Skadar",
        defaultColour: "red",
        wines: {
          red: { styleId: "mediterranean-red", grapes: ["Vranac"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
      },
    ],
  },
  {
    country: "MK",
    regions: [
      {
        name: "Tikveš",
        defaultColour: "red",
        wines: {
          red: { styleId: "mediterranean-red", oneOf: ["Vranac"] },
          white: { styleId: "crisp-white", oneOf: ["Rkatsiteli"] },
        },
      },
    ],
  },
];
