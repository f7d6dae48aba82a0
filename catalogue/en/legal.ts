import {
  CODE_LIFETIME_MINUTES,
  MAX_FILES_PER_REQUEST,
  MAX_UPLOAD_MB,
  RETENTION_DAYS,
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
      stored: {
        heading: "What is stored",
        body: "Your e-mail address, each order's reference and tender, your documents and the text read from them to check quotes, the reports with their quotes and corrections, your ticks, your language and, with notifications on, a token for this phone. Of each sign-in we keep whether it is the app or the web, when it began and when it was last used, but no network address or device name. To stop code guessing, attempts are counted by e-mail and network address, in a scrambled form, for at most a day.",
      },
      readers: {
        heading: "Who can see it",
        body: "You, and the provider's staff who check your bid. Your address, documents, file names and findings are stored encrypted, and every check has its own key. Scans are read on the provider's own server.",
      },
      tracking: {
        heading: "No tracking",
        body: "There are no ads, no analytics and no crash reports. The app talks only to the provider's server. A notification may pass through Apple or come by e-mail, and holds only the check's id and the kind of news, never anything from your tender.",
      },
      device: {
        heading: "On this device",
        body: "Your sign-in, and copies of your checks, reports and the pages, excerpts and PDFs that you opened, so that they work offline. Also ticks and files that wait to be sent. Signing out removes them; without a connection, one value stays that can only end that sign-in. Your choice of language stays too. A PDF or download that you shared or saved elsewhere stays where you put it.",
      },
      duration: {
        heading: "For how long",
        body: `A file is deleted ${RETENTION_DAYS} days after upload, or earlier when you delete it from its check. The text read from it goes with it. Reports, with the passages they quote, stay until you delete their check or all your data.`,
      },
      portability: {
        heading: "Taking your data with you",
        body: "Download my data, in Settings, gives one ZIP with your reports, findings, ticks and files. It is not encrypted, and no copy stays in the app.",
      },
      erasure: {
        heading: "When you delete your data",
        body: "You can delete one check or everything. Access to it ends at once, and the keys to its documents and findings are destroyed. Your other devices remove their copies when they next connect. Where the law requires it, an order's bare record stays until the date shown, with no link to your e-mail. A list of deleted ids, without your address, tells the provider to remove its own copies. The provider's backups can hold earlier data until they expire.",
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
