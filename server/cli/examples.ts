export const CONNECTION_HELP = `
The provider's calls go to BIDCHECK_URL (default: HOST and PORT, so http://127.0.0.1:8787)
with PROVIDER_TOKEN (default: the one in DATA_DIR). Piped answers are JSON.
A JSON file may be "-" for standard input. <check> is an order reference or a check's id.`;

export const ORDER_HELP = `
The file holds one order or a list. Sending an order again is safe.
  {
    "email": "bids@example.com", "orderRef": "ORD-1001", "country": "RO",
    "tenderTitle": "Furnizare mobilier școlar", "authority": "Comuna Exemplu",
    "tenderRef": "CN0000001", "submissionDeadline": "2027-03-15 15:00"
  }
Optional: estimatedReadyAt, retainUntil. A time without an offset is local to the tender's
country (RO or RS), and may also be written 15.03.2027. 15:00.`;

export const UPDATE_HELP = `
The file holds the fields to change, named as for "create", orderRef excepted:
  { "submissionDeadline": "2027-03-22 15:00" }`;

export const REQUEST_HELP = `
The file holds one request or a list:
  { "label": "Cazier fiscal", "note": "Nu mai vechi de 30 de zile" }`;

export const REPORT_HELP = `
The check must be started first. A spreadsheet has a row a finding, under the headers
Category, Title, Document name, Page, Quote and Recommendation. "report" saves a template.
What the tender demands goes under Requirement document, Requirement page and Requirement quote.
A JSON file holds:
  { "findings": [{
    "category": "rejection_risk", "title": "Garanția expiră prea devreme",
    "documentName": "Oferta.pdf", "page": 3, "quote": "valabilă 60 de zile",
    "recommendation": "Prelungiți garanția la 120 de zile."
  }] }
category: rejection_risk, to_check or in_order. page and quote are null where there is none.
Optional: documentId, and "unverified": true for a quote that cannot be checked.
A finding's "references" cite further places, each with the same documentName, page and quote,
and a kind: "requirement" for the tender's demand, or "also" for the same fault elsewhere.`;

export const CORRECTION_HELP = `
Save the report with "report", edit that file, and give it here.
  A changed row   keeps its number. Other advice clears its tick, unless Keep tick is "yes".
  A new row       has no number.
  A deleted row   is withdrawn.
The summary stays unless you give one, and so do references that the sheet has no columns for.`;
