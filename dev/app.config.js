const { version } = require('../package.json');

module.exports = {
    name: 'Little Ten',
    slug: 'little-ten-preview',
    version,
    platforms: ['web'],
    userInterfaceStyle: 'automatic',
    web: { output: 'single' },
    experiments: { reactCompiler: true },
    extra: { router: { sitemap: false } },
};
