const { newProcess, phone } = require("./phone");

// Timers die with the app, as they do with a process.
globalThis.appTimers ??= new Set();
for (const name of ["setTimeout", "setInterval"]) {
  const start = globalThis[name];
  if (start.tracked) continue;
  globalThis[name] = Object.assign(
    (...args) => {
      const timer = start(...args);
      globalThis.appTimers.add(timer);
      return timer;
    },
    { tracked: true },
  );
}

/** Ends the app without warning. Storage and the Keychain stay as they are at this instant. */
function killApp() {
  const { process } = phone;
  process.alive = false;
  process.unmount?.();
  for (const timer of globalThis.appTimers) clearTimeout(timer);
  globalThis.appTimers.clear();
  phone.process = newProcess();
}

/** Resolves once the condition holds. */
async function until(condition) {
  const giveUp = performance.now() + 20_000;
  while (!(await condition())) {
    if (performance.now() > giveUp) throw new Error(`Never true: ${condition}`);
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
}

function boot() {
  killApp();
  jest.resetModules();
  phone.splashHidden = false;
  require("@/services/launch").launch();
  return require("@/services/session/state").sessionStore;
}

/**
 * Launches the app's services with no screens, killing the previous launch. Every module is loaded
 * anew, so `require` what the test needs after this, rather than importing it.
 */
async function startServices() {
  const sessionStore = boot();
  await until(() => sessionStore.getState().phase !== "starting");
  return { sessionStore, ...require("@/services/session") };
}

/** Launches the whole app. Returns the testing library that belongs to this launch. */
async function startApp() {
  boot();
  const library = require("@testing-library/react-native/pure");
  const { createElement } = require("react");
  const { AccessibilityInfo } = require("react-native");
  const { App } = require("@/app/App");
  AccessibilityInfo.announceForAccessibility = (text) =>
    phone.announcements.push(text);
  library.configure({ asyncUtilTimeout: 20_000 });
  const screen = library.render(createElement(App));
  phone.process.unmount = screen.unmount;
  await library.waitFor(() => expect(phone.splashHidden).toBe(true));
  return { ...library, screen };
}

/** Leaves the phone signed in with no app running. Follow it with `startApp` or `startServices`. */
async function signInAs(email) {
  const { sendCode, verifyCode } = await startServices();
  await sendCode(email);
  await verifyCode(email, "123456");
  killApp();
}

module.exports = { killApp, signInAs, startApp, startServices, until };
