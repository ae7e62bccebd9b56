import type { ScreenDefinitions } from '../screen-definition';

export type CompanyScreenParams = {
  CompanySettings: undefined;
  People: undefined;
};

export const companyScreens: ScreenDefinitions<CompanyScreenParams> = {};
