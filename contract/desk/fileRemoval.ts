import * as z from "zod";

export const fileRemovalSchema = z.object({
  citedBy: z
    .array(z.int())
    .describe("The numbers of the published findings that cite the file"),
  openedByBidder: z
    .boolean()
    .describe("The history shows that the bidder fetched it, or a page of it"),
  fileName: z.string().optional().describe("With dryRun"),
  orderRef: z.string().optional().describe("With dryRun"),
});
export type FileRemoval = z.infer<typeof fileRemovalSchema>;
