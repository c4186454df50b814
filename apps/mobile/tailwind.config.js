const { colorSchemes, radii } = require('./src/theme/tokens');

// ThemeProvider sets each role's variable for the current colour scheme.
const roleColors = Object.keys(colorSchemes.light).map(role => [role, `var(--${role})`]);

module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...Object.fromEntries(roleColors), transparent: 'transparent' },
    borderRadius: radii,
  },
};
