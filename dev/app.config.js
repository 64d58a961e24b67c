require('tsx/cjs');

const { createAppConfig } = require('../app.config.ts');

const config = createAppConfig(__dirname);

module.exports = { ...config, platforms: [...config.platforms, 'web'], web: { output: 'single' } };
