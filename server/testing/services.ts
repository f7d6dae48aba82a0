import { randomUUID } from "node:crypto";
import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3";
import pg from "pg";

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
  const credentials = { accessKeyId: "test", secretAccessKey: "test-secret" };
  const client = new S3Client({
    endpoint,
    region: "eu-test",
    credentials,
    forcePathStyle: true,
  });
  const Bucket = `test-${randomUUID()}`;
  await client.send(new CreateBucketCommand({ Bucket }));
  client.destroy();
  return {
    S3_ENDPOINT: endpoint,
    S3_REGION: "eu-test",
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
}
