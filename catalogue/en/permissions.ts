/** iOS shows these in the language of the phone, whatever is chosen in the app. */
export const permissions = {
  camera:
    "Bid Checker uses the camera to photograph a signed form for your check.",
  photos:
    "Bid Checker sends the photos that you choose to the reviewer of your check.",
} as const;
