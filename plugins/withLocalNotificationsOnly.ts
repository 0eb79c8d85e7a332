import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist, withPlugins } from 'expo/config-plugins';

/** expo-notifications adds `aps-environment` whenever it is installed. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** expo-task-manager adds the `fetch` background mode whenever it is installed. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/** Removes the iOS capabilities that serve remote content. */
const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);

export default withLocalNotificationsOnly;
