// Fields of a request, with the API's messages for them. The app has its own words.
import { emailSchemaSaying } from "@bidcheck/contract";
import * as z from "zod";

// Lower case, as ids are also part of object names and of what is sealed.
export const idField = z.guid("Must be a UUID").toLowerCase();

export const instantField = z.iso.datetime({
  offset: true,
  error: "Must be an ISO 8601 instant, like 2027-03-15T13:00:00Z",
});

export const emailField = emailSchemaSaying({
  empty: "Enter an e-mail address",
  tooLong: "This e-mail address is too long",
  space: "An e-mail address has no spaces",
  lettersBeforeAt: "Before the @, use Latin letters without diacritics",
  mixedAlphabets: "After the @, Latin and Cyrillic letters are mixed",
  malformed: "Enter an address like name@company.com",
});
