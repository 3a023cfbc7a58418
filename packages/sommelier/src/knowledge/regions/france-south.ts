import type { RegionGroup } from "./types";

export const FRANCE_SOUTH_REGIONS: readonly RegionGroup[] = [
  {
    country: "FR",
    regions: [
      {
        name: "Rhône Valley",
        aliases: ["Rhône", "Vallée du Rhône"],
        defaultColour: "red",
        wines: {
          red: { styleId: "cotes-du-rhone", oneOf: ["Grenache", "Syrah", "Mourvèdre"] },
          white: {
            styleId: "white-rhone",
            oneOf: ["Grenache Blanc", "Marsanne", "Roussanne", "Viognier"],
          },
          rose: { styleId: "rose", grapes: ["Grenache", "Cinsault"] },
        },
        description:
          "The Rhône makes peppery Syrah on steep northern slopes and warm Grenache blends in the broad south.",
        subregions: [
          {
            name: "Northern Rhône",
            aliases: ["Rhône Septentrional"],
            defaultColour: "red",
            wines: {
              red: { styleId: "northern-rhone-syrah", grapes: ["Syrah"] },
              white: { styleId: "white-rhone", grapes: ["Marsanne", "Roussanne"] },
            },
            description: "Steep granite terraces between Vienne and Valence are the home of Syrah.",
            subregions: [
              {
                name: "Côte-Rôtie",
                colours: ["red"],
                qualityLevel: "premium",
                description:
                  'The "roasted slope" gives the most perfumed Syrah, sometimes fermented with a little Viognier.',
              },
              {
                name: "Hermitage",
                aliases: ["Ermitage"],
                qualityLevel: "top",
                description:
                  "One granite hill above Tain makes the Rhône's most powerful Syrah and long-lived whites.",
              },
              {
                name: "Crozes-Hermitage",
                aliases: ["Crozes-Ermitage", "Crozes"],
                description:
                  "The northern Rhône's largest appellation gives approachable, peppery Syrah.",
              },
              {
                name: "Saint-Joseph",
                description:
                  "This long strip of granite slopes on the west bank makes fresh, floral Syrah.",
              },
              {
                name: "Cornas",
                colours: ["red"],
                qualityLevel: "premium",
                description:
                  "This sheltered amphitheatre makes dark, muscular wine from Syrah alone.",
              },
              {
                name: "Condrieu",
                wines: { white: { styleId: "viognier", grapes: ["Viognier"] } },
                qualityLevel: "premium",
                description: "The original home of Viognier makes heady, apricot-scented whites.",
              },
              {
                name: "Château-Grillet",
                wines: { white: { styleId: "viognier", grapes: ["Viognier"] } },
                qualityLevel: "premium",
              },
              {
                name: "Saint-Péray",
                colours: ["white", "sparkling"],
                defaultColour: "white",
                wines: { sparkling: { styleId: "cremant", grapes: ["Marsanne"] } },
              },
              {
                name: "Collines Rhodaniennes",
                wines: {
                  red: { styleId: "syrah", oneOf: ["Syrah"] },
                  white: { styleId: "viognier", oneOf: ["Viognier"] },
                },
              },
            ],
          },
          {
            name: "Southern Rhône",
            aliases: ["Rhône Méridional"],
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: {
              red: { styleId: "cotes-du-rhone", grapes: ["Grenache", "Syrah", "Mourvèdre"] },
              white: {
                styleId: "white-rhone",
                grapes: ["Grenache Blanc", "Clairette", "Roussanne"],
              },
            },
            description:
              "The warm, windy south makes nearly all Rhône wine, mostly blends led by Grenache.",
            subregions: [
              {
                name: "Côtes du Rhône",
                aliases: ["Côte du Rhône"],
                description:
                  "This large appellation is France's standby for warm, spicy, good-value reds.",
                subregions: [
                  {
                    name: "Côtes du Rhône Villages",
                    qualityLevel: "premium",
                    description:
                      "A step up from Côtes du Rhône, it comes from better sites with lower yields.",
                    subregions: [
                      "Séguret",
                      "Sablet",
                      "Visan",
                      "Valréas",
                      "Plan de Dieu",
                      "Laudun",
                      "Signargues",
                    ],
                  },
                ],
              },
              {
                name: "Châteauneuf-du-Pape",
                aliases: ["Châteauneuf", "CdP"],
                colours: ["red", "white"],
                defaultColour: "red",
                wines: {
                  red: {
                    styleId: "chateauneuf-du-pape",
                    grapes: ["Grenache", "Syrah", "Mourvèdre"],
                  },
                },
                description:
                  "The southern Rhône's most famous wine is a rich Grenache blend from vineyards strewn with large stones.",
              },
              {
                name: "Gigondas",
                colours: ["red", "rose"],
                defaultColour: "red",
                wines: {
                  red: {
                    styleId: "southern-rhone-cru",
                    grapes: ["Grenache", "Syrah", "Mourvèdre"],
                  },
                },
                qualityLevel: "premium",
                description:
                  "Beneath the Dentelles de Montmirail, Gigondas makes powerful reds that rival Châteauneuf-du-Pape.",
              },
              {
                name: "Vacqueyras",
                colours: ["red", "white", "rose"],
                defaultColour: "red",
                wines: {
                  red: {
                    styleId: "southern-rhone-cru",
                    grapes: ["Grenache", "Syrah", "Mourvèdre"],
                  },
                },
                description: "Gigondas' neighbour makes sturdy, peppery reds.",
              },
              {
                name: "Rasteau",
                defaultColour: "red",
                wines: {
                  red: {
                    styleId: "southern-rhone-cru",
                    grapes: ["Grenache", "Syrah", "Mourvèdre"],
                  },
                  fortified: { styleId: "banyuls", grapes: ["Grenache"] },
                },
              },
              {
                name: "Cairanne",
                colours: ["red", "white", "rose"],
                defaultColour: "red",
                wines: {
                  red: {
                    styleId: "southern-rhone-cru",
                    grapes: ["Grenache", "Syrah", "Mourvèdre"],
                  },
                },
              },
              {
                name: "Lirac",
                colours: ["red", "white", "rose"],
                defaultColour: "red",
                wines: {
                  red: {
                    styleId: "southern-rhone-cru",
                    grapes: ["Grenache", "Syrah", "Mourvèdre"],
                  },
                },
              },
              {
                name: "Vinsobres",
                wines: { red: { styleId: "southern-rhone-cru", grapes: ["Grenache", "Syrah"] } },
              },
              {
                name: "Beaumes-de-Venise",
                defaultColour: "red",
                wines: {
                  red: { styleId: "southern-rhone-cru", grapes: ["Grenache", "Syrah"] },
                  fortified: {
                    styleId: "fortified-muscat",
                    grapes: ["Muscat Blanc à Petits Grains"],
                  },
                },
                subregions: [
                  {
                    name: "Muscat de Beaumes-de-Venise",
                    aliases: ["Muscat Beaumes-de-Venise"],
                    colours: ["fortified"],
                    description:
                      "This golden, lightly fortified Muscat tastes of grapes and orange blossom.",
                  },
                ],
              },
              {
                name: "Tavel",
                wines: { rose: { styleId: "full-rose", grapes: ["Grenache", "Cinsault"] } },
                description: "Tavel makes only rosé, deep in colour, dry and full-bodied.",
              },
              {
                name: "Ventoux",
                aliases: ["Côtes du Ventoux"],
                description: "The slopes of Mont Ventoux give fresher, inexpensive Rhône blends.",
              },
              { name: "Luberon", aliases: ["Côtes du Luberon"], colours: ["red", "white", "rose"] },
              "Costières de Nîmes",
              "Côtes du Vivarais",
              "Duché d'Uzès",
              { name: "Grignan-les-Adhémar", aliases: ["Coteaux du Tricastin"] },
            ],
          },
          { name: "Vaucluse", colours: ["red", "white", "rose"] },
          { name: "Ardèche", colours: ["red", "white", "rose"] },
          {
            name: "Clairette de Die",
            wines: {
              sparkling: {
                styleId: "moscato-d-asti",
                grapes: ["Muscat Blanc à Petits Grains", "Clairette"],
              },
            },
          },
          {
            name: "Crémant de Die",
            wines: { sparkling: { styleId: "cremant", grapes: ["Clairette"] } },
          },
        ],
      },
      {
        name: "Provence",
        defaultColour: "rose",
        wines: {
          rose: { styleId: "provence-rose", grapes: ["Grenache", "Cinsault", "Syrah"] },
          red: { styleId: "languedoc-red", grapes: ["Syrah", "Grenache", "Mourvèdre"] },
          white: { styleId: "vermentino", grapes: ["Vermentino"] },
        },
        description: "France's Mediterranean south-east is the world's model for pale, dry rosé.",
        subregions: [
          {
            name: "Côtes de Provence",
            description: "About nine bottles in ten from Provence's largest appellation are rosé.",
            subregions: [
              { name: "Côtes de Provence Sainte-Victoire", aliases: ["Sainte-Victoire"] },
            ],
          },
          { name: "Coteaux d'Aix-en-Provence", aliases: ["Aix-en-Provence"] },
          { name: "Coteaux Varois en Provence", aliases: ["Coteaux Varois"] },
          {
            name: "Bandol",
            defaultColour: "red",
            wines: {
              red: { styleId: "bandol", grapes: ["Mourvèdre", "Grenache", "Cinsault"] },
              rose: { styleId: "full-rose", grapes: ["Mourvèdre", "Grenache", "Cinsault"] },
              white: { styleId: "white-rhone", grapes: ["Clairette", "Trebbiano"] },
            },
            description:
              "Seaside terraces near Toulon ripen Mourvèdre for long-lived reds and serious rosé.",
          },
          {
            name: "Cassis",
            colours: ["white", "rose"],
            defaultColour: "white",
            wines: { white: { styleId: "white-rhone", grapes: ["Marsanne", "Clairette"] } },
            isAmbiguousName: true,
          },
          {
            name: "Palette",
            colours: ["red", "white", "rose"],
            wines: { white: { styleId: "white-rhone", grapes: ["Clairette"] } },
            isAmbiguousName: true,
          },
          { name: "Les Baux-de-Provence", colours: ["red", "white", "rose"], defaultColour: "red" },
          { name: "Alpilles", colours: ["red", "white", "rose"], defaultColour: "red" },
          {
            name: "Bellet",
            colours: ["red", "white", "rose"],
            wines: {
              red: { styleId: "light-red", oneOf: ["Braquet"] },
              rose: { styleId: "provence-rose", grapes: ["Braquet"] },
            },
          },
          "Pierrevert",
        ],
      },
      {
        name: "Méditerranée",
        wines: {
          rose: { styleId: "provence-rose", oneOf: ["Grenache", "Cinsault"] },
          red: { styleId: "languedoc-red", oneOf: ["Grenache", "Syrah", "Merlot"] },
          white: { styleId: "white", oneOf: ["Vermentino", "Viognier", "Chardonnay"] },
        },
      },
      {
        name: "Corsica",
        aliases: ["Corse", "Vin de Corse", "Île de Beauté"],
        wines: {
          red: { styleId: "sangiovese", oneOf: ["Sangiovese", "Sciaccarellu"] },
          white: { styleId: "vermentino", grapes: ["Vermentino"] },
          rose: { styleId: "provence-rose", oneOf: ["Sciaccarellu", "Sangiovese"] },
        },
        description:
          "This mountainous island makes herb-scented wines from grapes it shares with Italy.",
        subregions: [
          {
            name: "Patrimonio",
            colours: ["red", "white", "rose"],
            wines: { red: { styleId: "sangiovese", grapes: ["Sangiovese"] } },
          },
          {
            name: "Ajaccio",
            colours: ["red", "white", "rose"],
            wines: { red: { styleId: "light-red", grapes: ["Sciaccarellu"] } },
          },
          {
            name: "Muscat du Cap Corse",
            wines: {
              fortified: { styleId: "fortified-muscat", grapes: ["Muscat Blanc à Petits Grains"] },
            },
          },
        ],
      },
      {
        name: "Languedoc-Roussillon",
        aliases: ["Sud de France"],
        wines: {
          red: { styleId: "languedoc-red", oneOf: ["Grenache", "Syrah", "Carignan", "Mourvèdre"] },
          white: { styleId: "white-rhone", oneOf: ["Grenache Blanc", "Vermentino", "Chardonnay"] },
          rose: { styleId: "provence-rose", oneOf: ["Grenache", "Cinsault"] },
        },
        description:
          "France's largest vineyard area curves around the Mediterranean and offers some of its best value.",
        subregions: [
          {
            name: "Pays d'Oc",
            aliases: ["Vin de Pays d'Oc"],
            colours: ["red", "white", "rose"],
            wines: {
              red: { styleId: "red", oneOf: ["Merlot", "Cabernet Sauvignon", "Syrah"] },
              white: {
                styleId: "chardonnay",
                oneOf: ["Chardonnay", "Sauvignon Blanc", "Viognier"],
              },
            },
            description:
              "This regional label covers most of southern France's wines sold by grape name.",
          },
          { name: "Pays d'Hérault", aliases: ["Hérault"] },
          "Côtes de Thongue",
          "Cité de Carcassonne",
          "Cévennes",
          "Saint-Guilhem-le-Désert",
          { name: "Sable de Camargue", colours: ["rose"] },
          {
            name: "Languedoc",
            aliases: ["Coteaux du Languedoc"],
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: {
              red: { styleId: "languedoc-red", grapes: ["Syrah", "Grenache", "Mourvèdre"] },
            },
            description:
              "The scrub-covered hills from Nîmes to Carcassonne give herby, generous red blends.",
            subregions: [
              {
                name: "Corbières",
                colours: ["red", "white", "rose"],
                defaultColour: "red",
                wines: {
                  red: { styleId: "languedoc-red", grapes: ["Carignan", "Grenache", "Syrah"] },
                },
                description:
                  "This large, rugged appellation makes hearty reds with plenty of old Carignan.",
                subregions: [
                  {
                    name: "Corbières-Boutenac",
                    aliases: ["Boutenac"],
                    colours: ["red"],
                    qualityLevel: "premium",
                  },
                ],
              },
              {
                name: "Minervois",
                description: "The foothills north-east of Carcassonne give supple, Syrah-led reds.",
                subregions: [
                  {
                    name: "Minervois-La Livinière",
                    aliases: ["La Livinière"],
                    colours: ["red"],
                    qualityLevel: "premium",
                  },
                ],
              },
              {
                name: "Fitou",
                wines: {
                  red: { styleId: "languedoc-red", grapes: ["Carignan", "Grenache", "Syrah"] },
                },
                description:
                  "The Languedoc's oldest red appellation is built on Carignan and Grenache.",
              },
              "Faugères",
              "Saint-Chinian",
              "La Clape",
              "Grés de Montpellier",
              "Montpeyroux",
              "Pézenas",
              {
                name: "Pic Saint-Loup",
                colours: ["red", "rose"],
                defaultColour: "red",
                qualityLevel: "premium",
                description:
                  "Cool nights north of Montpellier give some of the Languedoc's most refined Syrah blends.",
              },
              { name: "Terrasses du Larzac", colours: ["red"], qualityLevel: "premium" },
              {
                name: "Cabardès",
                colours: ["red", "rose"],
                defaultColour: "red",
                wines: {
                  red: {
                    styleId: "languedoc-red",
                    oneOf: ["Merlot", "Cabernet Franc", "Cabernet Sauvignon"],
                  },
                },
              },
              {
                name: "Malepère",
                colours: ["red", "rose"],
                defaultColour: "red",
                wines: {
                  red: {
                    styleId: "languedoc-red",
                    oneOf: ["Merlot", "Cabernet Franc", "Cabernet Sauvignon"],
                  },
                },
              },
              {
                name: "Picpoul de Pinet",
                wines: { white: { styleId: "picpoul", grapes: ["Picpoul"] } },
                description: "This lemony white grows beside the oyster beds of the Thau lagoon.",
              },
              {
                name: "Clairette du Languedoc",
                wines: { white: { styleId: "white-rhone", grapes: ["Clairette"] } },
              },
              {
                name: "Limoux",
                wines: {
                  white: { styleId: "chardonnay", grapes: ["Chardonnay"] },
                  red: { styleId: "merlot", grapes: ["Merlot"] },
                  sparkling: { styleId: "cremant", grapes: ["Chardonnay", "Chenin Blanc"] },
                },
                subregions: [
                  { name: "Crémant de Limoux", colours: ["sparkling"] },
                  {
                    name: "Blanquette de Limoux",
                    wines: { sparkling: { styleId: "cremant", grapes: ["Mauzac"] } },
                    description:
                      "This appley sparkling wine from the Pyrenean foothills claims to predate Champagne.",
                  },
                ],
              },
              {
                name: "Muscat de Frontignan",
                wines: {
                  fortified: {
                    styleId: "fortified-muscat",
                    grapes: ["Muscat Blanc à Petits Grains"],
                  },
                },
              },
              {
                name: "Muscat de Saint-Jean-de-Minervois",
                wines: {
                  fortified: {
                    styleId: "fortified-muscat",
                    grapes: ["Muscat Blanc à Petits Grains"],
                  },
                },
              },
              {
                name: "Muscat de Lunel",
                wines: {
                  fortified: {
                    styleId: "fortified-muscat",
                    grapes: ["Muscat Blanc à Petits Grains"],
                  },
                },
              },
              {
                name: "Muscat de Mireval",
                wines: {
                  fortified: {
                    styleId: "fortified-muscat",
                    grapes: ["Muscat Blanc à Petits Grains"],
                  },
                },
              },
            ],
          },
          {
            name: "Roussillon",
            colours: ["red", "white", "rose", "fortified"],
            defaultColour: "red",
            wines: {
              red: { styleId: "languedoc-red", grapes: ["Grenache", "Syrah", "Carignan"] },
              white: { styleId: "white-rhone", grapes: ["Grenache Blanc", "Macabeo"] },
              fortified: { styleId: "banyuls", grapes: ["Grenache"] },
            },
            description:
              "French Catalonia is hot and dry, with old vines that give powerful reds and sweet fortified wines.",
            subregions: [
              "Côtes du Roussillon",
              "Collioure",
              { name: "Côtes du Roussillon Villages", colours: ["red"] },
              { name: "Maury Sec", colours: ["red"] },
              {
                name: "Côtes Catalanes",
                colours: ["red", "white", "rose"],
                wines: {
                  red: { styleId: "languedoc-red", oneOf: ["Grenache", "Carignan", "Syrah"] },
                  white: {
                    styleId: "white-rhone",
                    oneOf: ["Grenache Blanc", "Grenache Gris", "Macabeo"],
                  },
                },
              },
              {
                name: "Banyuls",
                colours: ["fortified"],
                description:
                  "Steep terraces by the Spanish border give a sweet fortified Grenache that is famous with chocolate.",
              },
              { name: "Maury", colours: ["fortified"] },
              { name: "Rivesaltes", colours: ["fortified"] },
              {
                name: "Muscat de Rivesaltes",
                wines: {
                  fortified: {
                    styleId: "fortified-muscat",
                    grapes: ["Muscat Blanc à Petits Grains", "Muscat of Alexandria"],
                  },
                },
              },
            ],
          },
        ],
      },
      {
        name: "South West France",
        aliases: ["Sud-Ouest", "Southwest France"],
        wines: {
          red: { styleId: "south-west-red", oneOf: ["Fer Servadou", "Malbec", "Tannat", "Merlot"] },
          white: {
            styleId: "crisp-white",
            oneOf: ["Colombard", "Gros Manseng", "Sauvignon Blanc"],
          },
          rose: { styleId: "rose", oneOf: ["Cabernet Franc", "Négrette"] },
          dessert: { styleId: "moelleux", oneOf: ["Sémillon", "Petit Manseng"] },
        },
        description:
          "The scattered vineyards between Bordeaux and the Pyrenees keep many local grapes alive.",
        subregions: [
          {
            name: "Cahors",
            wines: { red: { styleId: "cahors", grapes: ["Malbec"] } },
            description: "The original home of Malbec makes dark, firm reds along the river Lot.",
          },
          {
            name: "Madiran",
            wines: { red: { styleId: "tannat", grapes: ["Tannat"] } },
            description: "Gascony's great red is made from the very tannic Tannat grape.",
          },
          {
            name: "Pacherenc du Vic-Bilh",
            defaultColour: "dessert",
            wines: {
              dessert: { styleId: "moelleux", grapes: ["Petit Manseng", "Gros Manseng"] },
              white: { styleId: "aromatic-white", grapes: ["Gros Manseng", "Petit Courbu"] },
            },
          },
          {
            name: "Jurançon",
            defaultColour: "dessert",
            wines: {
              dessert: { styleId: "moelleux", grapes: ["Petit Manseng", "Gros Manseng"] },
              white: { styleId: "aromatic-white", grapes: ["Gros Manseng", "Petit Manseng"] },
            },
            description:
              "The Pyrenean foothills give tangy sweet whites, and dry ones labelled sec.",
          },
          {
            name: "Bergerac",
            colours: ["red", "white", "rose"],
            wines: {
              red: {
                styleId: "south-west-red",
                grapes: ["Merlot", "Cabernet Sauvignon", "Cabernet Franc"],
              },
              white: { styleId: "sauvignon-blanc", grapes: ["Sauvignon Blanc", "Sémillon"] },
            },
            description:
              "Just up the Dordogne from Bordeaux, Bergerac uses the same grapes at lower prices.",
            subregions: [
              "Côtes de Bergerac",
              "Montravel",
              { name: "Pécharmant", colours: ["red"] },
              {
                name: "Monbazillac",
                wines: {
                  dessert: {
                    styleId: "moelleux",
                    grapes: ["Sémillon", "Sauvignon Blanc", "Muscadelle"],
                  },
                },
                description:
                  "Bergerac's nobly rotten sweet wine is a good-value alternative to Sauternes.",
              },
              {
                name: "Saussignac",
                wines: {
                  dessert: { styleId: "moelleux", grapes: ["Sémillon", "Sauvignon Blanc"] },
                },
              },
            ],
          },
          {
            name: "Buzet",
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: {
              red: {
                styleId: "south-west-red",
                grapes: ["Merlot", "Cabernet Sauvignon", "Cabernet Franc"],
              },
              white: { styleId: "sauvignon-blanc", grapes: ["Sauvignon Blanc", "Sémillon"] },
            },
          },
          {
            name: "Côtes de Duras",
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: {
              red: {
                styleId: "south-west-red",
                grapes: ["Merlot", "Cabernet Sauvignon", "Cabernet Franc"],
              },
              white: { styleId: "sauvignon-blanc", grapes: ["Sauvignon Blanc", "Sémillon"] },
            },
          },
          {
            name: "Côtes du Marmandais",
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: {
              red: {
                styleId: "south-west-red",
                grapes: ["Merlot", "Cabernet Sauvignon", "Cabernet Franc"],
              },
              white: { styleId: "sauvignon-blanc", grapes: ["Sauvignon Blanc", "Sémillon"] },
            },
          },
          {
            name: "Gaillac",
            wines: {
              red: { styleId: "south-west-red", grapes: ["Fer Servadou", "Duras", "Syrah"] },
              white: { styleId: "crisp-white", grapes: ["Mauzac", "Len de l'El"] },
              sparkling: { styleId: "pet-nat", grapes: ["Mauzac"] },
              dessert: { styleId: "moelleux", grapes: ["Len de l'El", "Mauzac"] },
            },
          },
          {
            name: "Fronton",
            defaultColour: "red",
            wines: {
              red: { styleId: "south-west-red", grapes: ["Négrette"] },
              rose: { styleId: "rose", grapes: ["Négrette"] },
            },
          },
          {
            name: "Marcillac",
            wines: { red: { styleId: "south-west-red", grapes: ["Fer Servadou"] } },
          },
          {
            name: "Irouléguy",
            colours: ["red", "white", "rose"],
            wines: {
              red: { styleId: "south-west-red", grapes: ["Tannat", "Cabernet Franc"] },
              white: { styleId: "aromatic-white", grapes: ["Gros Manseng", "Petit Courbu"] },
            },
          },
          {
            name: "Saint-Mont",
            colours: ["red", "white", "rose"],
            wines: {
              red: { styleId: "south-west-red", grapes: ["Tannat", "Cabernet Franc"] },
              white: { styleId: "aromatic-white", grapes: ["Gros Manseng", "Petit Courbu"] },
            },
          },
          {
            name: "Côtes de Gascogne",
            aliases: ["Gascogne", "Gascony"],
            colours: ["white", "red", "rose"],
            defaultColour: "white",
            description: "Armagnac country also makes light, zesty, inexpensive whites.",
          },
          "Comté Tolosan",
          "Côtes du Lot",
          "Périgord",
        ],
      },
    ],
  },
];
