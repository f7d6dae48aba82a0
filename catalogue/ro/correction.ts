import type { Topic } from "../words";

export const correction: Topic<"correction"> = {
  corrected: "Corectat de verificator la {when}",
  arrived: "Verificatorul a corectat acest raport",
  correctedAgain: "Există o corectură mai nouă",
  readAll: "Citiți toată nota",
  readLess: "Restrângeți",
  withdrawn: "Retrasă de verificator",
  withdrawnHint: "Nu se mai aplică. Nu mai lucrați la ea.",
  withdrawnCount: {
    one: "{count} constatare retrasă",
    few: "{count} constatări retrase",
    other: "{count} de constatări retrase",
  },
  changedHint:
    "Verificatorul a modificat această constatare după publicarea raportului.",
  justChanged: "Modificată de când ați deschis-o",
  readChange: "Citiți",
  readFirst: "Citiți mai întâi modificarea",
  wasUnder: "Înainte se afla la „{tab}”.",
  movedTo: "Mutată la „{tab}”",
  before: "Înainte de modificare",
  noLongerCited: "Nu se mai citează",
  newHint:
    "Verificatorul a adăugat această constatare după publicarea raportului.",
  ticksDropped: {
    one: "Bifa dumneavoastră nu s-a păstrat, deoarece verificatorul a modificat sau a retras constatarea.",
    few: "{count} bife nu s-au păstrat, deoarece verificatorul a modificat sau a retras constatările respective.",
    other:
      "{count} de bife nu s-au păstrat, deoarece verificatorul a modificat sau a retras constatările respective.",
  },
};
