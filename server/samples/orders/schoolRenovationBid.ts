export const offerPages = [
  `# FORMULAR DE OFERTĂ

Către: Comuna Valea Teilor de Sus
Procedura simplificată SCN9900412, cod CPV 45321000-3

1. Examinând documentația de atribuire, ofertantul Arcada Verde Construct S.R.L. se oferă să execute lucrările de reabilitare termică a Școlii Gimnaziale nr. 2 pentru suma de 2.418.650,00 lei, fără TVA, la care se adaugă taxa pe valoarea adăugată.

2. Ne angajăm ca, în cazul în care oferta noastră este stabilită câștigătoare, să începem lucrările în 10 zile de la primirea ordinului de începere și să le terminăm în 8 luni, în conformitate cu graficul de execuție anexat.

3. Ne angajăm să menținem această ofertă valabilă pentru o durată de 90 de zile de la data limită de depunere a ofertelor. Ea va rămâne obligatorie pentru noi și poate fi acceptată oricând înainte de expirarea perioadei de valabilitate.

4. Până la încheierea și semnarea contractului de achiziție publică, această ofertă, împreună cu comunicarea prin care este stabilită câștigătoare, va constitui un contract angajant între noi.

5. Precizăm că nu depunem ofertă alternativă.

6. Ne obligăm să constituim garanția de bună execuție în cuantum de 10% din prețul contractului, fără TVA, în cel mult 5 zile lucrătoare de la semnare.

Administrator,
semnat cu semnătură electronică calificată`,

  `# CENTRALIZATORUL PROPUNERII FINANCIARE

Prețurile sunt exprimate în lei, fără TVA, și cuprind materialele, manopera, utilajele, transportul, cheltuielile indirecte și profitul.

| Nr. | Categoria de lucrări | Valoare (lei)
| 1 | Termoizolarea fațadelor cu vată minerală bazaltică | 864.300,00
| 2 | Înlocuirea tâmplăriei exterioare | 512.750,00
| 3 | Termoizolarea planșeului și refacerea învelitorii | 438.900,00
| 4 | Instalații termice și pompe de căldură | 371.200,00
| 5 | Instalații electrice și sistem fotovoltaic | 189.500,00
| 6 | Organizare de șantier | 48.000,00
| | TOTAL GENERAL | 2.424.650,00

## Observații

Cantitățile sunt cele din listele puse la dispoziție de autoritatea contractantă. Tariful orar mediu folosit la calculul manoperei este de 38,50 lei, la care se adaugă contribuția asiguratorie pentru muncă.

Cheltuielile indirecte reprezintă 8%, iar profitul 5% din valoarea cheltuielilor directe.`,

  `# PROPUNERE TEHNICĂ

## 1. Organizarea lucrărilor

Lucrările se execută pe tronsoane, astfel încât cursurile să poată continua în corpul de clădire neafectat. Șantierul va fi împrejmuit, iar accesul elevilor va fi separat de accesul utilajelor pe toată durata execuției.

## 2. Materiale

Fațadele se termoizolează cu plăci din vată minerală bazaltică de 15 cm grosime, clasa de reacție la foc A1, fixate prin lipire și cu dibluri. Tâmplăria va fi din PVC cu geam tripan, cu un coeficient de transfer termic de cel mult 1,1 W/m²K.

## 3. Personalul de specialitate

| Funcția | Calificare | Experiență
| Șef de șantier | Inginer constructor | 11 ani
| Responsabil tehnic cu execuția | Autorizație în curs de prelungire | 9 ani
| Responsabil cu controlul calității | Inginer constructor | 6 ani
| Responsabil SSM | Curs de 80 de ore | 4 ani

## 4. Subcontractare

Instalațiile electrice și sistemul fotovoltaic, reprezentând 7,8% din valoarea ofertei, vor fi executate de subcontractantul Voltaj Lin Instal S.R.L., potrivit acordului de subcontractare anexat.

## 5. Garanția lucrărilor

Perioada de garanție acordată lucrărilor este de 60 de luni de la recepția la terminarea lucrărilor. În această perioadă, orice defect semnalat de beneficiar va fi remediat`,

  `pe cheltuiala noastră, în cel mult 15 zile de la notificare.

## 6. Graficul de execuție

| Etapa | Perioada
| Organizare de șantier și desfaceri | luna 1
| Tâmplărie exterioară | lunile 2–4
| Fațade și învelitoare | lunile 3–7
| Instalații termice și electrice | lunile 5–8
| Probe și recepția lucrărilor | luna 9

## 7. Mediu și securitatea muncii

Deșeurile rezultate din desfaceri se colectează separat și se predau unui operator autorizat. Cel puțin 70% din deșeurile nepericuloase vor fi pregătite pentru reutilizare sau reciclare.

Declarăm că la elaborarea ofertei am ținut cont de obligațiile relevante din domeniile mediului, social și al relațiilor de muncă și că le vom respecta pe toată durata contractului.

Administrator,
semnat cu semnătură electronică calificată`,
];

export const qualificationPages = [
  `# DOCUMENTUL UNIC DE ACHIZIȚIE EUROPEAN (DUAE)

## Partea II. Informații referitoare la operatorul economic

| Întrebare | Răspuns
| Denumirea operatorului economic | Arcada Verde Construct S.R.L.
| Operatorul economic este o întreprindere mică sau mijlocie? | Da
| Participă la procedură împreună cu alții? | Nu
| Se bazează pe capacitățile altor entități? | Nu
| Intenționează să subcontracteze o parte din contract? | Nu

## Partea III. Motive de excludere

Operatorul economic declară că nu a făcut obiectul unei condamnări definitive și că și-a îndeplinit obligațiile de plată a impozitelor, taxelor și contribuțiilor la bugetul general consolidat.

## Partea IV. Criterii de selecție

În ultimii 5 ani am dus la bun sfârșit două contracte de reabilitare a unor clădiri civile, în valoare cumulată de 3.160.000 lei fără TVA. Procesele-verbale de recepție vor fi prezentate la cererea autorității contractante.`,

  `# SCRISOARE DE GARANȚIE DE PARTICIPARE

Către: Comuna Valea Teilor de Sus

Cu privire la procedura pentru atribuirea contractului de reabilitare termică a Școlii Gimnaziale nr. 2, Banca Meridianul Albastru S.A. se obligă irevocabil și necondiționat să plătească suma de 20.000 lei, la prima cerere scrisă a autorității contractante, pe baza declarației acesteia cu privire la culpa ofertantului.

Plata se face în oricare dintre următoarele situații:

a) ofertantul își retrage oferta în perioada de valabilitate a acesteia;
b) oferta sa fiind stabilită câștigătoare, ofertantul nu constituie garanția de bună execuție;
c) oferta sa fiind stabilită câștigătoare, ofertantul refuză să semneze contractul.

Prezenta garanție este valabilă 120 de zile de la data limită de depunere a ofertelor.

Director de sucursală,
semnat cu semnătură electronică calificată`,

  `# DECLARAȚIE PRIVIND CONFLICTUL DE INTERESE

Arcada Verde Construct S.R.L., în calitate de ofertant, declară pe propria răspundere că nu se află în niciuna dintre situațiile de conflict de interese față de persoanele cu funcții de decizie din cadrul autorității contractante, enumerate în fișa de date.

Ne obligăm să informăm imediat autoritatea contractantă dacă intervin modificări pe parcursul procedurii sau al derulării contractului.

Administrator,
semnat cu semnătură electronică calificată`,
];
