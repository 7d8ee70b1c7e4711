module.exports = require('tsx/cjs/api').require('../packages/mobile/app.config.ts', __filename).default;
