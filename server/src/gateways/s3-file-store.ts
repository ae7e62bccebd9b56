import { Readable } from 'node:stream';
import type { S3, S3ClientConfig } from '@aws-sdk/client-s3';
import type { S3Settings } from '../core/settings';
import type { FileStore } from './file-store';

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 30_000;

/** Explicit credentials and defaults keep the SDK from querying an instance metadata service. */
function buildClientConfig(settings: S3Settings): S3ClientConfig {
  return {
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    defaultsMode: 'standard',
    // Self-hosted stores often lack a host name for each bucket, and the newer checksum headers.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: IDLE_TIMEOUT_MS },
  };
}

/** The SDK takes over 20 MB of memory, so only a server that uses it loads it. */
async function createClient(settings: S3Settings): Promise<S3> {
  const sdk = await import('@aws-sdk/client-s3');
  return new sdk.S3(buildClientConfig(settings));
}

export function createS3FileStore(settings: S3Settings): FileStore {
  const clientPromise = createClient(settings);
  const bucket = settings.S3_BUCKET;

  return {
    async writeFile(path, content) {
      const client = await clientPromise;
      await client.putObject({ Bucket: bucket, Key: path, Body: content });
    },
    async openFile(path) {
      const client = await clientPromise;
      const { Body: body } = await client.getObject({ Bucket: bucket, Key: path });
      if (!(body instanceof Readable)) throw new Error(`S3 object "${path}" has no readable body`);
      return body;
    },
    async deleteFile(path) {
      const client = await clientPromise;
      await client.deleteObject({ Bucket: bucket, Key: path });
    },
  };
}
