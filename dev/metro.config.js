module.exports = require('../packages/mobile/metro.config');
