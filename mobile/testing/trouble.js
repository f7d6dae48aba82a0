const { phone } = require("./phone");

/** Trouble after which the server has made the change, and the app has not heard so. */
const LOST_ANSWERS = ["reply lost", "504 after commit", "503 after commit"];

const lost = () => new TypeError("Network request failed");

/**
 * Strikes the next call that matches `call`, like "DELETE /me" or /^PUT .*tick$/. `kind` is one of
 * LOST_ANSWERS, "request lost", "slow answer" (done at once, answered on `release()`) or
 * "late request" (fails at once on the phone, and reaches the server on `release()`).
 */
function trouble(kind, call) {
  const before = phone.intercept ?? ((_, forward) => forward());
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  let strike;
  let late;
  let ahead = 0;
  let cut = false;
  const state = {
    /** Resolves once the trouble has happened. */
    struck: new Promise((resolve) => {
      strike = resolve;
    }),
    /** How many matching calls the app has made. */
    sent: 0,
    /** Resolves to the server's answer to a late request. */
    release() {
      release();
      return late;
    },
    /** From the trouble on, no call gets through until `reconnect()`. */
    staysDown() {
      cut = true;
      return state;
    },
    reconnect() {
      cut = false;
    },
    /** Answers now bear a time at which the server would refuse the struck call. */
    outwait() {
      ahead += 20_000;
    },
  };

  async function suffer(send) {
    if (kind === "late request") late = released.then(send);
    const answer = kind.includes("request") ? undefined : await send();
    strike();
    if (kind === "slow answer") return released.then(() => answer);
    if (kind === "504 after commit") {
      return new Response("<h1>Gateway Time-out</h1>", { status: 504 });
    }
    if (kind !== "503 after commit") throw lost();
    return new Response('{"code":"unavailable","message":""}', {
      status: 503,
      headers: { "x-server-time": answer.headers.get("x-server-time") },
    });
  }

  phone.intercept = async (request, forward) => {
    const send = () => before(request, forward);
    const line = `${request.method} ${new URL(request.url).pathname}`;
    const matches = typeof call === "string" ? line === call : call.test(line);
    if (matches && ++state.sent === 1) return suffer(send);
    if (cut && state.sent) throw lost();
    const answer = await send();
    if (!ahead) return answer;
    const headers = Object.fromEntries(answer.headers);
    headers["x-server-time"] = `${Number(headers["x-server-time"]) + ahead}`;
    const body = answer.body && Buffer.from(await answer.arrayBuffer());
    return new Response(body, { status: answer.status, headers });
  };
  return state;
}

module.exports = { LOST_ANSWERS, trouble };
