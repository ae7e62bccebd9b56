import { parse } from 'node:path';
import { storeUpload } from '@shiftlark/server/services/files/uploads';
import { createSamplePdf } from '../sample-files';
import { PERSON_KEYS, type PersonKey } from './people';
import { drawPaperForm, drawPortrait } from './pictures';
import type { Simulation } from './simulation';

async function uploadContent(
  simulation: Simulation,
  uploader: PersonKey,
  name: string,
  content: Buffer,
): Promise<string> {
  const file = await storeUpload(simulation.context, simulation.getActor(uploader), {
    name,
    content,
  });
  return file.path;
}

export async function uploadSelfie(simulation: Simulation, person: PersonKey): Promise<string> {
  return uploadContent(
    simulation,
    person,
    'selfie.jpg',
    await drawPortrait(PERSON_KEYS.indexOf(person)),
  );
}

/** Uploads a PDF or a photo, as the extension of `fileName` says, and returns its path. */
export async function uploadDocument(
  simulation: Simulation,
  uploader: PersonKey,
  fileName: string,
): Promise<string> {
  const { name, ext } = parse(fileName);
  const content = ext === '.pdf' ? await createSamplePdf(name) : await drawPaperForm();
  return uploadContent(simulation, uploader, fileName, content);
}
