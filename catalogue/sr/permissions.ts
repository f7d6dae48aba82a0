import type { Topic } from "../words";

export const permissions: Topic<"permissions"> = {
  camera:
    "Bid Checker користи камеру да бисте фотографисали потписан образац за своју проверу.",
  photos:
    "Bid Checker шаље фотографије које изаберете стручњаку који проверава вашу понуду.",
};
