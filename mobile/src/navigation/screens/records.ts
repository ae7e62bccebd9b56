import type { ScreenDefinitions } from '../screen-definition';

export type RecordScreenParams = {
  Documents: { memberId?: string } | undefined;
  EmployeeDocuments: undefined;
  DocumentDetail: { id: string };
  Insurance: { memberId?: string } | undefined;
  CompanyInsurance: undefined;
  PolicyDetail: { id: string };
  Projects: { memberId?: string } | undefined;
  CompanyProjects: undefined;
};

export const recordScreens: ScreenDefinitions<RecordScreenParams> = {};
