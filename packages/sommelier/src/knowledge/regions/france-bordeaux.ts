import type { RegionGroup } from "./types";

export const FRANCE_BORDEAUX_REGIONS: readonly RegionGroup[] = [
  {
    country: "FR",
    regions: [
      {
        name: "Bordeaux",
        aliases: ["Bordelais", "Claret"],
        defaultColour: "red",
        wines: {
          red: {
            styleId: "red-bordeaux",
            grapes: ["Merlot", "Cabernet Sauvignon", "Cabernet Franc"],
          },
          white: { styleId: "white-bordeaux", grapes: ["Sauvignon Blanc", "Sémillon"] },
          rose: { styleId: "rose", grapes: ["Merlot", "Cabernet Franc"] },
          sparkling: { styleId: "cremant", grapes: ["Sémillon", "Cabernet Franc"] },
          dessert: { styleId: "moelleux", grapes: ["Sémillon", "Sauvignon Blanc"] },
        },
        description:
          "France's largest fine-wine region blends Merlot and Cabernet into reds that range from everyday claret to the longest-lived in the world.",
        subregions: [
          { name: "Bordeaux Supérieur", colours: ["red"] },
          { name: "Crémant de Bordeaux", colours: ["sparkling"] },
          { name: "Bordeaux Clairet", colours: ["rose"] },
          {
            name: "Médoc",
            wines: {
              red: { styleId: "left-bank-bordeaux", grapes: ["Cabernet Sauvignon", "Merlot"] },
            },
            description:
              "The gravelly peninsula north of the city of Bordeaux is the home of firm, Cabernet-based reds.",
            subregions: [
              {
                name: "Haut-Médoc",
                description:
                  "The southern Médoc surrounds the famous communes and offers their cedary style for less.",
                subregions: [
                  {
                    name: "Pauillac",
                    wines: {
                      red: {
                        styleId: "left-bank-bordeaux",
                        grapes: ["Cabernet Sauvignon", "Merlot", "Cabernet Franc"],
                      },
                    },
                    qualityLevel: "premium",
                    description:
                      "Home to Lafite, Latour and Mouton, Pauillac makes the most powerful Cabernet in Bordeaux.",
                  },
                  {
                    name: "Margaux",
                    wines: {
                      red: {
                        styleId: "left-bank-bordeaux",
                        grapes: ["Cabernet Sauvignon", "Merlot", "Petit Verdot"],
                      },
                    },
                    qualityLevel: "premium",
                    description:
                      "The southernmost great Médoc commune is known for perfume and silky tannin.",
                  },
                  {
                    name: "Saint-Julien",
                    qualityLevel: "premium",
                    description:
                      "This small Médoc commune is mostly classed growths, known for balance and consistency.",
                  },
                  {
                    name: "Saint-Estèphe",
                    qualityLevel: "premium",
                    description:
                      "The northernmost great Médoc commune has more clay and makes sturdy, slow-maturing reds.",
                  },
                  { name: "Moulis-en-Médoc", aliases: ["Moulis"] },
                  { name: "Listrac-Médoc", aliases: ["Listrac"] },
                ],
              },
            ],
          },
          {
            name: "Graves",
            defaultColour: "red",
            wines: {
              red: { styleId: "left-bank-bordeaux", grapes: ["Cabernet Sauvignon", "Merlot"] },
              white: { styleId: "white-bordeaux", grapes: ["Sémillon", "Sauvignon Blanc"] },
            },
            description:
              "Named after its gravel soil, this area south of Bordeaux makes earthy reds and fine dry whites.",
            subregions: [
              {
                name: "Pessac-Léognan",
                aliases: ["Pessac"],
                colours: ["red", "white"],
                defaultColour: "red",
                wines: {
                  white: {
                    styleId: "pessac-leognan-white",
                    grapes: ["Sauvignon Blanc", "Sémillon"],
                  },
                },
                qualityLevel: "premium",
                description:
                  "The best part of the Graves, home to Haut-Brion, makes smoky reds and Bordeaux's finest dry whites.",
              },
              {
                name: "Graves Supérieures",
                wines: {
                  dessert: { styleId: "moelleux", grapes: ["Sémillon", "Sauvignon Blanc"] },
                },
              },
            ],
          },
          {
            name: "Sauternes",
            wines: { dessert: { styleId: "sauternes", grapes: ["Sémillon", "Sauvignon Blanc"] } },
            description:
              "Autumn mists bring the noble rot that makes Bordeaux's great golden sweet wine.",
            subregions: [
              {
                name: "Barsac",
                description:
                  "This Sauternes commune on limestone makes slightly lighter, fresher sweet wines.",
              },
            ],
          },
          { name: "Cérons", colours: ["dessert"] },
          { name: "Loupiac", colours: ["dessert"] },
          { name: "Sainte-Croix-du-Mont", colours: ["dessert"] },
          { name: "Cadillac", colours: ["dessert"] },
          {
            name: "Libournais",
            aliases: ["Right Bank"],
            wines: {
              red: { styleId: "right-bank-bordeaux", grapes: ["Merlot", "Cabernet Franc"] },
            },
            subregions: [
              {
                name: "Saint-Émilion",
                description:
                  "The limestone and clay around this medieval town give plush reds from Merlot and Cabernet Franc.",
                subregions: [
                  {
                    name: "Saint-Émilion Grand Cru",
                    qualityLevel: "premium",
                    description:
                      "This appellation has stricter rules than plain Saint-Émilion and includes all of its classified estates.",
                  },
                ],
              },
              {
                name: "Pomerol",
                qualityLevel: "premium",
                description:
                  "This tiny clay and gravel plateau, home to Petrus, makes the most velvety Merlot in the world.",
              },
              {
                name: "Lalande-de-Pomerol",
                description:
                  "Pomerol's northern neighbour makes similar supple Merlot at lower prices.",
              },
              {
                name: "Fronsac",
                description: "Limestone slopes west of Pomerol give firm, good-value Merlot.",
              },
              "Canon-Fronsac",
              "Montagne-Saint-Émilion",
              "Lussac-Saint-Émilion",
              "Puisseguin-Saint-Émilion",
              "Saint-Georges-Saint-Émilion",
            ],
          },
          {
            name: "Côtes de Bordeaux",
            colours: ["red", "white"],
            defaultColour: "red",
            description:
              "These hillside districts on the right bank make good-value, Merlot-based reds.",
            subregions: [
              {
                name: "Castillon Côtes de Bordeaux",
                aliases: ["Côtes de Castillon", "Castillon"],
                wines: {
                  red: { styleId: "right-bank-bordeaux", grapes: ["Merlot", "Cabernet Franc"] },
                },
              },
              {
                name: "Blaye Côtes de Bordeaux",
                aliases: ["Blaye", "Premières Côtes de Blaye", "Côtes de Blaye"],
              },
              { name: "Francs Côtes de Bordeaux", aliases: ["Côtes de Francs"] },
              { name: "Cadillac Côtes de Bordeaux", colours: ["red"] },
              { name: "Sainte-Foy Côtes de Bordeaux", aliases: ["Sainte-Foy-Bordeaux"] },
            ],
          },
          {
            name: "Premières Côtes de Bordeaux",
            colours: ["red", "dessert"],
            defaultColour: "red",
          },
          { name: "Côtes de Bourg", colours: ["red", "white"], defaultColour: "red" },
          { name: "Graves de Vayres", colours: ["red", "white"], defaultColour: "red" },
          {
            name: "Entre-Deux-Mers",
            colours: ["white", "red"],
            defaultColour: "white",
            description:
              "The land between the Garonne and Dordogne rivers is known for crisp, inexpensive dry whites.",
          },
        ],
      },
    ],
  },
];
