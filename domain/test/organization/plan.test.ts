import { describe, expect, test } from 'vitest';
import { planOrganizationChange } from '../../src/organization/plan';
import { applyPlan, buildNewMember, ORGANIZATION } from './fixtures';

/** The manager of each team and member after `changes`, which must all be valid. */
function getManagerIds(...changes) {
  let organization = ORGANIZATION;
  for (const change of changes) {
    const plan = planOrganizationChange(organization, change);
    expect(plan.issues).toEqual([]);
    organization = applyPlan(organization, plan);
  }
  const records = [...organization.teams, ...organization.members];
  return Object.fromEntries(records.map(({ id, managerId }) => [id, managerId]));
}

const listIssues = (change) => planOrganizationChange(ORGANIZATION, change).issues;
const buildUpdate = (id, values) => ({ memberUpdates: [{ id, ...values }] });
const buildBarManager = (id, values = {}) =>
  buildNewMember(id, { role: 'manager', teamId: 'bar', ...values });

describe('reporting lines', () => {
  test('the first manager put in a team without one becomes its manager', () => {
    const newMembers = [buildBarManager('first'), buildBarManager('second')];
    expect(getManagerIds({ newMembers })).toMatchObject({
      bar: 'first',
      bia: 'first',
      first: null,
      second: 'first',
    });
  });

  test("a promotion fills the team's vacancy", () => {
    expect(getManagerIds(buildUpdate('bia', { role: 'manager' })).bar).toBe('bia');
  });

  test('a manager who reports to a teammate does not become their manager', () => {
    const newMembers = [buildBarManager('deputy', { managerId: 'head' }), buildBarManager('head')];
    expect(getManagerIds({ newMembers }).bar).toBe('head');
  });

  test("a team's manager can be cleared", () => {
    const teamUpdates = [{ id: 'kitchen', managerId: null }];
    expect(getManagerIds({ teamUpdates })).toMatchObject({ kitchen: null, eva: null });
  });

  test("an individual manager outlasts a change of the team's", () => {
    const teamUpdates = [{ id: 'kitchen', managerId: 'otto' }];
    expect(getManagerIds({ teamUpdates })).toMatchObject({ eva: 'otto', caio: 'ada' });
  });

  test("a null manager follows the team's", () => {
    expect(getManagerIds(buildUpdate('caio', { managerId: null })).caio).toBe('marta');
  });

  test('a manager without reports can leave', () => {
    expect(getManagerIds(buildUpdate('otto', { active: false })).reception).toBeNull();
  });

  test('a former report does not keep their manager from leaving', () => {
    const managerIds = getManagerIds(
      buildUpdate('eva', { managerId: 'otto', active: false }),
      buildUpdate('otto', { active: false }),
    );
    expect(managerIds.eva).toBe('marta');
  });
});

describe('issues', () => {
  test.each([
    ['eva', { managerId: 'bia' }, 'managerId', 'manager_not_eligible'],
    ['otto', { managerId: 'otto' }, 'managerId', 'reporting_loop'],
    ['marta', { role: 'employee' }, 'role', 'member_has_reports'],
    ['marta', { active: false }, 'active', 'member_has_reports'],
    ['ada', { role: 'manager' }, 'role', 'last_admin'],
    ['eva', { teamId: 'spa' }, 'teamId', 'team_not_found'],
    ['eva', { employeeNumber: '2' }, 'employeeNumber', 'employee_number_taken'],
  ])('%s with %j has an issue on %s: %s', (id, values, field, code) => {
    expect(listIssues(buildUpdate(id, values))).toEqual([{ id, field, code }]);
  });

  test("two managers in each other's teams are a loop", () => {
    const memberUpdates = [
      { id: 'marta', teamId: 'reception' },
      { id: 'otto', teamId: 'kitchen' },
    ];
    expect(listIssues({ memberUpdates })).toMatchObject([
      { id: 'marta', code: 'reporting_loop' },
      { id: 'otto', code: 'reporting_loop' },
    ]);
  });

  test('an admin who has not joined does not replace the last one', () => {
    const newMembers = [buildNewMember('invited', { role: 'admin' })];
    expect(listIssues({ newMembers, ...buildUpdate('ada', { role: 'manager' }) })).toMatchObject([
      { code: 'last_admin' },
    ]);
  });

  test('team names are compared without case and diacritics', () => {
    expect(listIssues({ newTeams: [{ id: 'new', name: 'RECECAO' }] })).toMatchObject([
      { id: 'new', code: 'team_name_taken' },
    ]);
  });

  test('two members can swap employee numbers', () => {
    const memberUpdates = [
      { id: 'eva', employeeNumber: '2' },
      { id: 'caio', employeeNumber: '1' },
    ];
    expect(listIssues({ memberUpdates })).toEqual([]);
  });
});
