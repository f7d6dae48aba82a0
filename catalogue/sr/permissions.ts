import type { Translation } from "../compile";
import type * as en from "../en/permissions";

export const permissions: Translation<typeof en.permissions> = {
  camera:
    "Bid Checker користи камеру да бисте фотографисали потписан образац за своју проверу.",
  photos:
    "Bid Checker шаље фотографије које изаберете стручњаку који проверава вашу понуду.",
};
