import { uploadPdf } from './uploads';

const DEFAULTS_BY_RESOURCE = {
  documents: { title: 'Passport' },
  policies: {
    insurer: 'Fidelidade',
    policyNumber: 'AP-1024',
    coverage: 'Health and dental',
    expiresOn: '2027-12-31',
  },
  allocations: { projectName: 'Terrace', percent: 60, from: '2026-10-01' },
};

export async function createRecordBody(resource, author, member, values = {}) {
  const upload = resource === 'documents' ? { path: await uploadPdf(author) } : {};
  return { memberId: member.id, ...DEFAULTS_BY_RESOURCE[resource], ...upload, ...values };
}

/** Posts a document, policy or allocation of `member` as `author`, and returns the response. */
export async function postRecord(resource, author, member, values) {
  return author.api.post(`/${resource}`, await createRecordBody(resource, author, member, values));
}

/** Follows the cursors of `url` one item at a time, and returns `field` of each item. */
export async function listAcrossPages(member, url, field) {
  const values = [];
  let cursor = '';
  while (cursor !== null) {
    const separator = url.includes('?') ? '&' : '?';
    const { body } = await member.api.get(`${url}${separator}limit=1&cursor=${cursor}`);
    values.push(...body.items.map((item) => item[field]));
    cursor = body.nextCursor;
  }
  return values;
}
