import { ROLES, type Role } from '../enums';
import { normalizeSearchText } from '../search';
import { FIELDS_BY_IMPORT_KIND, type ImportField, type ImportKind } from './fields';

// Patterns match a whole term after `normalizeTerm`, in English, Portuguese and Spanish.

const PERSON =
  '(employee|staff|worker|person|member|funcionari[oa]|colaboradora?|trabalhadora?|empregad[oa]|pessoa|emplead[oa]|trabajadora?|persona)';
const NUMBER = '(number|numero|num|nr|no|n|id|code|codigo|cod)';
const NAME = '(name|nome|nombre)';
const EMAIL = '(endereco|direccion)?(e?mail|correioelec?tronico|correo(electronico)?)(address)?';
const MANAGER =
  '((line)?manager|supervisora?|chefia(direc?ta)?|chefe|gestora?|gerente|responsavel|responsable|jef[ea]|encarregad[oa]|encargad[oa])';
const BRACKETED_NOTE_PATTERN = /[([][^()[\]]*[)\]]/g;
const IGNORED_WORDS = new Set(['de', 'do', 'da', 'del', 'of']);

function compileTerms(...alternatives: string[]): RegExp {
  return new RegExp(`^(${alternatives.join('|')})$`);
}

const HEADING_PATTERNS: Record<ImportField, RegExp> = {
  displayName: compileTerms(
    `(full|display|${PERSON})?${NAME}(completo|yapellidos|${PERSON})?`,
    PERSON,
  ),
  firstName: compileTerms('(first|given|fore)names?', 'primeironome', 'nomeproprio', 'nombrepila'),
  lastName: compileTerms('(last|family|sur)name', 'ultimonome', 'sobrenome', 'apell?idos?'),
  email: compileTerms(
    `(work|business|company|${PERSON})?${EMAIL}(profissional|trabalho|profesional|trabajo|empresa|${PERSON})?`,
  ),
  role: compileTerms('(user|app)?role', 'access(level)?', 'perfil', 'papel', 'rol'),
  team: compileTerms(
    '(team|department)(name)?',
    'dept',
    'equip[aeo]',
    'departamento',
    'seccao',
    'seccion',
  ),
  manager: compileTerms(
    `(${NAME}|${EMAIL}|${NUMBER})?${MANAGER}s?(${NAME}|${EMAIL}|${NUMBER})?`,
    'reportsto',
    'reportaa',
  ),
  employeeNumber: compileTerms(
    `(payroll|personnel|emp|${PERSON})${NUMBER}`,
    `${NUMBER}(mecanografico|${PERSON})`,
    'matricula',
  ),
  date: compileTerms('(shift|start|work)?date', '(data|fecha)(inicio|turno)?'),
  start: compileTerms(
    '(shift)?(starts?|begin)(time)?',
    'from',
    '(time)?in',
    '(hora)?(inicio|entrada)',
    'desde',
  ),
  end: compileTerms(
    '(shift)?(ends?|finish)(time)?',
    'to',
    '(time)?out',
    '(hora)?(fim|saida|fin|salida)',
    'ate',
    'hasta',
  ),
  endDate: compileTerms('enddate', 'datafim', 'fechafin'),
  breakMinutes: compileTerms(
    '(unpaid|meal|lunch|minutos)?(break|pausa|intervalo|descanso)s?(min|mins|minutes|minutos|duration|length)?',
  ),
};

const ROLE_PATTERNS: Record<Role, RegExp> = {
  employee: compileTerms(PERSON),
  manager: compileTerms(MANAGER),
  admin: compileTerms('admin', 'administrator', 'administradora?'),
};

/** Drops case, accents, punctuation and prepositions: "N.º de empleado" becomes "nempleado". */
function normalizeTerm(text: string): string {
  return normalizeSearchText(text)
    .replace(/(?!^)#/, 'number')
    .split(/[^a-z0-9]+/)
    .filter((word) => !IGNORED_WORDS.has(word))
    .join('');
}

function findField(heading: string, kind: ImportKind): ImportField | undefined {
  const term = normalizeTerm(heading);
  return FIELDS_BY_IMPORT_KIND[kind].find((field) => HEADING_PATTERNS[field].test(term));
}

/** A note in brackets counts only if it names another field, as in "E-mail (manager)". */
export function matchHeading(heading: string, kind: ImportKind): ImportField | undefined {
  return findField(heading, kind) ?? findField(heading.replace(BRACKETED_NOTE_PATTERN, ''), kind);
}

export function parseRole(text: string): Role | undefined {
  const term = normalizeTerm(text);
  return ROLES.find((role) => ROLE_PATTERNS[role].test(term));
}
