interface LegalDocument {
  path: string;
  title: string;
  /** Paragraphs by heading. */
  sections: Record<string, string>;
}

export const LEGAL_DOCUMENTS: LegalDocument[] = [
  {
    path: "/legal/privacy",
    title: "Privacy notice",
    sections: {
      "In short":
        "Your cellar is private to you and your household. Corkwell has no ads, no trackers, and does not sell your data.",
      "What we keep":
        "Your email address, name, birth year, country, time zone and currency; your bottles, label photos, places, ratings, tastings, taste profile, wishlist, follows and sommelier chats; and the state of your plan. We use them only to run Corkwell for you.",
      "What we don’t keep":
        "Your full birth date, your payment details, the location inside your photos, and your phone’s position, which is used for one search for nearby shops. We keep a city only if you choose one.",
      "Who can see what":
        "Your household sees the shared cellar. People you open a bottle or taste with see your name, score and note for that wine. If you turn on “Cellar discoverable”, other members can see your name, city, openings with your scores and, when your whole household agrees, your wines and their labels. They never see prices, quantities, places or notes. Scores also count towards anonymous averages of at least five households.",
      "Other services":
        "Labels are read and questions are answered on our own servers. Our mail provider delivers sign-in links. Apple handles subscriptions. The map is drawn by Apple or Google, who learn which area you look at.",
      "Your choices":
        "Profile lets you correct your details, download your data and delete your account. A deleted account is hidden at once and erased within 30 days. Bottles in a shared cellar stay with the other members. You may also complain to your data protection authority.",
    },
  },
  {
    path: "/legal/terms",
    title: "Terms of use",
    sections: {
      "Adults only":
        "You must be of legal drinking age where you live. Please drink in moderation, and never before driving.",
      Advice:
        "Label readings, drinking windows, pairings and prices are automatic suggestions and can be wrong. They are not medical, legal or investment advice. Corkwell does not sell wine.",
      "Your content":
        "What you add stays yours. You allow us to store it and to show it to the people you share it with. Unlawful, abusive or objectionable content is not tolerated: you can report or block anyone, and we may remove content or suspend an account.",
      Plans:
        "Glass is free. Each household can try a paid plan once, for 14 days; the trial ends by itself and is never charged. A subscription covers one household and renews each month or year at the price shown, unless you cancel it in your App Store settings at least 24 hours before the period ends. Apple handles payments and refunds. Deleting your account does not cancel a subscription.",
      "When a plan ends":
        "Everything you stored stays readable and editable. Only additions beyond the free limits wait.",
      "The service":
        "We work to keep Corkwell available and your data safe, but cannot promise uninterrupted service. You can export your cellar at any time. Nothing here limits your rights as a consumer.",
    },
  },
];
