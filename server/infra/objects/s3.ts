import { open, rm, writeFile } from "node:fs/promises";
import { Readable } from "node:stream";
import {
  DeleteObjectCommand,
  GetBucketVersioningCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  paginateListObjectsV2,
  S3Client,
} from "@aws-sdk/client-s3";
import { OperatorError, unavailable } from "../errors";
import type { S3Settings } from "../settings";
import { temporaryPath } from "../temporary";
import type { ObjectStore } from "./store";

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

export async function openS3Store(settings: S3Settings): Promise<ObjectStore> {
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
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 60_000 },
  });

  const versioning = await client
    .send(new GetBucketVersioningCommand({ Bucket }))
    .catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(
        `The bucket cannot be read (${error.code ?? error.name}). Check the S3_ settings.`,
      );
    });
  // A suspended bucket still holds its earlier versions.
  if (versioning.Status) {
    throw new OperatorError(
      "S3_BUCKET has versioning, which would keep deleted documents and keys. Use a bucket that never had it.",
    );
  }

  async function send(
    Key: string,
    Body: Readable | Uint8Array,
    ContentLength: number,
  ): Promise<void> {
    await client.send(
      new PutObjectCommand({ Bucket, Key, Body, ContentLength }),
    );
  }

  return {
    put: (key, body) =>
      (body instanceof Readable
        ? spool(body, (file, length) => send(key, file, length))
        : send(key, body, body.length)
      ).catch(outage),
    get: (Key) =>
      client.send(new GetObjectCommand({ Bucket, Key })).then(
        ({ Body }) => Body as Readable,
        (error: unknown) => (error instanceof NoSuchKey ? null : outage(error)),
      ),
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key })).catch(outage);
    },
    async *keys() {
      try {
        for await (const page of paginateListObjectsV2({ client }, { Bucket }))
          yield* (page.Contents ?? []).flatMap(({ Key }) => Key ?? []);
      } catch (error) {
        outage(error);
      }
    },
    close: () => client.destroy(),
  };
}
