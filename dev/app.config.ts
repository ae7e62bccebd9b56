import path from 'node:path';
import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** The release configuration, with its asset paths made relative to this project. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.join(projectRoot, '../mobile'), { isPublicConfig: true });
  const config: ExpoConfig = JSON.parse(
    JSON.stringify(exp).replaceAll('./assets/', '../mobile/assets/'),
  );
  return config;
}
