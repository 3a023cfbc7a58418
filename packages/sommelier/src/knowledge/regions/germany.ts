import type { RegionGroup } from "./types";

export const GERMANY_REGIONS: readonly RegionGroup[] = [
  {
    country: "DE",
    regions: [
      {
        name: "Mosel",
        aliases: ["Mosel-Saar-Ruwer", "Moselle"],
        defaultColour: "white",
        wines: {
          white: { styleId: "off-dry-riesling", grapes: ["Riesling"] },
          dessert: { styleId: "riesling-auslese", grapes: ["Riesling"] },
          sparkling: { styleId: "sekt", grapes: ["Riesling"] },
          red: { styleId: "spatburgunder", grapes: ["Pinot Noir"] },
        },
        description:
          "Steep slate slopes give the lightest, most delicate Riesling, often with a little sweetness.",
        subregions: [
          {
            name: "Saar",
            description: "This cold Mosel tributary makes especially steely Riesling.",
            subregions: [
              { name: "Scharzhofberger", aliases: ["Scharzhofberg"], qualityLevel: "premium" },
              "Ockfener Bockstein",
              "Saarburger Rausch",
              "Ayler Kupp",
            ],
          },
          "Ruwer",
          { name: "Bernkastel", aliases: ["Bernkasteler"] },
          { name: "Piesport", aliases: ["Piesporter"], subregions: ["Piesporter Goldtröpfchen"] },
          {
            name: "Wehlener Sonnenuhr",
            description:
              "This slate slope, named after its sundial, gives famously graceful Riesling.",
          },
          "Ürziger Würzgarten",
          "Erdener Treppchen",
          "Erdener Prälat",
          "Graacher Himmelreich",
          "Graacher Domprobst",
          "Brauneberger Juffer",
          "Zeltinger Sonnenuhr",
          "Trittenheimer Apotheke",
        ],
      },
      {
        name: "Rheingau",
        defaultColour: "white",
        wines: {
          white: { styleId: "dry-riesling", grapes: ["Riesling"] },
          red: { styleId: "spatburgunder", grapes: ["Pinot Noir"] },
          dessert: { styleId: "riesling-auslese", grapes: ["Riesling"] },
          sparkling: { styleId: "sekt", grapes: ["Riesling"] },
        },
        description:
          "South-facing slopes above the Rhine give firm, stately Riesling, now mostly dry.",
        subregions: [
          { name: "Rüdesheim", aliases: ["Rüdesheimer"] },
          { name: "Johannisberg", aliases: ["Johannisberger"] },
          { name: "Hochheim", aliases: ["Hochheimer"] },
          { name: "Kiedrich", aliases: ["Kiedricher"] },
          { name: "Rauenthal", aliases: ["Rauenthaler"] },
          { name: "Erbach", aliases: ["Erbacher"] },
          { name: "Assmannshausen", aliases: ["Assmannshäuser"], colours: ["red"] },
        ],
      },
      {
        name: "Rheinhessen",
        wines: {
          white: { styleId: "dry-riesling", oneOf: ["Riesling", "Silvaner", "Müller-Thurgau"] },
          red: { styleId: "spatburgunder", oneOf: ["Pinot Noir", "Dornfelder"] },
          dessert: { styleId: "late-harvest", oneOf: ["Riesling"] },
        },
        description:
          "Germany's largest region makes both simple sweetish blends and some of its best dry Riesling.",
        subregions: [
          { name: "Nierstein", aliases: ["Niersteiner"] },
          { name: "Westhofen", aliases: ["Westhofener"] },
          { name: "Nackenheim", aliases: ["Nackenheimer"] },
        ],
      },
      {
        name: "Pfalz",
        aliases: ["Palatinate", "Rheinpfalz"],
        wines: {
          white: { styleId: "dry-riesling", oneOf: ["Riesling", "Pinot Blanc", "Pinot Gris"] },
          red: { styleId: "spatburgunder", oneOf: ["Pinot Noir", "Dornfelder"] },
          sparkling: { styleId: "sekt", oneOf: ["Riesling"] },
        },
        description: "The sunny continuation of Alsace makes full, dry Riesling and good Pinots.",
        subregions: [
          { name: "Forst", aliases: ["Forster"] },
          { name: "Deidesheim", aliases: ["Deidesheimer"] },
          { name: "Wachenheim", aliases: ["Wachenheimer"] },
          { name: "Ruppertsberg", aliases: ["Ruppertsberger"] },
          { name: "Kallstadt", aliases: ["Kallstadter"] },
        ],
      },
      {
        name: "Nahe",
        defaultColour: "white",
        wines: {
          white: { styleId: "dry-riesling", oneOf: ["Riesling", "Pinot Blanc"] },
          red: { styleId: "spatburgunder", oneOf: ["Pinot Noir"] },
          dessert: { styleId: "riesling-auslese", grapes: ["Riesling"] },
        },
        description: "Varied soils give Riesling that combines Mosel delicacy with Rhine body.",
        subregions: [
          { name: "Niederhausen", aliases: ["Niederhäuser"] },
          { name: "Schlossböckelheim", aliases: ["Schlossböckelheimer"] },
          { name: "Monzingen", aliases: ["Monzinger"] },
        ],
      },
      {
        name: "Baden",
        wines: {
          red: { styleId: "spatburgunder", grapes: ["Pinot Noir"] },
          white: {
            styleId: "dry-pinot-gris",
            oneOf: ["Pinot Gris", "Pinot Blanc", "Müller-Thurgau"],
          },
          rose: { styleId: "rose", grapes: ["Pinot Noir"] },
        },
        description:
          "Germany's warmest region specialises in Pinot Noir, Pinot Gris and Pinot Blanc.",
        subregions: ["Kaiserstuhl", "Ortenau", "Markgräflerland", "Breisgau", "Kraichgau"],
      },
      {
        name: "Franken",
        aliases: ["Franconia"],
        wines: {
          white: { styleId: "silvaner", oneOf: ["Silvaner", "Müller-Thurgau", "Riesling"] },
          red: { styleId: "spatburgunder", oneOf: ["Pinot Noir", "Domina"] },
        },
        description:
          "Franken is known for dry, earthy Silvaner in a squat flask called a Bocksbeutel.",
        subregions: [
          { name: "Würzburg", aliases: ["Würzburger"] },
          { name: "Iphofen", aliases: ["Iphöfer"] },
          { name: "Escherndorf", aliases: ["Escherndorfer"] },
        ],
      },
      {
        name: "Württemberg",
        wines: {
          red: { styleId: "alpine-red", oneOf: ["Schiava", "Blaufränkisch", "Pinot Noir"] },
          white: { styleId: "dry-riesling", oneOf: ["Riesling"] },
        },
        description: "The region around Stuttgart makes mostly light reds and drinks them itself.",
      },
      {
        name: "Ahr",
        defaultColour: "red",
        wines: {
          red: { styleId: "spatburgunder", grapes: ["Pinot Noir"] },
          white: { styleId: "dry-riesling", oneOf: ["Riesling"] },
        },
        description:
          "This tiny, sheltered northern valley specialises in Pinot Noir grown on slate.",
      },
      {
        name: "Mittelrhein",
        defaultColour: "white",
        wines: {
          white: { styleId: "dry-riesling", oneOf: ["Riesling"] },
          red: { styleId: "spatburgunder", oneOf: ["Pinot Noir"] },
        },
      },
      {
        name: "Hessische Bergstrasse",
        defaultColour: "white",
        wines: {
          white: { styleId: "dry-riesling", oneOf: ["Riesling"] },
          red: { styleId: "spatburgunder", oneOf: ["Pinot Noir"] },
        },
      },
      {
        name: "Saale-Unstrut",
        defaultColour: "white",
        wines: {
          white: { styleId: "pinot-blanc", oneOf: ["Pinot Blanc", "Müller-Thurgau", "Silvaner"] },
          red: { styleId: "juicy-red", oneOf: ["Dornfelder"] },
        },
      },
      {
        name: "Sachsen",
        aliases: ["Saxony"],
        defaultColour: "white",
        wines: {
          white: { styleId: "pinot-blanc", oneOf: ["Pinot Blanc", "Müller-Thurgau", "Riesling"] },
          red: { styleId: "spatburgunder", oneOf: ["Pinot Noir"] },
        },
      },
    ],
  },
];
