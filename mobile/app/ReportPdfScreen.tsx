import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { describeError, isTransient } from "@/api/errors";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { QueryState } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { Text } from "@/components/common/Text";
import { PageSkeleton } from "@/components/document-page/PageSkeleton";
import { PdfView } from "@/components/report-pdf/PdfView";
import type { ScreenProps } from "@/constants/routes";
import { strings } from "@/constants/strings";
import { colors } from "@/constants/theme";
import { useCheck } from "@/hooks/queries/useChecks";
import { useReportPdf } from "@/hooks/queries/useReportPdf";
import { sharePdf } from "@/services/reportPdf";
import { formatMoment } from "@/utils/dates";

export function ReportPdfScreen({
  route,
}: ScreenProps<"ReportPdf">): ReactElement {
  const text = strings.reportPdf;
  const { checkId } = route.params;
  const { check, detail } = useCheck(checkId);
  const { pdf, error, retry } = useReportPdf(checkId, check);

  if (pdf) {
    return (
      <Screen
        title={text.title}
        subtitle={pdf.name}
        scroll={false}
        footer={
          <Button
            icon="share"
            label={text.share}
            onPress={() => sharePdf(pdf)}
          />
        }
      >
        {error && (
          <View className="px-4 pb-3">
            <Banner
              icon="download"
              title={isTransient(error) ? text.savedCopy : describeError(error)}
              message={strings.common.lastUpdated(formatMoment(pdf.savedAt))}
            />
          </View>
        )}
        <PdfView pdf={pdf} />
      </Screen>
    );
  }

  function withoutPdf(): ReactElement {
    if (!check)
      return <QueryState query={detail} skeleton={<PageSkeleton />} />;
    if (!check.report) {
      const refunded = check.status === "refunded";
      const title = refunded ? strings.errors.codes.refunded : text.noReport;
      return <EmptyState icon="slash" tone="neutral" title={title} />;
    }
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <View role="status" className="grow items-center justify-center gap-3">
        <ActivityIndicator color={colors.muted} aria-hidden />
        <Text variant="small" tone="muted">
          {text.downloading}
        </Text>
      </View>
    );
  }
  return (
    <Screen title={text.title} subtitle={check?.tenderRef}>
      {withoutPdf()}
    </Screen>
  );
}
