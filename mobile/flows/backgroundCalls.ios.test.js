// The changing calls that no screen waits for. Each is safe to repeat, and is repeated until it is answered.
const { signInAs, startApp, startServices, until } = require("@/testing/app");
const { phone, setOnline } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");
const { LOST_ANSWERS, trouble } = require("@/testing/trouble");

const server = standInSuite();

describe.each([...LOST_ANSWERS, "request lost", "slow answer"])(
  "with %s",
  (kind) => {
    /** Lets the trouble pass, with the signal coming and going until `isSettled`. */
    async function recover(network, isSettled) {
      await network.struck;
      network.release();
      await until(() => {
        if (kind !== "slow answer" && network.sent < 2) {
          setOnline(false);
          setOnline(true);
        }
        return isSettled();
      });
    }

    test("a tick stays queued until the server has confirmed it", async () => {
      const email = newEmail();
      const { id } = await server.createCheck(email);
      await server.publish(id);
      const web = await server.otherDevice(email);
      const { report } = (await web("GET", `/checks/${id}`)).body;
      const finding = async () =>
        (await web("GET", `/reports/${report.id}`)).body.findings[0];
      await signInAs(email);
      await startServices();
      const { setFixed, tickQueue } = require("@/services/ticks");
      const unsent = () =>
        require("@/services/ticks/change").pendingIn(
          tickQueue.changes.getState(),
        );

      const network = trouble(kind, /^PUT .*\/tick$/).staysDown();
      setFixed(id, await finding(), true);
      await network.struck;
      expect(unsent()).toHaveLength(1);
      network.reconnect();
      await recover(network, () => unsent().length === 0);
      expect((await finding()).tick.fixed).toBe(true);
    });

    test("a refresh does not end the session", async () => {
      await signInAs(newEmail());
      const session = JSON.parse(phone.keychain.get("session"));
      session.tokens.accessToken = "lapsed";
      phone.keychain.set("session", JSON.stringify(session));
      const network = trouble(kind, "POST /auth/refresh");
      const { sessionStore } = await startServices();
      const { me } = require("@/api/endpoints/account").accountApi;

      const first = me().catch(() => {});
      await network.struck;
      network.release();
      await first;
      expect((await me()).email).toBe(session.email);
      expect(sessionStore.getState().phase).toBe("signedIn");
    });

    test("the phone is registered for push, once", async () => {
      const email = newEmail();
      await server.createCheck(email);
      await signInAs(email);
      phone.notifications.permission = "granted";
      // The stand-in has no APNs key.
      phone.intercept = async (request, forward) => {
        const response = await forward();
        if (!request.url.endsWith("/service")) return response;
        return new Response(
          JSON.stringify({ ...(await response.json()), push: "apns" }),
        );
      };
      const network = trouble(kind, "POST /devices");
      await startApp();
      const { queryClient } = require("@/services/queryClient");
      const { pushKeys } = require("@/constants/queryKeys/pushKeys");
      await recover(network, () =>
        queryClient.getQueryData(pushKeys.registration("apns")),
      );
      const web = await server.otherDevice(email);
      expect((await web("DELETE", "/me")).body.deleted.devices).toBe(1);
    });
  },
);
