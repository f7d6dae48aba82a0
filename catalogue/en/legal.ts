import {
  CODE_LIFETIME_MINUTES,
  MAX_FILES_PER_REQUEST,
  MAX_UPLOAD_MB,
  NOTIFICATION_DAYS,
  RETENTION_DAYS,
  SESSION_DAYS,
  SESSION_IDLE_DAYS,
} from "@bidcheck/contract";
import { terms } from "./terms";

/** These describe what the software does. Change them, in every language, whenever that changes. */
export const legal = {
  terms: {
    title: "Terms of use",
    sections: {
      purpose: {
        heading: "What the app is for",
        body: "It follows bid checks that you ordered from the provider, for public tenders in Romania and Serbia. It takes no orders or payments, and it never submits a bid. The price, delivery and refund of a check are governed by the terms of your order.",
      },
      access: {
        heading: "Who can sign in",
        body: `Anyone who can read the mailbox on the order. There is no password: we send a code that works once, for ${CODE_LIFETIME_MINUTES} minutes. Keep that mailbox safe, and sign out on a shared device.`,
      },
      documents: {
        heading: "Your documents",
        body: `Send only documents that you may share with the provider. While a check waits for documents, each request takes up to ${MAX_FILES_PER_REQUEST} files of at most ${MAX_UPLOAD_MB} MB: PDF, DOCX, XLSX, JPG or PNG. Keep your own originals, since ours are deleted after ${RETENTION_DAYS} days.`,
      },
      report: {
        heading: "Your report",
        body: "You may download it and share it with your team. Ticks are shared by everyone signed in with the same e-mail, and the latest change wins. If an order is refunded, its report is withdrawn.",
      },
      leaving: {
        heading: "Leaving",
        body: "You can delete your data in Settings at any time. That also ends unfinished checks, and does not by itself refund them.",
      },
    },
  },
  privacy: {
    title: "Privacy",
    sections: {
      controller: {
        heading: "Who is responsible",
        body: "The controller of your data is the provider from which you ordered the check, called “we” below. With any question or request about your data, write to the address at the top of this page, which is also in each of our e-mails. This notice is given under Article 13 of the GDPR and Article 23 of Serbia's Law on Personal Data Protection (the Serbian law).",
      },
      stored: {
        heading: "What is stored",
        body: "The data comes from your order, from you and from our work on the check. No law obliges you to give it, but you cannot sign in without an e-mail address, and we cannot check a bid without its documents.",
        points: {
          account:
            "Your e-mail address, language and notification setting, and a token for sending notifications to your device.",
          orders: "Each order's reference, tender, dates and status.",
          documents:
            "Your documents with any personal data in them, the text read from them, and the names of their signers.",
          reports:
            "Document requests, reports with their drafts, quotes and corrections, and your ticks.",
          sessions:
            "For each sign-in, the kind of device, such as “Firefox on Windows”, when it began and when it was last used. It has no network address or device name.",
          attempts:
            "Counts of codes and wrong tries, by e-mail and network address, both in a scrambled form.",
          history:
            "A history of who read or changed each check, and which notifications were sent.",
        },
      },
      purposes: {
        heading: "Why, and on what legal basis",
        body: "People write every finding. The service makes no automated decision about you, and no profile. We use the data for these purposes:",
        points: {
          contract:
            "To sign you in, check your bid, deliver the report and notify you. The basis is our contract with you: GDPR Article 6(1)(b), Serbian law Article 12(1)(2).",
          others:
            "To do the same where you act for a company or are named in its documents. The basis is its and our legitimate interest in having the bid checked: GDPR Article 6(1)(f), Serbian law Article 12(1)(6).",
          security:
            "To stop code guessing, record access and keep deleted data deleted. The basis is our legitimate interest in keeping bids safe, under the same articles.",
          law: "To keep an order's record where the law requires it. The basis is that legal obligation: GDPR Article 6(1)(c), Serbian law Article 12(1)(3).",
        },
      },
      recipients: {
        heading: "Who receives it",
        body: "Scans are read on our own server, by no outside service. Apart from you, data reaches:",
        points: {
          staff:
            "Our staff and our order system, which can open every check. Their access is recorded: who read or changed your documents and reports, and when.",
          mailbox:
            "Anyone who can read your mailbox, since they can sign in as you.",
          hosts:
            "The companies that host our servers, storage and e-mail, if we use any. Our e-mails hold no document or finding.",
          apple:
            "Apple, if notifications go to your iPhone. It gets the device's token, the check's id and the kind of news, and may process them outside the EU and Serbia. Turning off Notifications in Settings stops this.",
        },
      },
      place: {
        heading: "Where it is kept",
        body: "The database and documents are stored in the EU, in the country shown in Settings. Serbian law regards EU countries as giving adequate protection. Your address, documents, file names and findings are stored encrypted, and every check has its own key.",
      },
      duration: {
        heading: "For how long",
        body: "When you delete a check or all your data, access ends at once and the keys to the documents and findings are destroyed.",
        points: {
          files: `Files, and the text read from them: ${RETENTION_DAYS} days after upload, or less if you delete them.`,
          checks:
            "Checks with their reports, quotes, file names, ticks and history: until you delete the check or all your data.",
          account: "Your address and settings: until you delete all your data.",
          sessions: `A sign-in and its notification token: until you sign out or leave it unused for ${SESSION_IDLE_DAYS} days, and at most ${SESSION_DAYS} days.`,
          attempts:
            "Counts of codes and wrong tries: a day after the last one, at most.",
          notifications: `The list of your notifications: ${NOTIFICATION_DAYS} days.`,
          records:
            "An order's record that the law makes us keep: until the date shown before you delete. It has no link to your address, and no files or findings.",
          deletions:
            "A list of what was deleted: for good. It has ids, dates and scrambled order references, but not your address, and tells us to remove our other copies.",
          backups:
            "Our backups: until they expire, so they can hold data for a time after you delete it. Ask us for that period.",
        },
      },
      device: {
        heading: "On this device",
        body: "The app keeps your sign-in, your checks and reports, and the pages, excerpts and PDFs that you opened or that were saved for offline use. It also keeps ticks and files that wait to be sent. In a browser these copies are not encrypted, so sign out on a shared computer. Signing out or deleting your data removes them, and after a deletion your other devices remove theirs when they next connect. Your choice of language stays. If you sign out offline, one value also stays until it has ended that sign-in. Anything that you shared or saved elsewhere stays where you put it.",
      },
      tracking: {
        heading: "No tracking",
        body: "There are no ads, no analytics and no crash reports. The app talks only to our server.",
      },
      rights: {
        heading: "Your rights",
        body: "You can use these rights free of charge, in Settings or by writing to us.",
        points: {
          access:
            "Access and portability: “Download my data” gives one ZIP, not encrypted, with your reports, findings, ticks and files. Write to us for anything else that we hold about you.",
          correction:
            "Correction: tell us if your address or an order's details are wrong.",
          erasure:
            "Erasure: you can delete a file, a check or all your data at any time.",
          restriction:
            "Restriction: you can ask us to limit how we use your data.",
          objection:
            "Objection: you can object to any use that is based on a legitimate interest.",
        },
      },
      complaint: {
        heading: "Complaints",
        body: "If you think that we handle your data unlawfully, you can complain to a supervisory authority. In the EU that can be the one where you live or work.",
        points: {
          RO: "Romania: the National Supervisory Authority for Personal Data Processing (ANSPDCP), dataprotection.ro",
          RS: "Serbia: the Commissioner for Information of Public Importance and Personal Data Protection (Повереник), poverenik.rs",
        },
      },
    },
  },
  disclaimer: {
    title: "Disclaimer",
    sections: {
      advice: {
        heading: "Not legal advice",
        body: terms.disclaimer,
      },
      limits: {
        heading: "A report has limits",
        body: "It covers the documents as they were sent, and can miss things. Only the contracting authority decides whether a bid is accepted. A tick records that you consider a finding fixed; nobody checks the fix.",
      },
      quotes: {
        heading: "Quotes",
        body: "“Quote found” means that the words were matched in your file. It says nothing of whether the finding is right. Scans and photos are read by character recognition, which can misread, so a quote that could not be checked may still be right. The page of a quote in a DOCX file is not checked.",
      },
      deadlines: {
        heading: "Deadlines",
        body: "The deadline comes from your order and is shown in the tender country's time. An authority can move it, so confirm it in the official notice. Notifications can be late or missing.",
      },
    },
  },
} as const;
