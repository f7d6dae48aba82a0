import { open, rm, writeFile } from "node:fs/promises";
import { Readable } from "node:stream";
import {
  DeleteObjectCommand,
  GetBucketVersioningCommand,
  GetObjectCommand,
  ListObjectsV2Command,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
  type S3ServiceException,
} from "@aws-sdk/client-s3";
import { OperatorError, unavailable } from "../errors";
import type { S3Settings } from "../settings";
import { temporaryPath } from "../temporary";
import { limitSilence } from "./silence";
import type { ObjectStore } from "./store";

// A call may sit this out twice, which stays under 15 s. The app gives up after 20.
const SILENCE_MS = 7_000;

/** What a store answers to a key that may not ask about versioning, or where it knows no such call. */
const WILL_NOT_TELL = [403, 405, 501];

const ignore = (): void => {};

function outage(cause: unknown): never {
  throw unavailable(cause);
}

/**
 * S3 wants the length first, or parts of 5 MB, which many uploads at once cannot all hold in memory.
 * The file loses its name at once, so a kill leaves nothing.
 */
async function spool(
  body: Readable,
  use: (file: Readable, length: number) => Promise<void>,
): Promise<void> {
  const path = temporaryPath();
  const file = await open(path, "wx+", 0o600);
  try {
    await rm(path);
    await writeFile(file, body);
    const { size } = await file.stat();
    const send = (): Promise<void> =>
      use(file.createReadStream({ start: 0, autoClose: false }), size);
    // The SDK repeats a failed call, but not one with a stream.
    await send().catch(send);
  } finally {
    await file.close();
  }
}

export function openS3Store(
  settings: S3Settings,
  silenceMs = SILENCE_MS,
): ObjectStore & { refuseVersioning(): Promise<void> } {
  const {
    bucket: Bucket,
    endpoint,
    region,
    accessKeyId,
    secretAccessKey,
  } = settings;
  // On Node 20 the SDK would print a notice of several lines into the JSON log.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = "true";
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Objects carry their own authentication tag, and not every store knows the newer checksums.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    // Or it would print a line of its own into the JSON log when a stream fails.
    logger: { debug: ignore, info: ignore, warn: ignore, error: ignore },
    // The SDK would wait up to 6 s for the go-ahead, even for a call that has been given up.
    expectContinueHeader: false,
    requestHandler: {
      // Each download holds a socket for as long as its reader takes, so any cap lets them block the rest.
      httpAgent: { maxSockets: Number.POSITIVE_INFINITY },
      httpsAgent: { maxSockets: Number.POSITIVE_INFINITY },
      // The SDK's would also count the time that a slow reader takes.
      socketTimeout: 0,
    },
  });
  const { call, read } = limitSilence(silenceMs);

  async function send(
    Key: string,
    Body: Readable | Uint8Array,
    ContentLength: number,
  ): Promise<void> {
    await call((abortSignal, moved) => {
      if (Body instanceof Readable) Body.pause().on("data", moved);
      return client.send(
        new PutObjectCommand({ Bucket, Key, Body, ContentLength }),
        { abortSignal },
      );
    });
  }

  return {
    put: (key, body) =>
      (body instanceof Readable
        ? spool(body, (file, length) => send(key, file, length))
        : send(key, body, body.length)
      ).catch(outage),
    get: (Key) =>
      call((abortSignal) =>
        client.send(new GetObjectCommand({ Bucket, Key }), { abortSignal }),
      ).then(
        ({ Body }) => read(Body as Readable),
        (error: unknown) => (error instanceof NoSuchKey ? null : outage(error)),
      ),
    async remove(Key) {
      await call((abortSignal) =>
        client.send(new DeleteObjectCommand({ Bucket, Key }), { abortSignal }),
      ).catch(outage);
    },
    async *keys() {
      let ContinuationToken: string | undefined;
      do {
        const list = new ListObjectsV2Command({ Bucket, ContinuationToken });
        const page = await call((abortSignal) =>
          client.send(list, { abortSignal }),
        ).catch(outage);
        yield* (page.Contents ?? []).flatMap(({ Key }) => Key ?? []);
        ContinuationToken = page.NextContinuationToken;
      } while (ContinuationToken);
    },
    async refuseVersioning() {
      const versioning = await call((abortSignal) =>
        client.send(new GetBucketVersioningCommand({ Bucket }), {
          abortSignal,
        }),
      ).catch((error: S3ServiceException & NodeJS.ErrnoException) => {
        const reason = error.code ?? error.name;
        if (!WILL_NOT_TELL.includes(error.$metadata?.httpStatusCode ?? 0))
          throw new OperatorError(
            `The bucket cannot be read (${reason}). Check the S3_ settings.`,
          );
        if (settings.unversioned) return null;
        throw new OperatorError(
          `The bucket does not say whether it has versioning (${reason}), which would keep deleted documents. Check the S3_ settings. If this key may not ask, make sure that the bucket never had versioning, and set S3_UNVERSIONED=confirmed.`,
        );
      });
      // A suspended bucket still holds its earlier versions.
      if (versioning?.Status) {
        throw new OperatorError(
          "S3_BUCKET has versioning, which would keep deleted documents and keys. Use a bucket that never had it: `bidcheck backup` and `restore` move the data there.",
        );
      }
    },
    close: () => client.destroy(),
  };
}
