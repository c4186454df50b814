export { getVersion as getAppVersion } from 'react-native-device-info';
