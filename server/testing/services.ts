import { randomUUID } from "node:crypto";
import {
  CreateBucketCommand,
  DeleteObjectCommand,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import pg from "pg";

/** Set by `npm run test:services`. Tests that need PostgreSQL and S3 are skipped without it. */
export const HAS_SERVICES = Boolean(
  process.env.TEST_DATABASE_URL && process.env.TEST_S3_ENDPOINT,
);

process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = "true";

export const S3_CREDENTIALS = {
  accessKeyId: "test",
  secretAccessKey: "test-secret",
};

export const s3Client = (endpoint) =>
  new S3Client({
    endpoint,
    region: "eu-test",
    credentials: S3_CREDENTIALS,
    forcePathStyle: true,
  });

/** Settings for a new database on the PostgreSQL at TEST_DATABASE_URL. None without it. */
export async function newDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  if (!serverUrl) return {};
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return {
    DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href,
  };
}

/** Settings for a new bucket in the store at TEST_S3_ENDPOINT. None without it. */
export async function newBucket(endpoint = process.env.TEST_S3_ENDPOINT) {
  if (!endpoint) return {};
  const client = s3Client(endpoint);
  const Bucket = `test-${randomUUID()}`;
  await client.send(new CreateBucketCommand({ Bucket }));
  // SeaweedFS can take longer over a bucket's first write than a server waits.
  const first = { Bucket, Key: "first" };
  await client.send(new PutObjectCommand({ ...first, Body: "first" }));
  await client.send(new DeleteObjectCommand(first));
  client.destroy();
  return {
    S3_ENDPOINT: endpoint,
    S3_REGION: "eu-test",
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: S3_CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretAccessKey,
  };
}
