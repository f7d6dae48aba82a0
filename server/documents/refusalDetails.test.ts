import { MAX_UPLOAD_BYTES } from "@bidcheck/contract";
import { expect, test } from "vitest";
import { pdfOfSize } from "../testing/files";
import { fileForm, newEmail } from "../testing/harness";
import { serverSuite } from "../testing/suite";

const server = serverSuite();

test("a code with several causes names the one that it is", async () => {
  const { email, call } = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email });
  const request = await server.requestDocument(id);
  const send = async (size) => {
    const path = `/checks/${id}/requests/${request.id}/documents`;
    const { body } = await call(
      "POST",
      path,
      fileForm(pdfOfSize(size), "a.pdf"),
    );
    return `${body.code} ${body.detail}`;
  };

  expect(await send(MAX_UPLOAD_BYTES + 1)).toBe(
    "file_too_large too_many_bytes",
  );
  await server.start(id);
  expect(await send(100)).toBe("not_waiting check_moved_on");
  await server.requestDocument(id);
  expect(await send(100)).toBe("not_waiting request_closed");

  const file = await server.attach(id, pdfOfSize(100), "a.pdf");
  expect(
    (await call("GET", `/documents/${file.id}/pages/9`)).body,
  ).toMatchObject({ code: "not_found", detail: "no_such_page" });
});
