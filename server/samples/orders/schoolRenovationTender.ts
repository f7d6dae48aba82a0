export const dataSheetPages = [
  `# FIȘA DE DATE A ACHIZIȚIEI

## III.1.3. Capacitatea tehnică și profesională

Ofertantul va dovedi că în ultimii 5 ani a executat lucrări similare în valoare cumulată de cel puțin 2.000.000 lei fără TVA.

Ofertantul va indica în DUAE partea din contract pe care o subcontractează. Fiecare subcontractant va depune declarația privind conflictul de interese.

## III.1.6. Garanția de participare

Cuantumul garanției de participare este de 25.000 lei. Garanția se depune în SEAP până la data limită de depunere a ofertelor.`,

  `## IV.2.6. Valabilitatea ofertei

Oferta trebuie să fie valabilă cel puțin 120 de zile de la data limită de depunere. O ofertă valabilă pentru o perioadă mai scurtă va fi respinsă.

## IV.4.2. Propunerea financiară

Prețul din formularul de ofertă trebuie să fie egal cu totalul centralizatorului. Ambele documente se semnează de reprezentantul legal.`,
];
