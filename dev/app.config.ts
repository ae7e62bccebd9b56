import path from 'node:path';
import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** The release configuration, with its asset paths made relative to this project. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.join(projectRoot, '../mobile'), { isPublicConfig: true });
  const config: ExpoConfig = JSON.parse(
    JSON.stringify(exp).replaceAll('./assets/', '../mobile/assets/'),
  );
  // Development servers on the local network have no certificate. Android's debug builds allow that.
  const infoPlist = { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } };
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...infoPlist } },
  };
}
