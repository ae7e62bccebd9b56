import { DocumentDetailScreen } from '../../screens/documents/DocumentDetailScreen';
import { DocumentFormScreen } from '../../screens/documents/DocumentFormScreen';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import { EmployeeDocumentsScreen } from '../../screens/documents/EmployeeDocumentsScreen';
import { InsuranceScreen } from '../../screens/insurance/InsuranceScreen';
import { PolicyDetailScreen } from '../../screens/insurance/PolicyDetailScreen';
import { PolicyFormScreen } from '../../screens/insurance/PolicyFormScreen';
import { AllocationDetailScreen } from '../../screens/projects/AllocationDetailScreen';
import { AllocationFormScreen } from '../../screens/projects/AllocationFormScreen';
import { ProjectsScreen } from '../../screens/projects/ProjectsScreen';
import type { ScreenDefinition, ScreenDefinitions } from '../screen-definition';

/** Without `memberId`, the list is the viewer's own. */
export type RecordListParams = { memberId?: string } | undefined;
/** `id` is the record to change. Without it the form adds one, for `memberId` if that is given. */
type RecordFormParams = { id?: string; memberId?: string } | undefined;

export type RecordScreenParams = {
  Documents: RecordListParams;
  EmployeeDocuments: undefined;
  DocumentDetail: { id: string };
  DocumentForm: RecordFormParams;
  Insurance: RecordListParams;
  CompanyInsurance: undefined;
  PolicyDetail: { id: string };
  PolicyForm: RecordFormParams;
  Projects: RecordListParams;
  CompanyProjects: undefined;
  AllocationDetail: { id: string };
  AllocationForm: RecordFormParams;
};

type Area = Pick<ScreenDefinition, 'hue' | 'modules'>;
const DOCUMENTS: Area = { hue: 'documents', modules: ['documents'] };
const INSURANCE: Area = { hue: 'reports', modules: ['insurance'] };
const PROJECTS: Area = { hue: 'projects', modules: ['projects'] };

export const recordScreens: ScreenDefinitions<RecordScreenParams> = {
  Documents: { ...DOCUMENTS, getComponent: () => DocumentsScreen, path: 'documents' },
  EmployeeDocuments: {
    ...DOCUMENTS,
    getComponent: () => EmployeeDocumentsScreen,
    path: 'employee-documents',
    role: 'manager',
  },
  DocumentDetail: { ...DOCUMENTS, getComponent: () => DocumentDetailScreen, path: 'documents/:id' },
  DocumentForm: {
    ...DOCUMENTS,
    getComponent: () => DocumentFormScreen,
    path: 'documents/edit',
    role: 'manager',
  },
  Insurance: { ...INSURANCE, getComponent: () => InsuranceScreen, path: 'insurance' },
  CompanyInsurance: {
    ...INSURANCE,
    getComponent: () => InsuranceScreen,
    path: 'company/insurance',
    role: 'admin',
  },
  PolicyDetail: { ...INSURANCE, getComponent: () => PolicyDetailScreen, path: 'insurance/:id' },
  PolicyForm: {
    ...INSURANCE,
    getComponent: () => PolicyFormScreen,
    path: 'insurance/edit',
    role: 'admin',
  },
  Projects: { ...PROJECTS, getComponent: () => ProjectsScreen, path: 'projects' },
  CompanyProjects: {
    ...PROJECTS,
    getComponent: () => ProjectsScreen,
    path: 'company/projects',
    role: 'admin',
  },
  AllocationDetail: {
    ...PROJECTS,
    getComponent: () => AllocationDetailScreen,
    path: 'projects/:id',
  },
  AllocationForm: {
    ...PROJECTS,
    getComponent: () => AllocationFormScreen,
    path: 'projects/edit',
    role: 'admin',
  },
};
