import type { RegionGroup } from "./types";

export const ASIA_REGIONS: readonly RegionGroup[] = [
  {
    country: "GE",
    regions: [
      {
        name: "Kakheti",
        wines: {
          red: { styleId: "saperavi", grapes: ["Saperavi"] },
          white: { styleId: "orange-wine", oneOf: ["Kisi", "Rkatsiteli", "Mtsvane"] },
        },
        description:
          "Georgia's main wine region still ferments in buried clay qvevri, a tradition thousands of years old.",
        subregions: [
          { name: "Mukuzani", colours: ["red"] },
          { name: "Kindzmarauli", wines: { red: { styleId: "sweet-red", grapes: ["Saperavi"] } } },
          { name: "Akhasheni", wines: { red: { styleId: "sweet-red", grapes: ["Saperavi"] } } },
          {
            name: "Alazani Valley",
            wines: {
              red: { styleId: "sweet-red", grapes: ["Saperavi"] },
              white: { styleId: "off-dry-white", grapes: ["Rkatsiteli"] },
            },
          },
          {
            name: "Tsinandali",
            wines: { white: { styleId: "crisp-white", grapes: ["Rkatsiteli", "Mtsvane"] } },
          },
          "Napareuli",
        ],
      },
      {
        name: "Imereti",
        defaultColour: "white",
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Tsolikouri", "Mtsvane"] },
          red: { styleId: "saperavi", oneOf: ["Saperavi"] },
        },
      },
      {
        name: "Kartli",
        defaultColour: "white",
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Tsolikouri", "Mtsvane"] },
          red: { styleId: "saperavi", oneOf: ["Saperavi"] },
        },
      },
      { name: "Khvanchkara", wines: { red: { styleId: "sweet-red", grapes: ["Aleksandrouli"] } } },
    ],
  },
  {
    country: "AM",
    regions: [
      {
        name: "Vayots Dzor",
        defaultColour: "red",
        wines: {
          red: { styleId: "fragrant-red", grapes: ["Areni"] },
          white: { styleId: "rich-white", grapes: ["Voskehat"] },
        },
      },
    ],
  },
  {
    country: "TR",
    regions: [
      {
        name: "Cappadocia",
        aliases: ["Kapadokya"],
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Emir", "Narince"] },
          red: { styleId: "light-red", oneOf: ["Kalecik Karası"] },
        },
      },
      {
        name: "Elazığ",
        wines: { red: { styleId: "juicy-red", oneOf: ["Öküzgözü", "Boğazkere"] } },
      },
    ],
  },
  {
    country: "LB",
    regions: [
      {
        name: "Bekaa Valley",
        aliases: ["Bekaa", "Beqaa Valley", "Vallée de la Bekaa"],
        defaultColour: "red",
        wines: {
          red: {
            styleId: "mediterranean-red",
            oneOf: ["Cabernet Sauvignon", "Cinsault", "Carignan", "Syrah"],
          },
          white: { styleId: "rich-white", oneOf: ["Obaideh", "Merwah", "Chardonnay"] },
          rose: { styleId: "rose", oneOf: ["Cinsault"] },
        },
        description: "Lebanon's high valley makes spicy, long-lived reds from French grapes.",
      },
      {
        name: "Batroun",
        wines: {
          red: { styleId: "mediterranean-red", oneOf: ["Cabernet Sauvignon", "Syrah"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
      },
    ],
  },
  {
    country: "IL",
    regions: [
      {
        name: "Galilee",
        aliases: ["Galil"],
        wines: {
          red: { styleId: "cabernet-sauvignon", oneOf: ["Cabernet Sauvignon", "Syrah", "Merlot"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Sauvignon Blanc"] },
        },
        description: "Israel's high, cool north grows many of its best wines.",
        subregions: ["Golan Heights", "Upper Galilee"],
      },
      {
        name: "Judean Hills",
        wines: {
          red: { styleId: "mediterranean-red", oneOf: ["Cabernet Sauvignon", "Syrah"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
      },
    ],
  },
  {
    country: "CN",
    regions: [
      {
        name: "Ningxia",
        aliases: ["Helan Mountain"],
        defaultColour: "red",
        wines: {
          red: { styleId: "cabernet-sauvignon", oneOf: ["Cabernet Sauvignon", "Marselan"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
        description:
          "China's leading fine-wine region lies on the edge of the desert, where vines are buried each winter.",
      },
      {
        name: "Shandong",
        defaultColour: "red",
        wines: {
          red: { styleId: "cabernet-sauvignon", oneOf: ["Cabernet Sauvignon", "Marselan"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
      },
      {
        name: "Yunnan",
        defaultColour: "red",
        wines: {
          red: { styleId: "cabernet-sauvignon", oneOf: ["Cabernet Sauvignon", "Marselan"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
      },
      {
        name: "Xinjiang",
        defaultColour: "red",
        wines: {
          red: { styleId: "cabernet-sauvignon", oneOf: ["Cabernet Sauvignon", "Marselan"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
      },
    ],
  },
  {
    country: "JP",
    regions: [
      {
        name: "Yamanashi",
        wines: {
          white: { styleId: "crisp-white", oneOf: ["Koshu"] },
          red: { styleId: "light-red", oneOf: ["Muscat Bailey A"] },
        },
      },
      {
        name: "Nagano",
        wines: {
          red: { styleId: "merlot", oneOf: ["Merlot"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
      },
      {
        name: "Hokkaido",
        wines: {
          red: { styleId: "pinot-noir", oneOf: ["Pinot Noir"] },
          white: { styleId: "aromatic-white", oneOf: ["Kerner"] },
        },
      },
    ],
  },
  {
    country: "IN",
    regions: [
      {
        name: "Nashik",
        wines: {
          red: { styleId: "syrah", oneOf: ["Syrah", "Cabernet Sauvignon"] },
          white: { styleId: "chenin-blanc", oneOf: ["Chenin Blanc", "Sauvignon Blanc"] },
        },
      },
    ],
  },
];
