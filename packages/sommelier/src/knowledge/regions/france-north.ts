import type { RegionGroup } from "./types";

export const FRANCE_NORTH_REGIONS: readonly RegionGroup[] = [
  {
    country: "FR",
    regions: [
      {
        name: "Champagne",
        wines: {
          sparkling: {
            styleId: "champagne",
            grapes: ["Chardonnay", "Pinot Noir", "Pinot Meunier"],
          },
        },
        description:
          "The chalky region east of Paris makes the benchmark sparkling wine, fermented a second time in its bottle.",
        subregions: [
          {
            name: "Montagne de Reims",
            description: "The slopes south of Reims are Champagne's heartland for Pinot Noir.",
            subregions: ["Ambonnay", "Bouzy", "Verzenay", "Verzy"],
          },
          {
            name: "Côte des Blancs",
            wines: { sparkling: { styleId: "champagne", grapes: ["Chardonnay"] } },
            description: "This chalk slope south of Épernay grows Champagne's finest Chardonnay.",
            subregions: ["Avize", "Cramant", "Le Mesnil-sur-Oger", "Chouilly", "Vertus"],
          },
          { name: "Vallée de la Marne", subregions: [{ name: "Aÿ", isAmbiguousName: true }] },
          "Côte des Bar",
          "Côte de Sézanne",
          {
            name: "Coteaux Champenois",
            wines: {
              red: { styleId: "pinot-noir", grapes: ["Pinot Noir"] },
              white: { styleId: "cool-climate-chardonnay", grapes: ["Chardonnay"] },
            },
          },
          {
            name: "Rosé des Riceys",
            wines: { rose: { styleId: "full-rose", grapes: ["Pinot Noir"] } },
          },
        ],
      },
      {
        name: "Alsace",
        aliases: ["Elsass", "Vin d'Alsace"],
        defaultColour: "white",
        wines: {
          white: {
            styleId: "alsace-riesling",
            oneOf: ["Riesling", "Gewürztraminer", "Pinot Gris", "Pinot Blanc"],
          },
          red: { styleId: "pinot-noir", grapes: ["Pinot Noir"] },
          sparkling: { styleId: "cremant", grapes: ["Pinot Blanc", "Auxerrois"] },
          dessert: { styleId: "late-harvest", oneOf: ["Gewürztraminer", "Pinot Gris", "Riesling"] },
        },
        description:
          "Sheltered by the Vosges, sunny Alsace makes aromatic, mostly dry whites labelled by grape.",
        subregions: [
          {
            name: "Crémant d'Alsace",
            colours: ["sparkling"],
            description:
              "France's best-selling Crémant is a soft, fresh sparkling wine based on Pinot Blanc.",
          },
          {
            name: "Alsace Grand Cru",
            colours: ["white", "dessert"],
            defaultColour: "white",
            qualityLevel: "top",
            description: "Fifty-one named vineyards give Alsace's most concentrated whites.",
            subregions: [
              { name: "Schlossberg", isAmbiguousName: true },
              { name: "Brand", isAmbiguousName: true },
              { name: "Sommerberg", isAmbiguousName: true },
              { name: "Steinert", isAmbiguousName: true },
              "Rangen",
              "Hengst",
              "Schoenenbourg",
              "Rosacker",
              "Geisberg",
              "Furstentum",
              "Goldert",
              "Kitterlé",
              "Kastelberg",
              "Muenchberg",
              "Altenberg de Bergheim",
              "Eichberg",
              "Pfersigberg",
              "Mambourg",
              "Osterberg",
              "Sporen",
              "Zinnkoepflé",
              "Wiebelsberg",
              "Vorbourg",
              "Kaefferkopf",
            ],
          },
        ],
      },
      {
        name: "Loire Valley",
        aliases: ["Loire", "Val de Loire", "Vallée de la Loire"],
        wines: {
          white: {
            styleId: "crisp-white",
            oneOf: ["Melon de Bourgogne", "Sauvignon Blanc", "Chenin Blanc"],
          },
          red: {
            styleId: "loire-cabernet-franc",
            oneOf: ["Cabernet Franc", "Gamay", "Pinot Noir"],
          },
          rose: { styleId: "rose", oneOf: ["Cabernet Franc", "Grolleau"] },
          sparkling: { styleId: "cremant", oneOf: ["Chenin Blanc", "Chardonnay"] },
          dessert: { styleId: "sweet-chenin", grapes: ["Chenin Blanc"] },
        },
        grapeStyleIds: {
          "Sauvignon Blanc": "loire-sauvignon",
          "Chenin Blanc": "loire-chenin",
          "Cabernet Franc": "loire-cabernet-franc",
        },
        description:
          "France's longest river links cool vineyards known for fresh whites, leafy reds and sparkling wine.",
        subregions: [
          {
            name: "Crémant de Loire",
            wines: { sparkling: { styleId: "cremant", grapes: ["Chenin Blanc", "Chardonnay"] } },
            description:
              "The Loire's bottle-fermented sparkling wine is usually based on Chenin Blanc.",
          },
          { name: "Rosé de Loire", colours: ["rose"] },
          {
            name: "Muscadet",
            wines: { white: { styleId: "muscadet", grapes: ["Melon de Bourgogne"] } },
            description:
              "The vineyards around Nantes make a light, bone-dry white that is the classic partner for oysters.",
            subregions: [
              {
                name: "Muscadet Sèvre et Maine",
                aliases: ["Muscadet de Sèvre et Maine", "Sèvre et Maine"],
                description:
                  "Most of the best Muscadet comes from here, often aged on its lees for texture.",
              },
              "Muscadet Côtes de Grandlieu",
              "Muscadet Coteaux de la Loire",
            ],
          },
          {
            name: "Gros Plant du Pays Nantais",
            aliases: ["Gros Plant"],
            wines: { white: { styleId: "crisp-white", grapes: ["Folle Blanche"] } },
          },
          { name: "Fiefs Vendéens", colours: ["white", "red", "rose"] },
          { name: "Coteaux d'Ancenis", colours: ["white", "red", "rose"] },
          { name: "Haut-Poitou", colours: ["white", "red", "rose"] },
          {
            name: "Anjou",
            colours: ["white", "red", "rose", "dessert"],
            wines: {
              white: { styleId: "loire-chenin", grapes: ["Chenin Blanc"] },
              red: { styleId: "loire-cabernet-franc", grapes: ["Cabernet Franc"] },
            },
            description:
              "The country around Angers makes dry and sweet Chenin Blanc, light reds and much rosé.",
            subregions: [
              { name: "Anjou-Villages", colours: ["red"] },
              {
                name: "Rosé d'Anjou",
                wines: { rose: { styleId: "off-dry-rose", grapes: ["Grolleau"] } },
                description: "This soft, slightly sweet rosé is made mainly from Grolleau.",
              },
              {
                name: "Cabernet d'Anjou",
                wines: {
                  rose: {
                    styleId: "off-dry-rose",
                    grapes: ["Cabernet Franc", "Cabernet Sauvignon"],
                  },
                },
              },
              {
                name: "Savennières",
                colours: ["white"],
                qualityLevel: "premium",
                description: "Schist slopes near Angers give intense, long-lived dry Chenin Blanc.",
                subregions: ["Coulée de Serrant", "Savennières Roche aux Moines"],
              },
              {
                name: "Coteaux du Layon",
                colours: ["dessert"],
                description: "The sheltered Layon valley makes honeyed sweet Chenin Blanc.",
                subregions: [
                  { name: "Quarts de Chaume", qualityLevel: "premium" },
                  { name: "Bonnezeaux", qualityLevel: "premium" },
                ],
              },
              { name: "Coteaux de l'Aubance", colours: ["dessert"] },
            ],
          },
          {
            name: "Saumur",
            wines: {
              white: { styleId: "loire-chenin", grapes: ["Chenin Blanc"] },
              red: { styleId: "loire-cabernet-franc", grapes: ["Cabernet Franc"] },
              sparkling: { styleId: "cremant", grapes: ["Chenin Blanc", "Chardonnay"] },
            },
            description:
              "Saumur's soft limestone gives crisp Chenin, fresh reds and cellars full of sparkling wine.",
            subregions: [
              {
                name: "Saumur-Champigny",
                colours: ["red"],
                description: "Saumur's best-known red is a silky, fragrant Cabernet Franc.",
              },
            ],
          },
          {
            name: "Touraine",
            colours: ["white", "red", "rose", "sparkling"],
            wines: {
              white: { styleId: "sauvignon-blanc", grapes: ["Sauvignon Blanc"] },
              red: { styleId: "light-red", oneOf: ["Gamay", "Cabernet Franc", "Malbec"] },
            },
            description:
              "The château country around Tours is a source of good-value Sauvignon Blanc and light reds.",
            subregions: [
              {
                name: "Vouvray",
                defaultColour: "white",
                wines: {
                  white: { styleId: "off-dry-chenin", grapes: ["Chenin Blanc"] },
                  sparkling: { styleId: "cremant", grapes: ["Chenin Blanc"] },
                  dessert: { styleId: "sweet-chenin", grapes: ["Chenin Blanc"] },
                },
                description:
                  "Vouvray is Chenin Blanc in every form: dry, off-dry, sweet and sparkling.",
              },
              {
                name: "Montlouis-sur-Loire",
                aliases: ["Montlouis"],
                defaultColour: "white",
                wines: {
                  white: { styleId: "loire-chenin", grapes: ["Chenin Blanc"] },
                  sparkling: { styleId: "cremant", grapes: ["Chenin Blanc"] },
                  dessert: { styleId: "sweet-chenin", grapes: ["Chenin Blanc"] },
                },
              },
              {
                name: "Chinon",
                defaultColour: "red",
                wines: {
                  red: { styleId: "loire-cabernet-franc", grapes: ["Cabernet Franc"] },
                  white: { styleId: "loire-chenin", grapes: ["Chenin Blanc"] },
                  rose: { styleId: "rose", grapes: ["Cabernet Franc"] },
                },
                description: "The Loire's best-known red is a raspberry-scented Cabernet Franc.",
              },
              {
                name: "Bourgueil",
                wines: { red: { styleId: "loire-cabernet-franc", grapes: ["Cabernet Franc"] } },
                description:
                  "Across the river from Chinon, Bourgueil makes slightly firmer Cabernet Franc.",
              },
              {
                name: "Saint-Nicolas-de-Bourgueil",
                wines: { red: { styleId: "loire-cabernet-franc", grapes: ["Cabernet Franc"] } },
              },
              {
                name: "Cheverny",
                wines: {
                  white: { styleId: "sauvignon-blanc", grapes: ["Sauvignon Blanc", "Chardonnay"] },
                  red: { styleId: "light-red", grapes: ["Pinot Noir", "Gamay"] },
                },
              },
              {
                name: "Valençay",
                wines: {
                  white: { styleId: "sauvignon-blanc", grapes: ["Sauvignon Blanc", "Chardonnay"] },
                  red: { styleId: "light-red", grapes: ["Pinot Noir", "Gamay"] },
                },
              },
              {
                name: "Cour-Cheverny",
                wines: { white: { styleId: "mineral-white", grapes: ["Romorantin"] } },
              },
            ],
          },
          {
            name: "Jasnières",
            wines: { white: { styleId: "loire-chenin", grapes: ["Chenin Blanc"] } },
          },
          {
            name: "Coteaux du Loir",
            wines: {
              white: { styleId: "loire-chenin", grapes: ["Chenin Blanc"] },
              red: { styleId: "light-red", grapes: ["Pineau d'Aunis"] },
            },
          },
          {
            name: "Coteaux du Vendômois",
            wines: {
              white: { styleId: "loire-chenin", grapes: ["Chenin Blanc"] },
              red: { styleId: "light-red", grapes: ["Pineau d'Aunis"] },
            },
          },
          {
            name: "Sancerre",
            defaultColour: "white",
            wines: {
              white: { styleId: "loire-sauvignon", grapes: ["Sauvignon Blanc"] },
              red: { styleId: "pinot-noir", grapes: ["Pinot Noir"] },
              rose: { styleId: "rose", grapes: ["Pinot Noir"] },
            },
            description:
              "Chalk and flint hills give the classic taut Sauvignon Blanc, plus a little red and rosé from Pinot Noir.",
          },
          {
            name: "Pouilly-Fumé",
            aliases: ["Blanc Fumé de Pouilly"],
            wines: { white: { styleId: "loire-sauvignon", grapes: ["Sauvignon Blanc"] } },
            description:
              "Across the Loire from Sancerre, Pouilly makes Sauvignon Blanc known for a smoky, flinty note.",
          },
          {
            name: "Pouilly-sur-Loire",
            wines: { white: { styleId: "alpine-white", grapes: ["Chasselas"] } },
          },
          {
            name: "Menetou-Salon",
            defaultColour: "white",
            wines: {
              white: { styleId: "loire-sauvignon", grapes: ["Sauvignon Blanc"] },
              red: { styleId: "pinot-noir", grapes: ["Pinot Noir"] },
              rose: { styleId: "rose", grapes: ["Pinot Noir"] },
            },
            description: "Sancerre's western neighbour makes very similar wines for less.",
          },
          {
            name: "Reuilly",
            defaultColour: "white",
            wines: {
              white: { styleId: "loire-sauvignon", grapes: ["Sauvignon Blanc"] },
              red: { styleId: "pinot-noir", grapes: ["Pinot Noir"] },
              rose: { styleId: "rose", grapes: ["Pinot Noir"] },
            },
          },
          {
            name: "Coteaux du Giennois",
            defaultColour: "white",
            wines: {
              white: { styleId: "loire-sauvignon", grapes: ["Sauvignon Blanc"] },
              red: { styleId: "pinot-noir", grapes: ["Pinot Noir"] },
              rose: { styleId: "rose", grapes: ["Pinot Noir"] },
            },
          },
          {
            name: "Quincy",
            wines: { white: { styleId: "loire-sauvignon", grapes: ["Sauvignon Blanc"] } },
          },
          { name: "Côte Roannaise", wines: { red: { styleId: "beaujolais", grapes: ["Gamay"] } } },
          { name: "Côtes du Forez", wines: { red: { styleId: "beaujolais", grapes: ["Gamay"] } } },
          {
            name: "Saint-Pourçain",
            wines: {
              red: { styleId: "light-red", grapes: ["Gamay", "Pinot Noir"] },
              white: { styleId: "unoaked-chardonnay", grapes: ["Chardonnay"] },
            },
          },
          {
            name: "Côtes d'Auvergne",
            wines: {
              red: { styleId: "light-red", grapes: ["Gamay", "Pinot Noir"] },
              white: { styleId: "unoaked-chardonnay", grapes: ["Chardonnay"] },
            },
          },
        ],
      },
      {
        name: "Jura",
        wines: {
          white: { styleId: "jura-white", oneOf: ["Savagnin", "Chardonnay"] },
          red: { styleId: "jura-red", oneOf: ["Poulsard", "Trousseau", "Pinot Noir"] },
          sparkling: { styleId: "cremant", grapes: ["Chardonnay"] },
          dessert: { styleId: "passito", grapes: ["Chardonnay", "Savagnin", "Poulsard"] },
        },
        grapeStyleIds: { Chardonnay: "jura-white", "Pinot Noir": "jura-red" },
        description:
          "This small region east of Burgundy makes pale reds, tangy whites and nutty Vin Jaune.",
        subregions: [
          {
            name: "Arbois",
            description: "The Jura's best-known appellation is the centre for its pale reds.",
            subregions: ["Arbois-Pupillin"],
          },
          "Côtes du Jura",
          { name: "L'Étoile", colours: ["white"], isAmbiguousName: true },
          {
            name: "Château-Chalon",
            wines: { white: { styleId: "vin-jaune", grapes: ["Savagnin"] } },
            description: "This hilltop appellation makes nothing but Vin Jaune.",
          },
          { name: "Crémant du Jura", colours: ["sparkling"] },
          {
            name: "Macvin du Jura",
            aliases: ["Macvin"],
            wines: { fortified: { styleId: "fortified", oneOf: ["Chardonnay", "Savagnin"] } },
          },
        ],
      },
      {
        name: "Savoie",
        aliases: ["Vin de Savoie", "Savoy"],
        wines: {
          white: { styleId: "alpine-white", oneOf: ["Jacquère", "Altesse", "Chasselas"] },
          red: { styleId: "alpine-red", oneOf: ["Mondeuse", "Gamay"] },
        },
        description: "The French Alps make light, crisp whites and peppery reds.",
        subregions: [
          { name: "Apremont", wines: { white: { styleId: "alpine-white", grapes: ["Jacquère"] } } },
          { name: "Abymes", wines: { white: { styleId: "alpine-white", grapes: ["Jacquère"] } } },
          { name: "Chignin", wines: { white: { styleId: "alpine-white", grapes: ["Jacquère"] } } },
          {
            name: "Chignin-Bergeron",
            wines: { white: { styleId: "white-rhone", grapes: ["Roussanne"] } },
          },
          {
            name: "Roussette de Savoie",
            wines: { white: { styleId: "alpine-white", grapes: ["Altesse"] } },
          },
          { name: "Seyssel", wines: { white: { styleId: "alpine-white", grapes: ["Altesse"] } } },
          {
            name: "Crémant de Savoie",
            wines: { sparkling: { styleId: "cremant", grapes: ["Jacquère", "Altesse"] } },
          },
        ],
      },
      {
        name: "Bugey",
        wines: {
          white: { styleId: "alpine-white", oneOf: ["Altesse", "Chardonnay"] },
          red: { styleId: "alpine-red", oneOf: ["Mondeuse", "Gamay"] },
          sparkling: { styleId: "cremant", oneOf: ["Chardonnay"] },
        },
        subregions: [
          {
            name: "Bugey-Cerdon",
            aliases: ["Cerdon"],
            wines: { sparkling: { styleId: "sparkling-rose", grapes: ["Gamay", "Poulsard"] } },
          },
        ],
      },
    ],
  },
];
