export const reportPdf = {
  title: "Report PDF",
  download: "Download PDF",
  fileName: (tenderRef: string): string => `Bid check ${tenderRef}`,
  downloading: "Downloading the PDF",
  share: "Share",
  shareFailed: "The PDF could not be shared. Try again.",
  savedCopy: "Showing the saved copy",
  noViewer: "The PDF is saved on this device",
  noViewerHint: "This browser cannot show it here. Use Share to open it.",
  noReport: "There is no report for this check.",
};
