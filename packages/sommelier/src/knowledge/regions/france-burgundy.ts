import type { RegionGroup } from "./types";

export const FRANCE_BURGUNDY_REGIONS: readonly RegionGroup[] = [
  {
    country: "FR",
    regions: [
      {
        name: "Burgundy",
        aliases: ["Bourgogne", "Burgund", "Borgogna", "Borgoña"],
        wines: {
          red: { styleId: "red-burgundy", grapes: ["Pinot Noir"] },
          white: { styleId: "white-burgundy", grapes: ["Chardonnay"] },
          rose: { styleId: "rose", grapes: ["Pinot Noir"] },
          sparkling: { styleId: "cremant", grapes: ["Chardonnay", "Pinot Noir"] },
        },
        description:
          "Burgundy grows Pinot Noir and Chardonnay on a patchwork of small vineyards, ranked from regional through village and Premier Cru to Grand Cru.",
        subregions: [
          {
            name: "Bourgogne Aligoté",
            wines: { white: { styleId: "aligote", grapes: ["Aligoté"] } },
          },
          {
            name: "Bourgogne Passe-Tout-Grains",
            aliases: ["Passetoutgrain", "Passetoutgrains", "Passe-Tout-Grains"],
            wines: { red: { styleId: "red-burgundy", grapes: ["Pinot Noir", "Gamay"] } },
          },
          {
            name: "Coteaux Bourguignons",
            colours: ["red", "white"],
            defaultColour: "red",
            wines: { red: { styleId: "beaujolais", grapes: ["Gamay", "Pinot Noir"] } },
          },
          {
            name: "Crémant de Bourgogne",
            colours: ["sparkling"],
            description:
              "Burgundy's sparkling wine is made by the Champagne method from much the same grapes.",
          },
          {
            name: "Chablis",
            wines: { white: { styleId: "chablis", grapes: ["Chardonnay"] } },
            description:
              "Burgundy's cool northern outpost makes steely, mostly unoaked Chardonnay on fossil-rich limestone.",
            subregions: [
              {
                name: "Petit Chablis",
                qualityLevel: "basic",
                description:
                  "The plateau above the Chablis slopes gives lighter wines to drink young.",
              },
              {
                name: "Chablis Premier Cru",
                qualityLevel: "premium",
                subregions: [
                  "Montée de Tonnerre",
                  "Fourchaume",
                  "Vaillons",
                  "Montmains",
                  "Mont de Milieu",
                ],
              },
              {
                name: "Chablis Grand Cru",
                qualityLevel: "top",
                description:
                  "Seven named vineyards on one slope above the town give the richest, longest-lived Chablis.",
                subregions: ["Vaudésir", "Valmur", "Bougros", "Les Preuses"],
              },
            ],
          },
          { name: "Irancy", colours: ["red"] },
          {
            name: "Saint-Bris",
            wines: { white: { styleId: "loire-sauvignon", grapes: ["Sauvignon Blanc"] } },
          },
          { name: "Vézelay", colours: ["white"] },
          { name: "Bourgogne Tonnerre", colours: ["white"] },
          {
            name: "Bourgogne Côtes d'Auxerre",
            aliases: ["Côtes d'Auxerre"],
            colours: ["red", "white"],
          },
          { name: "Bourgogne Épineuil", colours: ["red"] },
          {
            name: "Côte d'Or",
            colours: ["red", "white"],
            description:
              "The limestone escarpment south of Dijon holds nearly all of Burgundy's most famous vineyards.",
            subregions: [
              {
                name: "Côte de Nuits",
                colours: ["red", "white"],
                defaultColour: "red",
                wines: { red: { styleId: "cote-de-nuits", grapes: ["Pinot Noir"] } },
                description:
                  "The northern half of the Côte d'Or makes the world's most sought-after Pinot Noir.",
                subregions: [
                  "Côte de Nuits-Villages",
                  "Fixin",
                  {
                    name: "Hautes-Côtes de Nuits",
                    aliases: ["Bourgogne Hautes-Côtes de Nuits"],
                    colours: ["red", "white"],
                    defaultColour: "red",
                    wines: { red: { styleId: "red-burgundy", grapes: ["Pinot Noir"] } },
                  },
                  {
                    name: "Marsannay",
                    colours: ["red", "white", "rose"],
                    defaultColour: "red",
                    wines: { rose: { styleId: "rose", grapes: ["Pinot Noir"] } },
                    description:
                      "The Côte de Nuits' northernmost village makes red, white and a noted rosé.",
                  },
                  {
                    name: "Gevrey-Chambertin",
                    aliases: ["Gevrey"],
                    colours: ["red"],
                    description:
                      "This large village has nine Grands Crus and makes firm, deep, savoury Pinot Noir.",
                    subregions: [
                      {
                        name: "Chambertin",
                        qualityLevel: "top",
                        description:
                          "Gevrey's greatest vineyard gives some of the most powerful red Burgundy.",
                      },
                      {
                        name: "Chambertin-Clos de Bèze",
                        aliases: ["Clos de Bèze"],
                        qualityLevel: "top",
                      },
                      { name: "Charmes-Chambertin", qualityLevel: "top" },
                      { name: "Mazis-Chambertin", qualityLevel: "top" },
                      { name: "Chapelle-Chambertin", qualityLevel: "top" },
                      { name: "Griotte-Chambertin", qualityLevel: "top" },
                      { name: "Latricières-Chambertin", qualityLevel: "top" },
                      { name: "Ruchottes-Chambertin", qualityLevel: "top" },
                      { name: "Mazoyères-Chambertin", qualityLevel: "top" },
                    ],
                  },
                  {
                    name: "Morey-Saint-Denis",
                    description:
                      "This small village combines some of Gevrey's structure with Chambolle's perfume.",
                    subregions: [
                      { name: "Clos de la Roche", colours: ["red"], qualityLevel: "top" },
                      { name: "Clos Saint-Denis", colours: ["red"], qualityLevel: "top" },
                      { name: "Clos des Lambrays", colours: ["red"], qualityLevel: "top" },
                      { name: "Clos de Tart", colours: ["red"], qualityLevel: "top" },
                    ],
                  },
                  {
                    name: "Chambolle-Musigny",
                    aliases: ["Chambolle"],
                    colours: ["red"],
                    description:
                      "Chambolle makes the most delicate and fragrant reds of the Côte de Nuits.",
                    subregions: [
                      { name: "Musigny", qualityLevel: "top" },
                      { name: "Bonnes-Mares", qualityLevel: "top" },
                    ],
                  },
                  {
                    name: "Vougeot",
                    subregions: [
                      {
                        name: "Clos de Vougeot",
                        aliases: ["Clos Vougeot"],
                        colours: ["red"],
                        qualityLevel: "top",
                        description:
                          "This walled 50-hectare Grand Cru, planted by Cistercian monks, is split among some eighty owners.",
                      },
                    ],
                  },
                  {
                    name: "Vosne-Romanée",
                    aliases: ["Vosne"],
                    colours: ["red"],
                    description:
                      "Vosne's spicy, silky Pinot Noir includes the most expensive wines in the world.",
                    subregions: [
                      { name: "Romanée-Conti", qualityLevel: "top" },
                      { name: "La Tâche", qualityLevel: "top" },
                      { name: "Richebourg", qualityLevel: "top" },
                      { name: "Romanée-Saint-Vivant", qualityLevel: "top" },
                      { name: "La Grande Rue", qualityLevel: "top" },
                      { name: "Échezeaux", qualityLevel: "top" },
                      { name: "Grands-Échezeaux", qualityLevel: "top" },
                      { name: "La Romanée", qualityLevel: "top", isAmbiguousName: true },
                    ],
                  },
                  {
                    name: "Nuits-Saint-Georges",
                    description:
                      "The town that names the Côte de Nuits makes sturdy, earthy reds and has no Grand Cru.",
                  },
                ],
              },
              {
                name: "Côte de Beaune",
                wines: {
                  red: { styleId: "cote-de-beaune", grapes: ["Pinot Noir"] },
                  white: { styleId: "cote-de-beaune-white", grapes: ["Chardonnay"] },
                },
                description:
                  "The southern half of the Côte d'Or makes the greatest white Burgundy and graceful reds.",
                subregions: [
                  { name: "Côte de Beaune-Villages", colours: ["red"] },
                  {
                    name: "Hautes-Côtes de Beaune",
                    aliases: ["Bourgogne Hautes-Côtes de Beaune"],
                    wines: {
                      red: { styleId: "red-burgundy", grapes: ["Pinot Noir"] },
                      white: { styleId: "white-burgundy", grapes: ["Chardonnay"] },
                    },
                  },
                  {
                    name: "Aloxe-Corton",
                    colours: ["red", "white"],
                    defaultColour: "red",
                    subregions: [
                      {
                        name: "Corton",
                        colours: ["red", "white"],
                        defaultColour: "red",
                        qualityLevel: "top",
                        description:
                          "The Côte de Beaune's only red Grand Cru is firm and slow to open.",
                      },
                      {
                        name: "Corton-Charlemagne",
                        colours: ["white"],
                        qualityLevel: "top",
                        description:
                          "The upper slopes of the Corton hill give a powerful, stony white Grand Cru.",
                      },
                    ],
                  },
                  "Ladoix",
                  "Pernand-Vergelesses",
                  "Auxey-Duresses",
                  "Saint-Romain",
                  {
                    name: "Savigny-lès-Beaune",
                    aliases: ["Savigny"],
                    colours: ["red", "white"],
                    defaultColour: "red",
                    description:
                      "This village beside Beaune is a source of fairly priced, red-fruited Pinot Noir.",
                  },
                  { name: "Chorey-lès-Beaune", colours: ["red", "white"], defaultColour: "red" },
                  { name: "Monthélie", colours: ["red", "white"], defaultColour: "red" },
                  { name: "Maranges", colours: ["red", "white"], defaultColour: "red" },
                  {
                    name: "Beaune",
                    colours: ["red", "white"],
                    defaultColour: "red",
                    description:
                      "Burgundy's wine capital has a large sweep of Premier Cru vineyards that give supple reds.",
                  },
                  {
                    name: "Pommard",
                    colours: ["red"],
                    description: "Clay soils make Pommard the sturdiest red of the Côte de Beaune.",
                  },
                  {
                    name: "Volnay",
                    colours: ["red"],
                    description:
                      "Volnay makes the most fragrant and silky reds of the Côte de Beaune.",
                  },
                  {
                    name: "Meursault",
                    colours: ["white", "red"],
                    defaultColour: "white",
                    description:
                      "Meursault is famous for rich, nutty, buttery Chardonnay, although it has no Grand Cru.",
                  },
                  { name: "Blagny", colours: ["red"] },
                  {
                    name: "Puligny-Montrachet",
                    aliases: ["Puligny"],
                    colours: ["white", "red"],
                    defaultColour: "white",
                    description:
                      "Puligny makes the most precise and floral of the great white Burgundies.",
                    subregions: [
                      {
                        name: "Montrachet",
                        aliases: ["Le Montrachet"],
                        colours: ["white"],
                        qualityLevel: "top",
                        description:
                          "Shared by Puligny and Chassagne, these eight hectares are widely held to give the finest dry white wine.",
                      },
                      { name: "Chevalier-Montrachet", colours: ["white"], qualityLevel: "top" },
                      { name: "Bâtard-Montrachet", colours: ["white"], qualityLevel: "top" },
                      {
                        name: "Bienvenues-Bâtard-Montrachet",
                        colours: ["white"],
                        qualityLevel: "top",
                      },
                    ],
                  },
                  {
                    name: "Chassagne-Montrachet",
                    aliases: ["Chassagne"],
                    colours: ["white", "red"],
                    defaultColour: "white",
                    description: "Chassagne makes broad, fine Chardonnay and some earthy reds.",
                    subregions: [
                      { name: "Criots-Bâtard-Montrachet", colours: ["white"], qualityLevel: "top" },
                    ],
                  },
                  {
                    name: "Saint-Aubin",
                    colours: ["white", "red"],
                    defaultColour: "white",
                    description:
                      "This side valley behind Puligny gives taut whites in a similar style for less.",
                  },
                  {
                    name: "Santenay",
                    colours: ["red", "white"],
                    defaultColour: "red",
                    description:
                      "Near the southern end of the Côte d'Or, Santenay makes earthy, approachable reds.",
                  },
                ],
              },
            ],
          },
          {
            name: "Côte Chalonnaise",
            colours: ["red", "white"],
            description: "The hills south of the Côte d'Or make good-value red and white Burgundy.",
            subregions: [
              {
                name: "Mercurey",
                colours: ["red", "white"],
                defaultColour: "red",
                qualityLevel: "premium",
                description:
                  "The largest Côte Chalonnaise appellation is known for firm, cherry-scented reds.",
              },
              {
                name: "Givry",
                colours: ["red", "white"],
                defaultColour: "red",
                qualityLevel: "premium",
              },
              {
                name: "Rully",
                colours: ["red", "white"],
                defaultColour: "white",
                qualityLevel: "premium",
                description: "Rully makes fresh, rounded whites and is a centre for Crémant.",
              },
              { name: "Montagny", colours: ["white"] },
              { name: "Bouzeron", wines: { white: { styleId: "aligote", grapes: ["Aligoté"] } } },
            ],
          },
          {
            name: "Mâconnais",
            colours: ["white", "red"],
            defaultColour: "white",
            wines: { red: { styleId: "beaujolais", grapes: ["Gamay"] } },
            description: "Burgundy's warmer south makes ripe, friendly Chardonnay.",
            subregions: [
              {
                name: "Mâcon",
                description: "Mâcon is mostly soft, appley Chardonnay with little oak.",
                subregions: [
                  {
                    name: "Mâcon-Villages",
                    wines: { white: { styleId: "unoaked-chardonnay", grapes: ["Chardonnay"] } },
                  },
                  {
                    name: "Mâcon-Lugny",
                    wines: { white: { styleId: "unoaked-chardonnay", grapes: ["Chardonnay"] } },
                  },
                ],
              },
              {
                name: "Pouilly-Fuissé",
                colours: ["white"],
                qualityLevel: "premium",
                description:
                  "The Mâconnais' best appellation gives rich Chardonnay from beneath two limestone crags.",
              },
              {
                name: "Saint-Véran",
                colours: ["white"],
                description:
                  "Saint-Véran borders Pouilly-Fuissé and makes a lighter, cheaper version of it.",
              },
              { name: "Viré-Clessé", colours: ["white"] },
              { name: "Pouilly-Vinzelles", colours: ["white"] },
              { name: "Pouilly-Loché", colours: ["white"] },
            ],
          },
          {
            name: "Beaujolais",
            defaultColour: "red",
            wines: {
              red: { styleId: "beaujolais", grapes: ["Gamay"] },
              white: { styleId: "unoaked-chardonnay", grapes: ["Chardonnay"] },
              rose: { styleId: "rose", grapes: ["Gamay"] },
            },
            description: "The hills north of Lyon turn Gamay into light, juicy reds.",
            subregions: [
              {
                name: "Beaujolais-Villages",
                description:
                  "Thirty-eight villages in the hillier north give Beaujolais with more depth.",
              },
              {
                name: "Morgon",
                wines: { red: { styleId: "beaujolais-cru", grapes: ["Gamay"] } },
                qualityLevel: "premium",
                description:
                  "Morgon is among the fullest Beaujolais crus, especially from the Côte du Py.",
              },
              {
                name: "Moulin-à-Vent",
                wines: { red: { styleId: "beaujolais-cru", grapes: ["Gamay"] } },
                qualityLevel: "premium",
                description: "The most structured Beaujolais cru can resemble Pinot Noir with age.",
              },
              {
                name: "Fleurie",
                wines: { red: { styleId: "beaujolais-cru", grapes: ["Gamay"] } },
                description: "Pink granite gives the most floral and silky Beaujolais cru.",
              },
              {
                name: "Brouilly",
                wines: { red: { styleId: "beaujolais-cru", grapes: ["Gamay"] } },
                description: "The largest Beaujolais cru is fruity and ready early.",
              },
              {
                name: "Côte de Brouilly",
                wines: { red: { styleId: "beaujolais-cru", grapes: ["Gamay"] } },
              },
              { name: "Chénas", wines: { red: { styleId: "beaujolais-cru", grapes: ["Gamay"] } } },
              {
                name: "Chiroubles",
                wines: { red: { styleId: "beaujolais-cru", grapes: ["Gamay"] } },
              },
              {
                name: "Juliénas",
                wines: { red: { styleId: "beaujolais-cru", grapes: ["Gamay"] } },
              },
              { name: "Régnié", wines: { red: { styleId: "beaujolais-cru", grapes: ["Gamay"] } } },
              {
                name: "Saint-Amour",
                wines: { red: { styleId: "beaujolais-cru", grapes: ["Gamay"] } },
              },
            ],
          },
        ],
      },
    ],
  },
];
