import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Android stops AsyncStorage at 6 MB, which is less than one season's records. */
const STORAGE_LIMIT_MB = 200;

const withRoomForRecords: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return mod;
  });

export default withRoomForRecords;
