import type { ImportField } from "@corkwell/schemas/imports";

/**
 * Headers in English, French, German, Italian and Spanish. Case, accents, spaces and punctuation
 * are ignored. If several columns share a field, the one whose alias is listed first is preferred.
 */
// prettier-ignore
export const HEADER_ALIASES: Record<Exclude<ImportField, "ignored">, string[]> = {
  id: ["Corkwell ID"],
  name: [
    "Wine name", "Wine", "Name", "Title", "Product name", "Product", "Cuvée", "Designation", "Label",
    "Nom du vin", "Vin", "Nom", "Libellé", "Weinname", "Wein", "Bezeichnung",
    "Nome del vino", "Nome vino", "Vino", "Nome", "Etichetta", "Nombre del vino", "Nombre",
  ],
  producer: [
    "Producer", "Producer name", "Winery", "Winery name", "Winemaker", "Estate", "Maker", "Brand",
    "Producteur", "Domaine", "Château", "Domaine/Château", "Château/Domaine", "Vigneron", "Maison",
    "Weingut", "Winzer", "Erzeuger", "Produzent", "Hersteller",
    "Produttore", "Cantina", "Azienda", "Bodega", "Productor", "Elaborador",
  ],
  vintage: ["Vintage", "Vintage year", "Millésime", "Jahrgang", "Annata", "Vendemmia", "Añada", "Cosecha", "Year", "Année", "Jahr", "Anno", "Año"],
  quantity: [
    "Remaining", "Bottles left", "Bottles remaining", "Quantity remaining", "On hand", "In stock", "Stock",
    "User cellar count", "Cellar count", "Restant", "Reste", "Bestand", "Giacenza", "Existencias",
    "Quantity", "Qty", "Bottles", "Btls", "Bottle count", "Number of bottles", "No. of bottles", "# of bottles", "Count", "Total quantity",
    "Quantité", "Qté", "Bouteilles", "Nombre de bouteilles", "Nb de bouteilles", "Nb bouteilles", "Nb",
    "Anzahl", "Menge", "Flaschen", "Anzahl Flaschen", "Stück",
    "Quantità", "Qtà", "Bottiglie", "Numero bottiglie", "Cantidad", "Botellas", "Unidades",
  ],
  colour: [
    "Colour", "Color", "Wine colour", "Wine color", "Wine type", "Type", "Category", "Style",
    "Couleur", "Type de vin", "Catégorie", "Farbe", "Weinart", "Weintyp", "Typ", "Art", "Kategorie",
    "Colore", "Tipologia", "Tipo", "Tipo di vino", "Tipo de vino", "Categoria",
  ],
  region: [
    "Appellation", "AOC", "AOP", "AVA", "Denominazione", "Denominación", "Denominación de origen", "D.O.",
    "Subregion", "Sous-région", "Region", "Wine region", "Anbaugebiet", "Gebiet", "Regione", "Zona",
    "Origin", "Origine", "Herkunft", "Origen",
  ],
  country: ["Country", "Country of origin", "Pays", "Land", "Paese", "Nazione", "País"],
  locale: ["Locale"],
  grapes: [
    "Grapes", "Grape", "Varietal", "Varietals", "Variety", "Varieties", "Grape variety", "Grape varieties", "Master varietal",
    "Cépages", "Cépage", "Rebsorten", "Rebsorte", "Trauben", "Traube", "Vitigni", "Vitigno", "Uvaggio", "Uve", "Uvas", "Uva", "Variedades", "Variedad",
  ],
  place: [
    "Place", "Location", "Storage", "Storage location", "Cellar", "Cellar name", "Cellar or fridge name",
    "Emplacement", "Lieu", "Cave", "Lagerort", "Standort", "Ort", "Keller", "Ubicazione", "Luogo", "Ubicación", "Lugar",
  ],
  bin: ["Bin", "Rack", "Shelf", "Slot", "Position", "Casier", "Étagère", "Fach", "Regal", "Lagerplatz", "Scaffale", "Posizione", "Estante", "Posición"],
  size: ["Size", "Bottle size", "Volume", "Volume ml", "Format", "Contenance", "Taille", "Flaschengröße", "Größe", "Inhalt", "Formato", "Capacità", "Tamaño", "Capacidad", "Volumen"],
  price: [
    "Native price", "Price paid", "Purchase price", "Average purchase price", "Bottle cost", "Price per bottle", "Cost per bottle", "Unit price", "Paid", "Cost", "Price",
    "Prix d'achat", "Prix unitaire", "Prix", "Kaufpreis", "Einkaufspreis", "Preis pro Flasche", "Preis",
    "Prezzo d'acquisto", "Prezzo di acquisto", "Prezzo", "Costo", "Precio de compra", "Precio", "Coste",
  ],
  currency: ["Native price currency", "Bottle cost currency", "Currency", "Devise", "Monnaie", "Währung", "Valuta", "Moneda", "Divisa"],
  window: ["Drinking window", "Drink window", "Window", "Maturity", "Apogée", "Trinkfenster", "Trinkreife", "Finestra di consumo", "Ventana de consumo"],
  windowFrom: ["Drink from", "Drink after", "Begin consume", "Window from", "À boire à partir de", "Début apogée", "Trinken ab", "Trinkreif ab", "Bere dal", "Beber desde"],
  windowTo: ["Drink by", "Drink to", "Drink until", "Drink before", "End consume", "Window to", "À boire avant", "Fin apogée", "Trinken bis", "Trinkreif bis", "Bere entro", "Beber hasta", "Beber antes de"],
  notes: [
    "Notes", "Note", "Bottle note", "Purchase note", "Personal note", "Tasting notes", "Comments", "Comment", "Remarks", "Description",
    "Commentaires", "Commentaire", "Remarques", "Notizen", "Notiz", "Bemerkungen", "Bemerkung", "Kommentar", "Commenti", "Notas", "Comentarios", "Observaciones",
  ],
  status: ["Bottle state", "Status", "Statut", "Stato", "Estado"],
  consumed: ["Consumption date", "Date consumed", "Consumed", "Drunk", "Drunk on", "iConsumed", "Date de consommation", "Getrunken am", "Bevuto il", "Fecha de consumo"],
};
