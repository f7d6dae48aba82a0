import {
  receivedCheckDetailSchema,
  receivedCheckListSchema,
  receivedMeSchema,
  receivedServiceSchema,
} from "@bidcheck/contract";
import { hashKey, type QueryKey } from "@tanstack/react-query";
import { loadedReportSchema } from "@/api/endpoints/reports";
import { accountKeys } from "@/constants/queryKeys/accountKeys";
import { checkIdOf, checkKeys } from "@/constants/queryKeys/checkKeys";
import { reportKeys } from "@/constants/queryKeys/reportKeys";

type Parser = (stored: unknown) => unknown;

/** The queries kept on the device. Their schemas fill in what an earlier release did not store. */
const storedQueries = (checkId: string): [QueryKey, Parser][] => [
  [accountKeys.me, (me) => receivedMeSchema.parse(me)],
  [accountKeys.service, (service) => receivedServiceSchema.parse(service)],
  [
    checkKeys.list,
    (checks) => receivedCheckListSchema.parse({ checks }).checks,
  ],
  [
    checkKeys.detail(checkId),
    (check) => receivedCheckDetailSchema.parse(check),
  ],
  [reportKeys.report(checkId), (report) => loadedReportSchema.parse(report)],
];

/** Undefined for a query that is not kept on the device. */
export function parserOf(queryKey: QueryKey): Parser | undefined {
  const hash = hashKey(queryKey);
  return storedQueries(checkIdOf(queryKey) ?? "").find(
    ([key]) => hashKey(key) === hash,
  )?.[1];
}
