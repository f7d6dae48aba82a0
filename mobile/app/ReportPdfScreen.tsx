import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { QueryState } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { Spinner } from "@/components/common/Spinner";
import { Hint } from "@/components/common/Text";
import { PageSkeleton } from "@/components/document-page/PageSkeleton";
import { PdfNotice } from "@/components/report-pdf/PdfNotice";
import { PdfView } from "@/components/report-pdf/PdfView";
import type { ScreenProps } from "@/constants/routes";
import { useCheck } from "@/hooks/queries/useChecks";
import { useReportPdf } from "@/hooks/queries/useReportPdf";
import { useWords } from "@/hooks/useWords";

export function ReportPdfScreen({
  route,
}: ScreenProps<"ReportPdf">): ReactElement {
  const { reportPdf: text, errors } = useWords();
  const { checkId } = route.params;
  const { check, detail } = useCheck(checkId);
  const state = useReportPdf(checkId, check);
  const { pdf, outdated, error, retry, share } = state;

  if (pdf) {
    return (
      <Screen
        title={text.title}
        subtitle={pdf.name}
        scroll={false}
        notice={<PdfNotice {...state} detail={detail} />}
        footer={
          <Button
            icon="share"
            variant={outdated ? "secondary" : "primary"}
            label={outdated ? text.shareOutdated : text.share}
            onPress={() => share(pdf)}
          />
        }
      >
        <PdfView pdf={pdf} />
      </Screen>
    );
  }

  function withoutPdf(): ReactElement {
    if (!check)
      return <QueryState query={detail} skeleton={<PageSkeleton />} />;
    if (!check.report) {
      const refunded = check.status === "refunded";
      const title = refunded ? errors.codes.refunded : text.noReport;
      return <EmptyState icon="slash" title={title} />;
    }
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <View role="status" className="grow items-center justify-center gap-3">
        <Spinner />
        <Hint>{text.downloading}</Hint>
      </View>
    );
  }
  return (
    <Screen title={text.title} subtitle={check?.tenderRef}>
      {withoutPdf()}
    </Screen>
  );
}
