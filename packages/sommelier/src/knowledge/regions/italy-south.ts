import type { RegionGroup } from "./types";

export const ITALY_SOUTH_REGIONS: readonly RegionGroup[] = [
  {
    country: "IT",
    regions: [
      {
        name: "Tuscany",
        aliases: ["Toscana", "Toscane", "Toskana", "Toscano"],
        defaultColour: "red",
        wines: {
          red: { styleId: "sangiovese", oneOf: ["Sangiovese", "Cabernet Sauvignon", "Merlot"] },
          white: { styleId: "vermentino", oneOf: ["Vermentino", "Trebbiano"] },
          rose: { styleId: "rosado", oneOf: ["Sangiovese"] },
          dessert: { styleId: "vin-santo", grapes: ["Trebbiano", "Malvasia"] },
        },
        grapeStyleIds: {
          "Cabernet Sauvignon": "super-tuscan",
          Merlot: "super-tuscan",
          "Cabernet Franc": "super-tuscan",
        },
        description:
          "Tuscany's hills are the home of Sangiovese, from Chianti to Brunello, and of the Cabernet-based Super Tuscans.",
        subregions: [
          {
            name: "Chianti",
            wines: { red: { styleId: "chianti", grapes: ["Sangiovese"] } },
            description:
              "This large zone in central Tuscany makes tangy, savoury reds from Sangiovese.",
            subregions: [
              {
                name: "Chianti Classico",
                wines: { red: { styleId: "chianti-classico", grapes: ["Sangiovese"] } },
                description:
                  "The original Chianti hills between Florence and Siena, marked by a black rooster, make its finest wines.",
              },
              {
                name: "Chianti Rufina",
                wines: { red: { styleId: "sangiovese", grapes: ["Sangiovese"] } },
                qualityLevel: "premium",
                description:
                  "This small, cool zone east of Florence makes elegant Chianti that ages well.",
              },
              "Chianti Colli Senesi",
              "Chianti Colli Fiorentini",
              "Chianti Montalbano",
            ],
          },
          {
            name: "Montalcino",
            wines: { red: { styleId: "sangiovese", grapes: ["Sangiovese"] } },
            subregions: [
              {
                name: "Brunello di Montalcino",
                aliases: ["Brunello"],
                wines: { red: { styleId: "brunello", grapes: ["Sangiovese"] } },
                description:
                  "This powerful, pure Sangiovese from southern Tuscany is not released until the fifth year after harvest.",
              },
              {
                name: "Rosso di Montalcino",
                wines: { red: { styleId: "sangiovese", grapes: ["Sangiovese"] } },
                description:
                  "Brunello's younger sibling comes from the same hills and is ready much sooner.",
              },
              {
                name: "Sant'Antimo",
                wines: {
                  red: {
                    styleId: "sangiovese",
                    oneOf: ["Sangiovese", "Merlot", "Cabernet Sauvignon"],
                  },
                },
              },
            ],
          },
          {
            name: "Montepulciano",
            wines: { red: { styleId: "vino-nobile", grapes: ["Sangiovese"] } },
            isAmbiguousName: true,
            subregions: [
              {
                name: "Vino Nobile di Montepulciano",
                aliases: ["Vino Nobile", "Nobile di Montepulciano"],
                description:
                  "This firm Tuscan red is Sangiovese from the town of Montepulciano, not the grape of that name.",
              },
              {
                name: "Rosso di Montepulciano",
                wines: { red: { styleId: "sangiovese", grapes: ["Sangiovese"] } },
              },
            ],
          },
          {
            name: "Bolgheri",
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: {
              red: {
                styleId: "super-tuscan",
                grapes: ["Cabernet Sauvignon", "Merlot", "Cabernet Franc"],
              },
            },
            description:
              "This strip of Tuscan coast made its name with Bordeaux grapes, led by Sassicaia.",
            subregions: [
              { name: "Bolgheri Superiore", colours: ["red"], qualityLevel: "premium" },
              {
                name: "Bolgheri Sassicaia",
                wines: {
                  red: {
                    styleId: "super-tuscan",
                    grapes: ["Cabernet Sauvignon", "Cabernet Franc"],
                  },
                },
                qualityLevel: "top",
              },
            ],
          },
          {
            name: "Maremma",
            aliases: ["Maremma Toscana"],
            description: "Tuscany's warm southern coast makes ripe reds and fresh Vermentino.",
            subregions: [
              {
                name: "Morellino di Scansano",
                wines: { red: { styleId: "sangiovese", grapes: ["Sangiovese"] } },
                description: "Sangiovese from the Maremma is softer and riper than in Chianti.",
              },
            ],
          },
          {
            name: "Carmignano",
            wines: { red: { styleId: "sangiovese", grapes: ["Sangiovese", "Cabernet Sauvignon"] } },
            qualityLevel: "premium",
          },
          "Montecucco",
          "Orcia",
          "Val d'Arno di Sopra",
          "Colline Lucchesi",
          "Costa Toscana",
          {
            name: "Suvereto",
            wines: { red: { styleId: "super-tuscan", oneOf: ["Cabernet Sauvignon", "Merlot"] } },
          },
          { name: "Cortona", wines: { red: { styleId: "syrah", oneOf: ["Syrah", "Sangiovese"] } } },
          { name: "Pomino", colours: ["red", "white"] },
          { name: "Elba", colours: ["red", "white"] },
          { name: "Montecarlo", colours: ["red", "white"] },
          {
            name: "Vernaccia di San Gimignano",
            wines: { white: { styleId: "italian-white", grapes: ["Vernaccia"] } },
            description:
              "The town of towers makes Tuscany's best-known white, crisp with a bitter almond finish.",
          },
          { name: "Vin Santo del Chianti", colours: ["dessert"] },
          { name: "Vin Santo del Chianti Classico", colours: ["dessert"] },
          { name: "Vin Santo di Montepulciano", colours: ["dessert"] },
        ],
      },
      {
        name: "Umbria",
        wines: {
          red: { styleId: "sangiovese", oneOf: ["Sangiovese", "Sagrantino"] },
          white: { styleId: "italian-white", oneOf: ["Grechetto", "Trebbiano"] },
        },
        description:
          "Tuscany's landlocked neighbour is known for white Orvieto and tannic Sagrantino.",
        subregions: [
          {
            name: "Orvieto",
            aliases: ["Orvieto Classico"],
            defaultColour: "white",
            wines: {
              white: { styleId: "italian-white", grapes: ["Grechetto", "Trebbiano"] },
              dessert: { styleId: "late-harvest", grapes: ["Grechetto", "Trebbiano"] },
            },
            description: "This hill town makes a gentle white that is usually dry.",
          },
          {
            name: "Montefalco",
            colours: ["red", "white"],
            defaultColour: "red",
            wines: { red: { styleId: "sangiovese", grapes: ["Sangiovese", "Sagrantino"] } },
            subregions: [
              {
                name: "Montefalco Sagrantino",
                aliases: ["Sagrantino di Montefalco"],
                wines: { red: { styleId: "sagrantino", grapes: ["Sagrantino"] } },
                description: "This dense Umbrian red is among the most tannic in the world.",
              },
            ],
          },
          "Torgiano",
          "Spoleto",
          "Colli Martani",
        ],
      },
      {
        name: "Marche",
        aliases: ["Le Marche"],
        wines: {
          white: { styleId: "verdicchio", oneOf: ["Verdicchio", "Pecorino"] },
          red: { styleId: "montepulciano", oneOf: ["Montepulciano", "Sangiovese"] },
        },
        description:
          "This Adriatic region makes lemony Verdicchio and hearty reds from Montepulciano.",
        subregions: [
          {
            name: "Verdicchio dei Castelli di Jesi",
            aliases: ["Castelli di Jesi"],
            wines: { white: { styleId: "verdicchio", grapes: ["Verdicchio"] } },
            description:
              "The larger Verdicchio zone gives fresh, almond-edged whites that can age.",
          },
          {
            name: "Verdicchio di Matelica",
            wines: { white: { styleId: "verdicchio", grapes: ["Verdicchio"] } },
          },
          {
            name: "Rosso Conero",
            aliases: ["Conero"],
            wines: { red: { styleId: "montepulciano", grapes: ["Montepulciano"] } },
          },
          {
            name: "Rosso Piceno",
            wines: { red: { styleId: "montepulciano", grapes: ["Montepulciano", "Sangiovese"] } },
          },
          {
            name: "Lacrima di Morro d'Alba",
            wines: { red: { styleId: "fragrant-red", grapes: ["Lacrima"] } },
          },
          "Offida",
          {
            name: "Falerio",
            wines: { white: { styleId: "italian-white", oneOf: ["Trebbiano", "Pecorino"] } },
          },
        ],
      },
      {
        name: "Lazio",
        aliases: ["Latium"],
        wines: {
          white: { styleId: "italian-white", oneOf: ["Malvasia", "Trebbiano"] },
          red: { styleId: "spicy-red", oneOf: ["Cesanese", "Merlot"] },
        },
        subregions: [
          {
            name: "Frascati",
            wines: { white: { styleId: "italian-white", grapes: ["Malvasia", "Trebbiano"] } },
            description: "Rome's local white comes from volcanic hills south-east of the city.",
          },
          {
            name: "Est! Est!! Est!!! di Montefiascone",
            aliases: ["Est Est Est"],
            wines: { white: { styleId: "italian-white", grapes: ["Trebbiano", "Malvasia"] } },
          },
          {
            name: "Cesanese del Piglio",
            wines: { red: { styleId: "spicy-red", grapes: ["Cesanese"] } },
          },
          "Castelli Romani",
        ],
      },
      {
        name: "Abruzzo",
        aliases: ["Abruzzi"],
        wines: {
          red: { styleId: "montepulciano", grapes: ["Montepulciano"] },
          white: { styleId: "italian-white", oneOf: ["Trebbiano", "Pecorino"] },
          rose: { styleId: "full-rose", grapes: ["Montepulciano"] },
        },
        description:
          "Between the Apennines and the Adriatic, Abruzzo makes generous, inexpensive reds.",
        subregions: [
          {
            name: "Montepulciano d'Abruzzo",
            colours: ["red"],
            description:
              "This dark, soft red is made from the Montepulciano grape and has no link to the Tuscan town.",
            subregions: [{ name: "Colline Teramane", qualityLevel: "premium" }],
          },
          {
            name: "Trebbiano d'Abruzzo",
            wines: { white: { styleId: "italian-white", grapes: ["Trebbiano Abruzzese"] } },
          },
          { name: "Cerasuolo d'Abruzzo", colours: ["rose"] },
          "Terre di Chieti",
          "Colline Pescaresi",
        ],
      },
      {
        name: "Molise",
        defaultColour: "red",
        wines: {
          red: { styleId: "montepulciano", oneOf: ["Montepulciano", "Tintilia"] },
          white: { styleId: "italian-white", oneOf: ["Falanghina", "Trebbiano"] },
        },
        subregions: ["Biferno"],
      },
      {
        name: "Campania",
        wines: {
          red: { styleId: "aglianico", oneOf: ["Aglianico", "Piedirosso"] },
          white: { styleId: "campania-white", oneOf: ["Fiano", "Greco", "Falanghina"] },
        },
        description:
          "The volcanic hills behind Naples grow ancient grapes: Aglianico, Fiano and Greco.",
        subregions: [
          {
            name: "Irpinia",
            subregions: [
              {
                name: "Taurasi",
                wines: { red: { styleId: "aglianico", grapes: ["Aglianico"] } },
                qualityLevel: "premium",
                description:
                  "This stern, long-lived Aglianico is often called the Barolo of the south.",
              },
              {
                name: "Fiano di Avellino",
                wines: { white: { styleId: "campania-white", grapes: ["Fiano"] } },
                description:
                  "High hills inland from Naples give a waxy, nutty white that ages well.",
              },
              {
                name: "Greco di Tufo",
                wines: { white: { styleId: "campania-white", grapes: ["Greco"] } },
                description: "Sulphur-rich soils give a firm, mineral white.",
              },
            ],
          },
          {
            name: "Sannio",
            aliases: ["Beneventano"],
            subregions: [
              {
                name: "Falanghina del Sannio",
                wines: { white: { styleId: "italian-white", grapes: ["Falanghina"] } },
              },
              {
                name: "Aglianico del Taburno",
                wines: { red: { styleId: "aglianico", grapes: ["Aglianico"] } },
              },
            ],
          },
          {
            name: "Vesuvio",
            aliases: ["Lacryma Christi", "Lacryma Christi del Vesuvio"],
            wines: {
              red: { styleId: "fragrant-red", grapes: ["Piedirosso"] },
              white: { styleId: "italian-white", grapes: ["Coda di Volpe"] },
            },
          },
          {
            name: "Campi Flegrei",
            wines: {
              red: { styleId: "fragrant-red", oneOf: ["Piedirosso"] },
              white: { styleId: "italian-white", oneOf: ["Falanghina", "Biancolella"] },
            },
          },
          {
            name: "Costa d'Amalfi",
            wines: {
              red: { styleId: "fragrant-red", oneOf: ["Piedirosso"] },
              white: { styleId: "italian-white", oneOf: ["Falanghina", "Biancolella"] },
            },
          },
          {
            name: "Ischia",
            wines: {
              red: { styleId: "fragrant-red", oneOf: ["Piedirosso"] },
              white: { styleId: "italian-white", oneOf: ["Falanghina", "Biancolella"] },
            },
          },
          "Falerno del Massico",
          "Cilento",
          "Paestum",
        ],
      },
      {
        name: "Basilicata",
        wines: {
          red: { styleId: "aglianico", grapes: ["Aglianico"] },
          white: { styleId: "italian-white", oneOf: ["Greco", "Malvasia"] },
        },
        subregions: [
          {
            name: "Aglianico del Vulture",
            colours: ["red"],
            description:
              "An extinct volcano in Basilicata gives dark, smoky, structured Aglianico.",
          },
        ],
      },
      {
        name: "Puglia",
        aliases: ["Apulia", "Apulien", "Pouilles"],
        defaultColour: "red",
        wines: {
          red: { styleId: "primitivo", oneOf: ["Zinfandel", "Negroamaro", "Nero di Troia"] },
          white: { styleId: "italian-white", oneOf: ["Verdeca", "Fiano"] },
          rose: { styleId: "rosado", oneOf: ["Negroamaro"] },
        },
        description: "The hot heel of Italy makes ripe, soft reds from Primitivo and Negroamaro.",
        subregions: [
          {
            name: "Salento",
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: { red: { styleId: "negroamaro", oneOf: ["Negroamaro", "Zinfandel"] } },
            description: "The flat tip of Puglia makes warm reds and some of Italy's best rosato.",
            subregions: [
              {
                name: "Primitivo di Manduria",
                aliases: ["Manduria"],
                wines: { red: { styleId: "primitivo", grapes: ["Zinfandel"] } },
                description: "Old bush vines near Taranto give the richest, strongest Primitivo.",
              },
              {
                name: "Salice Salentino",
                colours: ["red", "rose"],
                defaultColour: "red",
                wines: { red: { styleId: "negroamaro", grapes: ["Negroamaro"] } },
                description: "This warm, bittersweet red is based on Negroamaro.",
              },
              {
                name: "Copertino",
                colours: ["red", "rose"],
                defaultColour: "red",
                wines: { red: { styleId: "negroamaro", grapes: ["Negroamaro"] } },
              },
              {
                name: "Brindisi",
                colours: ["red", "rose"],
                defaultColour: "red",
                wines: { red: { styleId: "negroamaro", grapes: ["Negroamaro"] } },
              },
              {
                name: "Squinzano",
                colours: ["red", "rose"],
                defaultColour: "red",
                wines: { red: { styleId: "negroamaro", grapes: ["Negroamaro"] } },
              },
            ],
          },
          {
            name: "Gioia del Colle",
            wines: { red: { styleId: "primitivo", grapes: ["Zinfandel"] } },
          },
          {
            name: "Castel del Monte",
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: {
              red: { styleId: "southern-italian-red", grapes: ["Nero di Troia"] },
              rose: { styleId: "rosado", grapes: ["Bombino Nero"] },
            },
          },
          { name: "Locorotondo", colours: ["white"] },
        ],
      },
      {
        name: "Calabria",
        wines: {
          red: { styleId: "savoury-red", oneOf: ["Gaglioppo", "Magliocco"] },
          white: { styleId: "italian-white", oneOf: ["Greco Bianco"] },
          rose: { styleId: "rosado", grapes: ["Gaglioppo"] },
        },
        subregions: [
          {
            name: "Cirò",
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: { red: { styleId: "savoury-red", grapes: ["Gaglioppo"] } },
          },
        ],
      },
      {
        name: "Sicily",
        aliases: ["Sicilia", "Sicile", "Sizilien", "Terre Siciliane"],
        wines: {
          red: { styleId: "nero-d-avola", oneOf: ["Nero d'Avola", "Frappato", "Syrah"] },
          white: { styleId: "mediterranean-white", oneOf: ["Grillo", "Catarratto", "Inzolia"] },
          rose: { styleId: "rosado", oneOf: ["Nero d'Avola"] },
        },
        description:
          "The Mediterranean's largest island makes ripe Nero d'Avola, fine Etna wines and Marsala.",
        subregions: [
          {
            name: "Etna",
            defaultColour: "red",
            wines: {
              red: { styleId: "etna-rosso", grapes: ["Nerello Mascalese"] },
              white: { styleId: "etna-bianco", grapes: ["Carricante"] },
              rose: { styleId: "rosado", grapes: ["Nerello Mascalese"] },
            },
            description:
              "High vineyards on an active volcano give pale, taut reds and salty whites.",
          },
          {
            name: "Vittoria",
            wines: { red: { styleId: "frappato", oneOf: ["Frappato", "Nero d'Avola"] } },
            isAmbiguousName: true,
            subregions: [
              {
                name: "Cerasuolo di Vittoria",
                wines: { red: { styleId: "frappato", grapes: ["Nero d'Avola", "Frappato"] } },
                description: "Sicily's only DOCG blends Nero d'Avola with fragrant Frappato.",
              },
            ],
          },
          {
            name: "Marsala",
            wines: {
              fortified: { styleId: "marsala", grapes: ["Grillo", "Catarratto", "Inzolia"] },
            },
            description:
              "Western Sicily's fortified wine ranges from cooking grade to fine, long-aged dry styles.",
          },
          {
            name: "Pantelleria",
            aliases: ["Passito di Pantelleria"],
            wines: { dessert: { styleId: "passito", grapes: ["Muscat of Alexandria"] } },
            description:
              "This windy island near Tunisia makes a luscious wine from sun-dried Muscat.",
          },
          {
            name: "Malvasia delle Lipari",
            wines: { dessert: { styleId: "passito", grapes: ["Malvasia"] } },
          },
          {
            name: "Faro",
            wines: { red: { styleId: "etna-rosso", grapes: ["Nerello Mascalese", "Nocera"] } },
            isAmbiguousName: true,
          },
          "Noto",
          "Menfi",
          "Alcamo",
          "Contessa Entellina",
        ],
      },
      {
        name: "Sardinia",
        aliases: ["Sardegna", "Sardaigne", "Isola dei Nuraghi"],
        wines: {
          red: { styleId: "grenache", oneOf: ["Grenache", "Carignan", "Monica"] },
          white: { styleId: "vermentino", oneOf: ["Vermentino", "Nuragus"] },
        },
        description:
          "Sardinia is known for warm Cannonau, its name for Grenache, and salty Vermentino.",
        subregions: [
          {
            name: "Cannonau di Sardegna",
            wines: { red: { styleId: "grenache", grapes: ["Grenache"] } },
            description: "Sardinia's Grenache is warm, herby and strong.",
          },
          {
            name: "Vermentino di Sardegna",
            wines: { white: { styleId: "vermentino", grapes: ["Vermentino"] } },
          },
          {
            name: "Vermentino di Gallura",
            wines: { white: { styleId: "vermentino", grapes: ["Vermentino"] } },
            description: "Granite in Sardinia's north gives its fullest Vermentino.",
          },
          {
            name: "Carignano del Sulcis",
            wines: { red: { styleId: "carignan", grapes: ["Carignan"] } },
          },
          {
            name: "Monica di Sardegna",
            wines: { red: { styleId: "light-red", grapes: ["Monica"] } },
          },
          {
            name: "Vernaccia di Oristano",
            wines: { white: { styleId: "rich-white", grapes: ["Vernaccia"] } },
          },
          "Alghero",
        ],
      },
    ],
  },
];
