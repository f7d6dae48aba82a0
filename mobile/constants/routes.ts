import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type LegalTopic = "terms" | "privacy" | "disclaimer";

export type FindingAddress = {
  checkId: string;
  /** Its number, which outlives a correction. */
  finding: string;
};

/** On the web every parameter shows in the address bar, so they hold ids and nothing private. */
export type Routes = {
  SignIn: undefined;
  CodeEntry: undefined;
  Checks: undefined;
  CheckDetail: { checkId: string };
  Upload: { checkId: string; requestId: string };
  SentFile: { checkId: string; documentId: string };
  Report: { checkId: string };
  Finding: FindingAddress;
  /** `reference` is a position among the finding's references. Without it, its own citation opens. */
  DocumentPage: FindingAddress & { reference?: string };
  ReportPdf: { checkId: string };
  Settings: undefined;
  Devices: undefined;
  DeleteData: undefined;
  ChooseCheck: undefined;
  DeleteCheck: { checkId: string };
  Legal: { topic: LegalTopic };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
