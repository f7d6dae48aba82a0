import { run, sourceFiles, whenChanged } from "./steps.js";

const inputs = [
  "package-lock.json",
  ...sourceFiles("catalogue"),
  ...sourceFiles("contract"),
  ...sourceFiles("mobile"),
];

whenChanged("mobile/dist/web/.built", inputs, () => {
  console.log("Building the web app…");
  run("npm", ["run", "build:web", "--workspace=mobile"]);
});
