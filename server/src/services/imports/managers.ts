import type { Language } from '@shiftlark/domain/enums';
import { MAX_IMPORT_REPORT_ITEMS } from '@shiftlark/domain/imports/limits';
import { createPeopleFinder, type FindPeople, type Person } from '@shiftlark/domain/imports/people';
import type { ImportQuestion, PeopleImportQuery } from '@shiftlark/domain/schemas/imports';
import { normalizeSearchText } from '@shiftlark/domain/search';
import { forEachWithYield } from '../../core/iteration';
import { translate } from '../../i18n/translate';
import type { ImportedPerson } from './people-rows';
import type { CellError } from './report';
import type { ImportRequest } from './table';

function findCandidates(findPeople: FindPeople, text: string): Person[] {
  if (text.includes('@')) return findPeople('email', text);
  const numberMatches = findPeople('employeeNumber', text);
  return numberMatches.length > 0 ? numberMatches : findPeople('displayName', text);
}

function createQuestion(
  line: number,
  value: string,
  candidates: Person[],
  language: Language,
): ImportQuestion {
  const message = translate(language, 'imports.managerQuestion', { line, value });
  return { type: 'manager', message, line, options: candidates.slice(0, MAX_IMPORT_REPORT_ITEMS) };
}

/**
 * Resolves each manager cell, which holds an address, an employee number or a name, among `people`
 * and the other `members`. A name that several people share is asked about once for each team.
 */
export async function resolveManagers(
  people: readonly ImportedPerson[],
  members: readonly Person[],
  { query, language }: ImportRequest<PeopleImportQuery>,
): Promise<{
  managerIdByPersonId: Map<string, string>;
  errors: CellError[];
  questions: ImportQuestion[];
}> {
  const importedIds = new Set(people.map(({ id }) => id));
  const findPeople = createPeopleFinder([
    ...people,
    ...members.filter(({ id }) => !importedIds.has(id)),
  ]);
  const answersByLine = new Map(query.managers);
  const questionLinesByKey = new Map<string, number>();
  const managerIdByPersonId = new Map<string, string>();
  const errors: CellError[] = [];
  const questions: ImportQuestion[] = [];

  function chooseCandidate(
    { record, teamName }: ImportedPerson,
    text: string,
    candidates: Person[],
  ): Person | undefined {
    const key = normalizeSearchText(JSON.stringify([text, teamName]));
    const line = questionLinesByKey.get(key) ?? record.line;
    questionLinesByKey.set(key, line);
    const answer = answersByLine.get(line);
    const manager = answer ? candidates.find(({ email }) => email === answer) : undefined;
    if (!manager && line === record.line)
      questions.push(createQuestion(line, text, candidates, language));
    return manager;
  }

  await forEachWithYield(people, (person) => {
    const { record } = person;
    const text = record.cells.manager;
    if (!text) return;
    const candidates = findCandidates(findPeople, text);
    if (candidates.length === 0)
      errors.push({ record, field: 'manager', code: 'import_manager_unknown' });
    const manager =
      candidates.length > 1 ? chooseCandidate(person, text, candidates) : candidates[0];
    if (manager) managerIdByPersonId.set(person.id, manager.id);
  });
  return { managerIdByPersonId, errors, questions };
}
