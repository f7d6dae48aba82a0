import type { Readable } from "node:stream";
import {
  AbortMultipartUploadCommand,
  DeleteObjectCommand,
  GetBucketVersioningCommand,
  GetObjectCommand,
  ListMultipartUploadsCommand,
  NoSuchKey,
  paginateListObjectsV2,
  S3Client,
} from "@aws-sdk/client-s3";
import { Upload } from "@aws-sdk/lib-storage";
import { OperatorError, unavailable } from "../errors";
import type { S3Settings } from "../settings";
import type { ObjectStore } from "./store";

function outage(cause: unknown): never {
  throw unavailable(cause);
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

  return {
    async put(Key, Body) {
      // One part in flight keeps an upload's memory near the 5 MB that S3 asks of a part.
      await new Upload({ client, params: { Bucket, Key, Body }, queueSize: 1 })
        .done()
        .catch(outage);
    },
    get: (Key) =>
      client.send(new GetObjectCommand({ Bucket, Key })).then(
        ({ Body }) => Body as Readable,
        (error: unknown) => (error instanceof NoSuchKey ? null : outage(error)),
      ),
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key })).catch(outage);
      // A killed server leaves the parts of its upload, which no listing of objects shows.
      const { Uploads = [] } = await client
        .send(new ListMultipartUploadsCommand({ Bucket, Prefix: Key }))
        .catch(outage);
      for (const { UploadId } of Uploads.filter(
        (upload) => upload.Key === Key,
      )) {
        await client
          .send(new AbortMultipartUploadCommand({ Bucket, Key, UploadId }))
          .catch(outage);
      }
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
