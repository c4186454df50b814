const SOURCE = '^apps/mobile/src';
const TEST_FILE = '\\.test\\.tsx?$';
const DEVICE_LIBRARIES = [
  '@mhpdev/react-native-speech',
  '@react-native-community/netinfo',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-iap',
  'react-native-linear-gradient',
  'react-native-mmkv',
  'uuid',
];

const boundaries = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'imports-resolve', from: {}, to: { couldNotResolve: true } },
  {
    name: 'domain-imports-only-domain-and-data',
    from: { path: `${SOURCE}/domain/`, pathNot: TEST_FILE },
    to: { pathNot: `${SOURCE}/(domain|data)/` },
  },
  {
    name: 'only-native-imports-device-libraries',
    from: { path: '^apps/mobile/(src|dev)/', pathNot: `${SOURCE}/native/` },
    to: { path: `node_modules/(${DEVICE_LIBRARIES.join('|')})/` },
  },
  {
    name: 'only-main-imports-native',
    from: { path: '^apps/mobile/(src|dev)/', pathNot: `${SOURCE}/(native/|main\\.tsx$)` },
    to: { path: `${SOURCE}/native/` },
  },
  {
    name: 'source-imports-no-tooling',
    from: { path: '^(apps|packages)/[^/]+/src/', pathNot: TEST_FILE },
    to: { path: '^apps/[^/]+/(dev|test|e2e|bench|scripts)/' },
  },
  {
    name: 'components-import-no-store-or-screen',
    from: { path: `${SOURCE}/components/` },
    to: { path: `${SOURCE}/(store|screens)/`, reachable: true },
  },
  {
    name: 'only-navigation-and-app-import-screens',
    from: { path: `${SOURCE}/`, pathNot: `${SOURCE}/(screens/|navigation/|App\\.tsx$)` },
    to: { path: `${SOURCE}/screens/` },
  },
  {
    name: 'source-imports-no-dev-dependency',
    from: { path: '^(apps|packages)/[^/]+/src/', pathNot: TEST_FILE },
    to: { dependencyTypes: ['npm-dev'] },
  },
  {
    name: 'screen-imports-no-other-screen',
    from: { path: `${SOURCE}/screens/([^/]+)/` },
    to: { path: `${SOURCE}/screens/`, pathNot: `${SOURCE}/screens/$1/` },
  },
];

module.exports = {
  forbidden: boundaries.map(boundary => ({ ...boundary, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(android|ios|vendor|build|test-results|[^/]+/dist)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
