import { checks } from "./checks";
import { common } from "./common";
import { correction } from "./correction";
import { dataExport } from "./dataExport";
import { deletion } from "./deletion";
import { devices } from "./devices";
import { errors } from "./errors";
import { excerpt } from "./excerpt";
import { finding } from "./finding";
import { legal } from "./legal";
import { notifications } from "./notifications";
import { report } from "./report";
import { reportPdf } from "./reportPdf";
import { settings } from "./settings";
import { signIn } from "./signIn";
import { support } from "./support";
import { upload } from "./upload";

/** Every word of the interface. A translation is another object of this shape. */
export const strings = {
  checks,
  common,
  correction,
  dataExport,
  deletion,
  devices,
  errors,
  excerpt,
  finding,
  legal,
  notifications,
  report,
  reportPdf,
  settings,
  signIn,
  support,
  upload,
};
