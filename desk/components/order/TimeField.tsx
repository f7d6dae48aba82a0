import type { Country } from "@bidcheck/contract";
import { skipToken, useQuery } from "@tanstack/react-query";
import { format, parseISO } from "date-fns";
import type { ReactElement } from "react";
import { readTime, type TimeFieldName } from "@/api/endpoints/orders";
import { describeError, isTransient } from "@/api/errors";
import { TextField } from "@/components/common/TextField";
import { queryKeys } from "@/constants/queryKeys";
import { useSettled } from "@/hooks/useSettled";
import { useWords } from "@/hooks/useWords";

interface Props {
  name: TimeFieldName;
  country?: Country;
  label: string;
  value: string;
  error?: string;
  onChange(value: string): void;
}

/** Says in words how the server reads what was typed. */
export function TimeField({ country, error, ...field }: Props): ReactElement {
  const words = useWords();
  const { order, terms, dateLocale: locale } = words;
  const text = field.value.trim();
  const isSettled = useSettled(text, 400) === text;
  const reading = useQuery({
    queryKey: queryKeys.time(field.name, text, country ?? ""),
    queryFn: country ? () => readTime(field.name, text, country) : skipToken,
    enabled: isSettled && text !== "",
    staleTime: "static",
  });
  const time = reading.data;
  const isPast = time && Date.parse(time) < Date.now();
  const problem = isTransient(reading.error)
    ? describeError(words, reading.error)
    : order.unreadableTime;
  return (
    <div className="flex flex-col gap-1">
      <TextField
        {...field}
        placeholder={order.timePattern}
        error={reading.error ? problem : error}
      />
      <p
        role="status"
        className={`min-h-4 text-xs font-semibold ${isPast ? "text-accent-deep" : "text-progress"}`}
      >
        {text && !country && order.chooseCountry}
        {time &&
          country &&
          terms.tenderTime[country]({
            when: `${format(parseISO(time.slice(0, 10)), "PPPP", { locale })}, ${time.slice(11, 16)}`,
          })}
        {isPast && ` · ${order.timeIsPast}`}
      </p>
    </div>
  );
}
