import type { SampleOrder } from "../order";

const BID = "Ponuda - javno osvetljenje.pdf";

const pages = [
  `# OBRAZAC PONUDE

Naručilac: Opština Vrbov Gaj
Otvoreni postupak JN 31/26

Svetlost Đeram d.o.o. nudi isporuku i ugradnju 640 LED svetiljki za ukupnu cenu od 18.944.000,00 dinara bez PDV-a. Ponudu podnosimo samostalno.

Rok važenja ponude je 90 dana od dana otvaranja ponuda. Radove ćemo završiti u roku od 75 dana od uvođenja u posao.

Uz ponudu prilažemo bankarsku garanciju za ozbiljnost ponude, koja važi 60 dana od dana otvaranja ponuda.

Direktor,
potpisano kvalifikovanim elektronskim potpisom`,

  `# TEHNIČKE KARAKTERISTIKE

| Karakteristika | Traženo | Ponuđeno
| Svetlosna efikasnost | najmanje 140 lm/W | 152 lm/W
| Temperatura boje | 3000 K | 3000 K
| Stepen zaštite | IP66 | IP66
| Radna temperatura | od -25 do +40 °C | od -30 do +45 °C

Garantni rok za svetiljke iznosi 7 godina. Izveštaji o ispitivanju priloženi su na engleskom jeziku.`,
];

export const streetLighting: SampleOrder = {
  tender: {
    orderRef: "BC-10391",
    country: "RS",
    tenderTitle: "Zamena svetiljki javnog osvetljenja LED svetiljkama",
    authority: "Opština Vrbov Gaj",
    tenderRef: "JN 31/26",
  },
  daysLeft: -5,
  status: "report_ready",
  letterhead: {
    company: "SVETLOST ĐERAM d.o.o.",
    subject: "Ponuda za JN 31/26",
  },
  documents: { [BID]: pages },
  summary:
    "Ponuda je tehnički ispravna. Pre podnošenja produžite bankarsku garanciju i potpišite tehničke karakteristike.",
  findings: [
    {
      category: "rejection_risk",
      title: "Bankarska garancija ističe pre ponude",
      documentName: BID,
      page: 1,
      quote:
        "bankarsku garanciju za ozbiljnost ponude, koja važi 60 dana od dana otvaranja ponuda",
      recommendation:
        "Garancija mora da važi najmanje koliko i ponuda, dakle 90 dana. Zatražite od banke produženje roka.",
    },
    {
      category: "to_check",
      title: "Izveštaji o ispitivanju nisu prevedeni",
      documentName: BID,
      page: 2,
      quote: "Izveštaji o ispitivanju priloženi su na engleskom jeziku.",
      recommendation:
        "Naručilac može da zatraži prevod na srpski jezik. Pripremite ga unapred, jer je rok za dostavu kratak.",
    },
    {
      category: "to_check",
      title: "Tehničke karakteristike nisu potpisane",
      documentName: BID,
      page: 2,
      quote: null,
      area: { x: 0.1, y: 0.38, width: 0.45, height: 0.07 },
      recommendation:
        "Ispod tabele nema potpisa ovlašćenog lica. Potpišite i ovaj obrazac.",
    },
    {
      category: "in_order",
      title: "Svetiljke ispunjavaju traženu efikasnost",
      documentName: BID,
      page: 2,
      quote: "Svetlosna efikasnost … 152 lm/W",
      recommendation:
        "Ponuđena vrednost je iznad tražene. Izmena nije potrebna.",
    },
  ],
};
